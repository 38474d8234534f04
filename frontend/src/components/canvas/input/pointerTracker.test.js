import { createPointerTracker, trackPointer } from './pointerTracker';
import { DEFAULT_VIEWPORT } from './viewport';

/** Tracks `[pointerType, id, phase, time]` events and returns the types of the resulting actions. */
function getActionTypes(events) {
  const tracker = createPointerTracker();
  return events
    .flatMap(([pointerType, id, phase, time]) =>
      trackPointer(
        tracker,
        { pointerType, id, phase, time, x: 100 * id, y: 500 },
        DEFAULT_VIEWPORT,
      ),
    )
    .map((action) => action.type);
}

test('a touch does not draw while a pen hovers', () => {
  expect(
    getActionTypes([
      ['pen', 1, 'move', 0],
      ['touch', 2, 'down', 100],
    ]),
  ).toEqual([]);
});

test('a touch draws again once the pen has gone', () => {
  expect(
    getActionTypes([
      ['pen', 1, 'move', 0],
      ['touch', 2, 'down', 1000],
    ]),
  ).toEqual(['start']);
});

test.each([
  ['touch', 'cancel'],
  ['pen', 'finish'],
])('a %s that the system cancels ends with "%s"', (pointerType, expected) => {
  expect(
    getActionTypes([
      [pointerType, 1, 'down', 0],
      [pointerType, 1, 'cancel', 50],
    ]),
  ).toEqual(['start', expected]);
});

test('the finger that remains after a pinch does not draw', () => {
  const events = [
    ['touch', 1, 'down', 0],
    ['touch', 2, 'down', 20],
    ['touch', 2, 'up', 300],
    ['touch', 1, 'move', 320],
    ['touch', 1, 'up', 340],
  ];
  expect(getActionTypes(events)).toEqual(['start', 'cancel']);
});

test('the wheel does not move the view during a stroke', () => {
  expect(
    getActionTypes([
      ['mouse', 1, 'down', 0],
      ['mouse', 1, 'wheel', 100],
    ]),
  ).toEqual(['start']);
});
