import { promisify } from 'node:util';
import zlib from 'node:zlib';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

export function gzipJson(value) {
  return gzip(JSON.stringify(value));
}

/** Sends a buffer from gzipJson as it is, unless the client does not accept gzip. */
export async function sendGzippedJson(response, buffer) {
  response.type('json').vary('Accept-Encoding');
  if (response.req.acceptsEncodings('gzip')) response.set('Content-Encoding', 'gzip').send(buffer);
  else response.send(await gunzip(buffer));
}
