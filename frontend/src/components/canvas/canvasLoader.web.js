// Skia's modules read CanvasKit when they are evaluated, so ./skia is imported only after it loads.
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { useEffect } from 'react';
import { create } from 'zustand';
import { LoadingView, StatusView } from '../ui';

const useLoaderStore = create(() => ({ skia: null, hasFailed: false }));

let isWebGlSupported;

function checkWebGlSupport() {
  if (isWebGlSupported === undefined) {
    const context = document.createElement('canvas').getContext('webgl2');
    context?.getExtension('WEBGL_lose_context')?.loseContext();
    isWebGlSupported = context !== null;
  }
  return isWebGlSupported;
}

async function loadSkia() {
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import('./skia');
}

/** Starts downloading the canvas in the background. A failure is shown where a canvas is needed. */
export function preloadCanvas() {
  loadSkia().then(
    (skia) => {
      useLoaderStore.setState({ skia });
      if (checkWebGlSupport()) skia.fillRendererPool();
    },
    () => useLoaderStore.setState({ hasFailed: true }),
  );
}

/** Resolves to `drawing` as PNG bytes: paper and visible layers, without guides or backdrop. */
export async function exportDrawingPng(drawing) {
  const { renderPng } = await loadSkia();
  return renderPng(drawing);
}

export function LoadedCanvas(props) {
  const { skia, hasFailed } = useLoaderStore();
  useEffect(preloadCanvas, []);

  if (!checkWebGlSupport()) {
    return (
      <StatusView
        icon="brush"
        tone="amber"
        title="This browser can't draw yet"
        message="Sureline needs WebGL. Turn on graphics acceleration in your browser's settings, or try another browser."
      />
    );
  }
  if (skia) return <skia.SkiaCanvas {...props} />;
  if (!hasFailed) return <LoadingView label="Getting your canvas ready" />;
  // LoadSkiaWeb caches a failed download, so only a page load can retry it.
  return (
    <StatusView
      icon="cloud-offline"
      tone="gray"
      title="The canvas didn't load"
      message="Check your connection, then try again."
      actionTitle="Try again"
      onAction={() => window.location.reload()}
    />
  );
}
