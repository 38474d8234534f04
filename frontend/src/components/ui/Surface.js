import { Pressable, StyleSheet, View } from 'react-native';
import { cardShadow, colors, pressedStyle, radii, spacing } from '../../styles';

/** The white card. With `onPress` it is one button, spoken as `label`. */
export function Surface({ variant = 'padded', onPress, label, style, children, ...viewProps }) {
  const cardStyle = [styles.card, styles[variant], style];
  if (!onPress) {
    return (
      <View style={cardStyle} {...viewProps}>
        {children}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [cardStyle, pressed && pressedStyle]}
      {...viewProps}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radii.card, ...cardShadow },
  padded: { padding: spacing.lg, gap: spacing.sm },
  row: { padding: spacing.lg, gap: spacing.md, flexDirection: 'row', alignItems: 'center' },
  flush: { overflow: 'hidden' },
});
