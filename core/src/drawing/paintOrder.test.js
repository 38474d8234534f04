import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStroke } from '../../../test/support/strokes.js';
import {
  DEFAULT_LAYERS,
  PAPER_COLOR,
  buildDrawingShapes,
  createLayer,
  getPaintPasses,
} from './index.js';

function getPaintedIds(strokeFields, layers = DEFAULT_LAYERS) {
  const passes = getPaintPasses({ strokes: strokeFields.map(createStroke), layers });
  return passes.flatMap((pass) => pass.strokes.map((stroke) => stroke.id));
}

test('fills go under earlier ink', () => {
  assert.deepEqual(getPaintedIds([{ id: 'ink' }, { id: 'fill', kind: 'fill' }]), ['fill', 'ink']);
});

test('fills are ordered by depth, and a fill without depth goes on top', () => {
  const ids = getPaintedIds([
    { id: 'free', kind: 'fill' },
    { id: 'front', kind: 'fill', depth: 4 },
    { id: 'back', kind: 'fill', depth: 0 },
  ]);
  assert.deepEqual(ids, ['back', 'front', 'free']);
});

test('an erase does not affect a later fill of lower depth', () => {
  const ids = getPaintedIds([
    { id: 'earlier', kind: 'fill', depth: 4 },
    { id: 'erase', kind: 'erase' },
    { id: 'later', kind: 'fill', depth: 0 },
  ]);
  assert.deepEqual(ids, ['earlier', 'erase', 'later']);
});

test('layers are painted by their order', () => {
  const layers = [createLayer('top', 'Top', 1), ...DEFAULT_LAYERS];
  assert.deepEqual(getPaintedIds([{ id: 'upper', layerId: 'top' }, { id: 'lower' }], layers), [
    'lower',
    'upper',
  ]);
});

test('a hidden layer is not painted', () => {
  assert.deepEqual(getPaintedIds([{}], [{ ...DEFAULT_LAYERS[0], visible: false }]), []);
});

test('buildDrawingShapes paints an erase in the paper colour', () => {
  const strokes = [createStroke({ color: '#112233' }), createStroke({ kind: 'erase' })];
  const shapes = buildDrawingShapes({ strokes, layers: DEFAULT_LAYERS });
  assert.deepEqual(
    shapes.map((shape) => shape.stroke),
    ['#112233', PAPER_COLOR],
  );
});
