import { getHalo, getStars } from '@sureline/core';
import { canOpenTrainer } from '@sureline/core/access';
import { CHILD_TOLERANCE_SCALE, findGame } from '@sureline/core/family';
import { getTrainerInfo } from '@sureline/core/trainers';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Celebration,
  ChildCanvasLayout,
  FeedbackFace,
  getGamePrompt,
  HomeButton,
  SpeechBubble,
  useSpokenText,
} from '../../components/child';
import { SkillProfileGate } from '../../components/trainers';
import { Picture, Screen } from '../../components/ui';
import { useAssignments } from '../../hooks/useAssignments';
import { useGoBack } from '../../hooks/useGoBack';
import { useLatch } from '../../hooks/useLatch';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { useTrainerRound } from '../../hooks/useTrainerRound';
import { useCurrentUser } from '../../stores/sessionStore';
import { colors, radii, sizes, spacing } from '../../styles';
import { GameCanvas, hasDemonstration } from './GameCanvas';
import { getGamePicture } from './gamePictures';
import { UnavailableView } from './UnavailableView';

const DEFAULT_EXERCISE_COUNT = 4;
const FACE_SIZE = 28;

/** One face for each judged exercise of `round`, and an empty disc for each still to come. */
function RoundFaces({ round: { attempts, exerciseCount } }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Turns done"
      aria-valuemin={0}
      aria-valuemax={exerciseCount}
      aria-valuenow={attempts.length}
      style={styles.faces}
    >
      {Array.from({ length: exerciseCount }, (_value, index) => (
        <View key={index} aria-hidden style={styles.faceSlot}>
          {attempts[index] && (
            <FeedbackFace halo={getHalo(attempts[index].score)} size={FACE_SIZE} />
          )}
        </View>
      ))}
    </View>
  );
}

function GameRound({ trainerId, title, onPlayAgain }) {
  const game = findGame(trainerId);
  const picture = getGamePicture(trainerId);
  const goBack = useGoBack();
  const canvasRef = useRef(null);
  const [isCelebrating, setIsCelebrating] = useState(false);
  const [isFirstRound] = useState(useSkillProfile().profile.skills[trainerId].roundCount === 0);
  const session = useTrainerRound(trainerId, {
    exerciseCount: game?.exerciseCount ?? DEFAULT_EXERCISE_COUNT,
    toleranceFactor: CHILD_TOLERANCE_SCALE,
  });
  const { instruction, spokenText, ...bubble } = getGamePrompt(session, game);
  useSpokenText(isCelebrating ? null : spokenText);

  if (isCelebrating) {
    return (
      <Celebration
        stars={getStars(session.result.score)}
        stickerShapes={isFirstRound ? game?.picture : undefined}
        playLabel="Play again"
        onPlay={onPlayAgain}
      >
        <Picture shapes={picture} />
      </Celebration>
    );
  }

  const isJudged = session.phase === 'judged';

  function getNextButtonProps() {
    if (session.isComplete) {
      const onPress = () => setIsCelebrating(true);
      return { isReady: true, icon: 'checkmark-sharp', label: 'Finish', onPress };
    }
    if (session.rejection === 'noPressure')
      return { isReady: true, icon: 'home', label: 'Pick another one', onPress: goBack };
    return { isReady: isJudged, disabled: !isJudged, onPress: session.advanceExercise };
  }

  return (
    <Screen
      variant="fixed"
      title={title}
      left={<HomeButton />}
      right={<Picture shapes={picture} size={sizes.childTarget} />}
    >
      <ChildCanvasLayout
        progress={<RoundFaces round={session.round} />}
        picture={picture}
        prompt={<SpeechBubble {...bubble} />}
        instruction={instruction}
        canUndo={!isJudged && session.strokes.length > 0}
        onUndo={session.undoStroke}
        onShow={
          hasDemonstration(session, game) ? () => canvasRef.current?.replayGhost() : undefined
        }
        next={getNextButtonProps()}
      >
        <GameCanvas
          ref={canvasRef}
          session={session}
          game={game}
          isSolved={isJudged && bubble.halo !== 'blue'}
        />
      </ChildCanvasLayout>
    </Screen>
  );
}

/** A child's round of any trainer. Those in GAMES are dressed as a scene. */
export function GameScreen({ route }) {
  const { trainerId } = route.params;
  const { entitlement } = useCurrentUser();
  const [roundNumber, setRoundNumber] = useState(1);
  const assignedTrainerIds = useAssignments()
    .filter(({ kind }) => kind === 'trainer')
    .map(({ targetId }) => targetId);
  // A round that has started can be finished, even if its assignment or premium ends.
  const canOpen = useLatch(canOpenTrainer({ trainerId, entitlement, assignedTrainerIds }));
  const title = (findGame(trainerId) ?? getTrainerInfo(trainerId))?.title;

  if (!title || !canOpen) {
    return (
      <Screen title="Games">
        <UnavailableView />
      </Screen>
    );
  }
  return (
    <SkillProfileGate title={title}>
      <GameRound
        key={`${trainerId}:${roundNumber}`}
        trainerId={trainerId}
        title={title}
        onPlayAgain={() => setRoundNumber(roundNumber + 1)}
      />
    </SkillProfileGate>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  faceSlot: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
});
