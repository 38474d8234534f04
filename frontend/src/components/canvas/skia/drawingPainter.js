import { Skia } from '@shopify/react-native-skia';
import { PAPER_COLOR, buildStrokeShape, getPaintPasses } from '@sureline/core/drawing';
import { paintMark, recordMark } from './paint';
import { releasePicture } from './releasePicture';

/** Creates the painter of finished strokes. It builds each stroke's geometry only once. */
export function createDrawingPainter() {
  const strokePictures = new Map();

  function getStrokePicture(stroke) {
    if (!strokePictures.has(stroke)) {
      const mark = { ...buildStrokeShape(stroke), isEraser: stroke.kind === 'erase' };
      strokePictures.set(stroke, recordMark(mark));
    }
    return strokePictures.get(stroke);
  }

  function paintStrokes(canvas, strokes) {
    for (const stroke of strokes) canvas.drawPicture(getStrokePicture(stroke));
  }

  function paintPass(canvas, { strokes, opacity }) {
    if (strokes.length === 0) return;
    const needsLayer = opacity < 1 || strokes.some((stroke) => stroke.kind === 'erase');
    if (needsLayer) {
      const layerPaint = Skia.Paint();
      layerPaint.setAlphaf(opacity);
      canvas.saveLayer(layerPaint);
      layerPaint.dispose();
    }
    paintStrokes(canvas, strokes);
    if (needsLayer) canvas.restore();
  }

  /** Paints paper, `backdrop` and strokes. `marks` go above all fills, so no colour hides them. */
  function paintScene(canvas, { strokes, layers, backdrop = [], marks = [] }) {
    const passes = getPaintPasses({ strokes, layers });
    const topInkPass = passes.pop();
    canvas.drawColor(Skia.Color(PAPER_COLOR));
    for (const shape of backdrop) paintMark(canvas, shape);
    for (const pass of passes) paintPass(canvas, pass);
    for (const mark of marks) if (!mark.isOverInk) paintMark(canvas, mark);
    if (topInkPass) paintPass(canvas, topInkPass);
    for (const mark of marks) if (mark.isOverInk) paintMark(canvas, mark);
  }

  /** Frees the cached geometry of every stroke that is not in `retainedStrokes`. */
  function pruneCache(retainedStrokes) {
    const retained = new Set(retainedStrokes);
    for (const [stroke, picture] of strokePictures) {
      if (retained.has(stroke)) continue;
      releasePicture(picture);
      strokePictures.delete(stroke);
    }
  }

  return { paintScene, paintStrokes, pruneCache };
}
