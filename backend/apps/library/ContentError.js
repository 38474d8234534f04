/** Invalid content. Each entry of `problems` is one message for the lesson's author. */
export class ContentError extends Error {
  constructor(...problems) {
    super(problems.join('\n'));
    this.name = 'ContentError';
    this.problems = problems;
  }
}

/** Returns the problems of a ContentError, and rethrows any other `error`. */
export function getProblems(error) {
  if (error instanceof ContentError) return error.problems;
  throw error;
}

export function prefixProblems(location, problems) {
  return problems.map((problem) => `${location}: ${problem}`);
}

/** Parses `value` with a zod `schema`, or throws a ContentError that names each invalid field. */
export function parseFields(schema, value, location) {
  const result = schema.safeParse(value, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => [...issue.path, issue.message].join(': '));
  throw new ContentError(...prefixProblems(location, problems));
}

/** Like `items.map(callback)`, but throws one ContentError with the problems of every item. */
export function mapCollectingProblems(items, callback) {
  const results = [];
  const problems = [];
  items.forEach((item, index) => {
    try {
      results.push(callback(item, index));
    } catch (error) {
      problems.push(...getProblems(error));
    }
  });
  if (problems.length > 0) throw new ContentError(...new Set(problems));
  return results;
}

/** Runs `callback`, prefixing `location` to the problems that it throws. */
export function runWithLocation(location, callback) {
  try {
    return callback();
  } catch (error) {
    throw new ContentError(...prefixProblems(location, getProblems(error)));
  }
}
