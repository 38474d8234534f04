import { Skia } from '@shopify/react-native-skia';
import { CANVAS_SIZE } from '@sureline/core/drawing';
import { createDrawingPainter } from './drawingPainter';

const IMAGE_SIZE = 1500;

/** Renders `drawing` on paper with the screen's painter, and returns the PNG bytes. */
export function renderPng(drawing) {
  const painter = createDrawingPainter();
  const surface = Skia.Surface.Make(IMAGE_SIZE, IMAGE_SIZE);
  const canvas = surface.getCanvas();
  canvas.scale(IMAGE_SIZE / CANVAS_SIZE, IMAGE_SIZE / CANVAS_SIZE);
  painter.paintScene(canvas, drawing);
  const image = surface.makeImageSnapshot();
  const pngBytes = image.encodeToBytes();
  image.dispose();
  surface.dispose();
  painter.clearCache();
  return pngBytes;
}
