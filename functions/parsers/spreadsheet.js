import { extname } from 'node:path';
import { readCsvRows } from './csvRows.js';
import { SpreadsheetError } from './spreadsheetError.js';
import { readXlsxRows } from './xlsxRows.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const ROW_READERS = { '.csv': readCsvRows, '.tsv': readCsvRows, '.txt': readCsvRows, '.xlsx': readXlsxRows };

/**
 * Resolves to `[{ rowNumber, cells }]`: the non-blank rows of a CSV file or of a workbook's first sheet.
 * `cells` are trimmed strings, and `rowNumber` is the number that a spreadsheet program shows.
 * Rejects with a `SpreadsheetError`.
 */
export async function readSpreadsheetRows({ fileName, bytes, maxBytes, maxRowCount }) {
  const extension = extname(fileName).toLowerCase();
  const readRows = ROW_READERS[extension];
  if (!readRows) {
    throw new SpreadsheetError('spreadsheet-unsupported', `The extension of fileName (${extension}) is not supported`);
  }
  if (bytes.length > maxBytes) {
    throw new SpreadsheetError('file-above-limit', `bytes.length (${bytes.length}) exceeds maxBytes (${maxBytes})`, {
      limit: `${Math.round(maxBytes / BYTES_PER_MEGABYTE)} MB`,
    });
  }

  const rows = [];
  await readRows(bytes, (untrimmedCells, rowNumber) => {
    const cells = untrimmedCells.map((cell) => cell.trim());
    if (cells.some(Boolean)) {
      rows.push({ rowNumber, cells });
    }
    if (rows.length > maxRowCount) {
      throw new SpreadsheetError('spreadsheet-too-many-rows', `The row count exceeds maxRowCount (${maxRowCount})`, {
        maxRowCount,
      });
    }
  });
  return rows;
}
