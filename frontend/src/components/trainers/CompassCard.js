import { DIRECTION_NAMES } from '@sureline/core/trainers';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { CompassChart } from '../charts';
import { AppText, Icon, Surface } from '../ui';

function describeCompass({ strongest, weakest }) {
  if (strongest === null) return 'A round of Dot to dot shows which directions come easily.';
  const strength = `Strongest going ${DIRECTION_NAMES[strongest]}.`;
  if (weakest === null) return `${strength} No direction lags behind.`;
  return `${strength} Going ${DIRECTION_NAMES[weakest]} has the most to gain.`;
}

/** The stroke compass with its reading. `size` is 'small' (a row) or 'large' (with every score). */
export function CompassCard({ compass, title = 'Stroke compass', size = 'small', onPress, style }) {
  const isLarge = size === 'large';
  const description = describeCompass(compass);
  return (
    <Surface
      variant={isLarge ? 'padded' : 'row'}
      label={`${title}. ${description}`}
      onPress={onPress}
      style={[styles.card, style]}
    >
      <CompassChart
        compass={compass}
        size={isLarge ? 240 : 92}
        variant={isLarge ? 'labelled' : 'plain'}
      />
      <View style={!isLarge && styles.rowText}>
        <AppText variant="strong" centered={isLarge}>
          {title}
        </AppText>
        <AppText variant="small" centered={isLarge}>
          {description}
        </AppText>
      </View>
      {onPress && <Icon name="chevron-forward" size={20} color={colors.textMuted} />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingHorizontal: spacing.md },
  rowText: { flex: 1 },
});
