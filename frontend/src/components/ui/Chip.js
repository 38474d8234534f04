import { Pressable, ScrollView, StyleSheet } from 'react-native';
import { colors, pressedStyle, radii, sizes, spacing } from '../../styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function Chip({ label, icon, selected = false, onPress }) {
  const color = selected ? colors.textOnColor : colors.text;
  return (
    <Pressable
      role="button"
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={onPress}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && pressedStyle]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
    </Pressable>
  );
}

/** A scrolling single-choice row. `options` is `[{ value, label, icon? }]`. */
export function ChipRow({ options, value, onChange, style, contentStyle }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroll, style]}
      contentContainerStyle={[styles.row, contentStyle]}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.target,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  scroll: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm },
});
