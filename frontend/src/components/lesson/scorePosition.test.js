import { getDistance } from '@sureline/core/geometry';
import { findScorePosition } from './scorePosition';

const END = { x: 500, y: 500 };

test('a score sits beside the end of its stroke', () => {
  expect(getDistance(findScorePosition(END, [], []), END)).toBeLessThan(120);
});

test('a score moves clear of undrawn guides that surround the stroke', () => {
  const circlePath = 'M400 500a100 100 0 1 1 200 0a100 100 0 1 1 -200 0';
  expect(getDistance(findScorePosition(END, [], [circlePath]), END)).toBeGreaterThan(165);
});
