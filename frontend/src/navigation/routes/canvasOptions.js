/** Options for a screen with a canvas. A stroke that starts at its edge must not swipe back. */
export const CANVAS_OPTIONS = { gestureEnabled: false };
