import { StyleSheet, View } from 'react-native';
import { colors, spacing, tones } from '../../styles';
import { useCanvasLayout } from '../canvas';
import { AppButton, AppText, IconButton, Surface, TipCard } from '../ui';

const STACKED_MIN_HEIGHT = 560;
const HALO_ICONS = { green: 'checkmark-circle', amber: 'bulb', blue: 'refresh' };

function getPrompt({ step, tool }) {
  if (!step.scored) {
    return {
      icon: 'sparkles',
      tone: 'purple',
      title: 'That was the last guide.',
      message: 'Finish whenever you are happy with it.',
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

/** Returns `{icon, tone, title, message}`: feedback on the last stroke, or what to do next. */
export function getCoachAdvice(session) {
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

/** The coach's sentence with a retry offer and the button `action`, for the `footer` of CanvasLayout. */
export function CoachCard({ session, action }) {
  const { isCompact, isLandscape, isTablet, height } = useCanvasLayout();
  const advice = getCoachAdvice(session);
  const { feedback } = session;
  const canRetry = feedback !== null && (feedback.halo !== 'green' || feedback.fault !== null);
  const retryButton = canRetry && (
    <AppButton title="Try again" icon="refresh" variant="outline" onPress={session.undo} />
  );

  if (isLandscape && height >= STACKED_MIN_HEIGHT) {
    return (
      <>
        <TipCard {...advice} />
        {retryButton}
        {action}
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
      />
    );
  }
  if (!isCompact) {
    return (
      <>
        <TipCard {...advice} action={action} />
        {retryButton}
      </>
    );
  }
  return (
    <Surface variant="row" style={styles.compactCard}>
      <View style={styles.text} aria-live="polite">
        <AppText variant="small">
          <AppText variant="label" color={tones[advice.tone].foreground}>
            {advice.title}
          </AppText>{' '}
          {advice.message}
        </AppText>
      </View>
      {canRetry && (
        <IconButton
          icon="refresh"
          label="Try again"
          color={colors.primary}
          onPress={session.undo}
        />
      )}
      {action}
    </Surface>
  );
}

const styles = StyleSheet.create({
  compactCard: {
    minHeight: 84,
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    gap: spacing.xs,
  },
  text: { flex: 1 },
});
