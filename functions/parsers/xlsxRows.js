import { Unzip, UnzipInflate, zipSync } from 'fflate';
import { readSheet } from 'read-excel-file/universal';
import { SpreadsheetError } from './spreadsheetError.js';

const MAX_EXPANDED_BYTES = 32 * 1024 * 1024;
const MAX_GRID_CELL_COUNT = 4_000_000;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;
const EXCEL_DIGIT_COUNT = 15;

// DEFLATE expands at most 1,032 times, so one chunk exceeds MAX_EXPANDED_BYTES by at most 4 MB.
const CHUNK_BYTES = 4096;

// The `r` attribute of a <row> or <c> element, and the rest of its tag.
const ADDRESS_PATTERN = /\sr\s*=\s*["']([^\d"'<>]*)(\d[^"'<>]*)["']([^<>]*)/g;

function createExpansionError(message) {
  return new SpreadsheetError('spreadsheet-expands-too-far', message);
}

/** Returns `{ path: bytes }` of the XML entries. It counts the inflated bytes, because a declared size can be false. */
function extractXmlEntries(bytes) {
  const chunksByPath = new Map();
  let expandedBytes = 0;

  const unzipper = new Unzip((entry) => {
    if (!/\.(xml|rels)$/.test(entry.name)) {
      return;
    }
    chunksByPath.set(entry.name, []);
    entry.ondata = (error, chunk) => {
      if (error) {
        throw error;
      }
      expandedBytes += chunk.length;
      chunksByPath.get(entry.name).push(chunk);
    };
    entry.start();
  });
  unzipper.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    unzipper.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
    if (expandedBytes > MAX_EXPANDED_BYTES) {
      throw createExpansionError(`The workbook expands to more than ${MAX_EXPANDED_BYTES} bytes`);
    }
  }
  return Object.fromEntries([...chunksByPath].map(([path, chunks]) => [path, Buffer.concat(chunks)]));
}

function getColumnNumber(columnLetters) {
  return [...columnLetters].reduce((columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64, 0);
}

/** `readSheet` allocates every cell up to the last value, so one distant value would exhaust the memory. */
function assertGridSize(xmlBytes) {
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnLetters, rowDigits, tagEnd] of xmlBytes.toString().matchAll(ADDRESS_PATTERN)) {
    if (Number(rowDigits) > MAX_EXCEL_ROW_NUMBER) {
      throw createExpansionError(`A row number exceeds ${MAX_EXCEL_ROW_NUMBER}`);
    }
    if (columnLetters && !tagEnd.endsWith('/')) {
      rowCount = Math.max(rowCount, Number(rowDigits));
      columnCount = Math.max(columnCount, getColumnNumber(columnLetters));
    }
  }
  if (rowCount * columnCount > MAX_GRID_CELL_COUNT) {
    throw createExpansionError(`${rowCount} rows of ${columnCount} columns exceed ${MAX_GRID_CELL_COUNT} cells`);
  }
}

function formatCell(value) {
  if (value instanceof Date) {
    return value.toISOString().slice(0, 10);
  }
  // A formula result such as 2499.9999999999995 is rounded as Excel shows it.
  return String(typeof value === 'number' ? Number(value.toPrecision(EXCEL_DIGIT_COUNT)) : (value ?? ''));
}

async function readFirstSheet(bytes) {
  try {
    const entries = extractXmlEntries(bytes);
    Object.values(entries)
      .filter((xmlBytes) => xmlBytes.includes('sheetData'))
      .forEach(assertGridSize);
    // The library gets the checked entries, and never inflates the original archive.
    const rows = await readSheet(zipSync(entries, { level: 0 }));
    return rows.map((values) => values.map(formatCell));
  } catch (error) {
    if (error instanceof SpreadsheetError) {
      throw error;
    }
    throw new SpreadsheetError('spreadsheet-unreadable', `bytes is not a readable workbook: ${error.message}`);
  }
}

/** Calls `onRow(cells, rowNumber)` for each row of the first sheet, blank ones included. */
export async function readXlsxRows(bytes, onRow) {
  (await readFirstSheet(bytes)).forEach((cells, rowIndex) => onRow(cells, rowIndex + 1));
}
