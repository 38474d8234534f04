// Skia is linked into the phone app, so there is nothing to download.
import { SkiaCanvas, renderPng } from './skia';

export const LoadedCanvas = SkiaCanvas;

export function preloadCanvas() {}

/** Resolves to `drawing` as PNG bytes: paper and visible layers, without guides or backdrop. */
export async function exportDrawingPng(drawing) {
  return renderPng(drawing);
}
