import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Animated, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { useToday } from '../../hooks/useToday';
import { colors, pressedStyle, sizes, spacing } from '../../styles';
import { Avatar } from '../family/Avatar';
import { AppText, Stars, Surface, Tag } from '../ui';
import { formatDueDate } from './formatting';

const HEADER_HEIGHT = 64;
const ROW_HEIGHT = 48;
const MIN_COLUMN_WIDTH = 96;

function describeResult({ status, score, doneCount, totalCount }, isOverdue) {
  if (status === 'completed') return `Scored ${score}`;
  if (doneCount > 0) return `${doneCount} of ${totalCount}`;
  if (status === 'in_progress') return 'Started';
  return isOverdue ? 'Overdue' : 'Not started';
}

function ResultMark({ result, isOverdue }) {
  const description = describeResult(result, isOverdue);
  if (result.status === 'completed') {
    return (
      <>
        <Stars count={result.stars} />
        <AppText variant="label">{result.score}</AppText>
      </>
    );
  }
  if (result.status === 'in_progress') return <Tag label={description} icon="brush" />;
  if (isOverdue) return <Tag label={description} icon="time" tone="amber" />;
  return (
    <AppText variant="caption" muted>
      {description}
    </AppText>
  );
}

function GridHeader({ assignments, today, nameWidth, tableWidth, scrollX }) {
  return (
    <Surface variant="flush" style={[styles.row, styles.header]}>
      <View style={[styles.headerCell, styles.names, { width: nameWidth }]}>
        <AppText variant="label">Pupil</AppText>
      </View>
      <View style={[styles.fill, styles.clipped]}>
        <Animated.View
          style={[
            styles.row,
            {
              flexGrow: 1,
              width: tableWidth,
              transform: [{ translateX: Animated.multiply(scrollX, -1) }],
            },
          ]}
        >
          {assignments.map(({ id, title, dueDate }) => (
            <View key={id} style={[styles.headerCell, styles.fill]}>
              <AppText variant="label" numberOfLines={2} centered>
                {title}
              </AppText>
              <AppText variant="caption" muted centered>
                {formatDueDate(dueDate, today)}
              </AppText>
            </View>
          ))}
        </Animated.View>
      </View>
    </Surface>
  );
}

function NameCell({ pupil: { id, avatar, displayName } }) {
  const navigation = useNavigation();
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('Child', { childId: id })}
      style={({ pressed }) => [styles.cell, pressed && pressedStyle]}
    >
      <Avatar avatarId={avatar} size={32} />
      <AppText variant="label" color={colors.primary} numberOfLines={1} style={styles.fill}>
        {displayName}
      </AppText>
    </Pressable>
  );
}

function ResultCell({ pupil, assignment, result, today }) {
  const isOverdue = assignment.dueDate < today;
  return (
    <View
      accessible
      role="img"
      aria-label={`${pupil.displayName}, ${assignment.title}: ${describeResult(result, isOverdue)}`}
      style={[styles.cell, styles.resultCell]}
    >
      <ResultMark result={result} isOverdue={isOverdue} />
    </View>
  );
}

/**
 * A scrolling page of pupils by assignments, between the nodes `header` and `footer`. The names and
 * the assignments' titles stay in view.
 */
export function ProgressGrid({ assignments, rows, header, footer }) {
  const today = useToday();
  const [scrollX] = useState(() => new Animated.Value(0));
  const { isTablet, contentWidth } = useLayout();
  const nameWidth = isTablet ? 200 : 124;
  const tableWidth = Math.max(contentWidth - nameWidth, assignments.length * MIN_COLUMN_WIDTH);

  return (
    <ScrollView
      stickyHeaderIndices={[1]}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.page}
    >
      <View style={styles.pageHeader}>{header}</View>
      <View>
        <GridHeader
          assignments={assignments}
          today={today}
          nameWidth={nameWidth}
          tableWidth={tableWidth}
          scrollX={scrollX}
        />
      </View>
      <Surface variant="flush" style={[styles.row, styles.body]}>
        <View style={[styles.names, { width: nameWidth }]}>
          {rows.map(({ pupil }) => (
            <NameCell key={pupil.id} pupil={pupil} />
          ))}
        </View>
        <ScrollView
          horizontal
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => scrollX.setValue(nativeEvent.contentOffset.x)}
          contentContainerStyle={{ width: tableWidth }}
        >
          {assignments.map((assignment, index) => (
            <View key={assignment.id} style={styles.fill}>
              {rows.map(({ pupil, results }) => (
                <ResultCell
                  key={pupil.id}
                  pupil={pupil}
                  assignment={assignment}
                  result={results[index]}
                  today={today}
                />
              ))}
            </View>
          ))}
        </ScrollView>
      </Surface>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    padding: spacing.lg,
  },
  pageHeader: { gap: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  clipped: { overflow: 'hidden' },
  header: { minHeight: HEADER_HEIGHT, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  body: { borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  names: { borderRightWidth: 1, borderColor: colors.border },
  headerCell: { justifyContent: 'center', padding: spacing.sm },
  cell: {
    height: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.track,
  },
  resultCell: { justifyContent: 'center', gap: spacing.xs, paddingHorizontal: 0 },
});
