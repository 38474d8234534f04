import { formatPolylinePath } from '@sureline/core/geometry';
import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createGuideMark, createStartMarks, DrawingCanvas } from '../../components/canvas';
import { getSessionMarks, toCanvasMarks } from '../../components/trainers';

const REWARD_TIMING = { duration: 1200 };
const REWARD_FRAME_COUNT = 30;
const DEFAULT_BRUSH_WIDTH = 14;

/** Rises from 0 to 1 once `isSolved`, in few enough steps to redraw the scene for each. */
function useRewardProgress(isSolved) {
  const frame = useSharedValue(0);
  const [frameIndex, setFrameIndex] = useState(0);
  useEffect(() => {
    frame.set(isSolved ? withTiming(REWARD_FRAME_COUNT, REWARD_TIMING) : 0);
  }, [frame, isSolved]);
  useAnimatedReaction(
    () => Math.round(frame.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setFrameIndex, index);
    },
  );
  return isSolved ? frameIndex / REWARD_FRAME_COUNT : 0;
}

function createGameMarks(game, exercise, { strokes, progress }) {
  const { ground, figures } = game.createScene(exercise, { strokes, progress });
  const remainingPaths = exercise.idealStrokes
    .slice(strokes.length)
    .map((points) => formatPolylinePath(points));
  return [
    ...ground,
    ...remainingPaths.map((path) => createGuideMark(path)),
    ...remainingPaths.slice(0, 1).flatMap((path) => createStartMarks(path)),
    ...figures.map((shape) => ({ ...shape, isOverInk: true })),
  ];
}

/** The canvas of a useTrainerRound `session`, dressed as `game`, or plain if there is none. */
export function GameCanvas({ ref, session, game, isSolved }) {
  const { phase, round, strokes } = session;
  const { exercise } = round;
  const progress = useRewardProgress(isSolved);

  const marks = useMemo(() => {
    if (game) return createGameMarks(game, round.exercise, { strokes, progress });
    return toCanvasMarks(getSessionMarks({ phase, round }), round.helpStrength);
  }, [game, phase, progress, round, strokes]);
  const ghostPaths = useMemo(
    () => exercise.idealStrokes.map((points) => formatPolylinePath(points)),
    [exercise],
  );

  function addStroke(stroke) {
    const points = game?.snapPoints?.(stroke.points, exercise) ?? stroke.points;
    session.addStroke({ ...stroke, points });
  }

  return (
    <DrawingCanvas
      ref={ref}
      strokes={strokes}
      marks={marks}
      ghostPaths={hasDemonstration(session, game) ? ghostPaths : undefined}
      tool={game?.tool ?? { width: exercise.brushWidth ?? DEFAULT_BRUSH_WIDTH }}
      disabled={phase !== 'drawing'}
      onStroke={addStroke}
    />
  );
}

/** In a plain trainer the ghost pen draws the answer, so it shows only the first exercise. */
export function hasDemonstration({ phase, round }, game) {
  return phase === 'drawing' && (game !== undefined || round.attempts.length === 0);
}
