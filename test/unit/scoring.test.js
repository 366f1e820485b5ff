import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { scoreAttempt, scoreQuestion, sumMarks } from '../../functions/domain/scoring.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const SINGLE_CHOICE = { type: 'mcq', correct: '1', marks: 4, negative: 1 };
const MULTIPLE_CHOICE = { type: 'mcq', correct: '0,1,3', allowMultiple: true, marks: 4, negative: 2 };

function buildNumericQuestion(correct) {
  return { type: 'numeric', correct, marks: 4, negative: 1 };
}

const CASES = [
  [SINGLE_CHOICE, '1', 'correct', 4],
  [SINGLE_CHOICE, '0', 'wrong', -1],
  [SINGLE_CHOICE, '0,1', 'wrong', -1],
  [SINGLE_CHOICE, undefined, 'skipped', 0],
  [{ ...SINGLE_CHOICE, negative: 0 }, '2', 'wrong', 0],
  [{ ...SINGLE_CHOICE, isBonus: true }, '', 'correct', 4],
  [MULTIPLE_CHOICE, '3,0,1', 'correct', 4],
  [MULTIPLE_CHOICE, '0,1', 'partial', 0],
  [MULTIPLE_CHOICE, '0,1,2,3', 'wrong', -2],
  [{ ...MULTIPLE_CHOICE, marksPerCorrectOption: 1 }, '0,3', 'partial', 2],
  [{ ...MULTIPLE_CHOICE, marksPerCorrectOption: 1 }, '0,0,0', 'partial', 1],
  [{ ...MULTIPLE_CHOICE, marksPerCorrectOption: 1 }, '0,2', 'wrong', -2],
  [{ ...MULTIPLE_CHOICE, marksPerCorrectOption: 3 }, '1,3', 'partial', 4],
  [buildNumericQuestion('0.5'), '.5', 'correct', 4],
  [buildNumericQuestion('0.5'), '0.50', 'correct', 4],
  [buildNumericQuestion('0'), '', 'skipped', 0],
  [buildNumericQuestion('0'), '-.', 'skipped', 0],
  [buildNumericQuestion('0'), '-0', 'correct', 4],
  [buildNumericQuestion('42'), '42.', 'correct', 4],
  [buildNumericQuestion('16'), '0x10', 'wrong', -1],
  [buildNumericQuestion('-2.5'), '2.5', 'wrong', -1],
  [buildNumericQuestion('2.4..2.6'), '2.4', 'correct', 4],
  [buildNumericQuestion('2.4..2.6'), '2.60', 'correct', 4],
  [buildNumericQuestion('2.4..2.6'), '2.601', 'wrong', -1],
  [buildNumericQuestion('-3..-2'), '-2.5', 'correct', 4],
];

for (const [question, answer, outcome, score] of CASES) {
  test(`scores "${answer}" against the ${question.type} key "${question.correct}" as ${outcome}, ${score}`, () => {
    assert.deepEqual(scoreQuestion(question, answer), { outcome, score });
  });
}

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
    ...SINGLE_CHOICE,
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
