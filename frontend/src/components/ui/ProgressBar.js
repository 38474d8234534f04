import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles';

/** `value` runs from 0 to 1. `label` is the spoken name. */
export function ProgressBar({ value, label, color = colors.blue, style }) {
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  bar: { height: '100%', borderRadius: radii.pill },
});
