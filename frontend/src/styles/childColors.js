import { colors } from './colors';

/** Keys of `gradients`, in the order in which a child's tiles use them. */
const TILE_GRADIENTS = ['drawing', 'sketching', 'painting', 'doodling', 'handwriting', 'lettering'];

export const getTileGradient = (index) => TILE_GRADIENTS[index % TILE_GRADIENTS.length];

export const confettiColors = [
  colors.blue,
  colors.amber,
  colors.green,
  '#ff8fab',
  colors.purple,
  colors.orange,
];

export const stickerColors = { border: '#ffffff', shadow: '#c3c8d4', silhouette: '#c3b2ec' };
