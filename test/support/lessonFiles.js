import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { importLesson } from '../../backend/apps/library/importLesson.js';

export function formatLessonSvg(content, { viewBox = '0 0 1000 1000' } = {}) {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" data-focus="Lines"
    fill="none" stroke="#2b2d42" stroke-width="10" stroke-linecap="round" stroke-linejoin="round">
    <title>Sample</title>${content}</svg>`;
}

export function formatInkStep(number, content, attributes = '') {
  return `<g data-step="${number}" data-label="Step ${number}" data-title="Title ${number}"
    data-instruction="Instruction ${number}." ${attributes}>${content}</g>`;
}

export function formatFillStep(number, content) {
  return formatInkStep(number, content, 'stroke="none"');
}

export function importSource(source) {
  return importLesson({
    id: 'sample',
    courseId: 'course',
    order: 1,
    filePath: 'sample.svg',
    source,
  });
}

/** Imports a lesson made of `groups`, in paint order. */
export function importGroups(...groups) {
  return importSource(formatLessonSvg(groups.join('')));
}

export function formatManifest(fields) {
  return JSON.stringify({
    title: 'Course',
    description: 'A course.',
    category: 'doodling',
    level: 1,
    order: 1,
    ...fields,
  });
}

/** Writes `files` ({relativePath: content}) to a directory that is removed after the test. */
export async function createContentDirectory(testContext, files) {
  const contentDirectory = await mkdtemp(path.join(tmpdir(), 'sureline-content-'));
  testContext.after(() => rm(contentDirectory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(contentDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }
  return contentDirectory;
}
