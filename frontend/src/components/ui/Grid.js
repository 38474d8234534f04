import { Children, memo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { sizes, spacing } from '../../styles';

const CELL_PADDING = spacing.md / 2;

function GridCell({ columnCount, children }) {
  // Rounding down keeps a row's widths from summing above 100% and wrapping early.
  const width = `${Math.floor(10000 / columnCount) / 100}%`;
  return <View style={[styles.cell, { width }]}>{children}</View>;
}

/** Lays out a few children in `columnCount` equal columns. */
export function Grid({ columnCount, style, children }) {
  return (
    <View style={[styles.grid, style]}>
      {Children.toArray(children).map((child) => (
        <GridCell key={child.key} columnCount={columnCount}>
          {child}
        </GridCell>
      ))}
    </View>
  );
}

// With several columns, FlatList renders every mounted row again whenever its window moves.
const GridItem = memo(function GridItem({ item, columnCount, renderItem }) {
  return <GridCell columnCount={columnCount}>{renderItem({ item })}</GridCell>;
});

/** A virtualised, padded page of cells at least `minItemWidth` wide, for a 'fixed' Screen. */
export function GridList({ minItemWidth, renderItem, ...listProps }) {
  const columnCount = useLayout().getColumnCount(minItemWidth);
  return (
    <FlatList
      key={columnCount}
      numColumns={columnCount}
      initialNumToRender={4}
      maxToRenderPerBatch={2}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponentStyle={styles.cell}
      ListFooterComponentStyle={styles.cell}
      renderItem={({ item }) => (
        <GridItem item={item} columnCount={columnCount} renderItem={renderItem} />
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  list: {
    flexGrow: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    padding: spacing.lg - CELL_PADDING,
  },
});
