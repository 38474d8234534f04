// Usage: npm test [-- suite ...]. Runs the named suites, or the default ones, one after another.
import { availableParallelism } from 'node:os';
import { execa } from 'execa';
import { glob } from 'tinyglobby';

// Each test server holds up to six of PostgreSQL's default 100 connections.
const MAX_CONCURRENCY = 6;
const BROWSER_CONCURRENCY = 3;

const runCommand = execa({ preferLocal: true, stdio: 'inherit', env: { EXPO_OFFLINE: '1' } });

async function runNodeTests(patterns, concurrency) {
  const files = await glob(patterns, { ignore: ['**/node_modules/**'] });
  await runCommand`node --test --test-reporter=spec --test-concurrency=${concurrency} ${files}`;
}

/** One process for each preset, because Jest's workers would each transform the same files. */
async function runNativeTests() {
  const runs = ['ios', 'android'].map(
    (platform) =>
      runCommand`npm test --workspace frontend -- --runInBand --selectProjects ${platform}`,
  );
  const failure = (await Promise.allSettled(runs)).find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

let devBuild;

/** Starts the dev web build once, and resolves to its execa result. */
function startDevBuild() {
  const options = { stdio: 'pipe', all: true, reject: false };
  return (devBuild ??= runCommand(options)`npm run build:web --workspace dev`);
}

const SUITES = {
  node: () =>
    runNodeTests(
      ['{core,backend,dev,test}/**/*.test.js', '!test/{browser,native,release}/**'],
      Math.min(availableParallelism(), MAX_CONCURRENCY),
    ),
  native: runNativeTests,
  browser: async () => {
    const build = await startDevBuild();
    if (build.failed) {
      console.error(build.all);
      throw build;
    }
    await runNodeTests(['test/browser/**/*.test.js'], BROWSER_CONCURRENCY);
  },
  release: async () => {
    await runCommand`npm run build`;
    await runCommand`npm run build:native`;
    await runNodeTests(['test/release/**/*.test.js'], BROWSER_CONCURRENCY);
  },
};
const DEFAULT_SUITE_NAMES = ['node', 'native', 'browser'];

const suiteNames = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_SUITE_NAMES;
const unknownName = suiteNames.find((name) => !(name in SUITES));
if (unknownName) {
  console.error(`Unknown suite "${unknownName}". Choose from: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}

// The build is mostly single-threaded, so it runs beside the earlier suites.
if (suiteNames.includes('browser')) startDevBuild();

const failedNames = [];
for (const name of suiteNames) await SUITES[name]().catch(() => failedNames.push(name));
if (failedNames.length > 0) {
  console.error(`Failed suites: ${failedNames.join(', ')}`);
  process.exitCode = 1;
}
