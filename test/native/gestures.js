import { CANVAS_SIZE } from '@sureline/core/drawing';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

const VIEW_SIZE = 400;
const LIFT_MS = 400;

/** Waits for the canvas and gives it a size, which Jest's renderer does not compute. */
export async function layOutCanvas() {
  const layout = { width: VIEW_SIZE, height: VIEW_SIZE };
  fireEvent(await screen.findByTestId('canvas-container'), 'layout', { nativeEvent: { layout } });
}

/**
 * Draws `points` (`{x, y, t, p?}` in canvas units) through the callbacks of the canvas's gesture, in
 * the order that phones call them. Points with `p` come from a stylus. Requires fake timers.
 */
export async function drawGesture(points) {
  const { handlers } = getByGestureTestId('canvas-gesture');
  const scale = VIEW_SIZE / CANVAS_SIZE;
  const createEvent = ({ x, y, p }) => ({
    pointerType: p === undefined ? PointerType.TOUCH : PointerType.STYLUS,
    changedTouches: [{ id: 0, x: x * scale, y: y * scale }],
    stylusData: p === undefined ? undefined : { pressure: p },
  });

  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  handlers.onTouchesDown(createEvent(points[0]));
  handlers.onBegin(createEvent(points[0]));
  for (let index = 1; index < points.length; index++) {
    const intervalMs = points[index].t - points[index - 1].t;
    if (intervalMs > 0) await advanceTime(intervalMs);
    handlers.onTouchesMove(createEvent(points[index]));
    handlers.onUpdate(createEvent(points[index]));
  }
  handlers.onTouchesUp(createEvent(points.at(-1)));
  handlers.onFinalize(createEvent(points.at(-1)));
  await advanceTime(LIFT_MS);
}
