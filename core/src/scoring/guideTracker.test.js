import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStep, drawPath, LINE } from '../../../test/support/scoringFixtures.js';
import { getSum } from '../geometry/index.js';
import { createGuideTracker } from './index.js';

const lineStep = createStep([LINE]);

function collectSegments(tracker, points) {
  return points.flatMap((point) => tracker.addPoint(point).coveredSegments);
}

function getTotalLength(segments) {
  return Math.round(getSum(segments.map(([x1, y1, x2, y2]) => Math.hypot(x2 - x1, y2 - y1))));
}

test('each part of the guide lights up once', () => {
  const { points } = drawPath('M200 500H800H200');
  assert.equal(getTotalLength(collectSegments(createGuideTracker(lineStep), points)), 600);
});

test('a fast move leaves no unlit gap', () => {
  const points = [200, 500, 800].map((x) => ({ x, y: 500 }));
  assert.equal(getTotalLength(collectSegments(createGuideTracker(lineStep), points)), 600);
});

test('what earlier strokes covered is lit from the start', () => {
  assert.equal(getTotalLength(createGuideTracker(lineStep, [drawPath(LINE)]).initialSegments), 600);
});

test('a neighbouring hatch line stays unlit', () => {
  const tracker = createGuideTracker(createStep([LINE, 'M200 516H800']));
  const segments = collectSegments(tracker, drawPath('M200 500L500 510L800 500').points);
  assert.deepEqual(new Set(segments.map(([, y]) => y)), new Set([500]));
});

test('the drift cue starts outside the tolerance and does not flicker at its edge', () => {
  const tracker = createGuideTracker(lineStep);
  const cues = [39, 41, 39, 20].map(
    (offset) => tracker.addPoint({ x: 500, y: 500 + offset }).isDrifting,
  );
  assert.deepEqual(cues, [false, true, true, false]);
});
