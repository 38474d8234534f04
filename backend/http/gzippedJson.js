import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);
export const gunzip = promisify(zlib.gunzip);

const etagsByBuffer = new WeakMap();

function getEtag(buffer) {
  if (!etagsByBuffer.has(buffer)) etagsByBuffer.set(buffer, `W/"${hash('sha1', buffer)}"`);
  return etagsByBuffer.get(buffer);
}

export function gzipJson(value) {
  return gzip(JSON.stringify(value));
}

/** Sends a buffer from gzipJson as it is, unless the client does not accept gzip. */
export async function sendGzippedJson(response, buffer) {
  response.type('json').vary('Accept-Encoding').set('ETag', getEtag(buffer));
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(buffer);
  else response.send(await gunzip(buffer));
}
