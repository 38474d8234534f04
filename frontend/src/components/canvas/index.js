export { CanvasLayout } from './CanvasLayout';
export { exportDrawingPng, preloadCanvas } from './canvasLoader';
export { DEFAULT_TOOL, DrawingCanvas } from './DrawingCanvas';
export { DrawingPreview } from './DrawingPreview';
export { DrawingReplay } from './DrawingReplay';
export * from './marks';
export { LayersPanel } from './tools/LayersPanel';
export { Toolbar } from './tools/Toolbar';
export { useCanvasLayout } from './useCanvasLayout';
