import { createHash } from 'node:crypto';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import parseJson from 'parse-json';
import { ContentError, getProblems, parseFields } from './ContentError.js';
import { idSchema, manifestSchema } from './schemas.js';

export const CONTENT_DIRECTORY = path.resolve(import.meta.dirname, '../../../content');

/** Increment when the importer's output changes, so that stored lessons are imported again. */
const FORMAT_VERSION = 1;

async function readTextFile(filePath) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath));
  } catch (error) {
    const cause = error.code === 'ENOENT' ? 'file not found' : error.message;
    throw new ContentError(`${filePath}: ${cause}`);
  }
}

async function readJsonFile(filePath) {
  const text = await readTextFile(filePath);
  try {
    return parseJson(text);
  } catch (error) {
    throw new ContentError(`${filePath}: ${error.message}`);
  }
}

async function readLessonFile(courseDirectory, id, index) {
  const filePath = path.join(courseDirectory, `${id}.svg`);
  const source = await readTextFile(filePath);
  const hash = createHash('sha256').update(`${FORMAT_VERSION}\n${source}`).digest('hex');
  const courseId = path.basename(courseDirectory);
  return { id, courseId, order: index + 1, filePath, source, version: hash.slice(0, 16) };
}

/** Awaits `promises`, and returns the fulfilled values and the problems of the rejected ones. */
async function collectReadResults(promises) {
  const results = await Promise.allSettled(promises);
  return {
    values: results.filter(({ status }) => status === 'fulfilled').map(({ value }) => value),
    problems: results.flatMap(({ reason }) => (reason ? getProblems(reason) : [])),
  };
}

async function readCourse(courseDirectory) {
  const id = parseFields(idSchema, path.basename(courseDirectory), courseDirectory);
  const manifestPath = path.join(courseDirectory, 'course.json');
  const manifest = parseFields(manifestSchema, await readJsonFile(manifestPath), manifestPath);
  const { lessons: lessonIds, cover, ...fields } = manifest;
  const { values: lessonFiles, problems } = await collectReadResults(
    lessonIds.map((lessonId, index) => readLessonFile(courseDirectory, lessonId, index)),
  );
  return { id, ...fields, coverLessonId: cover ?? lessonIds[0], lessonFiles, problems };
}

async function listCourseIds(contentDirectory) {
  const entries = await readdir(contentDirectory, { withFileTypes: true }).catch((error) => {
    throw new ContentError(error.message);
  });
  return entries
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort();
}

/** Returns a problem for each of `lessonFiles` whose id another of `libraryFiles` also has. */
export function findDuplicateIds(lessonFiles, libraryFiles = lessonFiles) {
  return lessonFiles.flatMap(({ id, courseId, order, filePath }) => {
    const duplicate = libraryFiles.find(
      (other) => other.id === id && (other.courseId !== courseId || other.order !== order),
    );
    return duplicate
      ? [`${filePath}: lesson id "${id}" is also used in ${duplicate.courseId}`]
      : [];
  });
}

/**
 * Returns the courses whose manifest is valid, and every problem found. A course's own `problems`
 * lists its unreadable lesson files, which are missing from its `lessonFiles`.
 */
export async function scanLibrary(contentDirectory, { courseIds = [] } = {}) {
  const ids = courseIds.length > 0 ? courseIds : await listCourseIds(contentDirectory);
  const { values: courses, problems } = await collectReadResults(
    ids.map((id) => readCourse(path.join(contentDirectory, id))),
  );
  return { courses, problems: [...problems, ...courses.flatMap((course) => course.problems)] };
}

/**
 * Reads the manifests and lesson sources of `options.courseIds` (default: every course) without
 * importing them. Throws a ContentError for an invalid manifest, a missing file or a duplicate id.
 */
export async function readLibrary(contentDirectory, options) {
  const { courses, problems } = await scanLibrary(contentDirectory, options);
  problems.push(...findDuplicateIds(courses.flatMap((course) => course.lessonFiles)));
  if (problems.length > 0) throw new ContentError(...problems);
  return courses;
}
