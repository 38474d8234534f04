import {
  createCheeks,
  createEyes,
  createFill,
  createLine,
  createOutlined,
  formatEllipse,
  mirrorPath,
} from './shapes.js';

const LINE_WIDTH = 40;

const createHead = (color) => createOutlined(formatEllipse(500, 500, 450), color, LINE_WIDTH);

/** The face for each halo. Their expressions differ as well as their colours, and none is sad. */
export const FACES = {
  green: {
    name: 'Laughing face',
    shapes: [
      createHead('#9be08a'),
      createLine(mirrorPath('M270 420Q345 300 420 420'), LINE_WIDTH),
      createCheeks(195, 540),
      createOutlined('M290 550H710C690 860 310 860 290 550Z', '#a4243b', LINE_WIDTH),
      createFill('M395 728Q500 630 605 728Q500 796 395 728Z', '#ff8fab'),
    ],
  },
  amber: {
    name: 'Smiling face',
    shapes: [
      createHead('#ffdb5c'),
      ...createEyes(350, 410, 56),
      createCheeks(215, 560, '#ffa27a'),
      createLine('M320 610C400 750 600 750 680 610', LINE_WIDTH),
    ],
  },
  blue: {
    name: 'Surprised face',
    shapes: [
      createHead('#a9d6ff'),
      createLine(mirrorPath('M280 300Q340 240 410 275'), 30),
      ...createEyes(350, 440, 56),
      createCheeks(225, 585),
      createOutlined(formatEllipse(500, 680, 62, 74), '#a4243b', 34),
    ],
  },
};
