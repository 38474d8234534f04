import { readLength } from './values.js';

function readLengths(attributes, names) {
  return names.map((name) => readLength(attributes, name));
}

/** Starts at the top and runs anticlockwise, as a round letter is written. */
function formatEllipse([cx, cy, rx, ry]) {
  if (rx <= 0 || ry <= 0) return '';
  const arc = `A${rx} ${ry} 0 0 0`;
  return `M${cx} ${cy - ry}${arc} ${cx} ${cy + ry}${arc} ${cx} ${cy - ry}Z`;
}

function formatRectangle(attributes) {
  const [x, y, width, height] = readLengths(attributes, ['x', 'y', 'width', 'height']);
  if (width <= 0 || height <= 0) return '';
  const rx = Math.min(readLength(attributes, 'rx', readLength(attributes, 'ry')), width / 2);
  const ry = Math.min(readLength(attributes, 'ry', readLength(attributes, 'rx')), height / 2);
  const arc = `a${rx} ${ry} 0 0 1`;
  return [
    `M${x + rx} ${y}`,
    `H${x + width - rx}${arc} ${rx} ${ry}`,
    `V${y + height - ry}${arc} ${-rx} ${ry}`,
    `H${x + rx}${arc} ${-rx} ${-ry}`,
    `V${y + ry}${arc} ${rx} ${-ry}Z`,
  ].join('');
}

/** Maps the name of each SVG shape element to a function from its attributes to path data. */
export const PATH_FORMATTERS = new Map([
  ['path', ({ d }) => d ?? ''],
  ['rect', formatRectangle],
  ['circle', (attributes) => formatEllipse(readLengths(attributes, ['cx', 'cy', 'r', 'r']))],
  ['ellipse', (attributes) => formatEllipse(readLengths(attributes, ['cx', 'cy', 'rx', 'ry']))],
  ['line', (attributes) => `M${readLengths(attributes, ['x1', 'y1', 'x2', 'y2']).join(' ')}`],
  ['polyline', ({ points }) => (points ? `M${points}` : '')],
  ['polygon', ({ points }) => (points ? `M${points}Z` : '')],
]);
