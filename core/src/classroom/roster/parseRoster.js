import {
  findHeaderIndex,
  findNamedColumns,
  inferColumns,
  isCategory,
  isHeaderCell,
} from './columns.js';
import { numberDuplicateNames } from './displayNames.js';
import { formatPupilName, isHeading, isName, splitFullName } from './names.js';
import { readRows } from './readRows.js';

export const MAX_ROSTER_LENGTH = 100_000;
export const ROSTER_TOO_LONG_MESSAGE =
  'That list is too long for one class. Copy just this class’s names and paste them here.';

const MAX_ROSTER_ROWS = 300;
const MAX_ROSTER_COLUMNS = 200;
export const ROSTER_NOT_TEXT_MESSAGE =
  'We can’t read that file. Save it as “CSV UTF-8”, or copy the names and paste them here.';

/** People type "King, Ada" with a space, and programs write "Ada,King" without one. */
const TYPED_COMMA_PATTERN = /^[^,]+, [^,]+$/;

const createFailure = (error) => ({ pupils: [], skippedLines: [], canSwapNames: false, error });

/** A single line of three or more cells is a list of names. */
function transposeSingleRow(rows) {
  const cells = rows.length === 1 ? rows[0].cells.filter(Boolean) : [];
  return cells.length > 2 && cells.every(isName) && !cells.some(isHeaderCell)
    ? cells.map((cell) => ({ text: cell, cells: [cell] }))
    : rows;
}

/** Rejoins a "King, Ada" that the delimiter has split. */
function joinTypedName(row) {
  const isNamePart = (cell) => isName(cell) && !isHeaderCell(cell) && !isCategory(cell);
  return TYPED_COMMA_PATTERN.test(row.text) &&
    row.cells.every((cell) => isNamePart(cell) && !cell.includes(','))
    ? { ...row, cells: [row.cells.join(', ')] }
    : row;
}

const listValues = ({ cells }) => cells.filter(Boolean);

/** Returns whether only the first of `rows` has a single value. */
function hasTitleRow(rows) {
  return (
    rows.length > 2 && rows.every((row, index) => (listValues(row).length === 1) === (index === 0))
  );
}

function findColumns(rows, header) {
  if (header) return findNamedColumns(header, rows);
  return inferColumns(rows.filter((row) => row.cells.length > 1 && !isHeading(listValues(row)[0])));
}

/** Returns `[firstName, surname]`, or null if the row is not a pupil. */
function readNameParts(row, columns) {
  const readName = (index) => (isName(row.cells[index] ?? '') ? row.cells[index] : '');
  const [preferredName, firstName, surname] = [columns.preferred, columns.first, columns.last].map(
    readName,
  );
  // A line without the delimiter holds the whole name in its only cell.
  const name = readName(row.cells.length === 1 ? 0 : columns.full) || firstName || preferredName;
  if (!name || isHeading(name) || isHeaderCell(name) || listValues(row)[0].endsWith(':'))
    return null;
  const nameParts = surname && row.cells.length > 1 ? [name, surname] : splitFullName(name);
  return [preferredName || nameParts[0], nameParts[1]];
}

/**
 * Reads pasted or imported `text`: one name a line, or a delimited table with or without a header.
 * `swapsNames` exchanges first names and surnames, for a list whose order was inferred wrongly.
 *
 * @returns {{
 *   pupils: {displayName: string, sourceName: string, isDuplicate: boolean}[],
 *   skippedLines: string[],
 *   canSwapNames: boolean,
 *   error?: string,
 * }} Display names are unique, also among `takenNames`. Every row is a pupil or a skipped line.
 */
export function parseRoster(text, { takenNames = [], swapsNames = false } = {}) {
  if (text.length > MAX_ROSTER_LENGTH) return createFailure(ROSTER_TOO_LONG_MESSAGE);
  if (text.includes('\0') || text.includes('\ufffd')) return createFailure(ROSTER_NOT_TEXT_MESSAGE);
  const rows = transposeSingleRow(readRows(text)).map(joinTypedName);
  if (rows.length > MAX_ROSTER_ROWS || rows.some(({ cells }) => cells.length > MAX_ROSTER_COLUMNS))
    return createFailure(ROSTER_TOO_LONG_MESSAGE);

  const headerIndex = findHeaderIndex(rows);
  const columns = findColumns(rows.slice(headerIndex + 1), rows[headerIndex]);
  const firstPupilIndex = Math.max(headerIndex + 1, hasTitleRow(rows) ? 1 : 0);
  const rowParts = rows.map((row, index) =>
    index >= firstPupilIndex ? readNameParts(row, columns) : null,
  );
  const nameParts = rowParts
    .filter(Boolean)
    .map(([first, last]) => (swapsNames && last ? [last, first] : [first, last]));
  const names = nameParts.map((parts) => formatPupilName(...parts));
  return {
    pupils: numberDuplicateNames(names, takenNames).map((displayName, index) => ({
      displayName,
      sourceName: nameParts[index].join(' ').trim(),
      isDuplicate: displayName !== names[index],
    })),
    skippedLines: rows
      .filter((_row, index) => !rowParts[index])
      .map(({ cells }) => cells.filter(Boolean).join(', ')),
    canSwapNames: nameParts.some(([, last]) => last),
  };
}
