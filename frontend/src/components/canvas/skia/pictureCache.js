import { recordMark } from './paint';
import { releasePicture } from './releasePicture';

/** Creates a cache of marks recorded as SkPictures. */
export function createPictureCache() {
  const picturesByKey = new Map();

  /** Returns the picture for `key`, and records `createMark(key)` if there is none. */
  function getPicture(key, createMark) {
    if (!picturesByKey.has(key)) picturesByKey.set(key, recordMark(createMark(key)));
    return picturesByKey.get(key);
  }

  /** Frees every picture whose key is not in `keys`. */
  function retainKeys(keys) {
    const retainedKeys = new Set(keys);
    for (const [key, picture] of picturesByKey) {
      if (retainedKeys.has(key)) continue;
      releasePicture(picture);
      picturesByKey.delete(key);
    }
  }

  return { getPicture, retainKeys };
}
