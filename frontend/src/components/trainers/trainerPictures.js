import { colors } from '../../styles';

const createInk = (path, width = 30) => ({ path, stroke: colors.ink, width });
const createGuide = (path) => ({ path, stroke: colors.primary, width: 14, opacity: 0.65 });
const createAccent = (path) => ({ path, stroke: colors.blue, width: 30 });
const createHighlight = (path, opacity = 0.6) => ({ path, fill: colors.surface, opacity });
const createDot = (x, y, radius = 44) => ({
  path: `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`,
  fill: colors.blue,
});

const CIRCLE = 'M160 500a340 340 0 1 0 680 0a340 340 0 1 0-680 0';
const ELLIPSE = 'M119 677A420 215 -25 1 0 881 323A420 215 -25 1 0 119 677';
const VASE_LEFT = 'M500 150H350C470 350 210 400 210 590C210 720 320 770 360 850H500';
const VASE_RIGHT = 'M500 150H650C530 350 790 400 790 590C790 720 680 770 640 850H500';
const BOX_EDGES =
  'M500 440L220 300L500 205L780 300L500 440V900L245 700L220 300M500 900L755 700L780 300';

/** The card illustration of each trainer: a key of `gradients` and shapes in the 1000x1000 space. */
export const TRAINER_PICTURES = {
  dotToDot: {
    gradient: 'drawing',
    shapes: [createInk('M150 760L850 240'), createDot(150, 760, 54), createDot(850, 240, 54)],
  },
  circles: {
    gradient: 'sketching',
    shapes: [
      createHighlight(CIRCLE),
      createGuide('M500 500L740 260'),
      createInk(CIRCLE),
      createDot(500, 500, 26),
      createDot(740, 260),
    ],
  },
  hatching: {
    gradient: 'painting',
    shapes: [
      createHighlight('M300 200H980L700 800H20Z'),
      createInk('M370 250L135 750M495 250L260 750M620 250L385 750M745 250L510 750M870 250L635 750'),
    ],
  },
  sameLine: {
    gradient: 'lettering',
    shapes: [
      createInk('M110 700Q480 420 890 230M110 700Q500 450 910 290M110 700Q500 480 890 355', 18),
      createDot(110, 700, 54),
    ],
  },
  ellipses: {
    gradient: 'handwriting',
    shapes: [createHighlight(ELLIPSE), createGuide('M325 125L675 875'), createInk(ELLIPSE)],
  },
  curves: {
    gradient: 'doodling',
    shapes: [
      createInk('M70 640C130 420 210 290 310 290C480 290 520 710 690 710C790 710 870 580 930 360'),
      ...[
        [70, 640],
        [310, 290],
        [690, 710],
        [930, 360],
      ].map(([x, y]) => createDot(x, y)),
    ],
  },
  loopsAndWaves: {
    gradient: 'drawing',
    shapes: [
      createInk(
        'M50 580c220 0 290-380 150-380s-70 380 150 380s290-380 150-380s-70 380 150 380s290-380 150-380s-70 380 150 380',
      ),
      createAccent('M50 770q75-110 150 0t150 0t150 0t150 0t150 0t150 0'),
    ],
  },
  pressure: {
    gradient: 'sketching',
    shapes: [
      { path: 'M50 600C260 240 600 200 950 240C640 330 380 440 50 600Z', fill: colors.ink },
      { path: 'M130 800Q480 650 830 540A58 58 0 0 1 858 652Q500 720 130 800Z', fill: colors.blue },
    ],
  },
  measureByEye: {
    gradient: 'painting',
    shapes: [
      createHighlight('M110 740H450A340 340 0 0 0 376 528Z', 0.8),
      createGuide('M450 740A340 340 0 0 0 376 528'),
      createInk('M800 190L110 740H920'),
      createAccent('M650 660V820'),
      createDot(110, 740),
    ],
  },
  mirror: {
    gradient: 'lettering',
    shapes: [
      createHighlight(VASE_LEFT + VASE_RIGHT),
      createGuide('M500 60V940'),
      createAccent(VASE_RIGHT),
      createInk(VASE_LEFT),
    ],
  },
  fromMemory: {
    gradient: 'handwriting',
    shapes: [
      createHighlight(
        'M290 700A190 190 0 0 1 210 340A220 220 0 0 1 560 160A210 210 0 0 1 870 380A180 180 0 0 1 740 700A330 330 0 0 1 290 700Z',
        0.85,
      ),
      createHighlight(
        'M130 810a55 55 0 1 0 110 0a55 55 0 1 0-110 0M50 910a32 32 0 1 0 64 0a32 32 0 1 0-64 0',
        0.85,
      ),
      createInk('M640 270C290 260 290 660 640 650C470 570 470 350 640 270Z'),
    ],
  },
  perspectiveBoxes: {
    gradient: 'doodling',
    shapes: [
      createHighlight('M500 440L220 300L500 205L780 300Z', 0.8),
      createHighlight('M500 440V900L245 700L220 300Z', 0.4),
      createGuide('M220 300L20 200M245 700L20 524M780 300L980 200M755 700L980 524'),
      createInk(BOX_EDGES),
    ],
  },
};
