import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { scoreAttempt, scoreQuestion, sumMarks } from '../../functions/domain/scoring.js';
import { applyKeypadKey, toggleOption } from '../../src/features/exams/answerInput.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const SINGLE = { type: 'mcq', correct: '1', marks: 4, negative: 1 };
const MULTIPLE = { type: 'mcq', correct: '0,1,3', allowMultiple: true, marks: 4, negative: 2 };

function buildNumeric(correct) {
  return { type: 'numeric', correct, marks: 4, negative: 1 };
}

const CASES = [
  [SINGLE, '1', 'correct', 4],
  [SINGLE, '0', 'wrong', -1],
  [SINGLE, '0,1', 'wrong', -1],
  [SINGLE, undefined, 'skipped', 0],
  [{ ...SINGLE, negative: 0 }, '2', 'wrong', 0],
  [{ ...SINGLE, isBonus: true }, '', 'correct', 4],
  [MULTIPLE, '3,0,1', 'correct', 4],
  [MULTIPLE, '0,1', 'partial', 0],
  [MULTIPLE, '0,1,2,3', 'wrong', -2],
  [{ ...MULTIPLE, marksPerCorrectOption: 1 }, '0,3', 'partial', 2],
  [{ ...MULTIPLE, marksPerCorrectOption: 1 }, '0,0,0', 'partial', 1],
  [{ ...MULTIPLE, marksPerCorrectOption: 1 }, '0,2', 'wrong', -2],
  [{ ...MULTIPLE, marksPerCorrectOption: 3 }, '1,3', 'partial', 4],
  [buildNumeric('0.5'), '.5', 'correct', 4],
  [buildNumeric('0.5'), '0.50', 'correct', 4],
  [buildNumeric('0'), '', 'skipped', 0],
  [buildNumeric('0'), '-.', 'skipped', 0],
  [buildNumeric('0'), '-0', 'correct', 4],
  [buildNumeric('42'), '42.', 'correct', 4],
  [buildNumeric('16'), '0x10', 'wrong', -1],
  [buildNumeric('-2.5'), '2.5', 'wrong', -1],
  [buildNumeric('2.4..2.6'), '2.4', 'correct', 4],
  [buildNumeric('2.4..2.6'), '2.60', 'correct', 4],
  [buildNumeric('2.4..2.6'), '2.601', 'wrong', -1],
  [buildNumeric('-3..-2'), '-2.5', 'correct', 4],
];

for (const [question, answer, outcome, score] of CASES) {
  test(`scores "${answer}" against the ${question.type} key "${question.correct}" as ${outcome}, ${score}`, () => {
    assert.deepEqual(scoreQuestion(question, answer), { outcome, score });
  });
}

test('the keypad enters a negative decimal', () => {
  assert.equal(['sign', '2', '.', '5'].reduce(applyKeypadKey, ''), '-2.5');
});

test('options chosen in any order give the same answer', () => {
  assert.equal(
    [3, 2, 0, 2, 1].reduce((answer, optionIndex) => toggleOption(MULTIPLE, answer, optionIndex), ''),
    '0,1,3',
  );
});

test('every keypad sequence gives the prefix of a short decimal', () => {
  const keysArbitrary = fc.array(fc.constantFrom(...'0123456789.', 'sign', 'backspace'), {
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(keysArbitrary, (keys) => assert.match(keys.reduce(applyKeypadKey, ''), /^(?=.{0,14}$)-?\d*\.?\d*$/)),
    PROPERTY_OPTIONS,
  );
});

const rowsArbitrary = fc.array(
  fc.record({
    marksHundredths: fc.integer({ min: 1, max: 1000 }),
    negativeHundredths: fc.integer({ min: 0, max: 400 }),
    section: fc.constantFrom('', 'Physics', 'Maths'),
    answer: fc.constantFrom('1', '0', ''),
  }),
  { maxLength: 300, size: 'max' },
);

function scoreRows(rows) {
  const questions = rows.map(({ marksHundredths, negativeHundredths, section }, id) => ({
    ...SINGLE,
    id,
    section,
    marks: marksHundredths / 100,
    negative: negativeHundredths / 100,
  }));
  return scoreAttempt(questions, { ...rows.map(({ answer }) => answer) });
}

function assertForAllRows(assertRows) {
  fc.assert(fc.property(rowsArbitrary, assertRows), PROPERTY_OPTIONS);
}

test('the score is exactly the marks of right answers minus the negative marks of wrong ones', () => {
  assertForAllRows((rows) => {
    const sumField = (answer, field) =>
      rows.filter((row) => row.answer === answer).reduce((total, row) => total + row[field], 0);
    assert.equal(scoreRows(rows).score, (sumField('1', 'marksHundredths') - sumField('0', 'negativeHundredths')) / 100);
  });
});

test('the order of questions does not affect the score', () => {
  assertForAllRows((rows) => assert.equal(scoreRows(rows.toReversed()).score, scoreRows(rows).score));
});

test('section scores add up to the total', () => {
  assertForAllRows((rows) => {
    const { score, sections } = scoreRows(rows);
    assert.equal(sumMarks(sections.map((section) => section.score)), score);
  });
});

test('every question is counted once', () => {
  assertForAllRows((rows) => {
    const { correctCount, partialCount, wrongCount, skippedCount } = scoreRows(rows);
    assert.equal(correctCount + partialCount + wrongCount + skippedCount, rows.length);
  });
});
