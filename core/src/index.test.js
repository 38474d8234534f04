import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { assertBetween, CIRCLE, DOT, LINE, SQUARE } from '../../test/support/scoringFixtures.js';
import { coachStroke, createGuideTracker, measureConfidence, scoreStep } from './index.js';

const RUN_OPTIONS = { seed: 1, numRuns: 250 };

/** Mostly generates `valid` values, so that bad ones reach the code behind the first check. */
function combineArbitraries(valid, invalid) {
  return fc.oneof({ arbitrary: valid, weight: 12 }, { arbitrary: invalid, weight: 1 });
}

const invalidValue = fc.constantFrom(null, undefined, 'text', 7, {}, []);
const createNumber = (min, max) =>
  combineArbitraries(fc.integer({ min, max }), fc.oneof(fc.double(), invalidValue));
const createPoints = (min, max) =>
  fc.array(
    combineArbitraries(
      fc.record({ x: createNumber(min, max), y: createNumber(min, max), t: createNumber(0, 2000) }),
      invalidValue,
    ),
  );
const anyPoints = fc.oneof(createPoints(0, 1000), createPoints(460, 540), createPoints(499, 501));
const anyStroke = combineArbitraries(
  fc.record({ points: combineArbitraries(anyPoints, invalidValue) }),
  invalidValue,
);
const anyStrokes = combineArbitraries(fc.array(anyStroke, { maxLength: 4 }), invalidValue);
const anyPath = combineArbitraries(
  fc.constantFrom(LINE, CIRCLE, SQUARE, DOT, 'M480 500h40h-40', 'M490 500h20'),
  fc.oneof(fc.constantFrom('', 'M5 5', 'M0 0L1e300 5', 'M0 0C1e999 0 0 0 5 5'), invalidValue),
);
const anyStep = combineArbitraries(
  fc.record({
    guidePaths: fc.array(anyPath, { maxLength: 3 }),
    tolerancePx: createNumber(0, 80),
    kind: fc.constantFrom('ink', 'fill', undefined),
    directed: fc.boolean(),
  }),
  invalidValue,
);

function assertScoresInRange({ accuracy, coverage, confidence, score, guideCoverages = [] }) {
  for (const value of [accuracy, coverage, confidence, score, ...guideCoverages]) {
    assertBetween(value, 0, 100);
  }
}

test('scoreStep gives scores from 0 to 100 for any input', () => {
  const property = fc.property(anyStrokes, anyStep, (strokes, step) =>
    assertScoresInRange(scoreStep(strokes, step)),
  );
  fc.assert(property, RUN_OPTIONS);
});

test('coachStroke gives a complete result for any input', () => {
  const property = fc.property(anyStroke, anyStep, anyStrokes, (stroke, step, earlierStrokes) => {
    const result = coachStroke(stroke, step, earlierStrokes);
    assertScoresInRange(result);
    assert.doesNotMatch(result.message, /undefined|[{}]/);
    assert.ok(result.spot === null || Number.isFinite(result.spot.x + result.spot.y));
  });
  fc.assert(property, RUN_OPTIONS);
});

test('measureConfidence gives 0 to 100 for any points', () => {
  const property = fc.property(anyPoints, (points) =>
    assertBetween(measureConfidence(points).confidence, 0, 100),
  );
  fc.assert(property, RUN_OPTIONS);
});

test('a guide tracker gives finite segments for any input', () => {
  const property = fc.property(anyStep, anyPoints, (step, points) => {
    const tracker = createGuideTracker(step);
    const segments = points.flatMap((point) => tracker.addPoint(point).coveredSegments);
    assert.ok(segments.flat().every(Number.isFinite));
  });
  fc.assert(property, RUN_OPTIONS);
});
