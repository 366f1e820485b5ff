import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';
import { MAX_IMPORT_BYTES, QUESTION_SCHEMAS } from '../../functions/domain/testAuthoring.js';
import { parseQuestionFile, parseQuestionText } from '../../functions/parsers/questions.js';

const RUN_OPTIONS = { seed: 20270109, numRuns: 300 };
const CATALOGUE = JSON.parse(readFileSync('src/locales/en/authoring.json', 'utf8'));

const phraseArbitrary = fc
  .array(fc.constantFrom('mass', 'of', '2.5', 'kg,', 'बल', '$x^2$', '$f (a) = 1$', '"rest"', 'A.C.', '10%'), {
    minLength: 1,
    maxLength: 6,
  })
  .map((words) => `the ${words.join(' ')}`);
const questionArbitrary = fc.oneof(
  fc.record({
    text: phraseArbitrary,
    options: fc.array(phraseArbitrary, { minLength: 4, maxLength: 4 }),
    correct: fc.subarray([0, 1, 2, 3], { minLength: 1 }).map(String),
  }),
  fc.record({
    text: phraseArbitrary,
    options: fc.constant([]),
    correct: fc.integer({ min: -9999, max: 9999 }).map((value) => String(value / 100)),
  }),
);
const questionsArbitrary = fc.array(questionArbitrary, { minLength: 1, maxLength: 8 });
const styleArbitrary = fc.record({
  numberFormat: fc.constantFrom('#.', '#)', 'Q#.', 'Q.#', 'Question #:'),
  optionFormat: fc.constantFrom('(#)', '#)', '#.', '[#]'),
  labels: fc.constantFrom('abcd', 'ABCD', '1234'),
  optionSeparator: fc.constantFrom('\n', ' ', '\t'),
  lineEnd: fc.constantFrom('\n', '\r\n', '\n\n'),
  hasKeyAtEnd: fc.boolean(),
});
const noiseArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(
        '\n',
        '\n1. ',
        '\nQ2) ',
        '\n(a) ',
        ' (b) ',
        '\nAns: ',
        'b',
        '7',
        '\nSol: ',
        '\nAnswer key\n',
        '$',
        '\nPhysics\n',
        '\nMarks: ',
      ),
      fc.string({ unit: 'grapheme', maxLength: 4 }),
    ),
    { maxLength: 60, size: 'max' },
  )
  .map((tokens) => tokens.join(''));

function formatKey({ options, correct }, labels) {
  return options.length > 0 ? correct.replace(/\d/g, (optionIndex) => labels[optionIndex]) : correct;
}

function formatPaper(questions, { numberFormat, optionFormat, labels, optionSeparator, lineEnd, hasKeyAtEnd }) {
  const questionLines = questions.flatMap((question, questionIndex) => [
    `${numberFormat.replace('#', questionIndex + 1)} ${question.text}`,
    question.options
      .map((option, index) => `${optionFormat.replace('#', labels[index])} ${option}`)
      .join(optionSeparator),
    hasKeyAtEnd ? '' : `Ans: ${formatKey(question, labels)}`,
  ]);
  const keyItems = questions.map((question, questionIndex) => `${questionIndex + 1}. ${formatKey(question, labels)}`);
  return [...questionLines, ...(hasKeyAtEnd ? ['Answer Key', keyItems.join(optionSeparator)] : [])].join(lineEnd);
}

function pickContent({ text, options, correct }) {
  return { text, options, correct };
}

test('recovers the questions of a paper in any combination of styles', () => {
  fc.assert(
    fc.property(questionsArbitrary, styleArbitrary, (expectedQuestions, style) => {
      const { questions, errors } = parseQuestionText(formatPaper(expectedQuestions, style));

      assert.deepEqual([questions.map(pickContent), errors], [expectedQuestions.map(pickContent), []]);
    }),
    RUN_OPTIONS,
  );
});

test('recovers the questions of a CSV file with any delimiter and column order', async () => {
  const columnOrderArbitrary = fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 });

  await fc.assert(
    fc.asyncProperty(
      questionsArbitrary,
      fc.constantFrom(',', ';', '\t'),
      columnOrderArbitrary,
      async (expectedQuestions, delimiter, columnOrder) => {
        const rows = [
          ['Question', 'Answer', 'Option A', 'Option B', 'Option C', 'Option D'],
          ...expectedQuestions.map((question) => [question.text, formatKey(question, 'ABCD'), ...question.options]),
        ].map((cells) => columnOrder.map((columnIndex) => cells[columnIndex]));

        const { questions } = await parseQuestionFile({
          fileName: 'bank.csv',
          bytes: Buffer.from(Papa.unparse(rows, { delimiter })),
        });

        assert.deepEqual(questions.map(pickContent), expectedQuestions.map(pickContent));
      },
    ),
    RUN_OPTIONS,
  );
});

test('a line inserted anywhere appears in the result or causes an error', () => {
  fc.assert(
    fc.property(questionsArbitrary, styleArbitrary, fc.nat(), (questions, style, position) => {
      const lines = formatPaper(questions, style).split('\n');

      const result = parseQuestionText(lines.toSpliced(position % (lines.length + 1), 0, 'stray remark').join('\n'));

      assert.ok(result.errors.length > 0 || JSON.stringify(result).includes('stray remark'));
    }),
    RUN_OPTIONS,
  );
});

test('arbitrary text gives only publishable questions and translated errors', () => {
  fc.assert(
    fc.property(noiseArbitrary, (text) => {
      const { questions, errors } = parseQuestionText(text);

      assert.ok(questions.length + errors.length > 0);
      assert.ok(questions.every((question) => v.is(QUESTION_SCHEMAS.questions, question)));
      assert.ok(
        errors.every(
          ({ reason, lineNumber }) => (lineNumber ? CATALOGUE.authoring.importErrors : CATALOGUE.errors)[reason],
        ),
      );
    }),
    { ...RUN_OPTIONS, numRuns: 2000 },
  );
});

test('arbitrary bytes are refused under every file extension', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.uint8Array(),
      fc.constantFrom('a.csv', 'a.xlsx', 'a.txt', 'a.docx'),
      async (bytes, fileName) => {
        const { questions, errors } = await parseQuestionFile({ fileName, bytes });

        assert.deepEqual([questions, errors.length], [[], 1]);
      },
    ),
    RUN_OPTIONS,
  );
});

// With quadratic backtracking or scanning, any of these would run for minutes.
for (const [prefix, unit] of [
  ['1. ', '(a) '],
  ['1. ', '\\('],
  ['1. x\nAns: ', '1'],
  ['1. x\n(a) x (b) y\nAns: ', 'z,'],
  ['1. x\nMarks: ', '1'],
  ['1. x\nKey\n', '1. '],
  ['1. x\nKey\n1. ', '9'],
  ['*', 'x_'],
  ['Q', '.'],
  ['', ' '],
  ['', '\n'],
  ['', `Q1. ${'(a) '.repeat(2500)}\n`],
  ['', `Physics\n${'\\['.repeat(5000)}\n`],
]) {
  test(`reports 2 MB of ${JSON.stringify(prefix + unit.slice(0, 12))} in linear time`, () => {
    const text = `${prefix}${unit.repeat((MAX_IMPORT_BYTES - prefix.length - 1) / unit.length)}x`;

    assert.notDeepEqual(parseQuestionText(text).errors, []);
  });
}
