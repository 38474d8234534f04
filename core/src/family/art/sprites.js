import {
  BLUSH,
  createEyes,
  createFill,
  createLine,
  createOutlined,
  formatEllipse,
  INK,
  mirrorPath,
  transformShapes,
  WHITE,
} from './shapes.js';

const PETAL_COUNT = 7;
const BEE_BODY = formatEllipse(510, 600, 350, 250);
const FISH_BODY = 'M250 500C340 250 780 200 910 500C780 800 340 750 250 500Z';

function createSideFace(x, y) {
  return [
    createFill(formatEllipse(x, y, 40, 46), INK),
    createFill(formatEllipse(x + 12, y - 16, 14), WHITE),
    createFill(formatEllipse(x - 45, y + 95, 42, 28), BLUSH),
    createLine(`M${x + 20} ${y + 100}q40 35 75-10`),
  ];
}

export const BEE = [
  createOutlined('M430 380C250 330 210 110 330 90C450 75 490 260 470 380Z', '#e3f4ff'),
  createOutlined('M480 380C450 220 510 60 610 90C720 130 630 310 530 380Z', '#e3f4ff'),
  createOutlined('M175 555L60 605L175 650Z', INK),
  createLine('M720 400C740 320 780 275 830 260'),
  createFill(formatEllipse(845, 255, 36), INK),
  createFill(BEE_BODY, '#ffd23f'),
  createFill(
    'M270 418Q310 388 360 374Q310 600 360 826Q310 812 270 782Q235 600 270 418ZM470 352Q520 348 570 354Q520 600 570 846Q520 852 470 848Q420 600 470 352Z',
    INK,
  ),
  createLine(BEE_BODY),
  ...createSideFace(715, 550),
];

const PETAL = [createOutlined(formatEllipse(500, 215, 135, 170), '#ff8fab')];

export const FLOWER = [
  ...Array.from({ length: PETAL_COUNT }, (_value, index) =>
    transformShapes(PETAL, { x: 500, y: 500, size: 1000, degrees: (360 * index) / PETAL_COUNT }),
  ).flat(),
  createOutlined(formatEllipse(500, 500, 215), '#ffe066'),
  ...createEyes(422, 465, 28),
  createLine('M425 560q75 80 150 0'),
];

export const FISH = [
  createOutlined(
    'M300 500C230 380 150 310 80 300C120 430 120 570 80 700C150 690 230 620 300 500Z',
    '#ef6f4a',
  ),
  createOutlined('M420 340C440 220 560 160 650 170C630 220 650 270 690 310Z', '#ef6f4a'),
  createOutlined(FISH_BODY, '#ffa94d'),
  createLine('M400 400q45 100 0 200', 40, '#fff4e0'),
  createOutlined('M600 510C540 490 490 530 480 610C550 620 600 580 600 510Z', '#ef6f4a', 18),
  ...createSideFace(735, 445),
];

export const BUBBLE = [
  { ...createFill(formatEllipse(500, 500, 500), WHITE), opacity: 0.55 },
  createLine('M130 400A385 385 0 0 1 330 155M410 125h1', 44, WHITE),
];

export const CARROT = [
  createOutlined(
    'M640 370C560 250 590 100 680 70C740 130 735 200 725 245C780 180 860 170 920 190C910 250 870 290 830 305C880 310 920 340 935 390C840 440 720 420 640 370Z',
    '#52b069',
  ),
  createOutlined(
    'M470 330C600 190 830 420 690 550C540 700 260 880 110 910C140 760 320 480 470 330Z',
    '#ff8c2e',
  ),
  createLine('M400 420l80 75M520 680l-70-70M260 630l60 55'),
];

export const HEART = [
  createOutlined(
    'M500 880C60 580 40 300 220 190C340 120 460 180 500 300C540 180 660 120 780 190C960 300 940 580 500 880Z',
    '#ef476f',
    50,
  ),
];

export const CLOUD = [
  createFill(
    'M200 680A150 150 0 0 1 220 385A220 220 0 0 1 640 340A150 150 0 0 1 830 420A132 132 0 0 1 820 680Z',
    WHITE,
  ),
];

export const GRASS_TUFT = [
  createLine(`M500 750V250${mirrorPath('M400 750Q370 500 220 380')}`, 90, '#8ccf86'),
];

export const SEAWEED = [
  createLine(
    'M380 980C250 780 480 650 360 470C300 370 330 290 370 220M600 980C720 820 520 720 640 520',
    80,
    '#7fd0b0',
  ),
];

export function createCrayon(color) {
  return [
    createOutlined('M470 70Q500 40 530 70L660 330H340Z', color, 36),
    createOutlined('M310 330H690V940H310Z', color, 36),
    { ...createFill('M328 470H672V800H328Z', WHITE), opacity: 0.4 },
    createLine('M310 470H690M310 800H690', 30),
  ];
}
