import { DEFAULT_INSTITUTE_SETTINGS } from '../domain/institute.js';
import { normalizeName } from '../domain/personNames.js';
import {
  MAX_ROSTER_BYTES,
  MAX_ROSTER_COLUMN_COUNT,
  MAX_ROSTER_ROW_COUNT,
  REQUIRED_ROSTER_FIELDS,
  ROSTER_FIELDS,
} from '../domain/roster.js';
import { cleanCell, isEmptyCell, parseAmountCell, parseNameCell, parsePhoneCell } from './rosterCells.js';
import { findHeaderIndex, MAX_HEADER_SEARCH_ROW_COUNT, recognizeColumns } from './rosterColumns.js';
import { readSpreadsheetRows } from './spreadsheet.js';
import { SpreadsheetError } from './spreadsheetError.js';

const MAX_QUOTED_LENGTH = 60;
const TOTAL_LABEL_PATTERN = /^((grand |sub ?)?totals?|कुल|योग):?$/i;
const ABSENT_CELL = { value: null };

function truncateText(text = '') {
  return text.slice(0, MAX_QUOTED_LENGTH);
}

function readFields(cells, columnMapping) {
  return Object.fromEntries(ROSTER_FIELDS.map((field) => [field, cleanCell(cells[columnMapping[field]])]));
}

/** False for a totals row, a repeated header, and a row that has only unmapped cells such as a serial number. */
function isStudentRow(cells, headerCells, columnMapping) {
  const texts = readFields(cells, columnMapping);
  const isTotal = TOTAL_LABEL_PATTERN.test(texts.name || cells.find(Boolean));
  return Object.values(texts).some(Boolean) && !isTotal && cells.join() !== headerCells.join();
}

/** Returns `{ student }`, or `{ error }` for the first cell that cannot be imported. */
function parseRow({ rowNumber, cells }, { columnMapping, headerCells, defaultCountry, currency }) {
  const texts = readFields(cells, columnMapping);
  const rowFields = { rowNumber, name: truncateText(texts.name) };

  // An unquoted "5,000" in a CSV becomes two cells, and would be read as 5.
  if (headerCells.length > 1 && cells.slice(headerCells.length).some(Boolean)) {
    return { error: { ...rowFields, reason: 'extra-cells' } };
  }
  const results = {
    name: parseNameCell(isEmptyCell(texts.lastName) ? texts.name : `${texts.name} ${texts.lastName}`),
    phone: parsePhoneCell(texts.phone, defaultCountry),
    parentName: isEmptyCell(texts.parentName) ? ABSENT_CELL : parseNameCell(texts.parentName),
    parentPhone: isEmptyCell(texts.parentPhone) ? ABSENT_CELL : parsePhoneCell(texts.parentPhone, defaultCountry),
    paidAmount: parseAmountCell(texts.paidAmount, currency),
  };

  const student = { rowNumber };
  for (const [field, { value, reason }] of Object.entries(results)) {
    if (reason) {
      return { error: { ...rowFields, reason, field, value: truncateText(texts[field]) } };
    }
    student[field] = value;
  }
  return { student };
}

function parseRows(rows, options) {
  const studentsByKey = new Map();
  const errors = [];

  for (const row of rows) {
    const { student, error } = parseRow(row, options);
    const key = student && `${student.phone} ${normalizeName(student.name)}`;
    if (error) {
      errors.push(error);
    } else if (studentsByKey.has(key)) {
      const firstRowNumber = studentsByKey.get(key).rowNumber;
      errors.push({ rowNumber: row.rowNumber, name: student.name, reason: 'duplicate-row', firstRowNumber });
    } else {
      studentsByKey.set(key, student);
    }
  }
  return { students: [...studentsByKey.values()], errors };
}

function describeColumns(headerCells, dataRows) {
  const sampleRows = dataRows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells);
  const columnCount = Math.max(headerCells.length, ...sampleRows.map((cells) => cells.length));
  return Array.from({ length: Math.min(columnCount, MAX_ROSTER_COLUMN_COUNT) }, (_, columnIndex) => ({
    header: truncateText(headerCells[columnIndex]),
    sample: truncateText(sampleRows.map((cells) => cells[columnIndex]).find(Boolean)),
  }));
}

function parseSheet(rows, { columnMapping: correctedMapping, ...cellOptions }) {
  const headerIndex = findHeaderIndex(rows);
  const headerCells = rows[headerIndex]?.cells ?? [];
  const dataRows = rows.slice(headerIndex + 1);
  if (dataRows.length === 0) {
    throw new SpreadsheetError('roster-empty', 'The file has no row below its header');
  }
  if (dataRows.length > MAX_ROSTER_ROW_COUNT) {
    throw new SpreadsheetError('spreadsheet-too-many-rows', `${dataRows.length} rows exceed ${MAX_ROSTER_ROW_COUNT}`);
  }

  const columnMapping = { ...recognizeColumns(headerCells), ...correctedMapping };
  const layout = { columnMapping, columns: describeColumns(headerCells, dataRows) };
  const unmappedFields = REQUIRED_ROSTER_FIELDS.filter((field) => !Number.isInteger(columnMapping[field]));
  if (unmappedFields.length > 0) {
    const errors = unmappedFields.map((field) => ({ rowNumber: null, reason: 'column-missing', field }));
    return { students: [], errors, ...layout };
  }

  const studentRows = dataRows.filter(({ cells }) => isStudentRow(cells, headerCells, columnMapping));
  return { ...parseRows(studentRows, { columnMapping, headerCells, ...cellOptions }), ...layout };
}

/**
 * Resolves to `{ students, errors, columnMapping, columns }`.
 * A student is `{ rowNumber, name, phone, parentName, parentPhone, paidAmount }`, with `paidAmount` in minor units.
 * An error is `{ rowNumber, reason, ... }`. Its `rowNumber` is null if it concerns the whole file.
 * `columnMapping` is `{ field: zero-based column index or null }`, and overrides the recognized headers.
 */
export async function parseRosterFile({
  fileName,
  bytes,
  defaultCountry,
  columnMapping,
  currency = DEFAULT_INSTITUTE_SETTINGS.currency,
}) {
  try {
    const maxRowCount = MAX_ROSTER_ROW_COUNT + MAX_HEADER_SEARCH_ROW_COUNT;
    const rows = await readSpreadsheetRows({ fileName, bytes, maxBytes: MAX_ROSTER_BYTES, maxRowCount });
    return parseSheet(rows, { columnMapping, defaultCountry, currency });
  } catch (error) {
    if (!(error instanceof SpreadsheetError)) {
      throw error;
    }
    const errors = [{ rowNumber: null, message: error.message, ...error.details }];
    return { students: [], errors, columnMapping: null, columns: [] };
  }
}
