import { createExercise, getTrainer } from '@sureline/core/trainers';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CanvasLayout, useCanvasLayout } from '../../components/canvas';
import { TrainerCanvas } from '../../components/trainers';
import { AppButton, Screen, Tag, TipCard } from '../../components/ui';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { useTrainerRound } from '../../hooks/useTrainerRound';
import { spacing } from '../../styles';
import { AttemptGrid } from './AttemptGrid';
import { RoundFeedback } from './RoundFeedback';
import { RoundHeader } from './RoundHeader';

/** The example is an exercise of its own, so that it gives no answer away. */
const createExample = (trainerId) => createExercise(trainerId, { seed: 'example', level: 1 });

function getPrompt({ phase, round: { exercise } }, example) {
  if (example) return example;
  return phase === 'preview' ? exercise.preview : exercise;
}

function RoundButton({ session, finishTitle, onFinish, onSkip }) {
  const { phase, round, strokes, rejection, isComplete } = session;
  if (isComplete) return <AppButton title={finishTitle} onPress={() => onFinish(session)} />;
  if (rejection === 'noPressure' && onSkip) {
    return <AppButton title="Skip this round" variant="outline" onPress={onSkip} />;
  }
  if (phase === 'drawing' && strokes.length > 0) {
    return (
      <AppButton title="Undo" icon="arrow-undo" variant="outline" onPress={session.undoStroke} />
    );
  }
  return (
    <AppButton
      title={`Next ${getTrainer(round.trainerId).exerciseNoun}`}
      disabled={phase !== 'judged'}
      onPress={session.advanceExercise}
    />
  );
}

/**
 * The screen of one round. The button after the last attempt is labelled `finishTitle` and calls
 * `onFinish({result, drawnAttempts})`. `introduction` is the `{title, message}` of the first tip.
 * `warmUp` is `{roundIndex, roundCount}` when the round is part of one.
 */
export function RoundPlayer({ trainerId, introduction, warmUp, ...buttonProps }) {
  const trainer = getTrainer(trainerId);
  const { isCompact, isLandscape } = useCanvasLayout();
  const isFirstUse = useSkillProfile().profile.skills[trainerId].roundCount === 0;
  const [example, setExample] = useState(() => (isFirstUse ? createExample(trainerId) : null));
  const session = useTrainerRound(trainerId, { isPaused: example !== null });
  const canvasRef = useRef(null);

  const { attempts, exerciseCount } = session.round;
  const exerciseNumber = session.phase === 'judged' ? attempts.length : attempts.length + 1;
  const tagLabel = example ? 'Example' : `${exerciseNumber} of ${exerciseCount}`;
  const progress = warmUp && {
    label: introduction.title,
    value: (warmUp.roundIndex + attempts.length / exerciseCount) / warmUp.roundCount,
  };

  function showExample() {
    if (example) canvasRef.current?.replayGhost();
    else setExample(createExample(trainerId));
  }

  const feedback = example ? (
    <TipCard icon="eye" tone="blue" title="Watch how it goes" message={trainer.blurb} />
  ) : (
    <RoundFeedback session={session} introduction={introduction} />
  );
  const button = example ? (
    <AppButton title="My turn" onPress={() => setExample(null)} />
  ) : (
    <RoundButton session={session} {...buttonProps} />
  );

  return (
    <Screen
      variant="fixed"
      title={trainer.title}
      back="close"
      right={<Tag label={tagLabel} style={styles.tag} />}
    >
      <CanvasLayout
        header={
          <RoundHeader
            prompt={getPrompt(session, example)}
            progress={progress}
            onShowExample={showExample}
          />
        }
        aside={!isCompact && <AttemptGrid drawnAttempts={session.drawnAttempts} columnCount={4} />}
        footer={
          <>
            {feedback}
            {isLandscape && button}
          </>
        }
        footerHeight={isCompact ? 148 : 210}
      >
        <TrainerCanvas ref={canvasRef} session={session} example={example} />
      </CanvasLayout>
      {!isLandscape && (
        <View style={isCompact ? styles.compactButtonBar : styles.buttonBar}>{button}</View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tag: { marginRight: spacing.sm },
  buttonBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  compactButtonBar: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
