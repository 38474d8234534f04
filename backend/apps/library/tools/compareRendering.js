import { PAPER_COLOR } from '@sureline/core/drawing';
import { CANVAS_SIZE } from '@sureline/core/geometry';
import { formatPictureSvg } from '@sureline/core/lessons';
import sharp from 'sharp';

const IMAGE_SIZE = 250;
const UNITS_PER_PIXEL = CANVAS_SIZE / IMAGE_SIZE;
const CHANNEL_COUNT = 3;
/** Above what a construction line at 25% opacity can add to a channel. */
const MAX_CHANNEL_DIFFERENCE = 60;
const MAX_DIFFERING_AREA = 400;

function renderPixels(svg) {
  return sharp(Buffer.from(svg))
    .resize(IMAGE_SIZE, IMAGE_SIZE, { fit: 'contain', background: PAPER_COLOR })
    .flatten({ background: PAPER_COLOR })
    .raw()
    .toBuffer();
}

/** Returns the indexes of pixels that start a differing 2x2 block, which excludes edge noise. */
function findDifferingPixels(expected, actual) {
  const indexes = new Set();
  for (let offset = 0; offset < expected.length; offset += 1) {
    if (Math.abs(expected[offset] - actual[offset]) > MAX_CHANNEL_DIFFERENCE) {
      indexes.add(Math.floor(offset / CHANNEL_COUNT));
    }
  }
  const neighborOffsets = [1, IMAGE_SIZE, IMAGE_SIZE + 1];
  return [...indexes].filter((index) =>
    neighborOffsets.every((offset) => indexes.has(index + offset)),
  );
}

/** Returns a problem if tracing the lesson gives another `picture` than its SVG `source` shows. */
export async function compareRendering({ source, picture }) {
  let images;
  try {
    images = await Promise.all([source, formatPictureSvg(picture)].map(renderPixels));
  } catch (error) {
    return [`cannot be rendered: ${error.message}`];
  }
  const pixelIndexes = findDifferingPixels(...images);
  const area = pixelIndexes.length * UNITS_PER_PIXEL ** 2;
  if (area <= MAX_DIFFERING_AREA) return [];
  const medianIndex = pixelIndexes[Math.floor(pixelIndexes.length / 2)];
  const x = (medianIndex % IMAGE_SIZE) * UNITS_PER_PIXEL;
  const y = Math.floor(medianIndex / IMAGE_SIZE) * UNITS_PER_PIXEL;
  return [
    `the traced picture differs from the SVG over ${area} square units, such as at (${x}, ${y}); ` +
      'traced lines have round ends and lie above all fills, in step order',
  ];
}
