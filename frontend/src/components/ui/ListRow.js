import { Children, Fragment } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { colors, pressedStyle, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconDisc } from './IconDisc';
import { Surface } from './Surface';

/** A card of ListRows with dividers between them. */
export function ListGroup({ style, children }) {
  return (
    <Surface variant="flush" style={style}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

/** `left` replaces the icon. A row with `onPress` ends in a chevron. */
export function ListRow({ icon, tone, left, title, subtitle, right, onPress }) {
  const content = (
    <>
      {left ?? (icon && <IconDisc icon={icon} tone={tone} size="small" />)}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        {subtitle ? (
          <AppText variant="small" muted>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {right}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      {content}
      <Icon name="chevron-forward" size={20} color={colors.textMuted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  divider: { height: 1, marginLeft: spacing.lg, backgroundColor: colors.track },
});
