// A scene dresses one trainer exercise as `{ground, figures}`: Pictures under and over the ink.
// `progress` runs from 0 (waiting) to 1 (celebrating), and `strokes` are those of the attempt.
import {
  CANVAS_SIZE,
  clamp,
  formatPolylinePath,
  getDistance,
  getPointAtLength,
  getPolylineLength,
  interpolatePoint,
} from '../../geometry/index.js';
import { AVATARS } from './avatars.js';
import { createFill, createLine, transformShapes } from './shapes.js';
import { BEE, BUBBLE, CARROT, CLOUD, FISH, FLOWER, GRASS_TUFT, HEART, SEAWEED } from './sprites.js';

const WHOLE_CANVAS = 'M0 0H1000V1000H0Z';
const ROLLING_GROUND = 'M0 880Q180 790 400 880T1000 850V1000H0Z';

export const PLANK_STYLE = { color: '#c98a4b', width: 36 };

/** Centres `sprite` as near to `position` as keeps it on the canvas. */
function placeSprite(sprite, position, size, isFlipped) {
  const clampCoordinate = (value) => clamp(value, size * 0.45, CANVAS_SIZE - size * 0.45);
  return transformShapes(sprite, {
    x: clampCoordinate(position.x),
    y: clampCoordinate(position.y),
    size,
    isFlipped,
  });
}

function scatterSprite(sprite, placements) {
  return placements.flatMap(([x, y, size]) => transformShapes(sprite, { x, y, size }));
}

function createHearts({ x, y }, progress) {
  if (progress < 1) return [];
  return [
    ...placeSprite(HEART, { x: x - 135, y: y - 95 }, 70),
    ...placeSprite(HEART, { x: x + 135, y: y - 125 }, 90),
  ];
}

/** Returns the point `distance` beyond `end`, on the line from `start`. */
function extendLine(start, end, distance) {
  return interpolatePoint(start, end, 1 + distance / getDistance(start, end));
}

const MEADOW = [
  createFill(WHOLE_CANVAS, '#d9efff'),
  ...scatterSprite(CLOUD, [
    [170, 130, 280],
    [800, 200, 230],
    [520, 60, 150],
  ]),
  createFill(ROLLING_GROUND, '#bfe8b0'),
  ...scatterSprite(GRASS_TUFT, [
    [110, 910, 90],
    [330, 950, 70],
    [880, 945, 90],
  ]),
];

export function createBeeScene({ target: { start, end } }, { strokes, progress }) {
  const points = strokes[0]?.points ?? [start];
  const isReversed = getDistance(points[0], start) > getDistance(points[0], end);
  const flight = [
    start,
    ...(isReversed ? [...points].reverse() : points),
    { x: end.x, y: end.y - 105 },
  ];
  const position = getPointAtLength(flight, progress * getPolylineLength(flight));
  return {
    ground: MEADOW,
    figures: [
      ...placeSprite(FLOWER, end, 230),
      ...placeSprite(BEE, position, 210, end.x < start.x),
      ...createHearts(end, progress),
    ],
  };
}

const SEA = [
  createFill(WHOLE_CANVAS, '#c4ecf7'),
  ...scatterSprite(SEAWEED, [
    [100, 740, 280],
    [900, 800, 230],
  ]),
  createFill(ROLLING_GROUND, '#ffecbd'),
  ...scatterSprite(BUBBLE, [
    [110, 150, 70],
    [170, 70, 40],
    [900, 330, 56],
    [860, 120, 84],
  ]),
];

export function createBubbleScene({ target: { center, radius } }, { progress }) {
  const { x, y } = center;
  return {
    ground:
      progress > 0
        ? [...SEA, ...transformShapes(BUBBLE, { x, y, size: 2 * radius * progress })]
        : SEA,
    figures: [
      ...transformShapes(FISH, { x, y, size: 1.3 * radius, degrees: -360 * progress }),
      ...createHearts({ x, y: y - 0.7 * radius }, progress),
    ],
  };
}

const RIVER_BANKS = [
  createFill(WHOLE_CANVAS, '#d3f0c4'),
  ...scatterSprite(GRASS_TUFT, [
    [90, 110, 90],
    [520, 60, 70],
    [900, 140, 90],
    [70, 520, 70],
    [930, 560, 70],
    [130, 900, 90],
    [540, 945, 70],
    [880, 910, 90],
  ]),
];

export function createBridgeScene({ marks, idealStrokes }, { progress }) {
  const laidPlanks = marks.filter(({ role }) => role === 'given').map(({ points }) => points);
  const [firstPlank, lastPlank] = [laidPlanks[0], idealStrokes.at(-1)];
  const getMiddle = (plank) => interpolatePoint(...plank, 0.5);
  const [nearBank, farBank] = [getMiddle(laidPlanks.at(-1)), getMiddle(lastPlank)];
  const riverAxis = [0, 1].map((side) =>
    interpolatePoint(laidPlanks.at(-1)[side], lastPlank[side], 0.5),
  );
  const river = formatPolylinePath([
    extendLine(riverAxis[0], riverAxis[1], CANVAS_SIZE),
    extendLine(riverAxis[1], riverAxis[0], CANVAS_SIZE),
  ]);
  const riverWidth = getDistance(nearBank, farBank);
  const ropes = [0, 1].map((side) => formatPolylinePath([firstPlank[side], lastPlank[side]]));
  const rabbitPosition = interpolatePoint(
    getMiddle(firstPlank),
    extendLine(nearBank, farBank, -50),
    progress,
  );
  return {
    ground: [
      ...RIVER_BANKS,
      createLine(river, riverWidth + 36, '#ffecbd'),
      createLine(river, riverWidth, '#b5e0fa'),
      createLine(ropes.join(''), 16, '#7a4e2d'),
      ...laidPlanks.map((plank) =>
        createLine(formatPolylinePath(plank), PLANK_STYLE.width, PLANK_STYLE.color),
      ),
    ],
    figures: [
      ...placeSprite(CARROT, extendLine(nearBank, farBank, 105), 170),
      ...placeSprite(AVATARS.rabbit.shapes, rabbitPosition, 260),
      ...createHearts(rabbitPosition, progress),
    ],
  };
}
