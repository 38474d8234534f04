export { renderPng } from './renderPng';
export { SkiaCanvas } from './SkiaCanvas';
