import { findHeaderIndex, findNamedColumns, inferColumns, isHeaderCell } from './columns.js';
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
  return cells.length > 2 && cells.every(isName)
    ? cells.map((cell) => ({ text: cell, cells: [cell] }))
    : rows;
}

function findColumns(rows, header) {
  if (header) return findNamedColumns(header, rows);
  const dataRows = rows.filter(({ cells }) => !isHeading(cells.find(Boolean)));
  const isSurnameFirst =
    dataRows.filter(({ text }) => TYPED_COMMA_PATTERN.test(text)).length > dataRows.length / 2;
  const columns = inferColumns(dataRows);
  return isSurnameFirst && columns.full === undefined
    ? { first: columns.last, last: columns.first }
    : columns;
}

/** Returns `[firstName, surname]`, or null if the row is not a pupil. */
function readNameParts({ cells }, columns) {
  const values = cells.filter(Boolean);
  // A line that lacks the delimiter holds the whole name in its only cell.
  const fullName = cells.length === 1 ? cells[0] : cells[columns.full];
  const [preferred, first, last] = [columns.preferred, columns.first, columns.last].map((index) =>
    isName(cells[index] ?? '') ? cells[index] : '',
  );
  const text = fullName ?? `${first} ${last}`.trim();
  const isLabel = values[0].endsWith(':');
  if (!isName(text) || isHeading(text) || isLabel || isHeaderCell(fullName ?? first)) return null;
  // With no surname beside it, a first-name cell may hold the whole name.
  const [firstName, surname] = fullName || !last ? splitFullName(text) : [first, last];
  return preferred || firstName ? [preferred || firstName, surname] : null;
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
  const rows = transposeSingleRow(readRows(text));
  if (rows.length > MAX_ROSTER_ROWS || rows.some(({ cells }) => cells.length > MAX_ROSTER_COLUMNS))
    return createFailure(ROSTER_TOO_LONG_MESSAGE);

  const headerIndex = findHeaderIndex(rows);
  const columns = findColumns(rows.slice(headerIndex + 1), rows[headerIndex]);
  const rowParts = rows.map((row, index) =>
    index > headerIndex ? readNameParts(row, columns) : null,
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
