/** An error that is reported to the client. `message` and `fields` are shown to the user. */
export class ApiError extends Error {
  constructor(status, code, message, { fields, retryAfterSeconds } = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfterSeconds = retryAfterSeconds;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, fields: this.fields } };
  }
}

/** Creates an error whose message belongs beside the form field `field`. */
export function createFieldError(status, code, field, message) {
  return new ApiError(status, code, message, { fields: { [field]: message } });
}

export function createNotFoundError(resourceName) {
  return new ApiError(404, 'not_found', `We couldn’t find that ${resourceName}.`);
}

export function createIdTakenError(resourceName) {
  return new ApiError(409, 'id_taken', `Another ${resourceName} already has that id.`);
}

export function createUnauthorizedError() {
  return new ApiError(401, 'unauthorized', 'Please sign in again.');
}

/** SQLSTATE codes for text that PostgreSQL cannot store, such as U+0000. */
const UNSTORABLE_TEXT_CODES = ['22021', '22P05'];

const FOREIGN_KEY_VIOLATION_CODE = '23503';

/** Converts any thrown value to an ApiError. Unexpected errors are logged and not disclosed. */
export function convertToApiError(error, logger) {
  if (error instanceof ApiError) return error;
  if (UNSTORABLE_TEXT_CODES.includes(error.code)) {
    return new ApiError(400, 'invalid_input', 'That text has a character we can’t store.');
  }
  // The referenced user, class or room was deleted while the request was running.
  if (error.code === FOREIGN_KEY_VIOLATION_CODE) {
    return new ApiError(404, 'not_found', 'That has just been deleted.');
  }
  if (error.type === 'entity.too.large') {
    return new ApiError(413, 'too_large', `The request body exceeds ${error.limit} bytes.`);
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError(400, 'invalid_json', 'The request body is not a valid JSON object.');
  }
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(error.status, 'invalid_request', error.message);
  }
  logger.error({ err: error }, 'Unexpected error');
  return new ApiError(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const apiError = convertToApiError(error, request.log);
  if (apiError.retryAfterSeconds) response.set('Retry-After', apiError.retryAfterSeconds);
  if (apiError.status === 401) response.set('WWW-Authenticate', 'Bearer');
  response.status(apiError.status).json(apiError);
}
