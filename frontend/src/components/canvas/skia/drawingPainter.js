import { Skia } from '@shopify/react-native-skia';
import { PAPER_COLOR, buildStrokeShape, getPaintPasses } from '@sureline/core/drawing';
import { createPictureCache } from './pictureCache';

function createStrokeMark(stroke) {
  return { ...buildStrokeShape(stroke), isEraser: stroke.kind === 'erase' };
}

/** Creates the painter of finished strokes. It builds each stroke's geometry only once. */
export function createDrawingPainter() {
  const strokePictures = createPictureCache();
  const markPictures = createPictureCache();

  function paintStrokes(canvas, strokes) {
    for (const stroke of strokes)
      canvas.drawPicture(strokePictures.getPicture(stroke, createStrokeMark));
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
    // Marks are rebuilt at each lift and most are unchanged, so they are cached by value.
    const markKeys = [];
    function paintCachedMark(mark) {
      markKeys.push(JSON.stringify(mark));
      canvas.drawPicture(markPictures.getPicture(markKeys.at(-1), () => mark));
    }
    canvas.drawColor(Skia.Color(PAPER_COLOR));
    for (const shape of backdrop) paintCachedMark(shape);
    for (const pass of passes) paintPass(canvas, pass);
    for (const mark of marks) if (!mark.isOverInk) paintCachedMark(mark);
    if (topInkPass) paintPass(canvas, topInkPass);
    for (const mark of marks) if (mark.isOverInk) paintCachedMark(mark);
    markPictures.retainKeys(markKeys);
  }

  function clearCache() {
    strokePictures.retainKeys([]);
    markPictures.retainKeys([]);
  }

  return { paintScene, paintStrokes, retainStrokes: strokePictures.retainKeys, clearCache };
}
