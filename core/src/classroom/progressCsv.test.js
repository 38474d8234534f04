import assert from 'node:assert/strict';
import { test } from 'node:test';
import Papa from 'papaparse';
import { buildAssignmentResult } from './assignments.js';
import { formatProgressCsv } from './progressCsv.js';

const ASSIGNMENTS = [{ title: 'Animal Friends', dueDate: '2026-03-10' }];

function buildRow(displayName, scores = []) {
  return {
    pupil: { displayName },
    results: [buildAssignmentResult({ scores, totalCount: 2, isStarted: scores.length > 0 })],
  };
}

function exportName(displayName) {
  return Papa.parse(formatProgressCsv({ assignments: ASSIGNMENTS, rows: [buildRow(displayName)] }))
    .data[1][0];
}

test('a cell holds the score, or the status while unfinished', () => {
  const rows = [buildRow('Zoë', [80, 90]), buildRow('Ben', [50]), buildRow('Cleo')];
  assert.equal(
    formatProgressCsv({ assignments: ASSIGNMENTS, rows }),
    '\ufeffPupil,Animal Friends (due 2026-03-10)\r\nZoë,85\r\nBen,Done 1 of 2\r\nCleo,Not started',
  );
});

test('a name that a spreadsheet would convert is marked as text', () => {
  for (const name of ['=1+1', '+Ada', '-Ada', '@Ada', '=A1\nAda', '007', '1/2', 'True', 'May 2'])
    assert.equal(exportName(name), `'${name}`);
});

test('any other name is exported unchanged', () => {
  for (const name of ['May', 'May (2)', 'O’Neill, "Jo"', '李明', 'Émile'])
    assert.equal(exportName(name), name);
});
