import { StyleSheet, View } from 'react-native';
import { isSkippedStep } from '../../stores/lessonWork';
import { colors, radii, spacing } from '../../styles';

const MIN_CURRENT_PERCENT = 15;

/** One segment for each step of `session`. The current one fills as its guides are covered. */
export function StepProgress({ session }) {
  const { lesson, work, stepIndex, stepScore } = session;
  const isDone = (index) => index < stepIndex && !isSkippedStep(work.stepResults[index]);
  const currentPercent = Math.max(MIN_CURRENT_PERCENT, stepScore?.coverage ?? 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Steps done"
      aria-valuemin={0}
      aria-valuemax={lesson.steps.length}
      aria-valuenow={stepIndex}
      style={styles.row}
    >
      {lesson.steps.map((step, index) => (
        <View key={step.id} style={[styles.segment, isDone(index) && styles.done]}>
          {index === stepIndex && (
            <View style={[styles.current, { width: `${currentPercent}%` }]} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.border },
  done: { backgroundColor: colors.green },
  current: { height: '100%', minWidth: 8, borderRadius: radii.pill, backgroundColor: colors.blue },
});
