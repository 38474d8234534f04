/** Creates a square WebGL canvas element and owns its CanvasKit objects. */
export function createWebGlRenderer() {
  const { CanvasKit } = globalThis;
  const element = document.createElement('canvas');
  const listeners = new AbortController();
  let contextHandle = null;
  let context = null;
  let surface = null;
  let frameRequest = null;
  let paint = null;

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
    paint?.(canvas, element.width);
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

  /** `paintFrame(canvas, pixelSize)` draws one frame on a cleared CanvasKit canvas. */
  function attachElement(container, paintFrame) {
    paint = paintFrame;
    container.append(element);
  }

  /** Removes the element and discards its pixels. The context and its shaders stay. */
  function detachElement() {
    paint = null;
    element.remove();
    resizeSurface(1);
  }

  function disposeRenderer() {
    listeners.abort();
    deleteContext();
    // A page holds only 16 contexts, and an unreferenced one counts until it is collected.
    element.getContext('webgl2')?.getExtension('WEBGL_lose_context')?.loseContext();
  }

  Object.assign(element.style, { width: '100%', height: '100%' });
  element.addEventListener('webglcontextlost', handleContextLost, { signal: listeners.signal });
  element.addEventListener('webglcontextrestored', handleContextRestored, {
    signal: listeners.signal,
  });
  createContext();
  return {
    attachElement,
    detachElement,
    renderFrame,
    requestRender,
    resizeSurface,
    disposeRenderer,
  };
}
