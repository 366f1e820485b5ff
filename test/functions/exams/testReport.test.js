import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankDueTests } from '../../../functions/features/exams/rankTests.js';
import {
  correctAnswerKey,
  exportTestReport,
  includeLateAttempt,
} from '../../../functions/features/exams/testReport.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import {
  addStartedStudent,
  addSubmittedStudent,
  createTestFixture,
  END_MINUTE,
  getAttempt,
  getTime,
  RELEASE_MINUTE,
  submitAnswers,
} from './fixtures.js';

const KEY_C = { questionId: 'q1', correct: '2', isBonus: false };

function callAsTeacher(handler, fixture, input, minute = RELEASE_MINUTE + 60) {
  return handler(createContext({ caller: fixture.teacher, now: getTime(minute) }), {
    testId: fixture.test.id,
    ...input,
  });
}

/** The key of q1 is B. One student chose B and another chose C. */
async function createRankedFixture() {
  const fixture = await createTestFixture();
  const chooserOfB = await addSubmittedStudent(fixture, { q1: '1' }, { name: 'Bela Das' });
  const chooserOfC = await addSubmittedStudent(fixture, { q1: '2' }, { name: '=1+1' });
  await rankDueTests(createContext({ now: getTime(RELEASE_MINUTE) }));
  return { ...fixture, chooserOfB, chooserOfC };
}

async function getScoreAndRank(fixture) {
  const { score, rank } = await getAttempt(fixture);
  return { score, rank };
}

test('recomputes scores and ranks when the key changes from B to C', async () => {
  const fixture = await createRankedFixture();

  await callAsTeacher(correctAnswerKey, fixture, KEY_C);

  assert.deepEqual(await getScoreAndRank(fixture.chooserOfC), { score: 4, rank: 1 });
  assert.deepEqual(await getScoreAndRank(fixture.chooserOfB), { score: -1, rank: 2 });
});

test('recomputes a score when the key changes before the solutions are released', async () => {
  const chooserOfC = await addSubmittedStudent(await createTestFixture(), { q1: '2' });

  await callAsTeacher(correctAnswerKey, chooserOfC, KEY_C, END_MINUTE);

  assert.deepEqual(await getScoreAndRank(chooserOfC), { score: 4, rank: 1 });
});

test('recomputes both leaderboards when the key changes', async () => {
  const fixture = await createRankedFixture();

  await callAsTeacher(correctAnswerKey, fixture, KEY_C);

  const expectedId = fixture.chooserOfC.student.rankingId;
  assert.equal((await getDocument(db, 'testResults', fixture.test.id)).topEntries[0].rankingId, expectedId);
  assert.equal((await getDocument(db, 'leaderboards', fixture.batch.id)).topEntries[0].rankingId, expectedId);
});

test('raises keyVersion once for a repeated correction', async () => {
  const fixture = await createRankedFixture();

  await callAsTeacher(correctAnswerKey, fixture, KEY_C);
  await callAsTeacher(correctAnswerKey, fixture, KEY_C);

  assert.equal((await getDocument(db, 'testResults', fixture.test.id)).keyVersion, 2);
});

test('gives everyone the marks of a bonus question', async () => {
  const fixture = await createRankedFixture();

  await callAsTeacher(correctAnswerKey, fixture, { questionId: 'q1', correct: '1', isBonus: true });

  assert.deepEqual(await getScoreAndRank(fixture.chooserOfC), { score: 4, rank: 1 });
  assert.deepEqual(await getScoreAndRank(fixture.chooserOfB), { score: 4, rank: 1 });
});

for (const correct of ['', '4', '0,1', 'B', '-1']) {
  test(`refuses the key "${correct}" for a single-choice question with four options`, async () => {
    const correctionPromise = callAsTeacher(correctAnswerKey, await createTestFixture(), { ...KEY_C, correct });

    await assertRejectsWithReason(correctionPromise, 'invalid-answer-key');
  });
}

test('refuses a key correction while the test is open', async () => {
  await assertRejectsWithReason(
    callAsTeacher(correctAnswerKey, await createTestFixture(), KEY_C, 10),
    'test-still-open',
  );
});

test('ranks a late submission that the teacher includes', async () => {
  const fixture = await createRankedFixture();
  const late = await addStartedStudent(fixture);
  await submitAnswers(late, { q1: '1', q2: '1' }, { receivedMinute: RELEASE_MINUTE + 5 });

  await callAsTeacher(includeLateAttempt, fixture, { studentId: late.student.id });

  assert.deepEqual(await getScoreAndRank(late), { score: 8, rank: 1 });
  assert.deepEqual(await getScoreAndRank(fixture.chooserOfB), { score: 4, rank: 2 });
});

test('exports attempts by score, then absent students, with names as text', async () => {
  const fixture = await createRankedFixture();

  const { csv } = await callAsTeacher(exportTestReport, fixture);

  assert.deepEqual(csv.split('\r\n'), [
    '\ufeffStudent,Status,Rank,Percentile,Score,Correct,Partly correct,Wrong,Skipped,Q1,Q2,Q3',
    'Bela Das,Submitted,1,100,4,1,0,0,2,4,0,0',
    `"'=1+1",Submitted,2,0,-1,0,0,1,2,-1,0,0`,
    `${fixture.student.name},Not attempted,,,,,,,,,,`,
  ]);
});

for (const handler of [correctAnswerKey, includeLateAttempt, exportTestReport]) {
  for (const role of ['student', 'teacher']) {
    test(`${handler.name} refuses a ${role} who does not teach the batch`, async () => {
      const fixture = await createTestFixture();
      const caller = role === 'student' ? fixture.student : await createUser(db, role);

      const callPromise = callAsTeacher(
        handler,
        { ...fixture, teacher: caller },
        { ...KEY_C, studentId: fixture.student.id },
      );

      await assertRejectsWithReason(callPromise, 'permission-denied');
    });
  }
}
