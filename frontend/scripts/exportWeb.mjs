// Exports the Expo project in the working directory to dist/, with precompressed copies.
import { readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { execa } from 'execa';
import { glob } from 'tinyglobby';

const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const runCommand = execa({ preferLocal: true, stdio: 'inherit', env: { EXPO_NO_TELEMETRY: '1' } });

async function compressFile(filePath) {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content));
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content, BROTLI_OPTIONS));
}

await runCommand`expo export --platform web --output-dir dist`;
await runCommand`setup-skia-web dist`;
await Promise.all((await glob('dist/**/*.{js,wasm,ttf}')).map(compressFile));
