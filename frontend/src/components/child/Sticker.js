import { useMemo } from 'react';
import { stickerColors } from '../../styles/childColors';
import { Picture } from '../ui';

const BORDER_WIDTH = 70;
const SHADOW_WIDTH = 86;

/** Returns `shapes` in one flat `color`, grown by a stroke of `extraWidth`. */
function createSilhouette(shapes, color, extraWidth) {
  return shapes.map(({ path, fill, width = 0 }) => ({
    path,
    fill: fill && color,
    stroke: color,
    width: width + extraWidth,
  }));
}

/** The picture `shapes` as a die-cut sticker, or as its silhouette until `isEarned`. */
export function Sticker({ shapes, isEarned = true, size, label, tiltDegrees = -6 }) {
  const stickerShapes = useMemo(() => {
    if (!isEarned) return createSilhouette(shapes, stickerColors.silhouette, 0);
    return [
      ...createSilhouette(shapes, stickerColors.shadow, SHADOW_WIDTH),
      ...createSilhouette(shapes, stickerColors.border, BORDER_WIDTH),
      ...shapes,
    ];
  }, [isEarned, shapes]);
  const style = isEarned && { transform: [{ rotate: `${tiltDegrees}deg` }] };
  return <Picture shapes={stickerShapes} size={size} label={label} style={style} />;
}
