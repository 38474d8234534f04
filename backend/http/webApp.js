import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';

export const WEB_BUILD_DIRECTORY = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

const CONTENT_HASH_PATTERN = /[.-][0-9a-f]{32}[.@]/;

function setCacheHeaders(response, filePath) {
  const isImmutable = CONTENT_HASH_PATTERN.test(path.basename(filePath));
  response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web export in `directory`, preferring its .br and .gz files. */
export function createStaticWebHandler(directory = WEB_BUILD_DIRECTORY) {
  return express
    .Router()
    .get('/app{/*screenPath}', (request, _response, next) => {
      request.url = '/index.html';
      next();
    })
    .use(
      expressStaticGzip(directory, {
        enableBrotli: true,
        orderPreference: ['br'],
        serveStatic: { setHeaders: setCacheHeaders },
      }),
    );
}
