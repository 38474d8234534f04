import { sortLayers } from '@sureline/core/drawing';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createDrawingPainter } from './drawingPainter';
import { recordPicture } from './paint';
import { releasePicture } from './releasePicture';

const MAX_RECENT_STROKES = 24;

/** Returns the strokes that turn `base` into `scene` when painted on top, or null if none can. */
function findRecentStrokes(base, { strokes, layers, backdrop, marks }) {
  const extendsBase =
    base?.layers === layers &&
    base.backdrop === backdrop &&
    base.marks === marks &&
    !marks.some((mark) => mark.isOverInk) &&
    base.strokes.every((stroke, index) => stroke === strokes[index]);
  if (!extendsBase) return null;

  const recentStrokes = strokes.slice(base.strokes.length);
  const { id, visible, opacity } = sortLayers(layers).at(-1);
  const isTopInk = (stroke) =>
    stroke.kind === 'ink' && stroke.layerId === id && visible && opacity === 1;
  return recentStrokes.length <= MAX_RECENT_STROKES && recentStrokes.every(isTopInk)
    ? recentStrokes
    : null;
}

/** Returns `replacePicture(picture)`, which sets `sharedPicture` and releases its previous value. */
function createPictureOwner(sharedPicture) {
  let current = null;
  return (picture) => {
    sharedPicture.set(picture);
    if (current) releasePicture(current);
    current = picture;
  };
}

function createDrawingRecorder(basePicture, recentPicture) {
  const painter = createDrawingPainter();
  const replaceBase = createPictureOwner(basePicture);
  const replaceRecent = createPictureOwner(recentPicture);
  let baseScene = null;

  function recordScene(scene) {
    const recentStrokes = findRecentStrokes(baseScene, scene);
    if (recentStrokes) {
      replaceRecent(recordPicture((canvas) => painter.paintStrokes(canvas, recentStrokes)));
    } else {
      baseScene = scene;
      replaceBase(recordPicture((canvas) => painter.paintScene(canvas, scene)));
      replaceRecent(null);
    }
    painter.retainStrokes(scene.strokes);
  }

  function releasePictures() {
    baseScene = null;
    replaceBase(null);
    replaceRecent(null);
    painter.clearCache();
  }

  return { recordScene, releasePictures };
}

/**
 * Records everything that stays still while a pen moves, as two shared SkPictures. Newly added ink
 * goes to `recentPicture`, so that most lifts leave the larger `basePicture` untouched.
 */
export function useDrawingPictures({ strokes, layers, backdrop, marks }) {
  const basePicture = useSharedValue(null);
  const recentPicture = useSharedValue(null);
  const [recorder] = useState(() => createDrawingRecorder(basePicture, recentPicture));

  useLayoutEffect(() => {
    recorder.recordScene({ strokes, layers, backdrop, marks });
  }, [recorder, strokes, layers, backdrop, marks]);

  useEffect(() => recorder.releasePictures, [recorder]);

  return { basePicture, recentPicture };
}
