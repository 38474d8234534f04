/**
 * Appends a square WebGL canvas to `container` and owns its CanvasKit objects.
 * `paint(canvas, pixelSize)` draws one frame on a cleared CanvasKit canvas.
 */
export function createWebGlRenderer(container, paint) {
  const { CanvasKit } = globalThis;
  const element = document.createElement('canvas');
  const listeners = new AbortController();
  let contextHandle = null;
  let context = null;
  let surface = null;
  let frameRequest = null;

  function createContext() {
    contextHandle = CanvasKit.GetWebGLContext(element, { depth: 0 });
    context = CanvasKit.MakeWebGLContext(contextHandle);
  }

  function deleteContext() {
    surface?.delete();
    context?.delete();
    CanvasKit.deleteContext(contextHandle);
    surface = null;
    context = null;
  }

  function renderFrame() {
    cancelAnimationFrame(frameRequest);
    frameRequest = null;
    if (!surface) return;
    const canvas = surface.getCanvas();
    canvas.clear(CanvasKit.TRANSPARENT);
    canvas.save();
    paint(canvas, element.width);
    canvas.restore();
    surface.flush();
  }

  function requestRender() {
    frameRequest ??= requestAnimationFrame(renderFrame);
  }

  function resizeSurface(pixelSize) {
    surface?.delete();
    element.width = pixelSize;
    element.height = pixelSize;
    surface =
      context &&
      CanvasKit.MakeOnScreenGLSurface(context, pixelSize, pixelSize, CanvasKit.ColorSpace.SRGB);
    renderFrame();
  }

  function handleContextLost(event) {
    // preventDefault asks the browser to restore the context.
    event.preventDefault();
    deleteContext();
  }

  function handleContextRestored() {
    createContext();
    resizeSurface(element.width);
  }

  function disposeRenderer() {
    listeners.abort();
    cancelAnimationFrame(frameRequest);
    deleteContext();
    // A page holds only 16 contexts, and an unreferenced one counts until it is collected.
    element.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
    element.remove();
  }

  Object.assign(element.style, { width: '100%', height: '100%' });
  element.addEventListener('webglcontextlost', handleContextLost, { signal: listeners.signal });
  element.addEventListener('webglcontextrestored', handleContextRestored, {
    signal: listeners.signal,
  });
  container.append(element);
  createContext();
  return { renderFrame, requestRender, resizeSurface, disposeRenderer };
}
