import { BlendMode, PaintStyle, Skia, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';
import { CANVAS_SIZE } from '@sureline/core/drawing';

function createPaint(mark, color) {
  'worklet';
  const paint = Skia.Paint();
  const [red, green, blue, alpha] = Skia.Color(color);
  paint.setColor(Float32Array.of(red, green, blue, alpha * (mark.opacity ?? 1)));
  if (mark.isEraser) paint.setBlendMode(BlendMode.Clear);
  return paint;
}

function createStrokePaint(mark) {
  'worklet';
  const paint = createPaint(mark, mark.stroke);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(mark.width ?? 1);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  if (mark.dash) {
    const dashEffect = Skia.PathEffect.MakeDash(mark.dash, 0);
    paint.setPathEffect(dashEffect);
    dashEffect.dispose();
  }
  return paint;
}

/** Paints a Shape, or a circle `{x, y, radius}` with the same style fields. */
export function paintMark(canvas, mark) {
  'worklet';
  const paints = [];
  if (mark.fill) paints.push(createPaint(mark, mark.fill));
  if (mark.stroke) paints.push(createStrokePaint(mark));
  const path = mark.path === undefined ? null : Skia.Path.MakeFromSVGString(mark.path);
  for (const paint of paints) {
    if (path) canvas.drawPath(path, paint);
    else canvas.drawCircle(mark.x, mark.y, mark.radius, paint);
    paint.dispose();
  }
  path?.dispose();
}

/** Records `paint(canvas)` as an SkPicture in canvas units. Free it with releasePicture. */
export function recordPicture(paint) {
  'worklet';
  const recorder = Skia.PictureRecorder();
  paint(recorder.beginRecording({ x: 0, y: 0, width: CANVAS_SIZE, height: CANVAS_SIZE }));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function recordMark(mark) {
  'worklet';
  return recordPicture((canvas) => paintMark(canvas, mark));
}
