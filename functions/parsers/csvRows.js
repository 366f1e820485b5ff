import Papa from 'papaparse';
import { SpreadsheetError } from './spreadsheetError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROW_COUNT = 50;

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new SpreadsheetError('spreadsheet-not-utf8', `bytes is not UTF-8: ${error.message}`);
  }
}

/** Returns the delimiter that splits the most rows. Papa Parse's own choice fails on two columns below a title. */
function chooseDelimiter(text) {
  const unquotedLines = text.replace(/"[^"]*"/g, '').split('\n', SAMPLE_ROW_COUNT);
  const samples = DELIMITERS.map((delimiter) => {
    const splitRows = unquotedLines.map((line) => line.split(delimiter)).filter((row) => row.length > 1);
    return { delimiter, rowCount: splitRows.length, cellCount: splitRows.flat().length };
  });
  samples.sort((first, second) => second.rowCount - first.rowCount || second.cellCount - first.cellCount);
  return samples[0].delimiter;
}

/** Calls `onRow(cells, rowNumber)` for each record, blank ones included. */
export function readCsvRows(bytes, onRow) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  let rowNumber = 0;

  Papa.parse(text, {
    delimiter: chooseDelimiter(text),
    newline: '\n',
    step({ data: cells, errors }) {
      rowNumber += 1;
      // An unbalanced quote merges the following records into one cell.
      if (errors.length > 0) {
        throw new SpreadsheetError('spreadsheet-open-quote', `Row ${rowNumber}: ${errors[0].message}`, { rowNumber });
      }
      onRow(cells, rowNumber);
    },
  });
}
