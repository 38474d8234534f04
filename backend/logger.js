import pino from 'pino';
import { pinoHttp } from 'pino-http';

/** Omits the other properties of driver errors, which can hold row values and credentials. */
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

export function createLogger({ logLevel }, destination = pino.destination({ sync: false })) {
  return pino({ level: logLevel, serializers: { err: serializeError } }, destination);
}

/** Logs the route pattern of each request. URLs, headers and bodies can hold secrets. */
export function createRequestLogger(logger) {
  const describeRequest = (request, response, { responseTime }) => ({
    route: request.route?.path,
    status: response.statusCode,
    responseTime,
  });
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: { req: ({ id, method }) => ({ id, method }), err: serializeError },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _error, values) =>
      describeRequest(request, response, values),
  });
}
