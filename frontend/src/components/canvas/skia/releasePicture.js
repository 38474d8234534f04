/**
 * Does nothing on phones: the garbage collector frees an SkPicture, and disposing it here could
 * race with the other thread that still reads it.
 */
export function releasePicture(_picture) {
  'worklet';
}
