import { CANVAS_SIZE } from '@sureline/core/drawing';
import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { acquireRenderer, releaseRenderer } from './rendererPool.web';

let nextListenerId = 1;

/**
 * Shows `picture`, then `overlay` if given, through `viewport`. All three are shared values.
 *
 * Skia's own web view is not used because it never frees its GPU context or per-frame objects, and
 * it presents sRGB values as Display P3, so the screen would not match the exported PNG.
 */
export const PictureView = memo(function PictureView({ picture, overlay, viewport, size }) {
  const pixelSize = Math.round(size * useWindowDimensions().scale);
  const containerRef = useRef(null);
  const rendererRef = useRef(null);

  useLayoutEffect(() => {
    const sharedPictures = [picture, overlay].filter(Boolean);
    const renderer = acquireRenderer(containerRef.current, (canvas, surfaceSize) => {
      const { zoom, x, y } = viewport.get();
      canvas.scale(surfaceSize / CANVAS_SIZE, surfaceSize / CANVAS_SIZE);
      canvas.translate(x, y);
      canvas.scale(zoom, zoom);
      for (const shared of sharedPictures) if (shared.get()) canvas.drawPicture(shared.get().ref);
    });
    rendererRef.current = renderer;
    // Reanimated numbers its own listeners with positive ids.
    const listenerId = -nextListenerId++;
    for (const shared of sharedPictures) shared.addListener(listenerId, renderer.renderFrame);
    viewport.addListener(listenerId, renderer.requestRender);
    return () => {
      for (const shared of sharedPictures) shared.removeListener(listenerId);
      viewport.removeListener(listenerId);
      releaseRenderer(renderer);
    };
  }, [picture, overlay, viewport]);

  useLayoutEffect(() => {
    rendererRef.current.resizeSurface(pixelSize);
  }, [picture, overlay, viewport, pixelSize]);

  return <View ref={containerRef} style={StyleSheet.absoluteFill} />;
});
