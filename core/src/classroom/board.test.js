import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_LAYERS } from '../drawing/index.js';
import { createRandom } from '../random/index.js';
import { HELP_IDLE_MS, HELP_MISS_COUNT, getTileStatus, summarizeBoard } from './board.js';
import { boardReportSchema, buildTileShapes } from './boardReport.js';
import { splitIntoGroups } from './groups.js';
import { MAX_PUPILS } from './schemas.js';

function buildTile({ isOnline = true, activity = 'lesson', ...lessonFields } = {}) {
  const lesson = {
    lessonId: 'fox',
    stepIndex: 0,
    stepCount: 3,
    isFinished: false,
    stars: 0,
    missCount: 0,
    faults: {},
    shapes: [],
  };
  return { isOnline, activity, lesson: { ...lesson, ...lessonFields } };
}

function buildDrawing(pointLists) {
  const strokes = pointLists.map((points) => ({
    kind: 'ink',
    points,
    color: '#000000',
    width: 8,
    layerId: 'main',
  }));
  return { strokes, layers: DEFAULT_LAYERS };
}

const STATUS_CASES = [
  ['has never connected', {}, 'absent'],
  ['is locked out', { isLockedOut: true }, 'lockedOut'],
  ['is locked out but already drawing', { isLockedOut: true, tile: buildTile() }, 'drawing'],
  ['keeps missing the guide', { tile: buildTile({ missCount: HELP_MISS_COUNT }) }, 'struggling'],
  ['has stopped drawing', { tile: buildTile(), idleMs: HELP_IDLE_MS }, 'idle'],
  ['has left the lesson', { tile: buildTile({ activity: 'home' }), idleMs: HELP_IDLE_MS }, 'home'],
  ['has disconnected mid-lesson', { tile: buildTile({ isOnline: false }) }, 'offline'],
  [
    'has finished and handed the tablet on',
    { tile: buildTile({ isOnline: false, isFinished: true }) },
    'finished',
  ],
  [
    'has finished and opened a trainer',
    { tile: buildTile({ activity: 'trainer', isFinished: true }) },
    'trainer',
  ],
];

for (const [description, facts, expectedStatus] of STATUS_CASES) {
  test(`a pupil who ${description} has the status ${expectedStatus}`, () => {
    assert.equal(getTileStatus({ idleMs: 0, ...facts }), expectedStatus);
  });
}

test('the summary counts a struggling pupil as drawing and as needing help', () => {
  const summary = summarizeBoard([
    { status: 'struggling', tile: buildTile({ faults: { unclosed: 1, wobble: 9 } }) },
    { status: 'finished', tile: buildTile({ faults: { unclosed: 1 } }) },
    { status: 'absent' },
  ]);
  assert.deepEqual(summary, {
    onlineCount: 2,
    drawingCount: 1,
    finishedCount: 1,
    helpCount: 1,
    lessonId: 'fox',
    commonFault: { faultId: 'unclosed', pupilCount: 2 },
  });
});

test('a tile keeps corners and drops collinear points', () => {
  const points = [
    [0, 0],
    [50.2, 0],
    [100.4, 0],
    [100.4, 100],
  ].map(([x, y]) => ({ x, y }));
  assert.equal(buildTileShapes(buildDrawing([points]))[0].path, 'M0 0L100 0L100 100');
});

test('a drawing of any size gives a valid report', () => {
  const random = createRandom(1);
  const createPoint = () => ({ x: random.nextFloat(-50, 1050), y: random.nextFloat(-0.4, 1050) });
  const pointLists = Array.from({ length: 500 }, (_value, index) =>
    Array.from({ length: 1 + (index % 60) }, createPoint),
  );
  const shapes = buildTileShapes(buildDrawing(pointLists));
  assert.ok(shapes.length > 0);
  assert.equal(boardReportSchema.safeParse(buildTile({ shapes })).error, undefined);
});

test('groups hold two to four pupils, and each pupil once', () => {
  for (let pupilCount = 2; pupilCount <= MAX_PUPILS; pupilCount++) {
    const pupilIds = [...Array(pupilCount).keys()];
    const groups = splitIntoGroups(pupilIds);
    assert.ok(groups.every(({ length }) => length >= 2 && length <= 4));
    assert.deepEqual(
      groups.flat().sort((first, second) => first - second),
      pupilIds,
    );
  }
});
