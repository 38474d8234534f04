// Creating a WebGL context and compiling its shaders is most of the cost of opening a canvas, so
// renderers are created ahead of time and reused.
import { colors } from '../../../styles';
import { paintMark, recordPicture } from './paint';
import { createWebGlRenderer } from './webGlRenderer.web';

/** The number of PictureViews in one canvas. */
const POOL_SIZE = 3;
const WARM_UP_DELAY_MS = 200;
const WARM_UP_PIXEL_SIZE = 400;
/** One of each kind of shape that needs its own shader. */
const WARM_UP_MARKS = [
  { path: 'M50 50L350 350', stroke: colors.ink, width: 4, dash: [10, 10] },
  { path: 'M50 50Q350 50 350 350', stroke: colors.ink, width: 8 },
  { path: 'M50 50L350 50L200 100L200 350Z', fill: colors.ink, opacity: 0.5 },
  { x: 200, y: 200, radius: 20, fill: colors.ink, stroke: colors.paper, width: 4 },
];

const idleRenderers = [];
let activeCount = 0;

export function acquireRenderer(container, paint) {
  const renderer = idleRenderers.pop() ?? createWebGlRenderer();
  activeCount += 1;
  renderer.attachElement(container, paint);
  return renderer;
}

export function releaseRenderer(renderer) {
  activeCount -= 1;
  renderer.detachElement();
  if (idleRenderers.length < POOL_SIZE) idleRenderers.push(renderer);
  else renderer.disposeRenderer();
}

function createWarmRenderer() {
  const picture = recordPicture((canvas) =>
    WARM_UP_MARKS.forEach((mark) => paintMark(canvas, mark)),
  );
  const renderer = createWebGlRenderer();
  renderer.attachElement(document.createElement('div'), (canvas) =>
    canvas.drawPicture(picture.ref),
  );
  renderer.resizeSurface(WARM_UP_PIXEL_SIZE);
  renderer.detachElement();
  picture.dispose();
  return renderer;
}

/** Fills the pool, one renderer in each task so that input is handled in between. */
export function fillRendererPool() {
  setTimeout(() => {
    if (idleRenderers.length + activeCount >= POOL_SIZE) return;
    idleRenderers.push(createWarmRenderer());
    fillRendererPool();
  }, WARM_UP_DELAY_MS);
}
