import { Skia } from '@shopify/react-native-skia';
import { MAX_DRAWING_POINTS, MAX_STROKE_POINTS } from '@sureline/core/drawing';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler, createRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { drawGesture, layOutCanvas } from '../../../../test/native/gestures';
import { createScribblePoints, createStroke } from '../../../../test/support/strokes';
import { DrawingCanvas } from './DrawingCanvas';

const POINTS = [100, 112.5, 200].map((x, index) => ({ x, y: 100, t: 20 * index }));

jest.useFakeTimers();

async function renderCanvas(element) {
  render(element, { wrapper: GestureHandlerRootView });
  await layOutCanvas();
}

async function captureStrokes(points, canvasProps) {
  const strokes = [];
  await renderCanvas(
    <DrawingCanvas onStroke={(stroke) => strokes.push(stroke)} {...canvasProps} />,
  );
  await drawGesture(points);
  return strokes;
}

test('records every point from first contact, with its own time', async () => {
  const [{ points }] = await captureStrokes(POINTS);
  expect(points.map((point) => ({ ...point, t: point.t - points[0].t }))).toEqual(POINTS);
});

test('records a stylus tap as one point with its pressure', async () => {
  const strokes = await captureStrokes([{ x: 100, y: 100, t: 0, p: 0.5 }]);
  expect(strokes).toMatchObject([{ hasPressure: true, points: [{ x: 100, y: 100, p: 0.5 }] }]);
});

test('ignores input while disabled', async () => {
  expect(await captureStrokes(POINTS, { disabled: true })).toEqual([]);
});

test('continues a stroke that reaches the point limit as a second stroke', async () => {
  const points = createScribblePoints(MAX_STROKE_POINTS + 10).map((point) => ({ ...point, t: 0 }));
  const strokes = await captureStrokes(points);
  expect(strokes.map((stroke) => stroke.points.length)).toEqual([MAX_STROKE_POINTS, 11]);
});

test('refuses a stroke that would exceed the limits of a drawing', async () => {
  const points = Array(MAX_DRAWING_POINTS).fill(POINTS[0]);
  const strokes = [createStroke({ points, layerId: 'hidden' })];
  expect(await captureStrokes(POINTS, { strokes })).toEqual([]);
});

test('does not render React while the pen moves', async () => {
  const handleRender = jest.fn();
  const renderCounts = [];
  await renderCanvas(
    <Profiler id="canvas" onRender={handleRender}>
      <DrawingCanvas onPoint={() => renderCounts.push(handleRender.mock.calls.length)} />
    </Profiler>,
  );
  await drawGesture(createScribblePoints(20));
  expect(renderCounts).toEqual(Array(20).fill(renderCounts[0]));
});

test('builds only the new stroke when one is added to 1,000', async () => {
  const strokes = Array.from({ length: 1000 }, () => createStroke());
  await renderCanvas(<DrawingCanvas strokes={strokes} />);
  const makePath = jest.spyOn(Skia.Path, 'MakeFromSVGString');
  screen.rerender(<DrawingCanvas strokes={[...strokes, createStroke()]} />);
  expect(makePath).toHaveBeenCalledTimes(1);
});

test("shows a name at another person's pen until their stroke arrives", async () => {
  const canvasRef = createRef();
  const stroke = createStroke();
  await renderCanvas(<DrawingCanvas ref={canvasRef} />);
  act(() => canvasRef.current.appendLiveInk({ ...stroke, label: 'Blue Otter' }));
  expect(screen.getByText('Blue Otter')).toBeOnTheScreen();
  screen.rerender(<DrawingCanvas ref={canvasRef} strokes={[stroke]} />);
  expect(screen.queryByText('Blue Otter')).toBeNull();
});
