import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import writeExcelFile from 'write-excel-file/node';
import { rosterRowSchema } from '../../functions/domain/roster.js';
import { parseRosterFile } from '../../functions/parsers/roster.js';
import { recognizeColumns } from '../../functions/parsers/rosterColumns.js';
import { formatRosterLines, generateRosterRows, ROSTER_HEADER } from '../support/rosterFactories.js';

const CLEAN_CSV = readFileSync('test/fixtures/roster-clean.csv', 'utf8');
const OFFICE_CSV = readFileSync('test/fixtures/roster-office.csv');
const WORKBOOK = await writeExcelFile(
  CLEAN_CSV.trim()
    .split('\n')
    .map((line) => line.split(',').map((cell) => (/^\d/.test(cell) ? Number(cell) : cell))),
).toBuffer();

function parseRoster(content, options) {
  return parseRosterFile({ fileName: 'roster.csv', bytes: Buffer.from(content), defaultCountry: 'IN', ...options });
}

function parseLine(line) {
  return parseRoster(`${ROSTER_HEADER}\n${line}`);
}

async function parseWithoutRowNumbers(content, options) {
  const { students, errors } = await parseRoster(content, options);
  return { students: students.map(({ rowNumber, ...student }) => student), errors };
}

test('parses a student with a parent and a paid amount', async () => {
  const { students } = await parseRoster(CLEAN_CSV);

  assert.deepEqual(students[0], {
    rowNumber: 2,
    name: 'Ira Menon',
    phone: '+919000000111',
    parentName: 'Deepa Menon',
    parentPhone: '+919000000211',
    paidAmount: 300_000,
  });
});

const EQUIVALENT_FILES = {
  'a byte-order mark': `\ufeff${CLEAN_CSV}`,
  'a title row': `Student names and phones, office 9000000999\n${CLEAN_CSV}`,
  'blank rows': CLEAN_CSV.replaceAll('\n', '\n\n,,,,\n'),
  semicolons: CLEAN_CSV.replaceAll(',', ';'),
  'a repeated header': CLEAN_CSV + CLEAN_CSV.split('\n')[0],
  'a totals row': `${CLEAN_CSV}Total,36000000549,,,9250.50`,
  'full-width digits': CLEAN_CSV.replace('3000', '３０００'),
  'a phone in a number format': CLEAN_CSV.replace('9000000111', '"9,00,00,00,111.00"'),
  "an office's own headers and notations": OFFICE_CSV,
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${description} gives the result of the clean file`, async () => {
    assert.deepEqual(await parseWithoutRowNumbers(content), await parseWithoutRowNumbers(CLEAN_CSV));
  });
}

test('a workbook gives the result of the clean file', async () => {
  assert.deepEqual(
    await parseWithoutRowNumbers(WORKBOOK, { fileName: 'a.xlsx' }),
    await parseWithoutRowNumbers(CLEAN_CSV),
  );
});

const ROW_ERRORS = [
  ['Om Rao,9.19877E+11,,,', 'phone', 'phone-rounded'],
  ['Om Rao,9000000001,,9.19877E+11,', 'parentPhone', 'phone-rounded'],
  ['Om Rao,,,,', 'phone', 'phone-missing'],
  ['Om Rao,9000000001 / 9000000002,,,', 'phone', 'phone-invalid'],
  ['Z,9000000001,,,', 'name', 'name-length'],
  ['???? ???,9000000001,,,', 'name', 'name-unreadable'],
  ['Om Rao,9000000001,,,Yes', 'paidAmount', 'amount-invalid'],
  ['Om Rao,9000000001,,,-500', 'paidAmount', 'amount-invalid'],
  ['Om Rao,9000000001,,,5.000', 'paidAmount', 'amount-invalid'],
  ['Om Rao,9000000001,,,5,000', undefined, 'extra-cells'],
];

for (const [line, expectedField, expectedReason] of ROW_ERRORS) {
  test(`reports ${expectedReason} for the row ${line}`, async () => {
    const { students, errors } = await parseLine(line);

    assert.deepEqual(students, []);
    assert.deepEqual(
      errors.map(({ rowNumber, field, reason }) => [rowNumber, field, reason]),
      [[2, expectedField, expectedReason]],
    );
  });
}

test('reports a repeated student with the number of the first row', async () => {
  const { errors } = await parseLine("Neil D'Souza,9000000001,,,500\nNEIL  D’SOUZA,+91 90000 00001,,,500");

  assert.deepEqual(errors, [{ rowNumber: 3, name: 'NEIL D’SOUZA', reason: 'duplicate-row', firstRowNumber: 2 }]);
});

const HEADERS_BY_FIELD = {
  name: ['Student', 'Full Name', 'student_name', 'छात्र का नाम'],
  phone: ['Contact No', 'WhatsApp number', "Student's Phone", 'फ़ोन नंबर'],
  parentName: ["Father's Name", 'Guardian', 'parentName', 'पिता का नाम'],
  parentPhone: ['Father No.', 'PARENT PHONE', 'Mother mobile', 'अभिभावक मोबाइल'],
  paidAmount: ['Fees already paid', 'Paid (₹)', 'जमा फीस'],
};

for (const [field, headers] of Object.entries(HEADERS_BY_FIELD)) {
  test(`recognizes the common headers of ${field}`, () => {
    assert.deepEqual(
      headers.filter((header) => recognizeColumns([header])[field] !== 0),
      [],
    );
  });
}

test('ignores the headers of other data', () => {
  const mapping = recognizeColumns([
    'S.No',
    'Roll No',
    'Student ID',
    'Batch name',
    'Total fees',
    'Unpaid',
    'Paid on',
    'To be paid',
    '',
  ]);

  assert.deepEqual(new Set(Object.values(mapping)), new Set([null]));
});

test('joins a first name and a surname', async () => {
  const { students } = await parseRoster('Surname,First name,Phone\nRao,Om,9000000001');

  assert.equal(students[0].name, 'Om Rao');
});

test('names a required column that no header matches', async () => {
  const { errors } = await parseRoster('Learner,Phone\nOm Rao,9000000001');

  assert.deepEqual(errors, [{ rowNumber: null, reason: 'column-missing', field: 'name' }]);
});

test('reads the first row of a file without headers through columnMapping', async () => {
  const { students } = await parseRoster('9000000001,Om Rao,Father,Paid', { columnMapping: { name: 1, phone: 0 } });

  assert.equal(students[0].name, 'Om Rao');
});

test('ignores a recognized column that columnMapping sets to null', async () => {
  const { students } = await parseRoster(CLEAN_CSV, { columnMapping: { paidAmount: null } });

  assert.equal(students[0].paidAmount, 0);
});

test('accepts 10,000 rows', async () => {
  const { students } = await parseLine(formatRosterLines(generateRosterRows(10_000)).join('\n'));

  assert.equal(students.length, 10_000);
});

test('refuses 10,001 rows', async () => {
  const { errors } = await parseLine(formatRosterLines(generateRosterRows(10_001)).join('\n'));

  assert.deepEqual(
    errors.map(({ reason }) => reason),
    ['spreadsheet-too-many-rows'],
  );
});

for (const [fileName, originalBytes, maxByte] of [
  ['a.csv', OFFICE_CSV, 127],
  ['a.xlsx', WORKBOOK, 255],
]) {
  test(`a corrupted ${fileName} gives only valid students and errors with a reason`, async () => {
    const editsArbitrary = fc.array(fc.tuple(fc.nat(originalBytes.length - 1), fc.nat(maxByte)), {
      minLength: 1,
      maxLength: 6,
    });

    const property = fc.asyncProperty(editsArbitrary, async (byteEdits) => {
      const bytes = Buffer.from(originalBytes);
      byteEdits.forEach(([offset, byte]) => bytes.writeUInt8(byte, offset));
      const { students, errors } = await parseRoster(bytes, { fileName });

      students.forEach((student) => v.assert(rosterRowSchema, student));
      assert.ok(errors.every(({ reason }) => reason));
      assert.ok(students.length + errors.length > 0);
    });
    await fc.assert(property, { seed: 11, numRuns: 400 });
  });
}

test('every row with a name is either a student or an error', async () => {
  const cellArbitrary = fc.oneof(
    fc.stringMatching(/^[\w +.₹/-]{0,14}$/),
    fc.constantFrom('9000000001', '9000000002', '500', ''),
  );
  const rowsArbitrary = fc.array(fc.tuple(fc.constantFrom('Om Rao', 'Ira', 'Z'), ...Array(4).fill(cellArbitrary)), {
    minLength: 1,
  });

  const property = fc.asyncProperty(rowsArbitrary, async (rows) => {
    const { students, errors } = await parseLine(rows.join('\n'));
    assert.equal(students.length + errors.length, rows.length);
  });
  await fc.assert(property, { seed: 13, numRuns: 300 });
});
