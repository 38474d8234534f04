import { useEffect, useLayoutEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { createDrawingPainter } from './drawingPainter';
import { recordPicture } from './paint';
import { releasePicture } from './releasePicture';

/** Returns a shared SkPicture of everything that stays still while a pen moves. */
export function useDrawingPicture({ strokes, layers, backdrop, marks }) {
  const [owned] = useState(() => ({ painter: createDrawingPainter(), picture: null }));
  const picture = useSharedValue(null);

  useLayoutEffect(() => {
    const previous = owned.picture;
    owned.picture = recordPicture((canvas) =>
      owned.painter.paintDrawing(canvas, { strokes, layers }, { backdrop, marks }),
    );
    picture.set(owned.picture);
    if (previous) releasePicture(previous);
    owned.painter.pruneCache(strokes);
  }, [owned, picture, strokes, layers, backdrop, marks]);

  useEffect(
    () => () => {
      picture.set(null);
      releasePicture(owned.picture);
      owned.picture = null;
      owned.painter.pruneCache([]);
    },
    [owned, picture],
  );

  return picture;
}
