import { getTrainer, TRAINER_IDS } from '@sureline/core/trainers';
import { useState } from 'react';
import { SkillProfileGate } from '../../components/trainers';
import { Screen, StatusView } from '../../components/ui';
import { useLatch } from '../../hooks/useLatch';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { useTrainerAccess } from '../../hooks/useTrainerAccess';
import { useHasPressurePen } from '../../sync/pressurePen';
import { PenCheck } from './PenCheck';
import { RoundPlayer } from './RoundPlayer';
import { RoundSummary } from './RoundSummary';

function TrainerRound({ trainer, onRestart }) {
  const [earlierHistory] = useState(useSkillProfile().history);
  const [finishedRound, setFinishedRound] = useState(null);
  if (finishedRound) {
    return (
      <RoundSummary {...finishedRound} earlierHistory={earlierHistory} onRestart={onRestart} />
    );
  }

  const bestPoints = earlierHistory[trainer.id]?.bestPoints;
  const introduction = {
    title: bestPoints ? `Your best round: ${bestPoints} points` : 'Your first round',
    message: 'Good strokes in a row build a combo, and combos earn extra points.',
  };
  return (
    <RoundPlayer
      trainerId={trainer.id}
      introduction={introduction}
      finishTitle="See my round"
      onFinish={setFinishedRound}
    />
  );
}

function TrainerGate({ trainer, onRestart }) {
  const { isTrainerLocked, openTrainer } = useTrainerAccess();
  const hasPressurePen = useHasPressurePen();
  // A round that has begun continues if premium expires or the pen is put down.
  const isUnlocked = useLatch(!isTrainerLocked(trainer.id));
  const hasRequiredPen = useLatch(hasPressurePen || !trainer.needsPressure);

  if (!isUnlocked) {
    return (
      <Screen title={trainer.title} back="close">
        <StatusView
          icon="lock-closed"
          title={`${trainer.title} is part of Premium`}
          message={`${trainer.blurb} Dot to dot, Circles and Hatching are always free.`}
          actionTitle="See Premium"
          onAction={() => openTrainer(trainer.id)}
        />
      </Screen>
    );
  }
  if (!hasRequiredPen) return <PenCheck title={trainer.title} />;
  return (
    <SkillProfileGate title={trainer.title}>
      <TrainerRound trainer={trainer} onRestart={onRestart} />
    </SkillProfileGate>
  );
}

export function TrainerScreen({ navigation, route }) {
  const { trainerId } = route.params;
  const [roundIndex, setRoundIndex] = useState(0);
  if (!TRAINER_IDS.includes(trainerId)) {
    return (
      <Screen title="Train" back="close">
        <StatusView
          icon="help-circle"
          title="We can't find that trainer"
          actionTitle="See all trainers"
          onAction={() => navigation.popTo('Main', { screen: 'Train' })}
        />
      </Screen>
    );
  }
  return (
    <TrainerGate
      key={`${trainerId}:${roundIndex}`}
      trainer={getTrainer(trainerId)}
      onRestart={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
