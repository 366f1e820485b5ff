import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../functions/domain/durations.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { listResults } from '../../../functions/domain/performance.js';
import { writeTestPaper } from '../../../functions/features/exams/authoring/testPaper.js';
import { rankTest } from '../../../functions/features/exams/rankTests.js';
import { correctAnswerKey } from '../../../functions/features/exams/testReport.js';
import { propagateLeaderboardName } from '../../../functions/features/performance/leaderboards.js';
import { getReviewQuestions } from '../../../functions/features/performance/reviewQuestions.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { buildQuestions, createSubmittedAttempt } from '../../support/examFactories.js';
import {
  createBatchWithMembers,
  createDocument,
  createEnrolledStudent,
  generateTestId,
} from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';

const ONE_RIGHT_ONE_WRONG = { q1: '1', q2: '2' };
const ALL_RIGHT = { q1: '1', q2: '1', q3: '1' };

/** Writes and ranks a test that ended yesterday. Each of `attempts` is `{ student, answers, ...attemptFields }`. */
async function createRankedTest(batch, attempts, { areSolutionsReleased = true } = {}) {
  const endAt = new Date(Date.now() - DAY_MS);
  const questions = buildQuestions(3).map((question) => ({ ...question, solution: `See $${question.id}$` }));
  const fields = {
    id: generateTestId(),
    batchId: batch.id,
    title: 'Weekly Test',
    startAt: new Date(endAt - DAY_MS),
    endAt,
    durationMin: 30,
  };
  const storedTest = await writeTestPaper(createContext(), { test: fields, questions });

  await Promise.all(
    attempts.map((attempt) => createSubmittedAttempt(db, { test: { ...storedTest, questions }, ...attempt })),
  );
  await rankTest(createContext({ now: areSolutionsReleased ? new Date() : endAt }), storedTest.id);
  return storedTest;
}

async function createFixture(options) {
  const members = await createBatchWithMembers(db);
  const { id: testId } = await createRankedTest(
    members.batch,
    [{ student: members.student, answers: ONE_RIGHT_ONE_WRONG }],
    options,
  );
  return { ...members, testId };
}

function getSummary({ batch, student }) {
  return getDocument(db, 'studentSummaries', joinIds(batch.id, student.id));
}

function getReviewCards({ student, testId }) {
  return getDocument(db, `users/${student.id}/reviewCards`, testId);
}

async function updateUserAndGetNames({ batch, student, testId }, changes) {
  const before = await getDocument(db, 'users', student.id);
  await db.doc(`users/${student.id}`).update(changes);
  await propagateLeaderboardName(createContext(), { before, after: { ...before, ...changes } });

  const rankings = await Promise.all([
    getDocument(db, 'testResults', testId),
    getDocument(db, 'leaderboards', batch.id),
  ]);
  return rankings.map(({ topEntries }) => topEntries[0].displayName);
}

test('records the score, rank, batch average and topic counts', async () => {
  const { batch, student } = await createBatchWithMembers(db);
  const attempts = [
    { student, answers: ONE_RIGHT_ONE_WRONG },
    { student: await createEnrolledStudent(db, batch), answers: ALL_RIGHT },
  ];

  const { id, endAt } = await createRankedTest(batch, attempts);

  assert.deepEqual((await getSummary({ batch, student })).results[id], {
    title: 'Weekly Test',
    endAt,
    score: 3,
    maxScore: 12,
    averageScore: 7.5,
    rank: 2,
    participantCount: 2,
    topics: [{ name: 'Planets', correctCount: 1, questionCount: 3 }],
  });
});

test('reveals no topic counts or cards before the solutions', async () => {
  const fixture = await createFixture({ areSolutionsReleased: false });

  assert.deepEqual((await getSummary(fixture)).results[fixture.testId].topics, []);
  assert.equal(await getReviewCards(fixture), null);
});

test('a repeated update changes nothing and keeps the fields of other writers', async () => {
  const fixture = await createFixture();
  await db.doc(`studentSummaries/${joinIds(fixture.batch.id, fixture.student.id)}`).update({ heldClassCount: 9 });
  const expectedSummary = await getSummary(fixture);

  await rankTest(createContext(), fixture.testId);

  assert.deepEqual(await getSummary(fixture), expectedSummary);
});

test('equal totals over several tests share an overall rank', async () => {
  const { batch, student } = await createBatchWithMembers(db);
  const [second, third] = await Promise.all([createEnrolledStudent(db, batch), createEnrolledStudent(db, batch)]);

  await createRankedTest(batch, [
    { student, answers: ALL_RIGHT },
    { student: second, answers: ONE_RIGHT_ONE_WRONG },
  ]);
  await createRankedTest(batch, [
    { student, answers: ONE_RIGHT_ONE_WRONG },
    { student: second, answers: ALL_RIGHT },
    { student: third, answers: ALL_RIGHT },
  ]);

  const { topEntries } = await getDocument(db, 'leaderboards', batch.id);
  assert.deepEqual(
    topEntries.map(({ rank, score }) => `${rank}: ${score}`),
    ['1: 15', '1: 15', '3: 12'],
  );
  assert.equal((await getSummary({ batch, student: third })).overallRank, 3);
});

test('an unranked late attempt does not count overall', async () => {
  const fixture = await createFixture();
  const classmate = await createEnrolledStudent(db, fixture.batch);

  await createRankedTest(fixture.batch, [
    { student: fixture.student, answers: ALL_RIGHT, isRanked: false },
    { student: classmate, answers: {} },
  ]);

  assert.equal((await getSummary(fixture)).overallScore, 3);
});

test('keeps the latest 50 results, and the topics of the latest 10', async () => {
  const { batch, student } = await createBatchWithMembers(db);
  const oldResults = Array.from({ length: 50 }, (_, index) => [
    `old${index}`,
    { endAt: new Date(index), topics: [{ name: 'Old' }] },
  ]);
  await createDocument(db, 'studentSummaries', {
    id: joinIds(batch.id, student.id),
    results: Object.fromEntries(oldResults),
  });

  await createRankedTest(batch, [{ student, answers: ALL_RIGHT }]);

  const results = listResults(await getSummary({ batch, student }));
  assert.deepEqual(
    [results.length, results[0].testId, results.findIndex(({ topics }) => topics.length > 0)],
    [50, 'old1', 40],
  );
});

test('creates a card for each wrong or skipped question', async () => {
  const { questions } = await getReviewCards(await createFixture());

  assert.deepEqual(questions, [
    { id: 'q2', topic: 'Planets', outcome: 'wrong' },
    { id: 'q3', topic: 'Planets', outcome: 'skipped' },
  ]);
});

test('a corrected key removes its card and keeps the other schedules', async () => {
  const fixture = await createFixture();
  const { student, teacher, testId } = fixture;
  await db.doc(`users/${student.id}/reviewCards/${testId}`).update({ schedules: { q3: { reviewCount: 2 } } });

  await correctAnswerKey(createContext({ caller: teacher }), {
    testId,
    questionId: 'q2',
    correct: '2',
    isBonus: false,
  });

  const { questions, schedules } = await getReviewCards(fixture);
  assert.deepEqual([questions.map(({ id }) => id), schedules], [['q3'], { q3: { reviewCount: 2 } }]);
});

test('returns a review question with its key and only its own formulas', async () => {
  const { student, testId } = await createFixture();

  const { questions } = await getReviewQuestions(createContext({ caller: student }), { testId, questionIds: ['q2'] });

  assert.deepEqual(
    questions.map(({ questionNumber, correct, formulas }) => [
      questionNumber,
      correct,
      formulas.map(({ latex }) => latex),
    ]),
    [[2, '1', ['q2']]],
  );
});

test('refuses review questions before the solutions', async () => {
  const { student, testId } = await createFixture({ areSolutionsReleased: false });

  await assertRejectsWithReason(
    getReviewQuestions(createContext({ caller: student }), { testId, questionIds: ['q2'] }),
    'permission-denied',
  );
});

test('refuses review questions to a suspended student', async () => {
  const { batch, student, testId } = await createFixture();
  await db.doc(`enrolments/${joinIds(batch.id, student.id)}`).update({ status: 'suspended' });

  await assertRejectsWithReason(
    getReviewQuestions(createContext({ caller: student }), { testId, questionIds: ['q2'] }),
    'not-enrolled',
  );
});

for (const [changes, expectedName] of [
  [{ name: 'Meera Nair' }, 'Meera N.'],
  [{ isNameHidden: true }, null],
  [{ deletionRequestedAt: new Date() }, null],
]) {
  test(`a change of ${Object.keys(changes)} rewrites the name in both rankings`, async () => {
    assert.deepEqual(await updateUserAndGetNames(await createFixture(), changes), [expectedName, expectedName]);
  });
}

test('neither ranking contains the user id, which would identify a hidden name', async () => {
  const { batch, student, testId } = await createFixture();

  const rankings = [await getDocument(db, 'testResults', testId), await getDocument(db, 'leaderboards', batch.id)];

  for (const ranking of rankings) {
    assert.equal(ranking.topEntries[0].rankingId, student.rankingId);
    assert.doesNotMatch(JSON.stringify(ranking), new RegExp(student.id));
  }
});

test('restoring an account restores its name', async () => {
  const fixture = await createFixture();
  await updateUserAndGetNames(fixture, { name: 'Meera Nair', deletionRequestedAt: new Date() });

  assert.deepEqual(await updateUserAndGetNames(fixture, { deletionRequestedAt: null }), ['Meera N.', 'Meera N.']);
});
