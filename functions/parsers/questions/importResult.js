// An entry is a question as its source spells it: `{ lineNumber, questionNumber, text, options, alphabet, answers,
// allowMultiple, marks, negative, marksPerCorrectOption, section, topic, solution, fault }`, with numbers still as text.
// `answers` is `[{ text, lineNumber }]`. A fault is `{ reason, lineNumber, excerpt }`.
import * as v from 'valibot';
import {
  marksSchema,
  MAX_QUESTION_COUNT,
  negativeSchema,
  QUESTION_DEFAULTS,
  QUESTION_SCHEMAS,
} from '../../domain/testAuthoring.js';
import { normalizeNumerals, parseAnswer } from './answers.js';

const MAX_EXCERPT_LENGTH = 80;
const MARKS_SCHEMAS = { marks: marksSchema, negative: negativeSchema, marksPerCorrectOption: negativeSchema };

/** A fault of the whole input. */
export class ImportError extends Error {
  constructor(reason, message, details = {}) {
    super(message);
    this.details = { ...details, reason };
  }
}

export function assertQuestionCount(questionCount) {
  if (questionCount > MAX_QUESTION_COUNT) {
    throw new ImportError('too-many-questions', `questionCount (${questionCount}) exceeds ${MAX_QUESTION_COUNT}`);
  }
}

function buildExcerpt(text) {
  return text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH).toWellFormed()}…` : text;
}

export function createFault(reason, { lineNumber, text }) {
  return { reason, lineNumber, excerpt: buildExcerpt(text) };
}

function readKey(entry) {
  const answers = entry.answers.filter(({ text }) => text);
  if (answers.length === 0) {
    return { fault: createFault('missing-answer', entry) };
  }
  const keys = answers.map((answer) => ({ answer, ...parseAnswer(answer.text, entry) }));
  const faultyKey = keys.find(({ reason, correct }) => reason || correct !== keys[0].correct);
  return faultyKey ? { fault: createFault(faultyKey.reason ?? 'conflicting-answers', faultyKey.answer) } : keys[0];
}

function readMarking(entry) {
  const marking = {};
  for (const [fieldName, schema] of Object.entries(MARKS_SCHEMAS).filter(([name]) => entry[name])) {
    // Marks are at most 100, so a comma before one or two digits can only be a decimal separator.
    const value = Number(normalizeNumerals(entry[fieldName]).replace(/,(?=\d{1,2}$)/, '.'));
    // A penalty is written as either 1 or -1.
    const marks = fieldName === 'negative' ? Math.abs(value) : value;
    if (!v.is(schema, marks)) {
      const fault = createFault('unreadable-marks', { lineNumber: entry.lineNumber, text: entry[fieldName] });
      return { marking: { ...marking, [fieldName]: null }, fault };
    }
    marking[fieldName] = marks;
  }
  return { marking };
}

function findSchemaFault(question, entry) {
  const [issue] = v.safeParse(QUESTION_SCHEMAS.questions, question, { abortEarly: true }).issues ?? [];
  if (!issue) {
    return undefined;
  }
  const reasonsByField = { text: 'missing-question-text', marksPerCorrectOption: 'partial-marks-too-high' };
  const reason = reasonsByField[issue.path[0].key] ?? 'incomplete-options';
  return createFault(issue.type === 'max_length' ? 'question-too-long' : reason, entry);
}

function buildQuestion(entry, id, defaults) {
  const { text, options, section, topic, solution = '' } = entry;
  const { correct = '', fault: keyFault } = entry.fault ? {} : readKey(entry);
  const { marking, fault: markingFault } = readMarking(entry);
  const allowMultiple = options.length > 0 && (Boolean(entry.allowMultiple) || correct.includes(','));
  const question = {
    id,
    ...QUESTION_DEFAULTS,
    ...defaults,
    ...marking,
    type: options.length > 0 ? 'mcq' : 'numeric',
    text,
    options,
    allowMultiple,
    correct,
    marksPerCorrectOption: (allowMultiple && marking.marksPerCorrectOption) || null,
    section,
    topic,
    solution,
  };
  return { question, fault: entry.fault ?? keyFault ?? markingFault ?? findSchemaFault(question, entry) };
}

/** Validates `entries`. A faulty one becomes an error that holds the incomplete `question` and its `insertionIndex`. */
export function buildImportResult({ entries, faults, skippedTexts }, defaults) {
  assertQuestionCount(entries.length);
  if (entries.length === 0) {
    throw new ImportError('no-questions', 'The input contains no question');
  }

  const questions = [];
  const errors = [...faults];
  for (const [entryIndex, entry] of entries.entries()) {
    // Names that differ only in case are one section, with the first spelling.
    const { section } = entries.find((other) => other.section.toLowerCase() === entry.section.toLowerCase());
    const { question, fault } = buildQuestion({ ...entry, section }, `q${entryIndex + 1}`, defaults);
    if (fault) {
      const questionNumber = entry.questionNumber ?? entryIndex + 1;
      errors.push({ ...fault, questionNumber, question, insertionIndex: entryIndex });
    } else {
      questions.push(question);
    }
  }
  errors.sort((first, second) => first.lineNumber - second.lineNumber);
  return { questions, errors, skippedTexts: skippedTexts.map(buildExcerpt) };
}
