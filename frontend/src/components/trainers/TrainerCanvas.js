import { getHalo } from '@sureline/core';
import { formatPolylinePath } from '@sureline/core/geometry';
import { useMemo } from 'react';
import { tones } from '../../styles';
import { createScoreMark, DEFAULT_TOOL, DrawingCanvas } from '../canvas';
import { getSessionMarks, toCanvasMarks } from './trainerMarks';

/** One pass can be over before the user has read the instruction. */
const EXAMPLE_REPEAT_COUNT = 4;
const SCORE_POSITION = { x: 915, y: 60 };
const COMBO_LABEL = {
  x: 150,
  y: 60,
  fill: tones.orange.background,
  color: tones.orange.foreground,
};

function createResultLabels({ judgement: { score }, combo }) {
  const scoreLabel = createScoreMark(SCORE_POSITION, score, getHalo(score));
  return combo > 1 ? [scoreLabel, { ...COMBO_LABEL, text: `${combo} in a row` }] : [scoreLabel];
}

function buildExampleProps(example) {
  const answerMarks = example.idealStrokes.map((points) => ({
    type: 'path',
    role: 'ideal',
    points,
  }));
  return {
    strokes: [],
    marks: toCanvasMarks([...example.marks, ...answerMarks]),
    ghostPaths: example.idealStrokes.map((points) => formatPolylinePath(points)),
    ghostRepeatCount: EXAMPLE_REPEAT_COUNT,
    disabled: true,
  };
}

/** The canvas of a useTrainerRound `session`. While `example` is set, the ghost pen draws that exercise. */
export function TrainerCanvas({ ref, session, example }) {
  const { phase, round, strokes, addStroke } = session;
  const marks = useMemo(() => {
    const canvasMarks = toCanvasMarks(getSessionMarks({ phase, round }), round.helpStrength);
    return phase === 'judged' ? [...canvasMarks, ...createResultLabels(round)] : canvasMarks;
  }, [phase, round]);
  const exampleProps = useMemo(() => example && buildExampleProps(example), [example]);

  return (
    <DrawingCanvas
      ref={ref}
      strokes={strokes}
      marks={marks}
      tool={{ width: round.exercise.brushWidth ?? DEFAULT_TOOL.width }}
      disabled={phase !== 'drawing'}
      onStroke={addStroke}
      {...exampleProps}
    />
  );
}
