import { decimatePolyline, findMaxBy, getBounds, getMean } from '../geometry/index.js';
import { createRandom } from '../random/index.js';
import { measureConfidence } from '../scoring/index.js';
import { getHeading } from './analysis/frames.js';
import { combineScores, scoreDeviations } from './deviations.js';
import { GOOD_SCORE, MAX_LEVEL } from './difficulty.js';
import { DIRECTION_COUNT, getDirection, getDirectionHeading } from './directions.js';
import { createDotMark, createPathMark } from './marks.js';
import { getTrainer } from './registry.js';

const TOLERANCE_SCALE_BY_LEVEL = [1, 0.88, 0.77, 0.67, 0.58];
/** A stroke whose bounding box has a shorter diagonal has no shape to judge. */
const MIN_STROKE_EXTENT = 25;
/** Fraction of the tolerance from which a deviation is named as a mistake. */
const MIN_MISTAKE_SEVERITY = 0.75;
/** When every metric is below this score, no single mistake explains the attempt. */
const UNRELATED_SCORE = 30;
/** Maximum random offset from the centre of a direction's sector, in sectors. */
const DIRECTION_JITTER = 0.4;
/** Spacing at which a stroke's outline is read, wide enough that digitiser jitter is no corner. */
const OUTLINE_SPACING = 12;
const EXCELLENT_SCORE = 90;
const ENCOURAGEMENTS = [
  'Keep that same easy movement.',
  'Remember how that one felt.',
  'Nothing to correct there.',
  'That is the move to make a habit of.',
];

/**
 * Creates the exercise of `trainerId` for `seed`. Equal arguments give an equal exercise.
 *
 * @param {object} options
 * @param {number | string} options.seed
 * @param {number} options.level an integer from 1 to MAX_LEVEL
 * @param {number} [options.direction] stroke direction for a directional trainer; random by default
 * @param {boolean} [options.isLeftHanded]
 * @param {number} [options.toleranceFactor] multiplies every tolerance, for example for a child
 */
export function createExercise(trainerId, options) {
  const { seed, level, direction, isLeftHanded = false, toleranceFactor = 1 } = options;
  if (!Number.isInteger(level) || level < 1 || level > MAX_LEVEL) {
    throw new RangeError(`level must be an integer from 1 to ${MAX_LEVEL}, got ${level}`);
  }
  const random = createRandom(`${trainerId}:${seed}`);
  const sector = direction ?? random.nextInteger(0, DIRECTION_COUNT - 1);
  const heading = getDirectionHeading(sector + DIRECTION_JITTER * random.nextFloat(-1, 1));
  const content = getTrainer(trainerId).generateExercise({ random, level, heading, isLeftHanded });
  return {
    ...content,
    trainerId,
    level,
    strokeCount: content.idealStrokes.length,
    toleranceScale: TOLERANCE_SCALE_BY_LEVEL[level - 1] * toleranceFactor,
  };
}

/** Returns true when `stroke` is too small to be an attempt, such as an accidental touch. */
export function isDab({ points }) {
  if (points.length === 0) return true;
  const { width, height } = getBounds(points);
  return Math.hypot(width, height) < MIN_STROKE_EXTENT;
}

const createIdealMarks = (exercise) =>
  exercise.idealStrokes.map((points) => createPathMark('ideal', points));

/** There is no guide to trace, so the stroke's own outline shows where slowing down is natural. */
function getStrokeConfidence(trainer, points) {
  const guidePolylines = trainer.hasTurns ? [decimatePolyline(points, OUTLINE_SPACING)] : [];
  return measureConfidence(points, { guidePolylines }).confidence;
}

/** Returns the message for an attempt without a named mistake. `attemptIndex` varies its wording. */
function getEncouragement(metrics, { confidence, isReversed, attemptIndex }) {
  if (isReversed) return 'Next time follow the arrow, so that every direction gets its turn.';
  if (confidence < GOOD_SCORE) return 'Now try it at one steady speed, without pausing.';
  const weakest = findMaxBy(metrics, ({ score }) => -score);
  if (weakest.score < EXCELLENT_SCORE) return `Your ${weakest.label} score has the most to gain.`;
  return ENCOURAGEMENTS[attemptIndex % ENCOURAGEMENTS.length];
}

const getChordHeading = (points) => getHeading(points[0], points.at(-1));

function createFeedback(trainer, exercise, metrics, attempt) {
  const bestMetric = findMaxBy(metrics, ({ score }) => score);
  if (bestMetric.score < UNRELATED_SCORE) {
    return {
      headline: 'That one got away.',
      message: 'Compare yours with the dashed line to see what was asked.',
    };
  }

  const worst = findMaxBy(
    metrics.flatMap(({ deviations }) => deviations),
    ({ severity }) => severity,
  );
  if (worst.severity / exercise.toleranceScale >= MIN_MISTAKE_SEVERITY) {
    const headline = bestMetric.score >= EXCELLENT_SCORE ? bestMetric.praise : 'Getting there.';
    const message = [worst.detail, trainer.advice[worst.mistakeId]].filter(Boolean).join(' ');
    return { headline, message, mistakeId: worst.mistakeId, spot: worst.spot };
  }
  const { praise } = metrics[0].score >= EXCELLENT_SCORE ? metrics[0] : bestMetric;
  return { headline: praise, message: getEncouragement(metrics, attempt) };
}

/**
 * Judges `strokes` (each needs only `points`) as an attempt at `exercise`. Dabs are ignored, and an
 * attempt with any other number of strokes than `exercise.strokeCount` scores 0.
 *
 * @param {{bias?: string}[]} [recentAttempts] earlier attempts at this trainer, oldest first
 * @returns {{score: number, metrics: {label: string, score: number}[], headline: string,
 *   message: string, marks: object[], mistakeId?: string, direction?: number, bias?: string}}
 *   `direction` is the direction drawn, which may differ from the one requested
 */
export function judgeAttempt(exercise, strokes, recentAttempts = []) {
  const trainer = getTrainer(exercise.trainerId);
  const polylines = strokes.filter((stroke) => !isDab(stroke)).map(({ points }) => points);
  if (polylines.length !== exercise.strokeCount) {
    return {
      score: 0,
      metrics: [],
      headline: 'Not quite finished.',
      message: exercise.instruction,
      marks: createIdealMarks(exercise),
    };
  }

  const measurement = trainer.measureAttempt(exercise, polylines, recentAttempts);
  const metrics = measurement.metrics.map((metric) => ({
    ...metric,
    score: scoreDeviations(metric.deviations, exercise.toleranceScale),
  }));
  const confidence = getMean(polylines.map((points) => getStrokeConfidence(trainer, points)));
  const metricScores = metrics.map(({ score }) => score);
  const heading = getChordHeading(polylines[0]);
  const isReversed =
    trainer.isDirectional && Math.cos(heading - getChordHeading(exercise.idealStrokes[0])) < 0;
  const { spot, ...feedback } = createFeedback(trainer, exercise, metrics, {
    confidence,
    isReversed,
    attemptIndex: recentAttempts.length,
  });
  return {
    ...feedback,
    score: Math.round(combineScores(metricScores, confidence)),
    metrics: [...metrics, { label: 'Confidence', score: confidence }].map(({ label, score }) => ({
      label,
      score: Math.round(score),
    })),
    marks: [
      ...(measurement.marks ?? createIdealMarks(exercise)),
      ...(spot ? [createDotMark('fault', spot)] : []),
    ],
    direction: trainer.isDirectional ? getDirection(heading) : undefined,
    bias: measurement.bias,
  };
}
