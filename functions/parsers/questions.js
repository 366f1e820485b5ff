import { extname } from 'node:path';
import { MAX_IMPORT_BYTES, MAX_QUESTION_COUNT } from '../domain/testAuthoring.js';
import { buildImportResult, ImportError } from './questions/importResult.js';
import { readSheetEntries } from './questions/sheetEntries.js';
import { readTextEntries } from './questions/textEntries.js';
import { readSpreadsheetRows } from './spreadsheet.js';
import { SpreadsheetError } from './spreadsheetError.js';

// The margin is for title rows and repeated headers.
const MAX_ROW_COUNT = 2 * MAX_QUESTION_COUNT;

function buildRefusal(error) {
  if (!(error instanceof ImportError || error instanceof SpreadsheetError)) {
    throw error;
  }
  const details =
    error.details.reason === 'spreadsheet-too-many-rows' ? { reason: 'too-many-questions' } : error.details;
  return {
    questions: [],
    errors: [{ ...details, lineNumber: details.rowNumber ?? null }],
    skippedTexts: [],
    isRefused: true,
  };
}

/**
 * Parses a pasted paper. Returns `{ questions, errors, skippedTexts }`; docs/question-import.md describes them.
 * `defaults` (`{ marks, negative }`) applies to the questions that state no marks of their own.
 */
export function parseQuestionText(text, defaults = {}) {
  try {
    if (Buffer.byteLength(text) > MAX_IMPORT_BYTES) {
      throw new ImportError('text-above-limit', `text exceeds ${MAX_IMPORT_BYTES} bytes`);
    }
    if (/[\0\ufffd]/.test(text)) {
      throw new ImportError('text-not-utf8', 'text contains a null or replacement character');
    }
    return buildImportResult(readTextEntries(text), defaults);
  } catch (error) {
    return buildRefusal(error);
  }
}

/** Like `parseQuestionText`, for a CSV or XLSX file with one question per row, or for a .txt file of a paper. */
export async function parseQuestionFile({ fileName, bytes }, defaults = {}) {
  if (extname(fileName).toLowerCase() === '.txt') {
    return parseQuestionText(new TextDecoder().decode(bytes), defaults);
  }
  try {
    const rows = await readSpreadsheetRows({ fileName, bytes, maxBytes: MAX_IMPORT_BYTES, maxRowCount: MAX_ROW_COUNT });
    return buildImportResult(readSheetEntries(rows), defaults);
  } catch (error) {
    return buildRefusal(error);
  }
}
