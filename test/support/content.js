import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { formatInkStep, formatLessonSvg, formatManifest } from './lessonFiles.js';
import { startTestServer } from './server.js';

const listIds = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}-${index + 1}`);

const DEFAULT_COURSES = [
  { id: 'free', isFree: true, lessons: listIds('free', 2) },
  { id: 'paid', lessons: listIds('paid', 14) },
  { id: 'kids', audience: 'kids', lessons: listIds('kids', 2) },
];

export function formatTitledLesson(title) {
  return formatLessonSvg(formatInkStep(1, '<path d="M100 500L900 500"/>')).replace('Sample', title);
}

/** Writes a valid course of one-line lessons. `fields` override those of its manifest. */
export async function writeCourse(contentDirectory, { id, ...fields }) {
  const directory = path.join(contentDirectory, id);
  const manifest = formatManifest({ title: id, publishedAt: '2020-01-01', ...fields });
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, 'course.json'), manifest);
  for (const lessonId of fields.lessons) {
    await writeFile(path.join(directory, `${lessonId}.svg`), formatTitledLesson(lessonId));
  }
}

/** Like startTestServer, but with generated `courses` in a temporary `contentDirectory`. */
export async function startServerWithCourses({ courses = DEFAULT_COURSES, ...options } = {}) {
  const contentDirectory = await mkdtemp(path.join(tmpdir(), 'sureline-content-'));
  for (const course of courses) await writeCourse(contentDirectory, course);
  const server = await startTestServer({ ...options, contentDirectory });
  return {
    ...server,
    contentDirectory,
    async close() {
      await server.close();
      await rm(contentDirectory, { recursive: true, force: true });
    },
  };
}
