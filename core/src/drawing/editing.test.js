import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createScribblePoints, createStroke } from '../../../test/support/strokes.js';
import {
  DEFAULT_LAYERS,
  MAX_STROKE_POINTS,
  addLayer,
  createHistory,
  deleteLayer,
  getReplayFrame,
  moveLayer,
  pushHistory,
  redoHistory,
  sortLayers,
  strokeSchema,
  undoHistory,
} from './index.js';

describe('history', () => {
  test('undo goes back 50 levels and no further', () => {
    let history = createHistory(0);
    for (let value = 1; value <= 60; value++) history = pushHistory(history, value);
    for (let count = 0; count < 60; count++) history = undoHistory(history);
    assert.equal(history.present, 10);
  });

  test('redo reverses undo', () => {
    const history = pushHistory(createHistory('a'), 'b');
    assert.deepEqual(redoHistory(undoHistory(history)), history);
  });

  test('a new value clears redo', () => {
    const history = pushHistory(undoHistory(pushHistory(createHistory('a'), 'b')), 'c');
    assert.equal(redoHistory(history).present, 'c');
  });
});

describe('layers', () => {
  const strokes = [createStroke(), createStroke({ layerId: 'second' })];
  const drawing = addLayer({ strokes, layers: DEFAULT_LAYERS }, 'second');
  const getLayerIds = ({ layers }) => sortLayers(layers).map((layer) => layer.id);

  test('a new layer goes on top', () => {
    assert.deepEqual(getLayerIds(drawing), ['main', 'second']);
  });

  test('a new layer does not repeat a name after a deletion', () => {
    const { layers } = addLayer(deleteLayer(drawing, 'main'), 'third');
    assert.deepEqual(
      layers.map((layer) => layer.name),
      ['Layer 2', 'Layer 3'],
    );
  });

  test('moving a layer down swaps it with the one below', () => {
    assert.deepEqual(getLayerIds(moveLayer(drawing, 'second', -1)), ['second', 'main']);
  });

  test('deleting a layer deletes only its strokes', () => {
    assert.deepEqual(deleteLayer(drawing, 'second').strokes, [strokes[0]]);
  });

  test('the only layer cannot be deleted', () => {
    assert.deepEqual(getLayerIds(deleteLayer(deleteLayer(drawing, 'second'), 'main')), ['main']);
  });
});

describe('replay', () => {
  test('shows earlier strokes whole and the current one in part', () => {
    const strokes = [1, 2, 3].map(() => createStroke({ points: createScribblePoints(92) }));
    const frame = getReplayFrame({ strokes, layers: DEFAULT_LAYERS }, 0.5);
    assert.deepEqual(
      frame.strokes.map((stroke) => stroke.points.length),
      [92, 50],
    );
  });
});

describe('strokeSchema', () => {
  const INVALID_FIELDS = {
    'no points': { points: [] },
    'too many points': { points: createScribblePoints(MAX_STROKE_POINTS + 1) },
    'a NaN coordinate': { points: [{ x: NaN, y: 0, t: 0 }] },
    'a width over 40': { width: 41 },
    'a colour that is not hexadecimal': { color: 'url(#a)' },
  };

  test('accepts a valid stroke unchanged', () => {
    const stroke = createStroke({ kind: 'fill', color: '#11223380', depth: 2, stepIndex: 0 });
    assert.deepEqual(strokeSchema.parse(stroke), stroke);
  });

  test('reports only the first invalid point', () => {
    const { error } = strokeSchema.safeParse(
      createStroke({ points: Array(MAX_STROKE_POINTS).fill(null) }),
    );
    assert.equal(error.issues.length, 1);
  });

  for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
    test(`rejects ${description}`, () => {
      assert.equal(strokeSchema.safeParse(createStroke(fields)).success, false);
    });
  }
});
