import { findMaxBy } from '../../geometry/index.js';
import { isName } from './names.js';

const MAX_HEADER_ROW_INDEX = 10;
const HEADER_PREFIX = '^(pupil|student|child|learner)?s?(legal)?';

/** Matched against a header cell in lower case, without accents, spaces or punctuation. */
const HEADER_PATTERNS = {
  preferred: '(preferred(first|fore)?name|knownas|nickname)',
  first: '((first|given|fore|christian)names?|first|vorname|prenom|nombre|voornaam)',
  last: '((last|family|sur)names?|last|(last|surname)?initial|nachname|nomdefamille|apellidos?|achternaam)',
  full: '((full)?names?|nameof(pupil|student|child)|pupils?|students?|child|children|nom|(lastname|surname)(firstname|forename))',
};

const CATEGORY_PATTERN = /^([mfx]|male|female|boy|girl|[yn]|yes|no|true|false|present|absent)$/i;

function getHeaderKind(cell) {
  const key = cell
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z\d]/g, '');
  return Object.keys(HEADER_PATTERNS).find((kind) =>
    new RegExp(`${HEADER_PREFIX}${HEADER_PATTERNS[kind]}$`).test(key),
  );
}

/** Returns whether `cell` is a value such as a gender or an attendance mark. */
export const isCategory = (cell) => CATEGORY_PATTERN.test(cell);

export const isHeaderCell = (cell) => getHeaderKind(cell) !== undefined;

const listValues = (rows, columnIndex) => rows.map(({ cells }) => cells[columnIndex] ?? '');

const isMajority = (values, predicate) => values.filter(predicate).length > values.length / 2;

/** Returns the index of the header row, or -1. A title such as "Pupils" loses to a wider header. */
export function findHeaderIndex(rows) {
  const candidates = rows
    .slice(0, MAX_HEADER_ROW_INDEX)
    .filter(({ cells }) => cells.some(isHeaderCell));
  return rows.indexOf(
    findMaxBy(
      candidates,
      ({ cells }) => cells.filter(Boolean).length + cells.filter(isHeaderCell).length,
    ),
  );
}

/** Returns the column indexes `{preferred?, first?, last?, full?}` that `header` names. */
export function findNamedColumns(header, rows) {
  const columns = {};
  header.cells.forEach((cell, index) => {
    const kind = getHeaderKind(cell);
    // A column headed "Student" can hold ids.
    if (kind && listValues(rows, index).some(isName)) columns[kind] ??= index;
  });
  const { preferred, first, last, full } = columns;
  // Beside one part of the name, "Name" is the other part.
  if (first !== undefined) return { preferred, first, last: last ?? full };
  if (last !== undefined) return { preferred, first: full ?? preferred, last };
  return full === undefined ? { full: preferred } : { preferred, full };
}

/** Returns the column indexes `{first, last}` or `{full}` of a table without a header. */
export function inferColumns(rows) {
  const columnCount = findMaxBy(rows, ({ cells }) => cells.length)?.cells.length ?? 0;
  const [first = 0, last] = Array.from({ length: columnCount }, (_value, index) => index).filter(
    (index) => {
      const values = listValues(rows, index);
      const isConstant = index > 0 && values.length > 3 && new Set(values).size === 1;
      return isMajority(values, isName) && !isConstant && !values.filter(Boolean).every(isCategory);
    },
  );
  const hasFullNames = isMajority(listValues(rows, first), (value) => value.includes(' '));
  return last === undefined || hasFullNames ? { full: first } : { first, last };
}
