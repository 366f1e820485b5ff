import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankDueTests } from '../../../functions/features/exams/rankTests.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createAttemptDraft } from '../../support/examFactories.js';
import { createContext, db } from '../../support/functions.js';
import {
  addStartedStudent,
  addSubmittedStudent,
  createTestFixture,
  END_MINUTE,
  getAttempt,
  getTime,
  RELEASE_MINUTE,
  submitAnswers,
  TWO_RIGHT_ONE_WRONG,
} from './fixtures.js';

const ALL_RIGHT = { q1: '1', q2: '1', q3: '1' };

function runJobAtMinute(minute) {
  return rankDueTests(createContext({ now: getTime(minute) }));
}

async function getRanks(...fixtures) {
  return (await Promise.all(fixtures.map(getAttempt))).map(({ rank }) => rank);
}

async function createSubmittedFixture(testFields) {
  return addSubmittedStudent(await createTestFixture(testFields), TWO_RIGHT_ONE_WRONG, { name: 'Ananya Rao' });
}

test('ranks nothing before endAt', async () => {
  const fixture = await createSubmittedFixture();

  await runJobAtMinute(END_MINUTE - 1);

  assert.deepEqual(await getRanks(fixture), [null]);
});

test('gives equal scores the same rank and percentile', async () => {
  const first = await createSubmittedFixture();
  const fixtures = [first, await addSubmittedStudent(first, TWO_RIGHT_ONE_WRONG), await addSubmittedStudent(first, {})];

  await runJobAtMinute(END_MINUTE);

  const attempts = await Promise.all(fixtures.map(getAttempt));
  assert.deepEqual(
    attempts.map(({ rank, percentile }) => `${rank}:${percentile}`),
    ['1:50', '1:50', '3:0'],
  );
});

test('publishes short names and omits hidden ones', async () => {
  const fixture = await createSubmittedFixture();
  await addSubmittedStudent(fixture, ALL_RIGHT, { isNameHidden: true });

  await runJobAtMinute(END_MINUTE);

  const { topEntries } = await getDocument(db, 'testResults', fixture.test.id);
  assert.deepEqual(
    topEntries.map(({ displayName }) => displayName),
    [null, 'Ananya R.'],
  );
});

test('publishes the average, top score and histogram', async () => {
  const fixture = await createSubmittedFixture();
  await addSubmittedStudent(fixture, ALL_RIGHT);

  await runJobAtMinute(END_MINUTE);

  const { averageScore, topScore, histogram } = await getDocument(db, 'testResults', fixture.test.id);
  assert.deepEqual([averageScore, topScore, histogram], [9.5, 12, [0, 0, 0, 0, 0, 1, 0, 0, 0, 1]]);
});

test("stores each question's option split under the key", async () => {
  const fixture = await createSubmittedFixture();
  await addSubmittedStudent(fixture, ALL_RIGHT);
  await addSubmittedStudent(fixture, {});

  await runJobAtMinute(END_MINUTE);

  const { questions } = await getDocument(db, `answerKeys/${fixture.test.id}/statistics`, 'questions');
  assert.deepEqual(questions.q3, {
    outcomeCounts: { correct: 1, partial: 0, wrong: 1, skipped: 1 },
    optionCounts: { 0: 1, 1: 1 },
  });
});

test('withholds section totals until the solutions are out', async () => {
  const fixture = await createSubmittedFixture();

  await runJobAtMinute(END_MINUTE);
  assert.equal((await getAttempt(fixture)).sections, null);

  await runJobAtMinute(RELEASE_MINUTE);
  assert.deepEqual((await getAttempt(fixture)).sections, [{ name: '', score: 7, maxScore: 12 }]);
});

test('does no further work for a finished test', async () => {
  const fixture = await createSubmittedFixture();
  await runJobAtMinute(RELEASE_MINUTE);

  await runJobAtMinute(RELEASE_MINUTE + 1);

  assert.deepEqual((await getDocument(db, 'tests', fixture.test.id)).rankedAt, getTime(RELEASE_MINUTE));
});

test('finishes a test that nobody took', async () => {
  const fixture = await createTestFixture();

  await runJobAtMinute(RELEASE_MINUTE);

  assert.equal((await getDocument(db, 'tests', fixture.test.id)).rankDueAt, null);
});

test('submits an abandoned attempt from its draft when the solutions are released', async () => {
  const fixture = await addStartedStudent(await createTestFixture());
  await createAttemptDraft(db, { ...fixture, answers: TWO_RIGHT_ONE_WRONG });

  await runJobAtMinute(END_MINUTE);
  assert.equal((await getAttempt(fixture)).submittedAt, null);

  await runJobAtMinute(RELEASE_MINUTE);
  const { score, rank, submittedAt } = await getAttempt(fixture);
  assert.deepEqual({ score, rank, submittedAt }, { score: 7, rank: 1, submittedAt: getTime(30) });
});

test('ignores draft values that are not text', async () => {
  const fixture = await addStartedStudent(await createTestFixture());
  await createAttemptDraft(db, { ...fixture, answers: { q1: '1', q2: 1, q3: null } });

  await runJobAtMinute(RELEASE_MINUTE);

  assert.equal((await getAttempt(fixture)).score, 4);
});

test('lets a queued submission replace the score taken from the draft', async () => {
  const fixture = await addStartedStudent(await createTestFixture());
  await runJobAtMinute(RELEASE_MINUTE);

  await submitAnswers(fixture, ALL_RIGHT, { receivedMinute: RELEASE_MINUTE + 5 });
  await runJobAtMinute(RELEASE_MINUTE + 6);

  const { score, rank, isAwaitingTeacher } = await getAttempt(fixture);
  assert.deepEqual({ score, rank, isAwaitingTeacher }, { score: 12, rank: null, isAwaitingTeacher: true });
  assert.equal((await getDocument(db, 'testResults', fixture.test.id)).participantCount, 0);
});

test('ranks again after a queued submission arrives in time', async () => {
  const early = await createSubmittedFixture({ endAt: getTime(30) });
  const queued = await addStartedStudent(early);
  await runJobAtMinute(30);

  await submitAnswers(queued, ALL_RIGHT, { receivedMinute: 35 });
  await runJobAtMinute(36);

  assert.deepEqual(await getRanks(queued, early), [1, 2]);
});

test('reaches the right ranks after overlapping runs', async () => {
  const second = await createSubmittedFixture();
  const first = await addSubmittedStudent(second, ALL_RIGHT);

  await Promise.all([runJobAtMinute(END_MINUTE), runJobAtMinute(END_MINUTE)]);
  await runJobAtMinute(END_MINUTE + 1);

  assert.deepEqual(await getRanks(first, second), [1, 2]);
  assert.deepEqual((await getDocument(db, 'tests', first.test.id)).rankDueAt, getTime(RELEASE_MINUTE));
});

test('ranks the other tests when one has lost its key', async () => {
  const broken = await createTestFixture({ endAt: getTime(60) });
  await db.doc(`answerKeys/${broken.test.id}`).delete();
  const fixture = await createSubmittedFixture();

  await runJobAtMinute(END_MINUTE);

  assert.deepEqual(await getRanks(fixture), [1]);
});
