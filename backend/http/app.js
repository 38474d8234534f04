import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { createRequestLogger } from '../logger.js';
import { createNotFoundError, handleError } from './errors.js';
import { createApiRouter } from './routes.js';

const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    directives: {
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      // react-native-web inserts its style sheet at run time.
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      fontSrc: ["'self'", 'data:'],
      connectSrc: ["'self'", 'blob:', 'data:'],
      workerSrc: ["'self'"],
      // Plain HTTP on a local network must work.
      upgradeInsecureRequests: null,
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
  // Browsers reject these two headers over plain HTTP, with a console error.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
};

export function createApp({ context, routes, webHandler }) {
  const { settings, logger, pool } = context;
  const app = express();
  app.set('trust proxy', settings.trustProxyHops);
  // Express would hash every response, although most of them are no-store.
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet(SECURITY_HEADERS));
  app.use(cors({ origin: settings.corsOrigins, exposedHeaders: ['Retry-After'], maxAge: 7200 }));
  app.use(createApiRouter(routes, pool));
  if (webHandler) app.use(webHandler);
  app.use((_request, _response, next) => next(createNotFoundError('page')));
  app.use(handleError);
  return app;
}
