import { CANVAS_SIZE } from '@sureline/core/drawing';
import sharp from 'sharp';

/** Decodes a square `image` to one RGB pixel per canvas unit. */
export async function decodeImage(image) {
  const data = await sharp(image).resize(CANVAS_SIZE, CANVAS_SIZE).removeAlpha().raw().toBuffer();

  function getPixel(x, y) {
    const offset = 3 * (Math.round(y) * CANVAS_SIZE + Math.round(x));
    return [...data.subarray(offset, offset + 3)];
  }

  const isInk = (x, y) => getPixel(x, y).every((channel) => channel < 150);

  /** Counts the ink pixels of column `x` within 50 units of `y`. */
  function measureInkWidth(x, y) {
    return Array.from({ length: 100 }, (_value, index) => y - 50 + index).filter((row) =>
      isInk(x, row),
    ).length;
  }

  return { data, getPixel, isInk, measureInkWidth };
}

/** Returns the share (0-1) of channel values that differ visibly between two decoded images. */
export function getDifferenceRatio(first, second) {
  const differing = first.data.filter((value, index) => Math.abs(value - second.data[index]) > 96);
  return differing.length / first.data.length;
}
