import { clamp } from '@sureline/core/geometry';
import { getRaceSteps } from '@sureline/core/rooms';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../../../hooks/useGoBack';
import { useLayout } from '../../../hooks/useLayout';
import { radii, spacing } from '../../../styles';
import { AppButton, AppText, GradientView, ProgressBar, Surface, Tag, TipCard } from '../../ui';
import { InterruptionCard } from '../InterruptionCard';
import { InviteCard } from '../InviteCard';
import { RoomFrame } from '../RoomFrame';
import { SeatDisc } from '../SeatDisc';
import { describeProgress } from './racers';

const MIN_PICTURE_SIZE = 96;
/** The height of everything but the picture in portrait, which keeps a rematch request in view. */
const RESERVED_HEIGHT = 545;

function RacerCard({ member, name, stepCount, isWinner }) {
  const { progress } = member;
  return (
    <Surface style={styles.racer} testID="racer-result">
      <SeatDisc member={member} />
      <AppText variant="strong" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <View accessible>
        <AppText variant="display" centered>
          {progress.stepCount > 0 ? progress.averageScore : '–'}
        </AppText>
        <AppText variant="caption" muted centered>
          Average score
        </AppText>
      </View>
      <View>
        {isWinner ? (
          <Tag label="Winner" icon="trophy" tone="amber" />
        ) : (
          <Tag label={describeProgress(member, stepCount)} tone="gray" />
        )}
      </View>
      <ProgressBar
        value={progress.stepCount / stepCount}
        label={`Steps done: ${name}`}
        color={member.color}
        style={styles.progress}
      />
    </Surface>
  );
}

function getTitle({ room, ownMember }) {
  const winner = room.members.find(({ id }) => id === room.winnerId);
  if (!winner) return 'You finished!';
  return winner === ownMember ? 'You won!' : `${winner.name} won`;
}

function RematchCard({ session }) {
  const { room, ownMember, status } = session;
  const opponent = room.members.find(
    (member) => member !== ownMember && member.status === 'seated',
  );
  if (status !== 'joined') return <InterruptionCard session={session} />;
  if (opponent?.isReady)
    return (
      <TipCard
        icon="flag"
        tone="orange"
        title={`${opponent.name} wants a rematch.`}
        message="The countdown starts when you say so."
      />
    );
  if (!ownMember.isReady)
    return (
      <TipCard
        icon="images"
        tone="green"
        title="Nicely done."
        message="Your picture is in your Gallery, and the lesson counts as finished."
      />
    );
  if (!opponent && !room.isRestricted) return <InviteCard room={room} />;
  return (
    <TipCard
      icon="hourglass"
      tone="blue"
      title="You asked for a rematch."
      message="The countdown starts when you are both ready."
    />
  );
}

/** Both averages and the rematch. `picture` is the user's square picture. */
export function RaceResults({ session, picture, onRematch }) {
  const { room, lesson, ownMember, status } = session;
  const { isTablet, isLandscape, height, contentWidth } = useLayout();
  const goBack = useGoBack();
  const racers = [
    ownMember,
    ...room.members.filter((member) => member !== ownMember && member.progress),
  ];
  const pictureSize = isLandscape
    ? Math.min(height * 0.6, contentWidth * 0.42)
    : clamp(height - RESERVED_HEIGHT, MIN_PICTURE_SIZE, height * (isTablet ? 0.45 : 0.27));

  const buttons = (
    <View style={styles.row}>
      <AppButton title="Leave" variant="outline" style={styles.fill} onPress={goBack} />
      <AppButton
        title="Rematch"
        icon="refresh"
        disabled={ownMember.isReady || status !== 'joined'}
        style={styles.fill}
        onPress={onRematch}
      />
    </View>
  );

  return (
    <RoomFrame session={session} title={getTitle(session)} footer={buttons}>
      <View style={[styles.column, isLandscape && styles.columns]}>
        <GradientView gradient="doodling" style={[styles.art, isLandscape && styles.fill]}>
          <Surface variant="flush" style={{ width: pictureSize }}>
            {picture}
          </Surface>
        </GradientView>
        <View style={[styles.column, isLandscape && styles.fill]}>
          <View style={styles.row}>
            {racers.map((member) => (
              <RacerCard
                key={member.id}
                member={member}
                name={member === ownMember ? 'You' : member.name}
                stepCount={getRaceSteps(lesson).length}
                isWinner={member.id === room.winnerId}
              />
            ))}
          </View>
          <RematchCard session={session} />
        </View>
      </View>
    </RoomFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.lg },
  columns: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  art: { alignItems: 'center', padding: spacing.lg, borderRadius: radii.card },
  racer: { flex: 1, alignItems: 'center', gap: spacing.sm },
  name: { maxWidth: '100%' },
  progress: { alignSelf: 'stretch' },
});
