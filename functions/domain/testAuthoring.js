import * as v from 'valibot';
import { isValidKey } from './attempts.js';
import { MINUTE_MS } from './durations.js';
import { createTextSchema, idSchema, instantSchema } from './schemas.js';
import { parseNumericRange, parseOptionIndexes, sumMarks } from './scoring.js';

export const MAX_QUESTION_COUNT = 300;
export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const MAX_QUESTION_TEXT_LENGTH = 4000;
export const MAX_FORMULAS_PER_REQUEST = 60;
export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const DEFAULT_SOLUTIONS_DELAY_MIN = 30;

const MAX_DURATION_MIN = 360;
const MAX_SOLUTIONS_DELAY_MIN = 7 * 24 * 60;

export const QUESTION_DEFAULTS = {
  type: 'mcq',
  text: '',
  imageUrl: null,
  options: [],
  allowMultiple: false,
  correct: '',
  marks: 4,
  negative: 1,
  marksPerCorrectOption: null,
  section: '',
  topic: '',
  solution: '',
};

export function joinOptionIndexes(optionIndexes) {
  return [...new Set(optionIndexes)].sort((first, second) => first - second).join(',');
}

function isOptionKey(question) {
  const { correct } = question;
  return correct === joinOptionIndexes(parseOptionIndexes(correct)) && isValidKey(question, correct);
}

function arePartialMarksBelowFull({ correct, marks, marksPerCorrectOption }) {
  return marksPerCorrectOption === null || marksPerCorrectOption * (correct.split(',').length - 1) < marks;
}

function createMarksSchema(minimumMarks) {
  return v.pipe(
    v.number(),
    v.minValue(minimumMarks),
    v.maxValue(100),
    v.check((marks) => Number(marks.toFixed(2)) === marks, 'authoring.validation.twoDecimals'),
  );
}

export const marksSchema = createMarksSchema(0.01);
export const negativeSchema = createMarksSchema(0);
export const groupNameSchema = createTextSchema(60, 0);
export const testTitleSchema = createTextSchema(80, 2);
const filePathSchema = createTextSchema(500);

function createQuestionSchema({ isTextRequired }) {
  return v.pipe(
    v.object({
      id: v.pipe(idSchema, v.maxLength(40)),
      type: v.picklist(['mcq', 'numeric']),
      text: createTextSchema(MAX_QUESTION_TEXT_LENGTH, 0),
      imageUrl: v.nullable(filePathSchema),
      options: v.pipe(
        v.array(createTextSchema(1000, isTextRequired ? 1 : 0)),
        v.maxLength(MAX_OPTION_COUNT, 'validation.tooMany'),
      ),
      allowMultiple: v.boolean(),
      correct: createTextSchema(40, 0),
      marks: marksSchema,
      negative: negativeSchema,
      marksPerCorrectOption: v.nullable(marksSchema),
      section: groupNameSchema,
      topic: groupNameSchema,
      solution: createTextSchema(MAX_QUESTION_TEXT_LENGTH, 0),
    }),
    v.forward(
      v.check(({ text, imageUrl }) => !isTextRequired || Boolean(text || imageUrl), 'authoring.validation.text'),
      ['text'],
    ),
    v.forward(
      v.check((question) => question.type !== 'mcq' || isOptionKey(question), 'authoring.validation.optionKey'),
      ['correct'],
    ),
    v.forward(
      v.check(
        ({ type, correct }) => type !== 'numeric' || parseNumericRange(correct) !== null,
        'authoring.validation.numericKey',
      ),
      ['correct'],
    ),
    v.forward(
      v.check(
        ({ type, options }) => (type === 'mcq' ? options.length >= MIN_OPTION_COUNT : options.length === 0),
        'authoring.validation.optionCount',
      ),
      ['correct'],
    ),
    v.forward(v.check(arePartialMarksBelowFull, 'authoring.validation.partialMarks'), ['marksPerCorrectOption']),
  );
}

/** The question schema of each test mode. In 'paper' mode, the question and option texts are in the PDF. */
export const QUESTION_SCHEMAS = {
  questions: createQuestionSchema({ isTextRequired: true }),
  paper: createQuestionSchema({ isTextRequired: false }),
};

function createContentSchema(mode, paperPathSchema) {
  return v.object({
    batchId: idSchema,
    mode: v.literal(mode),
    paperPath: paperPathSchema,
    questions: v.pipe(
      v.array(QUESTION_SCHEMAS[mode]),
      v.minLength(1),
      v.maxLength(MAX_QUESTION_COUNT),
      v.check((questions) => new Set(questions.map(({ id }) => id)).size === questions.length, 'unique question ids'),
    ),
  });
}

export const testContentSchema = v.variant('mode', [
  createContentSchema('questions', v.null()),
  createContentSchema('paper', filePathSchema),
]);

export const testScheduleSchema = v.pipe(
  v.object({
    testId: idSchema,
    title: testTitleSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    durationMin: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_DURATION_MIN)),
    solutionsDelayMin: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_SOLUTIONS_DELAY_MIN)),
  }),
  v.forward(
    v.check(
      ({ startAt, endAt, durationMin }) => endAt - startAt >= durationMin * MINUTE_MS,
      'authoring.validation.window',
    ),
    ['endAt'],
  ),
);

export const copyTestFilesSchema = v.object({
  sourceTestId: idSchema,
  targetTestId: idSchema,
  paths: v.pipe(v.array(filePathSchema), v.maxLength(MAX_QUESTION_COUNT + 1)),
});

export function getTotalMarks(questions) {
  return sumMarks(questions.map(({ marks }) => marks || 0));
}

/** Returns the texts that a student sees during an attempt. */
export function listQuestionTexts({ text, options }) {
  return [text, ...options];
}

export function listTestFilePaths({ paperPath, questions }) {
  return [...new Set([paperPath, ...questions.map(({ imageUrl }) => imageUrl)].filter(Boolean))];
}
