/** Display metadata of every trainer, in the order of the Train tab. */
export const TRAINER_CATALOGUE = [
  { id: 'dotToDot', title: 'Dot to dot', blurb: 'Straight lines that land where you aim.' },
  { id: 'circles', title: 'Circles', blurb: 'Round, closed and the right size, in one go.' },
  { id: 'hatching', title: 'Hatching', blurb: 'Even rows of lines, the start of all shading.' },
  { id: 'sameLine', title: 'Same line again', blurb: 'Six passes that look like a single line.' },
  { id: 'ellipses', title: 'Ellipses', blurb: 'Circles seen at an angle: cups, wheels, rims.' },
  { id: 'curves', title: 'Curves', blurb: 'One flowing line through every point.' },
  { id: 'loopsAndWaves', title: 'Loops and waves', blurb: 'A steady rhythm for handwriting.' },
  { id: 'pressure', title: 'Pressure', blurb: 'Lines that swell and taper as you choose.' },
  { id: 'measureByEye', title: 'Measure by eye', blurb: 'Lengths and angles, with no ruler.' },
  { id: 'mirror', title: 'Mirror', blurb: 'Draw the other half so that both sides match.' },
  { id: 'fromMemory', title: 'From memory', blurb: 'Look for three seconds, then draw it.' },
  { id: 'perspectiveBoxes', title: 'Perspective boxes', blurb: 'Edges that meet in the distance.' },
];

export const TRAINER_IDS = TRAINER_CATALOGUE.map((entry) => entry.id);

/** Returns `{id, title, blurb}` for `trainerId`, or undefined for an unknown id. */
export function getTrainerInfo(trainerId) {
  return TRAINER_CATALOGUE.find((entry) => entry.id === trainerId);
}
