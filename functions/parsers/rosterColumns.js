import { MAX_ROSTER_COLUMN_COUNT, ROSTER_FIELDS } from '../domain/roster.js';

export const MAX_HEADER_SEARCH_ROW_COUNT = 20;

const PHONE_PATTERN = /mobile|phone|whats ?app|contact|\b(mob|ph|cell|tel)\b|मोबाइल|फोन|संपर्क|दूरभाष/;
const NUMBER_PATTERN = /\b(no|number|num)\b|नंबर/;
const NAME_PATTERN = /name|नाम/;
const LAST_NAME_PATTERN = /surname|(last|family) ?name|उपनाम/;
const PARENT_PATTERN = /parent|father|mother|guardian|पिता|माता|अभिभावक/;
const STUDENT_PATTERN = /student|candidate|child|pupil|छात्र|विद्यार्थी/;
const PAID_PATTERN = /paid|received|collected|deposit|जमा/;
const NOT_PAID_AMOUNT_PATTERN = /unpaid|date|status|mode|\b(not|be|on|by|via|till)\b|तारीख|दिनांक/;
const OTHER_SUBJECT_PATTERN =
  /batch|course|class|school|college|teacher|branch|cent(re|er)|user|middle|mail|emergency|alternat|स्कूल|बैच|कक्षा/;
const PHONE_CELL_PATTERN = /^\D{0,3}(\d[\s().-]{0,2}){8,15}$/;

function normalizeHeader(text) {
  return text
    .normalize('NFKC')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .replace(/['’]s\b|\u093c/g, '')
    .replace(/[^\p{L}\p{M}]+/gu, ' ')
    .trim();
}

/** Returns the roster field that the header `text` names, or null. */
function recognizeHeader(text) {
  const header = normalizeHeader(text);
  const isParent = PARENT_PATTERN.test(header);
  const isPersonOnly = header.split(' ').every((word) => PARENT_PATTERN.test(word) || STUDENT_PATTERN.test(word));
  const isPersonNumber = header.split(' ').length === 2 && isParent && NUMBER_PATTERN.test(header);

  if (PAID_PATTERN.test(header)) {
    return NOT_PAID_AMOUNT_PATTERN.test(header) ? null : 'paidAmount';
  }
  if (OTHER_SUBJECT_PATTERN.test(header)) {
    return null;
  }
  if (LAST_NAME_PATTERN.test(header)) {
    return isParent ? null : 'lastName';
  }
  if (NAME_PATTERN.test(header) || isPersonOnly) {
    return isParent ? 'parentName' : 'name';
  }
  if (PHONE_PATTERN.test(header) || isPersonNumber) {
    return isParent ? 'parentPhone' : 'phone';
  }
  return null;
}

/** Returns `{ field: columnIndex }`, with null for a field that no header names. The leftmost column wins. */
export function recognizeColumns(headerCells) {
  const fields = headerCells.slice(0, MAX_ROSTER_COLUMN_COUNT).map(recognizeHeader);
  return Object.fromEntries(
    ROSTER_FIELDS.map((field) => [field, fields.includes(field) ? fields.indexOf(field) : null]),
  );
}

function hasPhoneCell({ cells }) {
  return cells.some((cell) => PHONE_CELL_PATTERN.test(cell));
}

function countRecognizedColumns({ cells }) {
  return Object.values(recognizeColumns(cells)).filter((columnIndex) => columnIndex !== null).length;
}

/**
 * Returns the index of the header row, or -1 for a file without one. It is the row with the most recognized headers.
 * If no row has two, it is the row above the first phone number.
 */
export function findHeaderIndex(rows) {
  const leadingRows = rows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT);
  const counts = leadingRows.map((row) => (hasPhoneCell(row) ? 0 : countRecognizedColumns(row)));
  const maxCount = Math.max(...counts);
  if (maxCount >= 2) {
    return counts.indexOf(maxCount);
  }
  const firstDataIndex = leadingRows.findIndex(hasPhoneCell);
  return firstDataIndex === -1 ? counts.indexOf(maxCount) : firstDataIndex - 1;
}
