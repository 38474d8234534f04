import { getTrainerInfo, WARM_UP_MINUTES } from '@sureline/core/trainers';
import { useState } from 'react';
import { SkillProfileGate } from '../../components/trainers';
import { useSkillProfile } from '../../hooks/useSkillProfile';
import { DEFAULT_WARM_UP_MINUTES } from '../../hooks/useWarmUpPlan';
import { RoundPlayer } from './RoundPlayer';
import { WarmUpPlan } from './WarmUpPlan';
import { WarmUpSummary } from './WarmUpSummary';

function WarmUpRounds({ items }) {
  const [earlierHistory] = useState(useSkillProfile().history);
  // One entry for each finished item: its result, or null if it was skipped.
  const [outcomes, setOutcomes] = useState([]);
  const [item, nextItem] = items.slice(outcomes.length);
  if (!item)
    return <WarmUpSummary results={outcomes.filter(Boolean)} earlierHistory={earlierHistory} />;

  const roundNumber = outcomes.length + 1;
  const title = `Warm-up round ${roundNumber} of ${items.length}`;
  return (
    <RoundPlayer
      key={roundNumber}
      trainerId={item.trainerId}
      introduction={{ title, message: item.reason }}
      warmUp={{ roundIndex: outcomes.length, roundCount: items.length }}
      finishTitle={
        nextItem ? `Next: ${getTrainerInfo(nextItem.trainerId).title}` : 'See what changed'
      }
      onFinish={({ result }) => setOutcomes([...outcomes, result])}
      onSkip={() => setOutcomes([...outcomes, null])}
    />
  );
}

export function WarmUpScreen({ navigation, route }) {
  const requestedMinutes = Number(route.params?.minutes);
  const minutes = WARM_UP_MINUTES.includes(requestedMinutes)
    ? requestedMinutes
    : DEFAULT_WARM_UP_MINUTES;
  const [items, setItems] = useState(null);
  return (
    <SkillProfileGate title="Warm-up">
      {items ? (
        <WarmUpRounds items={items} />
      ) : (
        <WarmUpPlan
          minutes={minutes}
          onMinutesChange={(value) => navigation.setParams({ minutes: value })}
          onStart={setItems}
        />
      )}
    </SkillProfileGate>
  );
}
