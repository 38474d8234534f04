import { StyleSheet, View } from 'react-native';
import { isSkippedStep } from '../../stores/lessonWork';
import { colors, spacing } from '../../styles';
import { AppText, ProgressBar, Surface } from '../ui';

const METRICS = [
  { key: 'accuracy', title: 'Accuracy', color: colors.blue },
  { key: 'confidence', title: 'Confidence', color: colors.green },
];

function MetricBars({ stepScore, showsValues }) {
  return METRICS.map(({ key, color }) => (
    <View key={key} style={[styles.metric, styles.row]}>
      <ProgressBar
        label={`${stepScore.label} ${key}`}
        value={stepScore[key] / 100}
        color={color}
        style={styles.metric}
      />
      {showsValues && (
        <AppText aria-hidden variant="label" muted style={styles.value}>
          {stepScore[key]}
        </AppText>
      )}
    </View>
  ));
}

/** Accuracy and confidence bars. Each of `stepScores` has its step's `label`. */
export function StepScoreTable({ stepScores, size = 'medium' }) {
  const isLarge = size === 'large';
  return (
    <Surface style={isLarge && styles.largeCard}>
      <View style={styles.row} aria-hidden>
        <View style={styles[size]} />
        {METRICS.map(({ key, title }) => (
          <AppText key={key} variant="caption" muted style={styles.metric}>
            {title}
          </AppText>
        ))}
      </View>
      {stepScores.map((stepScore) => (
        <View key={stepScore.stepIndex} style={styles.row}>
          <AppText variant={isLarge ? 'strong' : 'label'} style={styles[size]}>
            {stepScore.label}
          </AppText>
          {isSkippedStep(stepScore) ? (
            <AppText variant="small" muted>
              Skipped
            </AppText>
          ) : (
            <MetricBars stepScore={stepScore} showsValues={isLarge} />
          )}
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeCard: { flexGrow: 1, justifyContent: 'space-around' },
  medium: { width: 96 },
  large: { width: 120 },
  value: { minWidth: 32 },
  metric: { flex: 1 },
});
