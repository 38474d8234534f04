import { MAX_DRAWING_BYTES } from '@sureline/core/drawing';
import multer from 'multer';
import { ApiError, createFieldError } from '../../http/errors.js';

export const MAX_IMAGE_BYTES = 8 * 1024 * 1024;

const BYTE_LIMITS_BY_ERROR_CODE = {
  LIMIT_FILE_SIZE: MAX_IMAGE_BYTES,
  LIMIT_FIELD_VALUE: MAX_DRAWING_BYTES,
};

const readForm = multer({
  limits: { files: 1, fileSize: MAX_IMAGE_BYTES, fields: 2, fieldSize: MAX_DRAWING_BYTES },
}).single('image');

/** Reads the `image` file into `request.file` and the text fields into `request.body`. */
export function parseUploadForm(request, response, next) {
  readForm(request, response, (error) => next(error && convertFormError(error)));
}

function convertFormError({ code, field, message }) {
  const byteLimit = BYTE_LIMITS_BY_ERROR_CODE[code];
  return byteLimit
    ? createFieldError(413, 'too_large', field, `The ${field} exceeds ${byteLimit} bytes.`)
    : new ApiError(400, 'invalid_request', `Invalid multipart form: ${message}.`);
}
