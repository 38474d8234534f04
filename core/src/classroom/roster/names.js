const NAME_PATTERN = /^[\p{L}\p{M}][\p{L}\p{M} .,'’‘`‐‑–-]*$/u;
const PLACEHOLDER_PATTERN = /^(n\.a\.|null|none|unknown|tbc)$/i;
const HEADING_PATTERN =
  /\b(class|classroom|year|grade|roster|register|list|school|academy|teacher|term|total|pupils|students|report|exported|generated|printed)\b|^(mr|mrs|ms|mx|miss|dr)\b/i;
/** Shorter upper-case words are initials, as in "AJ Smith". */
const MIN_UPPER_CASE_SURNAME_LENGTH = 3;

export const isName = (text) => NAME_PATTERN.test(text) && !PLACEHOLDER_PATTERN.test(text);

/** Returns whether `text` reads as a title, a footer or the teacher's name. */
export const isHeading = (text) => HEADING_PATTERN.test(text);

const isUpperCase = (text) => text !== text.toLowerCase() && text === text.toUpperCase();

/** Splits "Ada King", "King, Ada" or "KING Ada" into `[firstName, surname]`. */
export function splitFullName(fullName) {
  const [beforeComma, afterComma] = fullName.split(',').map((part) => part.trim());
  if (afterComma && isName(afterComma)) return [afterComma, beforeComma];
  const words = beforeComma.split(' ').filter(isName);
  if (words.length === 1) return [words[0], ''];
  const [firstWord] = words;
  const firstMixedCaseWord = words.find((word) => !isUpperCase(word));
  const hasUpperCaseSurname =
    firstMixedCaseWord &&
    isUpperCase(firstWord) &&
    firstWord.replace(/\./g, '').length >= MIN_UPPER_CASE_SURNAME_LENGTH;
  return hasUpperCaseSurname ? [firstMixedCaseWord, firstWord] : [firstWord, words.at(-1)];
}

/** Mixed-case names such as "DeShawn" and initials such as "AJ" are returned unchanged. */
function capitalizeName(name, surname) {
  const isInitials = name.length <= 2 && surname !== '' && !isUpperCase(surname);
  if (name !== name.toLowerCase() && (!isUpperCase(name) || isInitials)) return name;
  return name.toLowerCase().replace(/(^|[ .'’-])\p{L}/gu, (start) => start.toUpperCase());
}

/** Returns "Ada K.": the only part of a name that leaves the teacher's device. */
export function formatPupilName(firstName, surname) {
  const [initial] = Array.from(surname.toUpperCase());
  const name = capitalizeName(firstName, surname);
  return initial ? `${name} ${initial}.` : name;
}
