import Papa from 'papaparse';

/** Excel reads a CSV file as UTF-8 only if it starts with a byte order mark. */
const BYTE_ORDER_MARK = '\ufeff';

const MONTH_PATTERN = '(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';

/** Text that a spreadsheet would convert to a formula, number, boolean or date. */
const CONVERTIBLE_TEXT_PATTERN = new RegExp(
  `^[^\\p{L}]|^(true|false)$|^${MONTH_PATTERN}[\\s./-]*\\d+$`,
  'iu',
);

const STATUS_LABELS = { not_started: 'Not started', in_progress: 'Started' };

function formatResult({ status, score, doneCount, totalCount }) {
  if (status === 'completed') return score;
  return doneCount > 0 ? `Done ${doneCount} of ${totalCount}` : STATUS_LABELS[status];
}

/** Formats the progress grid with a row for each pupil. A finished assignment shows its score. */
export function formatProgressCsv({ assignments, rows }) {
  const table = [
    ['Pupil', ...assignments.map(({ title, dueDate }) => `${title} (due ${dueDate})`)],
    ...rows.map(({ pupil, results }) => [pupil.displayName, ...results.map(formatResult)]),
  ];
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: CONVERTIBLE_TEXT_PATTERN });
}
