import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../../styles';
import { useCanvasLayout } from '../canvas';
import {
  AppButton,
  AppText,
  IconButton,
  Surface,
  TipCard,
  pluralizeNoun,
  useAnnouncement,
} from '../ui';

const STACKED_MIN_HEIGHT = 560;
/** In a narrower space the buttons wrap below the sentence. */
const MIN_TEXT_WIDTH = 140;
const HALO_ICONS = { green: 'checkmark-circle', amber: 'bulb', blue: 'refresh' };

function getPrompt({ step, tool, isStepDrawn }) {
  if (!step.scored) {
    return {
      icon: 'sparkles',
      tone: 'purple',
      title: 'That was the last guide.',
      message: 'Finish whenever you are happy with it.',
    };
  }
  if (isStepDrawn) {
    return {
      icon: 'checkmark-circle',
      tone: 'green',
      title: 'This step is done.',
      message: 'Move on when you are ready.',
    };
  }
  if (step.kind === 'fill') {
    return tool.kind === 'fill'
      ? {
          icon: 'color-fill',
          title: 'Time for colour.',
          message: 'Start on the blue dot and loop the shape.',
        }
      : {
          icon: 'brush',
          title: 'Add your own touch.',
          message: 'Pick the lasso to go on colouring.',
        };
  }
  return tool.kind === 'ink'
    ? {
        icon: 'pencil',
        title: 'Your turn.',
        message: 'Start on the blue dot and follow the guide.',
      }
    : {
        icon: 'color-fill',
        title: 'Add your own touch.',
        message: 'Pick the brush to go on with the guide.',
      };
}

function describeRemainingGuides({ step, remainingGuideIndexes: { length: count } }) {
  const noun = step.kind === 'fill' ? 'shape' : 'stroke';
  return `${count} more ${pluralizeNoun(count, noun)} to go.`;
}

/** Returns `{icon, tone, title, message}`: feedback on the last stroke, or what to do next. */
function getCoachAdvice(session) {
  const { feedback, hasTappedLasso } = session;
  if (hasTappedLasso) {
    return {
      icon: 'color-fill',
      tone: 'blue',
      title: 'Draw a loop.',
      message: 'Go round the part you want to fill.',
    };
  }
  if (!feedback) return { tone: 'blue', ...getPrompt(session) };
  const { halo, headline, message } = feedback;
  return { icon: HALO_ICONS[halo], tone: halo, title: headline, message };
}

function CompactCard({ advice, action, onRetry, children }) {
  const { isLandscape } = useCanvasLayout();
  useAnnouncement(advice.title, advice.message);
  return (
    <Surface variant="row" style={[styles.compactCard, isLandscape && styles.panelCard]}>
      <View style={styles.text} aria-live="polite">
        <AppText variant="small">
          <AppText variant="label" color={tones[advice.tone].foreground}>
            {advice.title}
          </AppText>{' '}
          {advice.message}
        </AppText>
        {children}
      </View>
      <View style={styles.compactButtons}>
        {onRetry && (
          <IconButton icon="refresh" label="Try again" color={colors.primary} onPress={onRetry} />
        )}
        {action}
      </View>
    </Surface>
  );
}

/** The coach's sentence with a retry offer and the button `action`, for the `footer` of CanvasLayout. */
export function CoachCard({ session, action }) {
  const { isCompact, isLandscape, isTablet, height } = useCanvasLayout();
  const advice = getCoachAdvice(session);
  const { feedback, isStepDrawn } = session;
  const canRetry = feedback !== null && (feedback.halo !== 'green' || feedback.fault !== null);
  const retryButton = canRetry && (
    <AppButton title="Try again" icon="refresh" variant="outline" onPress={session.undo} />
  );
  // Praise beside a Next button would otherwise read as the end of the step.
  const remainder = feedback !== null && !canRetry && !isStepDrawn && (
    <AppText variant="label" color={colors.primary}>
      {describeRemainingGuides(session)}
    </AppText>
  );

  if (isLandscape && height >= STACKED_MIN_HEIGHT) {
    return (
      <>
        <TipCard {...advice}>{remainder}</TipCard>
        <View style={styles.buttonRow}>
          {retryButton}
          <View style={styles.action}>{action}</View>
        </View>
      </>
    );
  }
  if (isTablet && !isCompact) {
    return (
      <TipCard
        {...advice}
        action={
          <>
            {retryButton}
            {action}
          </>
        }
      >
        {remainder}
      </TipCard>
    );
  }
  if (!isCompact) {
    return (
      <>
        <TipCard {...advice} action={action}>
          {remainder}
        </TipCard>
        {retryButton}
      </>
    );
  }
  return (
    <CompactCard advice={advice} action={action} onRetry={canRetry ? session.undo : null}>
      {remainder}
    </CompactCard>
  );
}

const styles = StyleSheet.create({
  compactCard: {
    minHeight: 84,
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 2,
    paddingHorizontal: spacing.md,
    gap: spacing.xs,
  },
  panelCard: { paddingVertical: spacing.sm },
  text: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  compactButtons: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { flex: 1 },
});
