import { getStars } from '@sureline/core';
import { getRaceSteps } from '@sureline/core/rooms';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeviceQuery } from '../../../hooks/useDeviceQuery';
import { spacing } from '../../../styles';
import { openDraftStorage } from '../../../sync/lessonDrafts';
import { DrawingPreview } from '../../canvas';
import { Celebration } from '../../child';
import { IconDisc, LoadingView, Picture } from '../../ui';
import { RoomFrame } from '../RoomFrame';
import { RaceLobby } from './RaceLobby';
import { RacePlayer } from './RacePlayer';
import { RaceResults } from './RaceResults';

/** Not a valid lesson id, so that a race never overwrites the draft of a solo lesson. */
const RACE_DRAFT_ID = '_race';

/** A user has one race draft. It is discarded unless it belongs to the round `roundId`. */
function openRaceDraftStorage(userId, roundId) {
  const storage = openDraftStorage(userId, RACE_DRAFT_ID);
  return {
    ...storage,
    writeDraft: (draft) => storage.writeDraft({ ...draft, roundId }),
    async readDraft() {
      const draft = await storage.readDraft();
      if (draft?.roundId === roundId) return draft;
      await storage.deleteDraft();
      return null;
    },
  };
}

function useSecondsUntil(time) {
  const [now, setNow] = useState(Date.now);
  const remainingMs = Math.max(0, time - now);
  useEffect(() => {
    if (remainingMs === 0) return undefined;
    const timer = setInterval(() => setNow(Date.now()), remainingMs % 1000 || 1000);
    return () => clearInterval(timer);
  }, [remainingMs]);
  return Math.ceil(remainingMs / 1000);
}

function RaceRound({ session }) {
  const { room, lesson, ownMember, raceStartTime, isChild, submitEvent } = session;
  const { stepCount, averageScore } = ownMember.progress;
  const [draftStorage] = useState(() =>
    openRaceDraftStorage(ownMember.id, `${room.id}:${room.round}`),
  );
  const { data: draft, isPending } = useDeviceQuery(draftStorage.readDraft);
  const [wasFinishedOnEntry] = useState(stepCount === getRaceSteps(lesson).length);
  const [result, setResult] = useState(null);
  const secondsLeft = useSecondsUntil(raceStartTime);

  if (secondsLeft > 0) return <RaceLobby session={session} secondsLeft={secondsLeft} />;
  if (isPending) {
    return (
      <RoomFrame session={session} title={lesson.title}>
        <LoadingView />
      </RoomFrame>
    );
  }
  // A draft that outlived the last step holds a picture that is not saved yet.
  if (!result && (draft || !wasFinishedOnEntry)) {
    return (
      <RacePlayer
        session={session}
        draft={draft}
        draftStorage={draftStorage}
        onFinished={setResult}
      />
    );
  }

  const requestRematch = () => submitEvent('race:rematch', { round: room.round });
  const picture = result ? (
    <DrawingPreview drawing={result.drawing} label="Your picture" />
  ) : (
    <Picture shapes={lesson.picture} label={lesson.title} />
  );
  if (!isChild)
    return <RaceResults session={session} picture={picture} onRematch={requestRematch} />;
  if (ownMember.isReady) return <RaceLobby session={session} />;
  return (
    <Celebration
      stars={result?.stars ?? getStars(averageScore)}
      playLabel="Race again"
      onPlay={requestRematch}
    >
      {picture}
      {room.winnerId === ownMember.id && (
        <View accessible role="img" aria-label="You won!" style={styles.trophy}>
          <IconDisc icon="trophy" tone="amber" size="large" />
        </View>
      )}
    </Celebration>
  );
}

/** The whole screen of a race. `session` is from useRoomSession. */
export function Race({ session }) {
  if (!session.ownMember.progress) return <RaceLobby session={session} />;
  return <RaceRound key={session.room.round} session={session} />;
}

const styles = StyleSheet.create({
  trophy: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
