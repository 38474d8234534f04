import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Surface } from './Surface';

/** A number with its icon and caption. `variant` is 'row' or, for narrow columns, 'stacked'. */
export function MetricCard({ icon, tone, value, label, variant = 'row', style }) {
  const isStacked = variant === 'stacked';
  return (
    <Surface accessible variant={isStacked ? 'padded' : 'row'} style={[styles.card, style]}>
      <IconDisc icon={icon} tone={tone} />
      <View style={styles.text}>
        <AppText variant="title" centered={isStacked}>
          {value}
        </AppText>
        <AppText variant="caption" muted centered={isStacked}>
          {label}
        </AppText>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, alignItems: 'center' },
  text: { flexShrink: 1 },
});
