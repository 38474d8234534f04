/** Frees the WebAssembly memory of `picture`, which the garbage collector does not manage. */
export function releasePicture(picture) {
  picture.dispose();
}
