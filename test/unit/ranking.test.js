import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumValues } from '../../functions/domain/arrays.js';
import { getLeaderboardName } from '../../functions/domain/leaderboardName.js';
import { buildHistogram, rankScores } from '../../functions/domain/ranking.js';
import { scoreAttempt } from '../../functions/domain/scoring.js';

const PROPERTY_OPTIONS = { seed: 20270109, numRuns: 300 };
const scoresArbitrary = fc.array(
  fc.integer({ min: -20, max: 80 }).map((quarters) => quarters / 4),
  { minLength: 2, maxLength: 100, size: 'max' },
);

function getRanks(scores) {
  return rankScores(scores).map(({ rank }) => rank);
}

test('ranks 10, 10, 0, −1 as 1, 1, 3, 4', () => {
  assert.deepEqual(getRanks([10, 10, 0, -1]), [1, 1, 3, 4]);
});

test('gives a single score the percentile 100', () => {
  assert.deepEqual(rankScores([-3]), [{ rank: 1, percentile: 100 }]);
});

test('returns no rankings for no scores', () => {
  assert.deepEqual(rankScores([]), []);
});

test('gives equal totals from 1 and −0.33 in different orders the same rank', () => {
  const questions = [0, 1, 2, 3, 4, 5].map((id) => ({ id, type: 'mcq', correct: '1', marks: 1, negative: 0.33 }));
  const scores = ['111000', '000111', '010101'].map((answers) => scoreAttempt(questions, { ...answers }).score);

  assert.deepEqual(getRanks(scores), [1, 1, 1]);
});

test('agrees with the definitions of rank and percentile', () => {
  fc.assert(
    fc.property(scoresArbitrary, (scores) => {
      const expected = scores.map((score) => ({
        rank: 1 + scores.filter((otherScore) => otherScore > score).length,
        percentile: (100 * scores.filter((otherScore) => otherScore < score).length) / (scores.length - 1),
      }));
      assert.deepEqual(rankScores(Object.freeze(scores)), expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the histogram counts every score once, including negative and full scores', () => {
  fc.assert(
    fc.property(scoresArbitrary, (scores) => assert.equal(sumValues(buildHistogram(scores, 20)), scores.length)),
    PROPERTY_OPTIONS,
  );
});

for (const [user, expected] of [
  [{ name: 'Ananya Devi Rao' }, 'Ananya R.'],
  [{ name: 'Om' }, 'Om'],
  [{ name: 'अनन्या राव' }, 'अनन्या र.'],
  [{ name: 'Ananya Rao', isNameHidden: true }, null],
  [null, null],
]) {
  test(`the leaderboard name of ${JSON.stringify(user)} is ${expected}`, () => {
    assert.equal(getLeaderboardName(user), expected);
  });
}
