/** A pinch on a touch screen needs no hint. */
export function ZoomHint() {
  return null;
}
