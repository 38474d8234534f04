import { Skia } from '@shopify/react-native-skia';
import { LIVE_CHUNK_POINTS } from '@sureline/core/drawing';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { GestureHandlerRootView, PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import {
  LIFT_MS,
  advanceTime,
  createPointerSender,
  drawGesture,
  layOutCanvas,
} from '../../../../test/native/gestures';
import { copyAcrossRuntimes, shareHostValue } from '../../../../test/native/uiRuntime';
import { DrawingCanvas } from './DrawingCanvas';
import { PictureView } from './skia/PictureView';

const FRAME_MS = 50;
const PALM = { id: 1, x: 800, y: 800 };
const FINGER_POINTS = Array.from({ length: 2 * LIVE_CHUNK_POINTS + 5 }, (_value, index) => ({
  x: 100 + 10 * index,
  y: 100,
  t: 0,
}));
const PEN_POINTS = FINGER_POINTS.map((point) => ({ ...point, p: 0.5 }));

jest.mock('react-native-worklets', () =>
  require('../../../../test/native/uiRuntime').wrapWorkletsModule(
    jest.requireActual('react-native-worklets'),
  ),
);
jest.mock('react-native-reanimated', () =>
  require('../../../../test/native/uiRuntime').wrapReanimatedModule(
    jest.requireActual('react-native-reanimated'),
  ),
);
jest.useFakeTimers();
shareHostValue(Skia);

async function renderCanvas(canvasProps) {
  const strokes = [];
  const canvasRef = createRef();
  render(
    <DrawingCanvas ref={canvasRef} onStroke={(stroke) => strokes.push(stroke)} {...canvasProps} />,
    { wrapper: GestureHandlerRootView },
  );
  await layOutCanvas();
  return { strokes, canvasRef, sendPointer: createPointerSender(copyAcrossRuntimes) };
}

/** Returns whether the pictures that the UI runtime records paint the canvas point. */
function isLivePaintAt({ x, y }) {
  const [, middleView, tipView] = screen.UNSAFE_getAllByType(PictureView.type);
  const pictures = [middleView.props.overlay.get(), tipView.props.picture.get()];
  const surface = Skia.Surface.Make(1, 1);
  surface.getCanvas().translate(-x, -y);
  for (const picture of pictures.filter(Boolean)) surface.getCanvas().drawPicture(picture);
  const [, , , alpha] = surface.makeImageSnapshot().readPixels();
  return alpha > 0;
}

const getPositions = (points) => points.map(({ x, y }) => ({ x, y }));

test('the stand-in runtime refuses to call a function that is not a worklet', () => {
  const getAnswer = () => 42;
  const callPlainFunction = () => {
    'worklet';
    return getAnswer();
  };
  expect(copyAcrossRuntimes(callPlainFunction)).toThrow('"getAnswer", which is not a worklet');
});

describe('live ink', () => {
  test.each([
    ['a pen', 'ink', PEN_POINTS],
    ['a finger', 'ink', FINGER_POINTS],
    ['a pen', 'erase', PEN_POINTS],
    ['a finger', 'fill', FINGER_POINTS],
  ])('of %s with the %s tool reaches from the first point to the last', async (_, kind, points) => {
    const { sendPointer } = await renderCanvas({ tool: { kind } });
    points.forEach((point, index) => sendPointer(index === 0 ? 'down' : 'move', point));
    await advanceTime(FRAME_MS);
    expect([points[0], points.at(-1), PALM].map(isLivePaintAt)).toEqual([true, true, false]);
  });

  test('is removed once the stroke is reported', async () => {
    const { sendPointer } = await renderCanvas();
    await drawGesture(PEN_POINTS, sendPointer);
    await advanceTime(FRAME_MS);
    expect(PEN_POINTS.filter(isLivePaintAt)).toEqual([]);
  });

  test('of another person is painted', async () => {
    const { canvasRef } = await renderCanvas();
    const liveInk = { id: 'a', label: 'Otter', color: '#112233', width: 8, points: FINGER_POINTS };
    act(() => canvasRef.current.appendLiveInk(liveInk));
    await advanceTime(FRAME_MS);
    expect(isLivePaintAt(FINGER_POINTS[0])).toBe(true);
  });
});

test('a lit guide segment is painted', async () => {
  const { canvasRef, sendPointer } = await renderCanvas();
  sendPointer('down', PEN_POINTS[0]);
  await advanceTime(FRAME_MS);
  canvasRef.current.lightSegments([[400, 500, 600, 500]]);
  await advanceTime(FRAME_MS);
  expect(isLivePaintAt({ x: 500, y: 500 })).toBe(true);
});

test('the ghost pen paints the start of its path before the end', async () => {
  await renderCanvas({ ghostPaths: ['M100 500L900 500'] });
  await advanceTime(600);
  expect([110, 890].map((x) => isLivePaintAt({ x, y: 500 }))).toEqual([true, false]);
});

test('a pinch draws nothing, and the next stroke lands in the zoomed canvas', async () => {
  const { strokes, sendPointer } = await renderCanvas();
  sendPointer('down', { id: 0, x: 400, y: 500 });
  sendPointer('down', { id: 1, x: 600, y: 500 });
  for (const phase of ['move', 'up']) {
    sendPointer(phase, { id: 0, x: 300, y: 500 });
    sendPointer(phase, { id: 1, x: 700, y: 500 });
  }
  await drawGesture([{ x: 900, y: 500 }], sendPointer);
  expect(strokes).toMatchObject([{ points: [{ x: 700, y: 500 }] }]);
});

describe.each(['STYLUS', 'TOUCH'])('when pen and palm are both reported as %s', (typeName) => {
  const reportedType = PointerType[typeName];
  const penPoints = PEN_POINTS.map((point) => ({ ...point, reportedType }));
  const expectedStroke = { points: getPositions(PEN_POINTS) };

  test('a palm that lands first leaves only the pen stroke', async () => {
    const { strokes, sendPointer } = await renderCanvas();
    sendPointer('down', PALM);
    sendPointer('move', { ...PALM, x: PALM.x + 5 });
    await drawGesture(penPoints, sendPointer);
    sendPointer('up', PALM);
    await advanceTime(LIFT_MS);
    expect(strokes).toMatchObject([expectedStroke]);
  });

  test('a palm that lands during one pen stroke does not block the next', async () => {
    const { strokes, sendPointer } = await renderCanvas();
    sendPointer('down', PEN_POINTS[0]);
    sendPointer('down', { ...PALM, reportedType });
    sendPointer('up', PEN_POINTS[0]);
    await drawGesture(penPoints, sendPointer);
    expect(strokes.slice(1)).toMatchObject([expectedStroke]);
  });
});

test('a touch is dropped when the system cancels its gesture without a touch event', async () => {
  const { strokes, sendPointer } = await renderCanvas();
  sendPointer('down', PALM);
  copyAcrossRuntimes(getByGestureTestId('touch-gesture').handlers).onFinalize({}, false);
  await advanceTime(LIFT_MS);
  expect(strokes).toEqual([]);
});
