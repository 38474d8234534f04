import { z } from 'zod';
import { ApiError } from './errors.js';

const MAX_REPORTED_ISSUES = 20;

/** Returns `input` parsed by the zod `schema`, or throws a 400 that names each invalid field. */
export function parseInput(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const fields = {};
  for (const { path, message } of error.issues.slice(0, MAX_REPORTED_ISSUES)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const [[field, message]] = Object.entries(fields);
  throw new ApiError(400, 'invalid_input', `${field}: ${message}`, { fields });
}

/** Returns a schema for a JSON string whose parsed value matches `schema`. */
export function createJsonTextSchema(schema) {
  return z
    .string()
    .transform((text, context) => {
      try {
        return JSON.parse(text);
      } catch {
        context.addIssue('Expected valid JSON');
        return z.NEVER;
      }
    })
    .pipe(schema);
}
