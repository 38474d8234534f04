import {
  getRepeatedMistakeAdvice,
  getTrainerInfo,
  GOOD_SCORE,
  summarizeResults,
} from '@sureline/core/trainers';
import { TipCard } from '../../components/ui';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { AttemptGrid } from './AttemptGrid';
import { ResultFigures } from './FigureRow';
import { SkillChangeList } from './SkillChangeList';
import { SummaryScreen } from './SummaryScreen';

const MAX_COLUMN_COUNT = 5;

/** Gives a square block beside the figures on a landscape tablet, and otherwise even rows. */
function getColumnCount(attemptCount, { isTablet, isLandscape }) {
  if (isTablet && isLandscape) return Math.ceil(Math.sqrt(attemptCount));
  return Math.ceil(attemptCount / Math.ceil(attemptCount / MAX_COLUMN_COUNT));
}

function getBanner({ isPersonalBest, isLevelUp, level }) {
  if (isLevelUp) return { icon: 'trending-up', headline: `On to level ${level}!` };
  if (isPersonalBest) return { icon: 'trophy', headline: 'Personal best!' };
  return { icon: 'checkmark-circle', headline: 'Round complete' };
}

function describeAttempts(attempts) {
  const goodCount = attempts.filter(({ score }) => score >= GOOD_SCORE).length;
  if (goodCount === 0) return 'Every stroke teaches your hand something.';
  return `${goodCount} of ${attempts.length} scored ${GOOD_SCORE} or more.`;
}

/** `earlierHistory` is the trainer history from before the round. */
export function RoundSummary({ result, drawnAttempts, earlierHistory, onRestart }) {
  const goBack = useGoBack();
  const { trainerId, attempts } = result;
  const summary = summarizeResults(earlierHistory, [result]);
  const advice = getRepeatedMistakeAdvice(trainerId, attempts);
  const columnCount = getColumnCount(attempts.length, useLayout());
  return (
    <SummaryScreen
      title={getTrainerInfo(trainerId).title}
      {...getBanner(summary.changes[0])}
      message={describeAttempts(attempts)}
      overview={
        <>
          <ResultFigures {...summary} />
          <SkillChangeList changes={summary.changes} />
          {advice && <TipCard title="This came up more than once" message={advice} />}
        </>
      }
      actions={[
        { title: 'Another round', onPress: onRestart },
        { title: 'Done', variant: 'outline', onPress: goBack },
      ]}
    >
      <AttemptGrid drawnAttempts={drawnAttempts} columnCount={columnCount} />
    </SummaryScreen>
  );
}
