import path from 'node:path';
import { generateSW } from 'workbox-build';

const MAX_FILE_BYTES = 16 * 1024 * 1024;

/** Writes a service worker that precaches the web export in `directory` and drops older releases. */
export async function generateServiceWorker(directory) {
  const { warnings } = await generateSW({
    globDirectory: directory,
    globPatterns: ['**/*.{html,js,wasm,ttf,png,ico}', 'manifest.json'],
    swDest: path.join(directory, 'service-worker.js'),
    maximumFileSizeToCacheInBytes: MAX_FILE_BYTES,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    // API routes share the origin, so only the app's own URLs fall back to index.html.
    navigateFallback: '/index.html',
    navigateFallbackAllowlist: [/^\/(\?|$)/, /^\/app([/?]|$)/],
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(`Incomplete precache: ${warnings.join(' ')}`);
}
