// Exports the Expo project in the working directory to dist/, with a service worker and
// precompressed copies.
import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { execa } from 'execa';
import { glob } from 'tinyglobby';
import { generateServiceWorker } from './generateServiceWorker.mjs';

const PUBLIC_DIRECTORY = new URL('../public', import.meta.url);
// Every project exports the same public files, and Expo reads them only from inside the project.
const STAGED_PUBLIC_DIRECTORY = '.expo/public';
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const runCommand = execa({
  preferLocal: true,
  stdio: 'inherit',
  env: { EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_FOLDER: STAGED_PUBLIC_DIRECTORY },
});

async function compressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
}

await rm(STAGED_PUBLIC_DIRECTORY, { recursive: true, force: true });
await cp(PUBLIC_DIRECTORY, STAGED_PUBLIC_DIRECTORY, { recursive: true });
await runCommand`expo export --platform web --output-dir dist`;
await runCommand`setup-skia-web dist`;
await generateServiceWorker('dist');
await Promise.all((await glob('dist/**/*.{js,wasm,ttf}')).map(compressFile));
