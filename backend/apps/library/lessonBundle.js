// The bundle holds imported Lesson records. `npm run build` writes it, so that a server with an
// empty database need not run the importer.
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import parseJson from 'parse-json';
import { importLessons } from './importLessons.js';

const BUNDLE_PATH = path.resolve(import.meta.dirname, '../../dist/lessons.json');

export async function writeLessonBundle(lessons, bundlePath = BUNDLE_PATH) {
  await mkdir(path.dirname(bundlePath), { recursive: true });
  await writeFile(bundlePath, JSON.stringify(lessons));
}

async function readLessonBundle(bundlePath) {
  return existsSync(bundlePath) ? parseJson(await readFile(bundlePath, 'utf8'), bundlePath) : [];
}

/**
 * Returns a Map from each of `lessonFiles` to `{lesson}` or `{problems}`. A lesson comes from the
 * bundle if its version is there, and from the importer otherwise.
 */
export async function loadLessons(lessonFiles, bundlePath = BUNDLE_PATH) {
  const resultsByFile = new Map();
  if (lessonFiles.length === 0) return resultsByFile;

  const bundledLessons = await readLessonBundle(bundlePath);
  for (const file of lessonFiles) {
    const { id, version, courseId, order } = file;
    const lesson = bundledLessons.find((other) => other.id === id && other.version === version);
    if (lesson) resultsByFile.set(file, { lesson: { ...lesson, courseId, order } });
  }

  const unbundledFiles = lessonFiles.filter((file) => !resultsByFile.has(file));
  const results = await importLessons(unbundledFiles);
  unbundledFiles.forEach((file, index) => resultsByFile.set(file, results[index]));
  return resultsByFile;
}
