import sharp from 'sharp';
import { createFieldError } from '../../http/errors.js';

export const MAX_IMAGE_SIDE = 4096;
export const THUMBNAIL_SIDE = 400;

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

function rejectInvalidImage() {
  throw createFieldError(400, 'invalid_image', 'image', 'The image must be a complete PNG file.');
}

/** Decodes an uploaded PNG and returns `{image, thumbnail}`, re-encoded from its pixels alone. */
export async function encodeImages(upload) {
  // Checked first, so that no decoder other than PNG reads an upload.
  if (!upload?.subarray(0, PNG_SIGNATURE.length).equals(PNG_SIGNATURE)) rejectInvalidImage();

  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectInvalidImage);
  if (Math.max(width, height) > MAX_IMAGE_SIDE) {
    const message = `The image exceeds ${MAX_IMAGE_SIDE} pixels in width or height.`;
    throw createFieldError(413, 'too_large', 'image', message);
  }

  const [image, thumbnail] = await Promise.all([
    sharp(upload).png().toBuffer(),
    sharp(upload)
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { fit: 'inside', withoutEnlargement: true })
      .webp({ quality: 85, smartSubsample: true })
      .toBuffer(),
  ]).catch(rejectInvalidImage);
  return { image, thumbnail };
}
