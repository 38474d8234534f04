import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { AppText, Icon, Surface } from '../ui';

/** One option of a radio group. `left` and `right` are nodes beside the text. */
export function ChoiceCard({ title, subtitle, left, right, selected, onPress }) {
  return (
    <Surface
      variant="row"
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.card, selected && styles.selected]}
    >
      {left}
      <View style={styles.text}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" muted>
          {subtitle}
        </AppText>
      </View>
      {right}
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        color={selected ? colors.primary : colors.inputBorder}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  text: { flex: 1 },
});
