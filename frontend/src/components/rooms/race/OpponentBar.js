import { getRaceSteps } from '@sureline/core/rooms';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing, tones } from '../../../styles';
import { AppButton, AppText, Icon, ProgressBar } from '../../ui';
import { SeatDisc } from '../SeatDisc';
import { describeInterruption } from '../sessionStatus';
import { describeProgress, findOpponent } from './racers';

/** The opponent's progress, or the connection status. Its height is fixed, so the canvas stays still. */
export function OpponentBar({ session }) {
  const { lesson, status, isChild, rejoinRoom } = session;
  const interruption = describeInterruption(session);
  const opponent = findOpponent(session);
  const stepCount = getRaceSteps(lesson).length;

  if (interruption) {
    return (
      <View style={[styles.bar, styles.interrupted]}>
        <Icon name={interruption.icon} size={20} color={tones.amber.foreground} />
        <AppText
          role="alert"
          variant="label"
          color={tones.amber.foreground}
          numberOfLines={2}
          style={styles.fill}
        >
          {status === 'ended'
            ? `${interruption.title}. Finish to keep your picture.`
            : interruption.title}
        </AppText>
        {interruption.canRejoin && !isChild && (
          <AppButton title="Rejoin" variant="text" size="small" onPress={rejoinRoom} />
        )}
      </View>
    );
  }
  if (!opponent?.progress) {
    return (
      <View style={styles.bar}>
        <AppText variant="label">Your opponent has left. Take your time.</AppText>
      </View>
    );
  }
  return (
    <View style={styles.bar}>
      <SeatDisc member={opponent} size="small" />
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {opponent.name}
      </AppText>
      <View style={styles.fill}>
        <ProgressBar
          value={opponent.progress.stepCount / stepCount}
          label={`${opponent.name}'s progress`}
          color={opponent.color}
        />
      </View>
      {isChild ? (
        <Icon name="flag" size={20} color={colors.orange} />
      ) : (
        <AppText variant="caption" muted aria-live="polite">
          {describeProgress(opponent, stepCount)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colors.track,
    backgroundColor: colors.surface,
  },
  interrupted: { backgroundColor: tones.amber.background },
  name: { maxWidth: '32%' },
  fill: { flex: 1 },
});
