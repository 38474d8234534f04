import { getCumulativeLengths, getDistance, interpolatePoint } from '../geometry/index.js';
import { AVATARS } from './art/avatars.js';
import { createBeeScene, createBridgeScene, createBubbleScene, PLANK_STYLE } from './art/scenes.js';
import { createLine, createOutlined, formatEllipse, transformShapes } from './art/shapes.js';
import { BEE, BUBBLE, CARROT, FISH, FLOWER } from './art/sprites.js';

/** A stroke's end this near to the centre of the bee or the flower touches it. */
const SPRITE_RADIUS = 120;

function getSnapOffset(point, centers) {
  const center =
    centers.find((candidate) => getDistance(candidate, point) <= SPRITE_RADIUS) ?? point;
  return { x: center.x - point.x, y: center.y - point.y };
}

/** The sprites hide the trainer's dots, so `points` are stretched to the centre of each that they touch. */
function snapEndsToSprites(points, { target: { start, end } }) {
  const lengths = getCumulativeLengths(points);
  if (lengths.at(-1) < SPRITE_RADIUS) return points;
  const endOffsets = [points[0], points.at(-1)].map((point) => getSnapOffset(point, [start, end]));
  return points.map((point, index) => {
    const offset = interpolatePoint(...endOffsets, lengths[index] / lengths.at(-1));
    return { ...point, x: point.x + offset.x, y: point.y + offset.y };
  });
}

/** The trainers that are dressed as games for children. All three are free. */
export const GAMES = [
  {
    trainerId: 'dotToDot',
    title: 'Busy bee',
    task: 'Fly the bee to its flower',
    instruction: 'Put your finger on the bee. Draw a straight line to the flower.',
    tool: { color: '#f9ac00', width: 20 },
    exerciseCount: 5,
    createScene: createBeeScene,
    snapPoints: snapEndsToSprites,
    picture: [
      ...transformShapes(FLOWER, { x: 690, y: 680, size: 540 }),
      ...transformShapes(BEE, { x: 320, y: 320, size: 580, degrees: 15 }),
    ],
  },
  {
    trainerId: 'circles',
    title: 'Bubble time',
    task: 'Draw a bubble round the fish',
    instruction: 'This fish loves bubbles. Draw a big round bubble all the way round it.',
    tool: { color: '#2f80ed', width: 18 },
    exerciseCount: 5,
    createScene: createBubbleScene,
    picture: [
      createOutlined(formatEllipse(500, 500, 420), '#a2d2ff', 14),
      ...transformShapes(BUBBLE, { x: 500, y: 500, size: 770 }),
      ...transformShapes(FISH, { x: 510, y: 540, size: 640 }),
    ],
  },
  {
    trainerId: 'hatching',
    title: 'Bunny bridge',
    task: 'Finish the rabbit’s bridge',
    instruction: 'The rabbit wants that carrot! Draw each plank, from one rope to the other.',
    tool: PLANK_STYLE,
    exerciseCount: 3,
    createScene: createBridgeScene,
    picture: [
      createOutlined('M70 800Q500 560 930 800V920Q500 690 70 920Z', PLANK_STYLE.color, 14),
      createLine('M215 733v123M360 693v124M500 680v125M640 693v124M785 733v123', 14),
      ...transformShapes(CARROT, { x: 770, y: 490, size: 400, degrees: -15 }),
      ...transformShapes(AVATARS.rabbit.shapes, { x: 370, y: 400, size: 760 }),
    ],
  },
];

/** Returns the game that dresses `trainerId`, or undefined if that trainer has none. */
export function findGame(trainerId) {
  return GAMES.find((game) => game.trainerId === trainerId);
}
