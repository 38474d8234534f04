import { CANVAS_SIZE } from '@sureline/core/drawing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const VIEW_SIZE = 400;
const VIEW_SCALE = VIEW_SIZE / CANVAS_SIZE;
const GESTURE_TEST_IDS = ['touch-gesture', 'pen-gesture'];
const TOUCH_CALLBACK_NAMES = {
  down: 'onTouchesDown',
  move: 'onTouchesMove',
  up: 'onTouchesUp',
  cancel: 'onTouchesCancelled',
};

/** Longer than the canvas waits to decide whether a touch was a palm. */
export const LIFT_MS = 400;

export const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Presses the element with the accessibility label `label`, and awaits its handler. */
export const pressButton = (label) =>
  act(async () => fireEvent.press(screen.getByLabelText(label)));

/** Waits for the canvas and gives it a size, which Jest's renderer does not compute. */
export async function layOutCanvas() {
  const layout = { width: VIEW_SIZE, height: VIEW_SIZE };
  fireEvent(await screen.findByTestId('canvas-container'), 'layout', { nativeEvent: { layout } });
}

/** Models gesture-handler's native pan: which pointers it receives, and its order of callbacks. */
function createRecognizer(handlers) {
  const isPenById = new Map();

  return function receivePointer(phase, { id, isPen, event }) {
    const ignoresType = Platform.OS === 'ios' && [...isPenById.values()].includes(!isPen);
    if (phase === 'down' ? ignoresType : !isPenById.has(id)) return;
    const isFirstPointer = isPenById.size === 0;
    isPenById.set(id, isPen);

    function failGesture() {
      isPenById.clear();
      handlers.onTouchesCancelled(event, {});
      handlers.onFinalize(event, false);
    }

    if (isFirstPointer && Platform.OS === 'android') handlers.onBegin?.(event);
    handlers[TOUCH_CALLBACK_NAMES[phase]](event, { fail: failGesture });
    if (!isPenById.has(id)) return;
    if (isFirstPointer && Platform.OS === 'ios') handlers.onBegin?.(event);
    if (phase === 'move') handlers.onUpdate?.(event);
    if (phase === 'up' || phase === 'cancel') isPenById.delete(id);
    if (isPenById.size === 0) handlers.onFinalize(event, phase === 'up');
  };
}

/**
 * Returns `sendPointer(phase, {id?, x, y, p?, reportedType?})`, which feeds the canvas's gestures.
 * Positions are in canvas units, and a pointer with `p` is a pen. `reportedType` overrides the
 * event's PointerType. `mapHandlers` converts each gesture's callbacks before use.
 */
export function createPointerSender(mapHandlers = (handlers) => handlers) {
  const recognizers = GESTURE_TEST_IDS.map((testId) =>
    createRecognizer(mapHandlers(getByGestureTestId(testId).handlers)),
  );
  return function sendPointer(phase, { id = 0, x, y, p, reportedType }) {
    const isPen = p !== undefined;
    const event = {
      pointerType: reportedType ?? (isPen ? PointerType.STYLUS : PointerType.TOUCH),
      changedTouches: [{ id, x: x * VIEW_SCALE, y: y * VIEW_SCALE }],
      stylusData: isPen ? { pressure: p } : undefined,
    };
    for (const receivePointer of recognizers) receivePointer(phase, { id, isPen, event });
  };
}

/** Draws `points` (`{x, y, t, p?}` in canvas units) as one stroke. Requires fake timers. */
export async function drawGesture(points, sendPointer = createPointerSender()) {
  sendPointer('down', points[0]);
  for (let index = 1; index < points.length; index++) {
    const intervalMs = points[index].t - points[index - 1].t;
    if (intervalMs > 0) await advanceTime(intervalMs);
    sendPointer('move', points[index]);
  }
  sendPointer('up', points.at(-1));
  await advanceTime(LIFT_MS);
}
