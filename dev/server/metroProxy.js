import { createProxyMiddleware } from 'http-proxy-middleware';

export const DEFAULT_METRO_PORT = 8081;

/** Returns a `webHandler` that forwards requests and WebSockets to Metro. Use one per server. */
export function createMetroProxyHandler(metroPort = DEFAULT_METRO_PORT) {
  const proxy = createProxyMiddleware({
    target: `http://localhost:${metroPort}`,
    ws: true,
    pathFilter: (path) => !path.startsWith('/socket.io/'),
  });
  return (request, response, next) => {
    // Fast Refresh evaluates code strings, which the production policy forbids.
    response.removeHeader('Content-Security-Policy');
    return proxy(request, response, next);
  };
}
