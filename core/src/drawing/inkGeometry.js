// These functions are worklets so that phones build live ink on the UI thread. A worklet captures
// its dependencies when it is defined, so each helper must precede its callers.

const MIN_PRESSURE_SCALE = 0.4;
/** Target distance between outline samples along a curve. */
const SAMPLE_SPACING = 6;
/** Closer samples are merged, because their direction is mostly digitiser noise. */
const MIN_SAMPLE_SPACING = 1.5;
const MAX_SMOOTH_TURN_RADIANS = 0.5;

/** Returns the ink width at `point`: `width * (0.4 + 0.6p)` with pressure, otherwise `width`. */
export function getPointWidth({ width, hasPressure }, point) {
  'worklet';
  if (!hasPressure || point.p === undefined) return width;
  return width * (MIN_PRESSURE_SCALE + (1 - MIN_PRESSURE_SCALE) * point.p);
}

function formatPair(x, y) {
  'worklet';
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function interpolateSamples(from, to, fraction) {
  'worklet';
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
    radius: from.radius + (to.radius - from.radius) * fraction,
  };
}

function getSample(stroke, index) {
  'worklet';
  const point = stroke.points[Math.max(0, Math.min(stroke.points.length - 1, index))];
  return { x: point.x, y: point.y, radius: getPointWidth(stroke, point) / 2 };
}

/** Returns the quadratic curve around point `index`, between the midpoints to its neighbours. */
function getCurve(stroke, index) {
  'worklet';
  const control = getSample(stroke, index);
  return {
    start: interpolateSamples(getSample(stroke, index - 1), control, 0.5),
    control,
    end: interpolateSamples(control, getSample(stroke, index + 1), 0.5),
  };
}

function formatCenterline(stroke, startIndex, endIndex) {
  'worklet';
  const { start } = getCurve(stroke, startIndex);
  const origin = formatPair(start.x, start.y);
  if (stroke.points.length === 1) return `M${origin}L${origin}`;
  let path = `M${origin}`;
  for (let index = startIndex; index < endIndex; index++) {
    const { control, end } = getCurve(stroke, index);
    path += `Q${formatPair(control.x, control.y)} ${formatPair(end.x, end.y)}`;
  }
  return path;
}

function sampleCenterline(stroke, startIndex, endIndex) {
  'worklet';
  const samples = [getCurve(stroke, startIndex).start];
  for (let index = startIndex; index < endIndex; index++) {
    const { start, control, end } = getCurve(stroke, index);
    const length =
      Math.hypot(control.x - start.x, control.y - start.y) +
      Math.hypot(end.x - control.x, end.y - control.y);
    const sampleCount = Math.max(1, Math.ceil(length / SAMPLE_SPACING));
    for (let sampleIndex = 1; sampleIndex <= sampleCount; sampleIndex++) {
      const fraction = sampleIndex / sampleCount;
      const sample = interpolateSamples(
        interpolateSamples(start, control, fraction),
        interpolateSamples(control, end, fraction),
        fraction,
      );
      const previous = samples[samples.length - 1];
      if (Math.hypot(sample.x - previous.x, sample.y - previous.y) >= MIN_SAMPLE_SPACING) {
        samples.push(sample);
      } else {
        previous.radius = Math.max(previous.radius, sample.radius);
      }
    }
  }
  return samples;
}

/** Returns whether offsetting the line at `sample` would show a corner or fold its inner edge. */
function isSharpTurn(previous, sample, next) {
  'worklet';
  const inX = sample.x - previous.x;
  const inY = sample.y - previous.y;
  const outX = next.x - sample.x;
  const outY = next.y - sample.y;
  const angle = Math.abs(Math.atan2(inX * outY - inY * outX, inX * outX + inY * outY));
  const shorterLength = Math.min(Math.hypot(inX, inY), Math.hypot(outX, outY));
  return angle > MAX_SMOOTH_TURN_RADIANS || angle * sample.radius > shorterLength;
}

/** Formats one closed contour around `samples`, with a round cap at each end. */
function formatContour(samples) {
  'worklet';
  const lastIndex = samples.length - 1;
  const leftEdge = [];
  const rightEdge = [];
  for (let index = 0; index <= lastIndex; index++) {
    const { x, y, radius } = samples[index];
    const previous = samples[Math.max(0, index - 1)];
    const next = samples[Math.min(lastIndex, index + 1)];
    const heading = Math.atan2(next.y - previous.y, next.x - previous.x);
    const offsetX = Math.sin(heading) * radius;
    const offsetY = -Math.cos(heading) * radius;
    leftEdge.push(formatPair(x + offsetX, y + offsetY));
    rightEdge.push(formatPair(x - offsetX, y - offsetY));
  }
  // SVG scales an undersized arc radius up to half the chord, which gives an exact semicircle.
  const cap = 'A0.1 0.1 0 0 1 ';
  return `M${leftEdge.join('L')}${cap}${rightEdge.reverse().join('L')}${cap}${leftEdge[0]}Z`;
}

/** Formats variable-width ink as same-winding contours that meet at sharp turns. */
function formatOutline(samples) {
  'worklet';
  let path = '';
  let contourStart = 0;
  for (let index = 1; index < samples.length - 1; index++) {
    if (isSharpTurn(samples[index - 1], samples[index], samples[index + 1])) {
      path += formatContour(samples.slice(contourStart, index + 1));
      contourStart = index;
    }
  }
  return path + formatContour(samples.slice(contourStart));
}

/**
 * Returns the Shape of the ink around points `startIndex` (inclusive) to `endIndex` (exclusive).
 * Adjacent ranges join exactly, and the cost depends only on the size of the range.
 */
export function buildInkShape(stroke, startIndex, endIndex) {
  'worklet';
  if (stroke.hasPressure) {
    const samples = sampleCenterline(stroke, startIndex, endIndex);
    return { path: formatOutline(samples), fill: stroke.color };
  }
  const path = formatCenterline(stroke, startIndex, endIndex);
  return { path, stroke: stroke.color, width: stroke.width };
}

/** Returns the Shape of a finished stroke of any kind. */
export function buildStrokeShape(stroke) {
  const pointCount = stroke.points.length;
  if (stroke.kind !== 'fill') return buildInkShape(stroke, 0, pointCount);
  return { path: `${formatCenterline(stroke, 0, pointCount)}Z`, fill: stroke.color };
}
