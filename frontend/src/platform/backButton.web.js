/** A page cannot disable the browser's back button. */
export function blockBackButton() {
  return () => {};
}
