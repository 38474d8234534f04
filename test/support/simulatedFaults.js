/** Seeded guides, and strokes that draw them with one named fault. */
import {
  flattenPath,
  formatPolylinePath,
  getDistance,
  getMean,
  resamplePolyline,
} from '@sureline/core/geometry';
import { createRandom } from '@sureline/core/random';
import { tracePolyline } from './simulatedHand.js';

const SAMPLE_SPACING = 2;

/** Options for tracePolyline. A phone's pixel is about 2.6 canvas units. */
export const HANDS = {
  quickPen: { speed: 1100, sampleRate: 240, noise: 2, jitter: 0.3 },
  finger: { speed: 400, sampleRate: 60, noise: 2, jitter: 0.7, pixelSize: 2.6 },
  slowMouse: { speed: 90, sampleRate: 60, noise: 1.5, jitter: 0.5, pixelSize: 2.6 },
};

/** Path data centred on the origin. */
const SHAPES = {
  line: 'M-220 0L220 0',
  arc: 'M-200 60Q0 -140 200 60',
  wave: 'M-220 0C-80 -200 80 200 220 0',
  zigzag: 'M-210 70L-70 -70L70 70L210 -70',
  letterN: 'M-70 -100L-70 100L-70 -20C-70 -120 70 -120 70 -20L70 100',
  circle: 'M-140 0A140 140 0 1 1 140 0A140 140 0 1 1 -140 0',
  ellipse: 'M0 -100A190 100 0 1 1 0 100A190 100 0 1 1 0 -100',
  square: 'M-130 -130H130V130H-130Z',
  triangle: 'M0 -160L160 120L-160 120Z',
};
const SMOOTH_OPEN_SHAPES = ['line', 'arc', 'wave'];
const OPEN_SHAPES = [...SMOOTH_OPEN_SHAPES, 'zigzag', 'letterN'];
const CLOSED_SHAPES = ['circle', 'ellipse', 'square', 'triangle'];
const ALL_SHAPES = [...OPEN_SHAPES, ...CLOSED_SHAPES];

/** Returns the part of `pathData` between two fractions of its length. */
export function slicePath(pathData, from, to) {
  return slicePolyline(resamplePolyline(flattenPath(pathData)[0], SAMPLE_SPACING), from, to);
}

function slicePolyline(polyline, from, to) {
  return polyline.slice(Math.round(from * polyline.length), Math.round(to * polyline.length));
}

/** Delays every point after `fraction` of `points`, as a device that sends nothing at rest does. */
export function addPause(points, fraction, durationMs) {
  return points.map((point, index) =>
    index > fraction * points.length ? { ...point, t: point.t + durationMs } : point,
  );
}

/** Moves each point sideways by `getOffset(arcLength, fraction)`. */
function displaceSideways(polyline, getOffset) {
  return polyline.map((point, index) => {
    const before = polyline[Math.max(0, index - 5)];
    const after = polyline[Math.min(polyline.length - 1, index + 5)];
    const offset = getOffset(index * SAMPLE_SPACING, index / (polyline.length - 1));
    const scale = offset / (getDistance(before, after) || 1);
    return { x: point.x + (before.y - after.y) * scale, y: point.y + (after.x - before.x) * scale };
  });
}

function extendEnd(polyline, length) {
  const [before, end] = polyline.slice(-2);
  const scale = length / getDistance(before, end);
  return [
    ...polyline,
    { x: end.x + (end.x - before.x) * scale, y: end.y + (end.y - before.y) * scale },
  ];
}

function roundCorners(polyline, radius) {
  return polyline.map((_point, index) => {
    const reach = Math.min(Math.round(radius / SAMPLE_SPACING), index, polyline.length - 1 - index);
    const neighbors = polyline.slice(index - reach, index + reach + 1);
    return { x: getMean(neighbors.map(({ x }) => x)), y: getMean(neighbors.map(({ y }) => y)) };
  });
}

/** For each fault: the shapes it can occur on, and `drawStrokes`, which returns point arrays. */
const SIMULATIONS = {
  clean: { shapes: ALL_SHAPES, drawStrokes: ({ guide, traceWithHand }) => [traceWithHand(guide)] },
  wobble: {
    shapes: ALL_SHAPES,
    drawStrokes({ guide, traceWithHand, random }) {
      const amplitude = random.nextFloat(6, 12);
      const frequency = (2 * Math.PI) / random.nextFloat(50, 130);
      return [
        traceWithHand(
          displaceSideways(guide, (length) => amplitude * Math.sin(frequency * length)),
        ),
      ];
    },
  },
  bow: {
    shapes: ['line', 'arc'],
    drawStrokes({ guide, traceWithHand, random }) {
      const sag = random.nextFloat(18, 38) * random.pickItem([-1, 1]);
      return [
        traceWithHand(
          displaceSideways(guide, (_length, fraction) => sag * Math.sin(Math.PI * fraction)),
        ),
      ];
    },
  },
  drift: {
    shapes: ALL_SHAPES,
    drawStrokes: ({ guide, traceWithHand, random }) => [
      traceWithHand(guide, { offset: random.nextFloat(15, 24) * random.pickItem([-1, 1]) }),
    ],
  },
  tilt: {
    shapes: ['line'],
    drawStrokes({ guide, traceWithHand, random }) {
      const rise = random.nextFloat(36, 60) * random.pickItem([-1, 1]);
      return [
        traceWithHand(displaceSideways(guide, (_length, fraction) => rise * (fraction - 0.5))),
      ];
    },
  },
  overshoot: {
    shapes: OPEN_SHAPES,
    drawStrokes: ({ guide, traceWithHand, random }) => [
      traceWithHand(extendEnd(guide, random.nextFloat(32, 90))),
    ],
  },
  stoppedShort: {
    shapes: OPEN_SHAPES,
    drawStrokes: ({ guide, traceWithHand, random }) => [
      traceWithHand(slicePolyline(guide, 0, random.nextFloat(0.74, 0.9))),
    ],
  },
  unclosed: {
    shapes: CLOSED_SHAPES,
    drawStrokes: ({ guide, traceWithHand, random }) => [
      traceWithHand(slicePolyline(guide, 0, random.nextFloat(0.82, 0.95))),
    ],
  },
  roundedCorner: {
    shapes: ['zigzag', 'square', 'triangle'],
    drawStrokes: ({ guide, traceWithHand, random }) => [
      traceWithHand(roundCorners(guide, random.nextFloat(48, 70))),
    ],
  },
  hesitation: {
    shapes: [...SMOOTH_OPEN_SHAPES, 'circle', 'ellipse'],
    drawStrokes: ({ guide, traceWithHand, random }) => [
      addPause(traceWithHand(guide), random.nextFloat(0.25, 0.75), random.nextFloat(350, 900)),
    ],
  },
  unevenSpeed: {
    shapes: ALL_SHAPES,
    drawStrokes({ guide, traceWithHand, random }) {
      const frequency = 2 * Math.PI * random.nextFloat(1.5, 3.5);
      return [
        traceWithHand(guide, {
          getSpeedFactor: (fraction) => 2.4 ** Math.sin(frequency * fraction),
        }),
      ];
    },
  },
  chickenScratch: {
    shapes: [...SMOOTH_OPEN_SHAPES, 'circle', 'ellipse'],
    drawStrokes: ({ guide, traceWithHand, random }) =>
      Array.from({ length: random.nextInteger(4, 9) }, (_value, index) =>
        traceWithHand(slicePolyline(guide, index / 10, index / 10 + 0.15), {
          offset: random.nextGaussian(0, 3),
        }),
      ),
  },
  wrongDirection: {
    shapes: ALL_SHAPES,
    isDirected: true,
    drawStrokes: ({ guide, traceWithHand }) => [traceWithHand(guide, { reverse: true })],
  },
};

export const SIMULATED_FAULT_IDS = Object.keys(SIMULATIONS).filter((id) => id !== 'clean');

function createGuide(shape, random) {
  const angle = random.nextFloat(0, 2 * Math.PI);
  const scale = random.nextFloat(0.7, 1.5);
  const [cosine, sine] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  return flattenPath(SHAPES[shape])[0].map(({ x, y }) => ({
    x: 500 + x * cosine - y * sine,
    y: 500 + x * sine + y * cosine,
  }));
}

/**
 * Draws a random guide with a random hand, making the fault `faultId` (or none, for 'clean').
 *
 * @returns the `step`, the `stroke` to coach and its `earlierStrokes`
 */
export function simulateFault(faultId, seed) {
  const { shapes, drawStrokes, isDirected } = SIMULATIONS[faultId];
  const random = createRandom(`${faultId}-${seed}`);
  const shape = random.pickItem(shapes);
  const handName = random.pickItem(Object.keys(HANDS));
  const polyline = createGuide(shape, random);
  const step = {
    label: `${shape}, ${handName}`,
    guidePaths: [formatPolylinePath(polyline)],
    tolerancePx: random.nextInteger(26, 40),
    directed: isDirected ?? random.pickItem([true, false]),
  };
  const traceWithHand = (path, options) =>
    tracePolyline(path, { ...HANDS[handName], seed, ...options });
  const guide = resamplePolyline(polyline, SAMPLE_SPACING);
  const strokes = drawStrokes({ guide, traceWithHand, random }).map((points) => ({ points }));
  return { step, stroke: strokes.at(-1), earlierStrokes: strokes.slice(0, -1) };
}
