import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';
import { colors, radii, spacing } from '../../../styles';
import { PopIn, useSpokenText } from '../../child';
import { AppText, GradientView, Icon, Picture, TipCard } from '../../ui';
import { InterruptionCard } from '../InterruptionCard';
import { InviteCard } from '../InviteCard';
import { RoomFrame } from '../RoomFrame';
import { SeatDisc } from '../SeatDisc';
import { WaitingForChildCard } from '../WaitingForChildCard';
import { findOpponent } from './racers';

const MAX_PICTURE_SIZE = 400;

function RacerBadge({ member, name }) {
  return (
    <View style={styles.racer}>
      <SeatDisc
        member={member}
        icon={member?.color ? undefined : 'hourglass-outline'}
        size="large"
      />
      <AppText variant="label" muted={!member} numberOfLines={2} centered>
        {name}
      </AppText>
    </View>
  );
}

function getChildPrompt({ status }, secondsLeft) {
  if (status === 'ended') return 'All done! Press the house.';
  if (!secondsLeft) return 'Wait for the race to start.';
  return secondsLeft > 2 ? 'Ready…' : 'Steady…';
}

function WaitingCard({ session }) {
  const { room, status } = session;
  if (status !== 'joined') return <InterruptionCard session={session} />;
  if (room.participantIds.length === room.capacity) {
    return (
      <TipCard
        icon="hourglass"
        tone="blue"
        title="Nearly ready"
        message={`The countdown starts when ${findOpponent(session).name} is ready.`}
      />
    );
  }
  return room.isRestricted ? <WaitingForChildCard room={room} /> : <InviteCard room={room} />;
}

/** The screen before a round: the wait for an opponent, then the countdown of `secondsLeft`. */
export function RaceLobby({ session, secondsLeft }) {
  const { lesson, ownMember, isChild } = session;
  const { height, isTablet } = useLayout();
  const opponent = findOpponent(session);
  const childPrompt = isChild ? getChildPrompt(session, secondsLeft) : null;
  useSpokenText(childPrompt);
  const adultHeading = secondsLeft ? 'Get ready!' : 'Waiting for an opponent';

  return (
    <RoomFrame
      session={session}
      variant="form"
      title={lesson.title}
      contentStyle={(isTablet || isChild) && styles.centered}
    >
      <GradientView gradient="doodling" style={styles.art}>
        <Picture
          shapes={lesson.picture}
          size={Math.min(MAX_PICTURE_SIZE, height * (isTablet || isChild ? 0.36 : 0.28))}
          label={lesson.title}
        />
      </GradientView>
      <AppText role="heading" aria-level={2} variant="title" centered>
        {childPrompt ?? adultHeading}
      </AppText>
      <View style={styles.racers}>
        <RacerBadge member={ownMember} name="You" />
        <View aria-live="assertive" style={styles.countdown}>
          {secondsLeft && !isChild ? (
            <PopIn key={secondsLeft} initialScale={0.4}>
              <AppText
                variant="display"
                color={colors.primary}
                allowFontScaling={false}
                style={styles.digit}
              >
                {secondsLeft}
              </AppText>
            </PopIn>
          ) : (
            <Icon name="flag" size={36} color={colors.orange} />
          )}
        </View>
        <RacerBadge member={opponent} name={opponent?.name ?? 'Free seat'} />
      </View>
      {!isChild && !secondsLeft && <WaitingCard session={session} />}
      {!isChild && (
        <TipCard
          icon="trophy"
          title="First to draw every step wins."
          message="Skipping a step gives up the win. You'll see both average scores at the end."
        />
      )}
    </RoomFrame>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', padding: spacing.sm, borderRadius: radii.card },
  centered: { justifyContent: 'center' },
  racers: { flexDirection: 'row' },
  racer: { flex: 1, alignItems: 'center', gap: spacing.sm },
  countdown: { width: 72, height: 64, alignItems: 'center', justifyContent: 'center' },
  digit: { fontSize: 64, lineHeight: 76 },
});
