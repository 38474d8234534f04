import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { Command } from 'commander';
import { startServer } from '../../backend/server.js';
import { parseSettings } from '../../backend/settings.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
  withAdminClient,
} from './databases.js';
import { createDevStore } from './devStore.js';
import { startMailCatcher } from './mailCatcher.js';
import { startMetro } from './metro.js';
import { DEFAULT_METRO_PORT, createMetroProxyHandler } from './metroProxy.js';
import { seedTestLogins } from './seeds/index.js';

const DEV_STORE_PATH = path.resolve(import.meta.dirname, '../.expo/dev-store.json');

const program = new Command('npm run dev --')
  .option('--port <port>', 'port of the app and the API', process.env.PORT || '3000')
  .option('--metro-port <port>', 'loopback port of Metro', String(DEFAULT_METRO_PORT))
  .option('--lan [address]', 'also listen on the local network, for phones')
  .option('--database <name>', 'database to create on the DATABASE_URL server', 'sureline_dev')
  .option('--reset', 'drop that database first');

function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!lanInterface) throw new Error('No local network address found. Pass --lan <address>.');
  return lanInterface.address;
}

function printMail({ to, subject, text }) {
  console.log(`\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, '  | ')}\n`);
}

function printInstructions({ url, lanAddress, port, logins }) {
  const phoneHint = lanAddress
    ? `open exp://${lanAddress}:${port} in Expo Go, or the address above in its browser`
    : 'restart with npm run dev -- --lan';
  console.log(`\nSureline is running at ${url}\n\nOn a phone: ${phoneHint}\n\nTest logins:`);
  for (const login of logins) console.log(`  ${login}`);
}

/** Runs until Metro exits. `defer(cleanUp)` registers a function to call afterwards. */
async function runDevServer({ port, metroPort, lan, database, reset }, defer) {
  const lanAddress = lan === true ? getLanAddress() : lan;
  const url = `http://${lanAddress ?? 'localhost'}:${port}`;

  await withAdminClient(async (client) => {
    if (reset) await dropDatabase(client, database);
    await createDatabaseIfMissing(client, database);
  });
  const mailCatcher = await startMailCatcher(printMail);
  defer(mailCatcher.close);

  console.log(`Preparing the ${database} database. The first run imports every lesson.`);
  const devStore = createDevStore({ storagePath: DEV_STORE_PATH });
  const server = await startServer({
    settings: parseSettings({
      LOG_LEVEL: 'warn',
      ...process.env,
      ...mailCatcher.environment,
      DATABASE_URL: getDatabaseUrl(database),
      HOST: lanAddress ? '0.0.0.0' : '127.0.0.1',
      PORT: port,
    }),
    verifyReceipt: devStore.verifyReceipt,
    webHandler: [devStore.router, createMetroProxyHandler(metroPort)],
  });
  defer(server.close);
  const logins = await seedTestLogins(server.context);

  const shutdown = new AbortController();
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());
  const metro = await startMetro({ port: metroPort, publicUrl: url, signal: shutdown.signal });
  printInstructions({ url, lanAddress, port, logins });

  await metro.exited;
  if (!shutdown.signal.aborted) throw new Error('Metro stopped unexpectedly.');
}

const cleanUps = [];
try {
  await runDevServer(program.parse().opts(), (cleanUp) => cleanUps.unshift(cleanUp));
} catch (error) {
  console.error(
    error.code === 'EADDRINUSE' ? `Port ${error.port} is in use. Pass --port.` : error.message,
  );
  process.exitCode = 1;
} finally {
  for (const cleanUp of cleanUps) await cleanUp();
}
