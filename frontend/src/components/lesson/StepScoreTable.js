import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../styles';
import { AppText, ProgressBar, Surface } from '../ui';

const METRICS = [
  { key: 'accuracy', title: 'Accuracy', color: colors.blue },
  { key: 'confidence', title: 'Confidence', color: colors.green },
];

/** Accuracy and confidence bars for `stepScores`, each `{stepIndex, label, accuracy, confidence}`. */
export function StepScoreTable({ stepScores }) {
  return (
    <Surface>
      <View style={styles.row} aria-hidden>
        <View style={styles.label} />
        {METRICS.map(({ key, title }) => (
          <AppText key={key} variant="caption" muted style={styles.metric}>
            {title}
          </AppText>
        ))}
      </View>
      {stepScores.map((stepScore) => (
        <View key={stepScore.stepIndex} style={styles.row}>
          <AppText variant="label" style={styles.label}>
            {stepScore.label}
          </AppText>
          {METRICS.map(({ key, color }) => (
            <ProgressBar
              key={key}
              label={`${stepScore.label} ${key}`}
              value={stepScore[key] / 100}
              color={color}
              style={styles.metric}
            />
          ))}
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { width: 96 },
  metric: { flex: 1 },
});
