import path from 'node:path';
import { execa } from 'execa';
import pWaitFor from 'p-wait-for';

const DEV_DIRECTORY = path.resolve(import.meta.dirname, '..');

/** Metro's own address serves the app without the API, so it is not shown. */
function* omitMetroAddress(line) {
  if (!line.startsWith('Waiting on ')) yield line;
}

function isResponding(port) {
  return fetch(`http://localhost:${port}/status`).then(
    () => true,
    () => false,
  );
}

/**
 * Starts `expo start` on loopback and resolves once it responds. Clients reach it through
 * `publicUrl`. Aborting `signal` stops it, and `exited` in the result resolves when it has ended.
 */
export async function startMetro({ port, publicUrl, signal }) {
  if (await isResponding(port)) throw new Error(`Port ${port} is in use. Pass --metro-port.`);
  await execa('setup-skia-web', ['public'], { cwd: DEV_DIRECTORY, preferLocal: true });
  const subprocess = execa('expo', ['start', '--localhost', '--port', String(port)], {
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    stdio: ['ignore', [omitMetroAddress, 'inherit'], 'inherit'],
    buffer: false,
    cancelSignal: signal,
    reject: false,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PACKAGER_PROXY_URL: publicUrl,
      EXPO_PUBLIC_SERVER_URL: publicUrl,
    },
  });

  let hasExited = false;
  const exited = subprocess.finally(() => (hasExited = true));
  await pWaitFor(() => hasExited || isResponding(port), { interval: 250 });
  if (hasExited) throw new Error('Metro stopped before it was ready.');
  return { exited };
}
