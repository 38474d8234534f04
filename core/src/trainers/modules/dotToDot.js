import { getDistance, interpolatePoint } from '../../geometry/index.js';
import { placeFrame, toCanvasPoints, toLocalPoints } from '../analysis/frames.js';
import { fitLine, measureBend, orientStroke } from '../analysis/lineFit.js';
import { createDeviation, createMetric } from '../deviations.js';
import { createArrowMark, createDotMark, createPathMark } from '../marks.js';

const LENGTH_BY_LEVEL = [400, 490, 580, 670, 760];

function generateExercise({ random, level, heading }) {
  const length = LENGTH_BY_LEVEL[level - 1] * random.nextFloat(0.9, 1.1);
  const localEnds = [
    { x: 0, y: 0 },
    { x: length, y: 0 },
  ];
  const frame = placeFrame(random, localEnds, heading);
  const [start, end] = toCanvasPoints(localEnds, frame);
  return {
    title: 'Join the dots in one stroke',
    instruction: 'Rehearse it in the air, look at the far dot, then go.',
    marks: [
      createPathMark('hint', [start, interpolatePoint(start, end, 0.45)]),
      createArrowMark([start, end]),
      createDotMark('target', end),
    ],
    idealStrokes: [[start, end]],
    target: { start, end, heading },
  };
}

function measureAttempt({ target: { start, end, heading } }, [points]) {
  const line = fitLine(orientStroke(points, start, end));
  const bend = measureBend(line);
  const length = getDistance(start, end);
  const [landing] = toLocalPoints([line.end], { ...end, angle: heading });
  return {
    metrics: [
      createMetric('Straight', 'Straight as a ruler.', [
        createDeviation(bend.isLate ? 'lateSteering' : 'arcing', bend.height / length, 0.04, {
          spot: bend.spot,
        }),
        createDeviation('wobble', bend.wobble / length, 0.014),
        createDeviation('wobble', line.detour, 0.15),
      ]),
      createMetric('Aim', 'Right on the dots.', [
        createDeviation('missedStart', getDistance(line.start, start), 45, { spot: line.start }),
        createDeviation(landing.x > 0 ? 'overshoot' : 'stoppedShort', landing.x, 50, {
          spot: line.end,
        }),
        createDeviation('missedEnd', landing.y, 42, { spot: line.end }),
      ]),
    ],
  };
}

export const dotToDot = {
  exerciseNoun: 'line',
  exerciseCount: 10,
  isDirectional: true,
  generateExercise,
  measureAttempt,
  advice: {
    arcing: 'It arcs a little. Move your whole arm and keep your wrist still.',
    lateSteering: 'It steered towards the dot at the end. Aim first, then trust the line.',
    wobble: 'It wobbles on the way. A slightly quicker stroke runs straighter.',
    overshoot: 'It ran past the dot. Lift your pen as you arrive.',
    stoppedShort: 'It stopped just short. Carry on all the way to the dot.',
    missedStart: 'It began beside the dot. Take a moment to place your pen.',
    missedEnd: 'It landed beside the dot. Keep your eyes on the dot, not the pen.',
  },
};
