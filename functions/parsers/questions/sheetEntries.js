import { parseOptionLabel } from './answers.js';
import { createFault, ImportError } from './importResult.js';

// A pattern matches a column name in lower case, without spaces and punctuation.
const COLUMN_PATTERNS = {
  text: /^(questions?(text|statement)?|ques|stem|text|प्रश्न|सवाल)$/,
  answer: /^((correct|right)(answers?|ans|options?|choice)?|answers?(key)?|ans|key|(सही)?उत्तर)$/,
  marks: /^((positive|max)?marks?|points?|score|अंक)$/,
  negative: /^((negative|neg|minus)(marks?|marking|points?)?|penalty|ऋणात्मकअंक)$/,
  marksPerCorrectOption: /^(partial(marks?)?|marksper(correct)?option)$/,
  type: /^((question|q)?type|प्रकार)$/,
  section: /^(section|part|खंड)$/,
  subject: /^(subject|विषय)$/,
  topic: /^(topic|टॉपिक)$/,
  chapter: /^(chapter|अध्याय)$/,
  solution: /^(solution|explanation|sol|हल|व्याख्या)$/,
  serialNumber: /^((s|sr|sl|serial|q|question)?(no|number)|id|क्रमांक)$/,
};
const OPTION_COLUMN_PATTERN = /^(?:option|opt|choice|answer|विकल्प)?(.)$/;
const MULTIPLE_TYPE_PATTERN = /^(msq|multi(ple)?(correct|select|answers?|response)?)$/;
const NUMERIC_TYPE_PATTERN = /^(numeric(al)?|integer|number|nat)/;
const SINGLE_TYPE_PATTERN = /^(mcq|scq|single|multiplechoice|truefalse|objective)/;

function normalizeLabel(name) {
  return name.toLowerCase().replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** Returns `{ name, fieldName, label }`. An option column has a `label`, and an unknown column has no `fieldName`. */
function readColumn(name) {
  const normalizedName = normalizeLabel(name.replace(/^-ve/i, 'negative').replace(/^\+ve/i, 'positive'));
  const label = parseOptionLabel(OPTION_COLUMN_PATTERN.exec(normalizedName)?.[1] ?? '');
  const fieldName = Object.keys(COLUMN_PATTERNS).find((key) => COLUMN_PATTERNS[key].test(normalizedName));
  return { name, fieldName: label ? `option${label.optionIndex}` : fieldName, label };
}

function isHeader({ cells }) {
  const fieldNames = cells.map((name) => name && readColumn(name).fieldName);
  return fieldNames.includes('text') && fieldNames.includes('answer');
}

function assertDistinctColumns(columns) {
  const fieldNames = new Set();
  for (const { name, fieldName } of columns.filter((column) => column.fieldName)) {
    if (fieldNames.has(fieldName) && fieldName !== 'serialNumber') {
      throw new ImportError('duplicate-question-column', `Two columns map to ${fieldName}`, { columnName: name });
    }
    fieldNames.add(fieldName);
  }
}

/** A blank cell before a filled one stays as an empty option, so that later options keep their labels. */
function readOptions(columns, cells) {
  const options = [];
  cells.forEach((cell, columnIndex) => {
    if (cell && columns[columnIndex]?.label) {
      options[columns[columnIndex].label.optionIndex] = cell;
    }
  });
  return Array.from(options, (option) => option ?? '');
}

function isTypeConsistent(typeName, options) {
  return options.length > 0
    ? SINGLE_TYPE_PATTERN.test(typeName) || MULTIPLE_TYPE_PATTERN.test(typeName)
    : NUMERIC_TYPE_PATTERN.test(typeName);
}

function readEntry(columns, { rowNumber: lineNumber, cells }) {
  const values = Object.fromEntries(cells.map((cell, columnIndex) => [columns[columnIndex]?.fieldName, cell]));
  const { text = '', answer = '', type = '', marks, negative, marksPerCorrectOption, solution } = values;
  const options = readOptions(columns, cells);
  const entry = {
    lineNumber,
    text,
    options,
    alphabet: columns.find(({ label }) => label)?.label.alphabet,
    answers: [{ text: answer, lineNumber }],
    allowMultiple: MULTIPLE_TYPE_PATTERN.test(normalizeLabel(type)),
    marks,
    negative,
    marksPerCorrectOption,
    section: [values.subject, values.section].filter(Boolean).join(' · '),
    topic: [values.chapter, values.topic].filter(Boolean).join(' · '),
    solution,
  };

  // An unquoted delimiter in a cell shifts the following cells past the last column.
  if (cells.findLastIndex(Boolean) >= columns.length) {
    return { ...entry, fault: createFault('extra-cells', entry) };
  }
  if (type && !isTypeConsistent(normalizeLabel(type), options)) {
    return { ...entry, fault: createFault('type-mismatch', { lineNumber, text: type }) };
  }
  return entry;
}

/** Returns `{ entries, faults, skippedTexts }`. `skippedTexts` are the names of the columns that are not imported. */
export function readSheetEntries(rows) {
  const headerIndex = rows.findIndex(isHeader);
  if (headerIndex < 0) {
    throw new ImportError('missing-question-columns', 'No row names both a question column and an answer column');
  }
  const headerCells = rows[headerIndex].cells;
  const columns = headerCells.slice(0, headerCells.findLastIndex(Boolean) + 1).map(readColumn);
  assertDistinctColumns(columns);

  const questionRows = rows
    .slice(headerIndex + 1)
    .filter(({ cells }) => cells.some((cell, index) => cell !== headerCells[index]));
  const entries = [];
  const faults = [];
  for (const row of questionRows) {
    const entry = readEntry(columns, row);
    if (entry.text || entry.options.length > 0 || entry.answers[0].text) {
      entries.push(entry);
    } else {
      faults.push(createFault('unrecognized-text', { ...entry, text: row.cells.filter(Boolean).join(', ') }));
    }
  }
  return {
    entries,
    faults,
    skippedTexts: columns.filter(({ name, fieldName }) => name && !fieldName).map(({ name }) => name),
  };
}
