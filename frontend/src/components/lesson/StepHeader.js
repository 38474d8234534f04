import { StyleSheet, View } from 'react-native';
import { colors, spacing, textStyles } from '../../styles';
import { useCanvasLayout } from '../canvas';
import { AppText, IconButton } from '../ui';
import { StepProgress } from './StepProgress';

/** The progress, title and instruction of the current step, for the `header` of CanvasLayout. */
export function StepHeader({ session, showsScore = !session.lesson.isCalm }) {
  const { lesson, step, stepIndex, stepScore, attempts, isStepDrawn } = session;
  const { isCompact, isTablet } = useCanvasLayout();
  const textVariant = isCompact ? 'small' : 'body';
  // Reserving the usual number of lines keeps the canvas still from step to step.
  const minHeight = textStyles[textVariant].lineHeight * (isTablet || isCompact ? 2 : 3);

  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <StepProgress session={session} />
      <View aria-live="polite">
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            <AppText variant="caption" muted>
              {`Step ${stepIndex + 1} of ${lesson.steps.length}`}
              {showsScore &&
                attempts.length > 0 &&
                ` · Step score ${stepScore.score}${isStepDrawn ? '' : ' so far'}`}
            </AppText>
            <AppText role="heading" aria-level={2} variant="heading">
              {step.title}
            </AppText>
          </View>
          {step.scored && (
            <IconButton
              icon="play-circle-outline"
              label="Show me how"
              color={colors.primary}
              style={styles.replayButton}
              onPress={session.replayGhost}
            />
          )}
        </View>
        <AppText variant={textVariant} style={{ minHeight }}>
          {step.instruction}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  compactHeader: { paddingTop: spacing.sm, gap: spacing.xs },
  titleRow: { minHeight: 44, flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  replayButton: { marginRight: -spacing.sm },
});
