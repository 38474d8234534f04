import Papa from 'papaparse';
import { findMaxBy } from '../../geometry/index.js';

const DELIMITERS = ['\t', ';', '|', ','];
const INVISIBLE_PATTERN = /[\u00ad\u200b\u200e\u200f\u2060\ufeff]/g;
const LIST_MARKER_PATTERN = /^(\d+[.):]?\s+|\d+[.)]|[-*•–]\s*)(?=\p{L})/u;
const NOTE_PATTERN = /\([^()]*\)|<[^<>]*>|\*|\p{So}\ufe0f?\u200d?/gu;
const TRAILING_DATE_PATTERN = / [-–]? ?\d{1,4}[ ./-]\w{1,9}[ ./-]\d{2,4}$/;

function cleanCell(cell) {
  return cell
    .replace(INVISIBLE_PATTERN, '')
    .trim()
    .replace(LIST_MARKER_PATTERN, '')
    .replace(NOTE_PATTERN, '')
    .replace(/["“”]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(TRAILING_DATE_PATTERN, '');
}

/**
 * Papa's own guess needs two fields on every line, which a title row or a plain list lacks.
 * Commas on only a few lines belong to names, as in "King, Ada".
 */
function pickDelimiter(lines) {
  const countLines = (delimiter) => lines.filter((line) => line.includes(delimiter)).length;
  const delimiter = findMaxBy(DELIMITERS, countLines);
  return delimiter !== ',' || countLines(',') > lines.length / 3 ? delimiter : DELIMITERS[0];
}

/** Returns the rows of `text` that are not empty, each as `{text, cells}`. */
export function readRows(text) {
  const lines = text
    .normalize('NFKC')
    .split(/[\r\n\u2028\v]+/)
    .filter((line) => line.trim());
  const delimiter = pickDelimiter(lines);
  // Parsing line by line keeps an unclosed quote from swallowing the pupils after it.
  const { data, errors } = Papa.parse(lines.join('\n'), { delimiter });
  const records =
    errors.length === 0 ? data : lines.flatMap((line) => Papa.parse(line, { delimiter }).data);
  return records
    .map((cells) => ({ text: cells.join(delimiter), cells: cells.map(cleanCell) }))
    .filter(({ cells }) => cells.some(Boolean));
}
