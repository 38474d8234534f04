import { getHalo } from '@sureline/core';
import { GOOD_SCORE } from '@sureline/core/trainers';
import { useCanvasLayout } from '../../components/canvas';
import { TipCard } from '../../components/ui';
import { FigureRow } from './FigureRow';

const REJECTION_TIPS = {
  dab: { title: 'That was just a tap.', message: 'It does not count. Draw the whole stroke.' },
  noPressure: { title: 'That stroke had no pressure.', message: 'Use your pen for this one.' },
};

function getFigures({ judgement, exercise, combo, points }) {
  if (judgement) {
    return judgement.metrics.map(({ label, score }) => ({
      label,
      value: score,
      tone: getHalo(score),
    }));
  }
  return [
    { label: 'Level', value: exercise.level },
    { label: 'Combo', value: combo, tone: combo > 1 ? 'orange' : undefined },
    { label: 'Points', value: points },
  ];
}

/** Returns the props of the TipCard. `introduction` stands in until there is something to report. */
function getTip({ round, strokes, rejection, lastAdvice }, introduction) {
  const { judgement, exercise } = round;
  if (judgement) {
    const isClean = judgement.score >= GOOD_SCORE && !judgement.mistakeId;
    const toneProps = isClean ? { icon: 'checkmark-circle', tone: 'green' } : {};
    return { ...toneProps, title: judgement.headline, message: judgement.message };
  }
  if (rejection) return REJECTION_TIPS[rejection];
  if (strokes.length > 0) {
    const title = `${strokes.length} of ${exercise.strokeCount} strokes`;
    return { icon: 'pencil', tone: 'blue', title, message: 'Your score comes with the last one.' };
  }
  if (lastAdvice) return { title: 'From your last one', message: lastAdvice };
  return { icon: 'barbell', tone: 'blue', ...introduction };
}

export function RoundFeedback({ session, introduction }) {
  const { isCompact, isTablet } = useCanvasLayout();
  return (
    <>
      <FigureRow figures={getFigures(session.round)} size={isCompact ? 'small' : 'medium'} />
      <TipCard
        {...getTip(session, introduction)}
        size={isCompact && !isTablet ? 'small' : 'medium'}
      />
    </>
  );
}
