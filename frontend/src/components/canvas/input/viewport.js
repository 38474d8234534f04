// A viewport `{zoom, x, y}` maps canvas units to view units: view = canvas * zoom + offset.
// View units span 0..CANVAS_SIZE across the view, so a viewport survives resizing and rotation.
import { CANVAS_SIZE } from '@sureline/core/drawing';

const MAX_ZOOM = 6;

export const DEFAULT_VIEWPORT = { zoom: 1, x: 0, y: 0 };

export function toCanvasPoint(viewport, point) {
  'worklet';
  return { x: (point.x - viewport.x) / viewport.zoom, y: (point.y - viewport.y) / viewport.zoom };
}

/** Converts a canvas point to layout pixels in a square view of `viewSize` pixels. */
export function toLayoutPoint(viewport, point, viewSize) {
  'worklet';
  const scale = viewSize / CANVAS_SIZE;
  return {
    x: (point.x * viewport.zoom + viewport.x) * scale,
    y: (point.y * viewport.zoom + viewport.y) * scale,
  };
}

function measurePinch(first, second) {
  'worklet';
  return {
    center: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    span: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

export function startPinch(viewport, first, second) {
  'worklet';
  const { center, span } = measurePinch(first, second);
  return { anchor: toCanvasPoint(viewport, center), zoomPerSpan: viewport.zoom / span };
}

/** Returns the viewport that shows the canvas point `anchor` at `center` and keeps the view filled. */
function createViewport(anchor, center, requestedZoom) {
  'worklet';
  const zoom = Math.max(1, Math.min(MAX_ZOOM, requestedZoom));
  const minOffset = CANVAS_SIZE * (1 - zoom);
  return {
    zoom,
    x: Math.max(minOffset, Math.min(0, center.x - anchor.x * zoom)),
    y: Math.max(minOffset, Math.min(0, center.y - anchor.y * zoom)),
  };
}

/** Returns the viewport that keeps the pinch's anchor between two touches. */
export function getPinchViewport({ anchor, zoomPerSpan }, first, second) {
  'worklet';
  const { center, span } = measurePinch(first, second);
  return createViewport(anchor, center, zoomPerSpan * span);
}

/** Zooms `viewport` by `zoomFactor` about `x`, `y`, and scrolls it by `scrollX`, `scrollY`. */
export function getWheelViewport(viewport, { x, y, zoomFactor = 1, scrollX = 0, scrollY = 0 }) {
  'worklet';
  const anchor = toCanvasPoint(viewport, { x, y });
  return createViewport(anchor, { x: x - scrollX, y: y - scrollY }, viewport.zoom * zoomFactor);
}
