import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';
import { parseQuestionFile } from '../../functions/parsers/questions.js';
import { parseRosterFile } from '../../functions/parsers/roster.js';
import { readSpreadsheetRows } from '../../functions/parsers/spreadsheet.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const OVERSIZED_BYTE_COUNT = 40 * 1024 * 1024;

function readRows(fileName, content, limits) {
  return readSpreadsheetRows({
    fileName,
    bytes: Buffer.from(content),
    maxBytes: 1024 * 1024,
    maxRowCount: 50,
    ...limits,
  });
}

async function getRefusalReason(fileName, content, limits) {
  return (await readRows(fileName, content, limits).catch((error) => error)).details?.reason;
}

async function buildEditedWorkbook(editSheetXml) {
  const entries = unzipSync(await writeExcelFile([['Om']]).toBuffer());
  return zipSync({ ...entries, [SHEET_PATH]: strToU8(editSheetXml(strFromU8(entries[SHEET_PATH]))) });
}

test('omits blank rows and keeps the row numbers', async () => {
  assert.deepEqual(await readRows('a.csv', 'a,b\n\n,\nc, d '), [
    { rowNumber: 1, cells: ['a', 'b'] },
    { rowNumber: 4, cells: ['c', 'd'] },
  ]);
});

test('finds the semicolons of two columns below a title with a comma', async () => {
  const rows = await readRows('a.csv', 'Evening batch, 2027\nName;Phone\nOm;9000000001');

  assert.deepEqual(rows.at(-1).cells, ['Om', '9000000001']);
});

test('reads workbook numbers without an exponent or a rounding residue', async () => {
  const [row] = await readRows('a.XLSX', await writeExcelFile([[919876543210, 2499.9999999999995]]).toBuffer());

  assert.deepEqual(row.cells, ['919876543210', '2500']);
});

const REFUSALS = [
  ['an unknown extension', 'a.xls', 'a,b', 'spreadsheet-unsupported'],
  ['text that is not UTF-8', 'a.csv', Buffer.from('\ufeffa,b', 'utf16le'), 'spreadsheet-not-utf8'],
  ['an unclosed quote', 'a.csv', 'a,b\n"Om,1\nIra,2', 'spreadsheet-open-quote'],
  ['a workbook that is not an archive', 'a.xlsx', 'a,b', 'spreadsheet-unreadable'],
  ['one row above maxRowCount', 'a.csv', 'a,b\n'.repeat(51), 'spreadsheet-too-many-rows'],
  ['one byte above maxBytes', 'a.csv', 'a'.repeat(1024 * 1024 + 1), 'file-above-limit'],
];

for (const [description, fileName, content, expectedReason] of REFUSALS) {
  test(`refuses ${description}`, async () => assert.equal(await getRefusalReason(fileName, content), expectedReason));
}

test('refuses a workbook that expands past the limit, whatever size it declares', async () => {
  const archive = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(OVERSIZED_BYTE_COUNT) }, { level: 1 }));
  const sizeField = Buffer.from(Uint32Array.of(OVERSIZED_BYTE_COUNT).buffer);
  archive.writeUInt32LE(100, archive.indexOf(sizeField));
  archive.writeUInt32LE(100, archive.lastIndexOf(sizeField));

  assert.equal(await getRefusalReason('a.xlsx', archive), 'spreadsheet-expands-too-far');
});

for (const parseFile of [parseQuestionFile, parseRosterFile]) {
  test(`${parseFile.name} refuses a workbook that expands past the limit`, async () => {
    const bytes = Buffer.from(zipSync({ [SHEET_PATH]: new Uint8Array(OVERSIZED_BYTE_COUNT) }, { level: 1 }));

    const { errors } = await parseFile({ fileName: 'a.xlsx', bytes, defaultCountry: 'IN' });

    assert.equal(errors[0].reason, 'spreadsheet-expands-too-far');
  });
}

test('refuses a workbook with a value in the last cell of the sheet', async () => {
  const workbook = await buildEditedWorkbook((xml) =>
    xml.replace('r="1"', 'r="1048576"').replace('r="A1"', 'r="XFD1048576"'),
  );

  assert.equal(await getRefusalReason('a.xlsx', workbook), 'spreadsheet-expands-too-far');
});

test('accepts a workbook with a distant cell that has only a style', async () => {
  const styledRow = '<row r="5000"><c r="XFD5000" s="0"/></row>';
  const workbook = await buildEditedWorkbook((xml) => xml.replace('</sheetData>', `${styledRow}</sheetData>`));

  assert.deepEqual(await readRows('a.xlsx', workbook), [{ rowNumber: 1, cells: ['Om'] }]);
});

test('returns the cells that were written, for any delimiter and line ending', async () => {
  const cellArbitrary = fc
    .string({ unit: fc.constantFrom(...'aक1,;"\n\t| '), maxLength: 6 })
    .map((text) => `x${text}x`);
  const tableArbitrary = fc
    .array(fc.tuple(cellArbitrary, cellArbitrary, cellArbitrary), { maxLength: 8 })
    .map((rows) => [['a', 'b', 'c'], ...rows]);
  const formatArbitrary = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });

  const property = fc.asyncProperty(tableArbitrary, formatArbitrary, async (rows, options) => {
    const parsedRows = await readRows('a.csv', Papa.unparse(rows, options));
    assert.deepEqual(
      parsedRows.map(({ cells }) => cells),
      rows,
    );
  });
  await fc.assert(property, { seed: 7, numRuns: 500 });
});
