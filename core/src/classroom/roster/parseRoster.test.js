import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findDuplicateName } from './displayNames.js';
import { MAX_ROSTER_LENGTH, parseRoster } from './parseRoster.js';

const parseNames = (text, options) =>
  parseRoster(text, options).pupils.map(({ displayName }) => displayName);

const EXPECTED_NAMES = ['Ada K.', 'José Á.', 'Zoë O.'];

const ROSTERS = {
  'one name a line': 'Ada King\nJosé Álvarez\nZoë O’Neill',
  'empty lines and stray spaces':
    '\n  Ada   King \n\n\u00a0José\u00a0Álvarez\n \nZoë O’Neill\u200b\n\n',
  'a byte order mark and CRLF': '\ufeffName\r\nAda King\r\nJosé Álvarez\r\nZoë O’Neill\r\n',
  'decomposed accents': 'Ada King\nJosé Álvarez\nZoë O’Neill'.normalize('NFD'),
  'list markers': '1. Ada King\n2) José Álvarez\n• Zoë O’Neill',
  'a title, a teacher and a total':
    'Oak Class\nMrs Hill\nAda King\nJosé Álvarez\nZoë O’Neill\nTotal: 3',
  'notes, symbols and addresses': 'Ada King (new) ✓\nJosé Álvarez <jose@school.test>\nZoë O’Neill*',
  'birth dates after the names':
    'Ada King 01/02/2019\nJosé Álvarez - 2019-03-04\nZoë O’Neill 5 June 2019',
  'upper and lower case': 'ADA KING\njosé álvarez\nZOË O’NEILL',
  'middle names': 'Ada Mary King\nJosé Luis Álvarez\nZoë O’Neill',
  'surnames first, with commas': 'King, Ada\nÁlvarez, José\nO’Neill, Zoë',
  'surnames first, in upper case': 'KING Ada\nÁLVAREZ José\nO’NEILL Zoë',
  'one surname first': 'Ada King\nÁlvarez, José\nZoë O’Neill',
  'a single line': 'Ada King, José Álvarez, Zoë O’Neill',
  'commas without a header': 'Ada,King\nJosé,Álvarez\nZoë,O’Neill',
  'tabs without a header, among other columns':
    '1\tF\tAda\tKing\t2019-02-01\n2\tM\tJosé\tÁlvarez\t2019-03-04\n3\tF\tZoë\tO’Neill\t2019-06-05',
  'a title and no header': 'Badgers;\nAda;King\nJosé;Álvarez\nZoë;O’Neill',
  'semicolons, a title row and empty rows':
    'Class 3B;;\n;;\nSurname;Forename;DOB\nKing;Ada;1/2/19\n;;\nÁlvarez;José;4/3/19\nO’Neill;Zoë;5/6/19',
  'quoted full names':
    'Student,Pupil’s name\n1001,"King, Ada"\n1002,"Álvarez, José"\n1003,"O’Neill, Zoë"',
  'a parent’s name first':
    'Parent name,first_name,last_name\nJo King,Ada,King\nAna Ruiz,José,Álvarez\nPat O’Neill,Zoë,O’Neill',
  'preferred names':
    'Legal forename,Legal surname,Known as\nAdelaide,King,Ada\nJosé,Álvarez,\nZoë,O’Neill,N/A',
  'German headers': 'Name;Vorname\nKing;Ada\nÁlvarez;José\nO’Neill;Zoë',
  'a repeated header': 'First,Last\nAda,King\nFirst,Last\nJosé,Álvarez\nZoë,O’Neill',
  'a line break in a quoted note':
    'Name,Notes\nAda King,"Sits near\nthe front"\nJosé Álvarez,\nZoë O’Neill,',
  'semicolons in a comma-separated column':
    'Name,Clubs\nAda King,art;chess\nJosé Álvarez,art;judo\nZoë O’Neill,art;choir',
  'an unclosed quote': 'First,Last\nAda,"King\nJosé,Álvarez\nZoë,O’Neill',
};

for (const [description, text] of Object.entries(ROSTERS)) {
  test(`reads a roster with ${description}`, () =>
    assert.deepEqual(parseNames(text), EXPECTED_NAMES));
}

test('keeps first names that have no surname', () => {
  assert.deepEqual(parseNames('ada\nDeShawn\nmary-jane\n李明\nمريم'), [
    'Ada',
    'DeShawn',
    'Mary-Jane',
    '李明',
    'مريم',
  ]);
});

test('keeps a two-word first name that has its own column', () => {
  assert.deepEqual(parseNames('First name,Last name\nMary Jane,Watson'), ['Mary Jane W.']);
});

test('reads initials as a first name', () => {
  assert.deepEqual(parseNames('AJ Smith'), ['AJ S.']);
});

test('numbers pupils who share a name, also with the existing class', () => {
  assert.deepEqual(parseNames('Sam Taylor\nSam Turner\nAda King', { takenNames: ['ada k.'] }), [
    'Sam T.',
    'Sam T. (2)',
    'Ada K. (2)',
  ]);
});

test('swapsNames reverses the inferred order', () => {
  assert.deepEqual(
    parseNames('King\tAda\nÁlvarez\tJosé\nO’Neill\tZoë', { swapsNames: true }),
    EXPECTED_NAMES,
  );
});

test('a header without rows gives no pupils', () => {
  assert.deepEqual(parseNames('First name,Last name,Date of birth'), []);
});

test('a row with only a surname is skipped', () => {
  assert.deepEqual(parseNames('First,Last\nAda,List\n,King'), ['Ada L.']);
});

test('reports each line that it skips', () => {
  assert.deepEqual(parseRoster('Year 3\nName\nAda King\n12345').skippedLines, [
    'Year 3',
    'Name',
    '12345',
  ]);
});

test('refuses text that was not decoded as UTF-8', () => {
  assert.match(parseRoster(Buffer.from('José Álvarez', 'latin1').toString()).error, /CSV UTF-8/);
});

test('refuses text longer than MAX_ROSTER_LENGTH', () => {
  assert.match(parseRoster('a'.repeat(MAX_ROSTER_LENGTH + 1)).error, /too long/);
});

test('any text gives unique, non-empty names', () => {
  const token = fc.constantFrom(
    'Ada',
    'KING',
    'Name',
    'Surname',
    'é',
    '3',
    ' ',
    ',',
    ';',
    '\t',
    '\n',
    '"',
    '(',
    '-',
  );
  const property = fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
    const names = parseNames(tokens.join(''));
    return names.every((name) => /^\p{L}/u.test(name)) && !findDuplicateName(names);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
