import { z } from 'zod';

const JOIN_CODE_LENGTH = 6;

/** No vowels, so that no code spells a word, and at most one character of each look-alike pair. */
export const JOIN_CODE_ALPHABET = 'CDFHJKMNPQRTVWXY23456789';

const MAX_INPUT_LENGTH = 200;
const LOOK_ALIKE_REPLACEMENTS = { B: '8', G: '6', S: '5', U: 'V', Z: '2' };

/** `getRandomInteger(limit)` must be a cryptographic source, such as randomInt of node:crypto. */
export function generateJoinCode(getRandomInteger) {
  const pickCharacter = () => JOIN_CODE_ALPHABET[getRandomInteger(JOIN_CODE_ALPHABET.length)];
  return Array.from({ length: JOIN_CODE_LENGTH }, pickCharacter).join('');
}

/** Converts a typed code, or a pasted link that ends in one, to the stored form. */
export function normalizeJoinCode(text) {
  return text
    .slice(text.lastIndexOf('/') + 1)
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/[A-Z]/g, (letter) => LOOK_ALIKE_REPLACEMENTS[letter] ?? letter);
}

/** Splits `code` into two groups for display. */
export function formatJoinCode(code) {
  return `${code.slice(0, JOIN_CODE_LENGTH / 2)} ${code.slice(JOIN_CODE_LENGTH / 2)}`;
}

const LENGTH_MESSAGE = `A code has ${JOIN_CODE_LENGTH} letters and numbers.`;

export const joinCodeSchema = z
  .string(LENGTH_MESSAGE)
  .max(MAX_INPUT_LENGTH, LENGTH_MESSAGE)
  .transform(normalizeJoinCode)
  .pipe(z.string().regex(new RegExp(`^[A-Z\\d]{${JOIN_CODE_LENGTH}}$`), LENGTH_MESSAGE));
