export { fillRendererPool } from './rendererPool.web';
export { renderPng } from './renderPng';
export { SkiaCanvas } from './SkiaCanvas';
