import {
  clamp,
  decimatePolyline,
  divideRange,
  getCumulativeLengths,
  getDistance,
  getMean,
  getMedian,
  getStandardDeviation,
  samplePolyline,
} from '../geometry/index.js';
import { getConfidence } from './formulas.js';
import { sanitizePoints } from './sanitizePoints.js';
import { findTurns, parseGuidePath } from './stepModel.js';

/** Movement below this distance is digitiser noise or tremor, and has no direction. */
export const JITTER_DISTANCE = 8;

const FRAME_MS = 7;
const TURN_RADIUS = 45;

const MIN_WINDOW_MS = 60;
const MIN_WINDOW_DISTANCE = 20;
const WINDOW_HOP_COUNT = 4;
const MAX_HOP_COUNT = 160;
const MIN_MEASURED_SHARE = 0.2;
const RAMP_SHARE = 0.12;
const MAX_RAMP_LENGTH = 80;

const HESITATION_MS = 300;
const TURN_HESITATION_MS = 700;
const PIVOT_RADIUS = 30;
const REST_DISTANCE = 4;

const REVERSAL_COSINE = Math.cos((100 * Math.PI) / 180);
const HOOK_LENGTH = 20;

function isNearTurn(point, turns, radius = TURN_RADIUS) {
  for (let index = 0; index < turns.length; index++) {
    const dx = turns[index].x - point.x;
    const dy = turns[index].y - point.y;
    if (dx * dx + dy * dy <= radius * radius) return true;
  }
  return false;
}

/** Averages each run of points less than FRAME_MS apart, so that times strictly increase. */
function mergeIntoFrames(points) {
  const frames = [];
  for (let start = 0, end = 0; start < points.length; start = end) {
    const endTime = points[start].t + FRAME_MS;
    let x = 0;
    let y = 0;
    let t = 0;
    for (; end < points.length && points[end].t < endTime; end++) {
      x += points[end].x;
      y += points[end].y;
      t += points[end].t;
    }
    const count = end - start;
    frames.push({ x: x / count, y: y / count, t: t / count });
  }
  return frames;
}

/** Measures speed over sliding time windows, leaving out the start, the stop and `turns`. */
function measureSpeeds(frames, path, lengths, turns) {
  const length = lengths[lengths.length - 1];
  const rampLength = clamp(length * RAMP_SHARE, 1.5 * JITTER_DISTANCE, MAX_RAMP_LENGTH);
  const measuredLength = length - 2 * rampLength;
  if (measuredLength <= MIN_WINDOW_DISTANCE) return [];

  const [start, end] = samplePolyline(path, lengths, [rampLength, length - rampLength]);
  const duration = end.t - start.t;
  // A slow hand gets a longer window, or rounding to whole pixels would dominate its speed.
  const windowMs = Math.max(MIN_WINDOW_MS, (duration * MIN_WINDOW_DISTANCE) / measuredLength);
  const hopCount = Math.min(Math.round((duration / windowMs) * WINDOW_HOP_COUNT), MAX_HOP_COUNT);
  if (hopCount <= WINDOW_HOP_COUNT) return [];

  const hopMs = duration / hopCount;
  const hopsPerWindow = Math.max(1, Math.round(windowMs / hopMs));
  const times = frames.map((frame) => frame.t);
  const positions = samplePolyline(frames, times, divideRange(start.t, end.t, hopCount));
  const speeds = [];
  for (let from = 0, to = hopsPerWindow; to <= hopCount; from++, to++) {
    const middle = positions[(from + to) >> 1];
    const distance = getDistance(positions[from], positions[to]);
    if (isNearTurn(middle, turns, Math.max(TURN_RADIUS, distance / 2))) continue;
    speeds.push({ x: middle.x, y: middle.y, speed: distance / (hopsPerWindow * hopMs) });
  }
  // The scraps between many close turns say nothing about the hand's pace.
  return speeds.length < MIN_MEASURED_SHARE * (hopCount - hopsPerWindow) ? [] : speeds;
}

/** Finds the periods over HESITATION_MS in which the pen rests or the device sends no point. */
function findPauses(frames) {
  const intervals = frames.slice(1).map((frame, index) => frame.t - frames[index].t);
  const minGapMs = Math.max(HESITATION_MS, 2 * getMedian(intervals));
  const pauses = [];
  for (let from = 0, to = 0; from < frames.length; from++) {
    const frame = frames[from];
    while (to < frames.length && frames[to].t - frame.t <= HESITATION_MS) to++;
    if (to === frames.length) break;
    const isResting =
      getDistance(frame, frames[to]) < REST_DISTANCE &&
      getDistance(frame, frames[(from + to) >> 1]) < REST_DISTANCE;
    if (!isResting && intervals[from] <= minGapMs) continue;

    const lastPause = pauses[pauses.length - 1];
    if (lastPause && frame.t < lastPause.end.t) lastPause.end = frames[to];
    else pauses.push({ start: frame, end: frames[to] });
  }
  return pauses;
}

/** Returns the pauses other than aiming at the start, resting at the end and pivoting at a turn. */
function findHesitations(frames, turns) {
  const isAwayFrom = (origin) => (frame) => getDistance(frame, origin) > JITTER_DISTANCE;
  const departure = frames.find(isAwayFrom(frames[0]));
  const arrival = [...frames].reverse().find(isAwayFrom(frames[frames.length - 1]));
  if (!departure || !arrival) return [];

  const pivots = turns.filter(({ isGentle }) => !isGentle);
  return findPauses(frames)
    .filter(({ start, end }) => start.t >= departure.t && end.t <= arrival.t)
    .map(({ start, end }) => ({ x: start.x, y: start.y, durationMs: end.t - start.t }))
    .filter(
      (pause) => pause.durationMs > TURN_HESITATION_MS || !isNearTurn(pause, pivots, PIVOT_RADIUS),
    );
}

function isOpposed(fromA, toA, fromB, toB) {
  const dot = (toA.x - fromA.x) * (toB.x - fromB.x) + (toA.y - fromA.y) * (toB.y - fromB.y);
  return dot < 0 && dot < REVERSAL_COSINE * getDistance(fromA, toA) * getDistance(fromB, toB);
}

/** Finds where `path` doubles back, other than at `turns` and in the hooks of landing and lifting. */
function findReversals(path, lengths, turns) {
  const endOfBody = lengths[lengths.length - 1] - HOOK_LENGTH;
  const reversals = [];
  for (let index = 1; lengths[index] < endOfBody; index++) {
    if (lengths[index] < HOOK_LENGTH) continue;
    const previous = path[index - 1];
    const vertex = path[index];
    const next = path[index + 1];
    const isSharp = isOpposed(previous, vertex, vertex, next);
    // One short segment can straddle the tip of a hairpin and split its angle in two.
    const isSplit =
      !isSharp &&
      lengths[index + 1] - lengths[index] < 2 * JITTER_DISTANCE &&
      isOpposed(previous, vertex, next, path[index + 2]);
    if ((isSharp || isSplit) && !isNearTurn(vertex, turns)) reversals.push(vertex);
    if (isSplit) index++;
  }
  return reversals;
}

/**
 * Measures the terms of the confidence formula, and where each occurred.
 *
 * @param points the output of sanitizePoints
 * @param turns positions at which the guide asks the hand to slow down or turn
 */
export function analyzeMotion(points, turns) {
  const frames = mergeIntoFrames(points);
  const path = decimatePolyline(frames, JITTER_DISTANCE);
  const lengths = getCumulativeLengths(path);
  const speeds = path.length > 1 ? measureSpeeds(frames, path, lengths, turns) : [];
  const hesitations = findHesitations(frames, turns);
  const reversals = findReversals(path, lengths, turns);

  const speedValues = speeds.map(({ speed }) => speed);
  const meanSpeed = getMean(speedValues);
  const terms = {
    speedVariation: meanSpeed > 0 ? getStandardDeviation(speedValues) / meanSpeed : 0,
    reversalCount: reversals.length,
    hesitationCount: hesitations.length,
  };
  return { confidence: getConfidence(terms), terms, meanSpeed, speeds, hesitations, reversals };
}

/**
 * Measures how sure the hand was. Slowing and turning cost nothing where a guide turns; guides are
 * optional, as SVG `guidePaths` or as already flattened `guidePolylines`.
 *
 * @returns {{confidence: number, speedVariation: number, reversalCount: number, hesitationCount: number}}
 */
export function measureConfidence(points, { guidePaths = [], guidePolylines = [] } = {}) {
  const turns = [...guidePaths.flatMap(parseGuidePath), ...guidePolylines].flatMap(findTurns);
  const { confidence, terms } = analyzeMotion(sanitizePoints(points), turns);
  return { confidence, ...terms };
}
