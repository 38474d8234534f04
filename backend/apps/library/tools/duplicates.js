import { flattenPath, getBounds, resamplePolyline } from '@sureline/core/geometry';

const GRID_SIZE = 48;
const MAX_PICTURE_SIMILARITY = 0.7;
const MIN_SENTENCE_WORD_COUNT = 6;

/** Returns the grid cells that the guides of `steps` cross, once their bounds fill the grid. */
function createFingerprint(steps) {
  const points = steps
    .filter((step) => step.layerId === 'main')
    .flatMap((step) => step.guidePaths)
    .flatMap((path) => resamplePolyline(flattenPath(path)[0], 4));
  const { minX, minY, width, height } = getBounds(points);
  const getGridIndex = (offset, size) => Math.round((offset / (size || 1)) * (GRID_SIZE - 1));
  return new Set(
    points.map(
      ({ x, y }) => getGridIndex(y - minY, height) * GRID_SIZE + getGridIndex(x - minX, width),
    ),
  );
}

function getJaccardIndex(first, second) {
  const sharedCount = [...first].filter((cell) => second.has(cell)).length;
  return sharedCount / (first.size + second.size - sharedCount);
}

/** Returns a problem for each lesson that is an earlier one moved, resized or recoloured. */
export function findDuplicatePictures(lessons) {
  const fingerprints = lessons.map((lesson) => createFingerprint(lesson.steps));
  return lessons.flatMap(({ filePath }, index) => {
    const originalIndex = fingerprints
      .slice(0, index)
      .findIndex((other) => getJaccardIndex(fingerprints[index], other) > MAX_PICTURE_SIMILARITY);
    return originalIndex < 0
      ? []
      : [`${filePath}: has the same picture as ${lessons[originalIndex].id}`];
  });
}

/** Returns `instruction` and its longer sentences, in lower case and without punctuation. */
function listPhrases(instruction) {
  const listWords = (text) => text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
  const sentences = instruction
    .split(/[.!?]\s/)
    .map(listWords)
    .filter((words) => words.length >= MIN_SENTENCE_WORD_COUNT);
  return [listWords(instruction), ...sentences].map((words) => words.join(' '));
}

/** Returns a problem for each step that repeats the instruction or a sentence of an earlier one. */
export function findReusedInstructions(lessons) {
  const locationsByPhrase = new Map();
  const problems = [];
  for (const { id, filePath, steps } of lessons) {
    for (const { label, instruction } of steps.filter((step) => step.scored)) {
      const phrases = listPhrases(instruction);
      const reusedPhrase = phrases.find((phrase) => locationsByPhrase.has(phrase));
      if (reusedPhrase) {
        const origin = locationsByPhrase.get(reusedPhrase);
        problems.push(`${filePath}: step "${label}": reuses "${reusedPhrase}" from ${origin}`);
      }
      for (const phrase of phrases) locationsByPhrase.set(phrase, `${id}, step "${label}"`);
    }
  }
  return problems;
}
