import {
  createFill,
  createLine,
  createOutlined,
  formatEllipse,
  mirrorPath,
  WHITE,
} from '../family/art/shapes.js';
import { CARROT, FISH, FLOWER, HEART } from '../family/art/sprites.js';

export const PASSWORD_LENGTH = 3;

const RED = '#ef476f';
const YELLOW = '#ffd23f';
const BROWN = '#a9713f';
const SKY = '#a2d2ff';

const SUN = [
  createLine(
    mirrorPath('M500 90v100M500 810v100M90 500h100M210 210l70 70M210 790l70-70'),
    56,
    '#f9ac00',
  ),
  createOutlined(formatEllipse(500, 500, 235), YELLOW),
];

const HOUSE = [
  createOutlined('M650 170h100v230H650Z', BROWN),
  createOutlined('M215 460h570v420H215Z', '#fff4e0'),
  createOutlined('M500 120L900 490H100Z', RED),
  createOutlined('M300 880V680a80 80 0 0 1 160 0v200Z', BROWN),
  createOutlined('M550 590h160v160H550Z', SKY),
  createLine('M630 590v160M550 670h160', 16),
];

const TREE = [
  createOutlined('M440 620h120l25 280H415Z', BROWN),
  createOutlined(
    'M290 670a175 175 0 0 1-30-345a245 245 0 0 1 480 0a175 175 0 0 1-30 345Z',
    '#52b860',
  ),
];

const BOAT = [
  createOutlined('M520 110Q790 330 810 590H520Z', WHITE),
  createOutlined('M450 240V590H200Z', SKY),
  createLine('M520 110v560'),
  createOutlined('M110 670h780q-50 150-160 200H270q-110-50-160-200Z', '#2f80ed'),
];

const UMBRELLA = [
  createLine('M500 110v690a85 85 0 0 1-170 0', 40),
  createOutlined(
    'M100 550a400 390 0 0 1 800 0q-133-110-267 0q-133-110-266 0q-134-110-267 0Z',
    '#9b6ae0',
  ),
  createFill('M500 160Q650 300 633 550q-133-110-266 0Q350 300 500 160Z', '#d9c6f7'),
  createLine('M500 160Q650 300 633 550q-133-110-266 0Q350 300 500 160Z'),
];

/** The keys of the picture keypad, in order. Each has a distinct outline, so colour is optional. */
export const PASSWORD_PICTURES = {
  sun: { name: 'Sun', shapes: SUN },
  house: { name: 'House', shapes: HOUSE },
  tree: { name: 'Tree', shapes: TREE },
  fish: { name: 'Fish', shapes: FISH },
  umbrella: { name: 'Umbrella', shapes: UMBRELLA },
  flower: { name: 'Flower', shapes: FLOWER },
  heart: { name: 'Heart', shapes: [createOutlined(HEART[0].path, RED)] },
  boat: { name: 'Boat', shapes: BOAT },
  carrot: { name: 'Carrot', shapes: CARROT },
};

export const PASSWORD_PICTURE_IDS = Object.keys(PASSWORD_PICTURES);

/** Returns PASSWORD_LENGTH distinct picture ids. `getRandomInteger(limit)` must be cryptographic. */
export function generatePicturePassword(getRandomInteger) {
  const remainingIds = [...PASSWORD_PICTURE_IDS];
  const takeId = () => remainingIds.splice(getRandomInteger(remainingIds.length), 1)[0];
  return Array.from({ length: PASSWORD_LENGTH }, takeId);
}
