import { createInterface } from 'node:readline';
import { execaNode } from 'execa';
import { sendRequest } from './api.js';

const PRODUCTION_ENTRY = new URL('../../backend/index.js', import.meta.url);

/**
 * Runs the production entry in a child process on a free loopback port, with the settings in
 * `environment`. `stop(signal)` resolves to the execa result.
 */
export async function spawnServer(environment) {
  const subprocess = execaNode(PRODUCTION_ENTRY, {
    env: { ...environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
    buffer: { stdout: false },
    reject: false,
  });
  const logMessages = [];
  const url = await new Promise((resolve, reject) => {
    createInterface({ input: subprocess.stdout }).on('line', (line) => {
      const entry = JSON.parse(line);
      logMessages.push(entry.msg);
      if (entry.url) resolve(entry.url);
    });
    subprocess.then(({ stderr }) => reject(new Error(`The server exited: ${stderr}`)));
  });
  return {
    url,
    pid: subprocess.pid,
    logMessages,
    request: (method, path, options) => sendRequest(url + path, { method, ...options }),
    stop(signal = 'SIGTERM') {
      subprocess.kill(signal);
      return subprocess;
    },
  };
}
