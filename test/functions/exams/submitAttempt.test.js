import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildQuestions, createAttemptDraft } from '../../support/examFactories.js';
import { createBatch, createEnrolment } from '../../support/factories.js';
import { assertRejectsWithReason, db } from '../../support/functions.js';
import {
  addStartedStudent,
  addSubmittedStudent,
  createTestFixture,
  getAttempt,
  getTime,
  RELEASE_MINUTE,
  submitAnswers,
  TWO_RIGHT_ONE_WRONG,
} from './fixtures.js';

async function createStartedFixture(testFields) {
  return addStartedStudent(await createTestFixture(testFields));
}

test('scores two right answers and one wrong answer as 7', async () => {
  const { score } = await submitAnswers(await createStartedFixture(), TWO_RIGHT_ONE_WRONG);

  assert.equal(score, 7);
});

test('returns the first result for a second submission with different answers', async () => {
  const fixture = await createStartedFixture();
  const firstResult = await submitAnswers(fixture, TWO_RIGHT_ONE_WRONG);

  const secondResult = await submitAnswers(fixture, { q1: '1', q2: '1', q3: '1' }, { submittedMinute: 25 });

  assert.deepEqual(secondResult, firstResult);
  assert.deepEqual((await getAttempt(fixture)).answers, TWO_RIGHT_ONE_WRONG);
});

test('keeps an answer that only the draft has when the phone sends changedAtMs', async () => {
  const fixture = await createStartedFixture();
  await createAttemptDraft(db, { ...fixture, answers: { q2: '1' } });

  await submitAnswers(fixture, { q1: '1' }, { changedAtMs: { q1: 1 } });

  assert.deepEqual((await getAttempt(fixture)).answers, { q1: '1', q2: '1' });
});

test('does not restore a draft answer that the student cleared later', async () => {
  const fixture = await createStartedFixture();
  const draft = await createAttemptDraft(db, { ...fixture, answers: { q1: '0' } });

  await submitAnswers(fixture, {}, { changedAtMs: { q1: draft.changedAtMs.q1 + 1 } });

  assert.deepEqual((await getAttempt(fixture)).answers, {});
});

test("keeps a phone's change with an earlier time than the answer that its storage refused before", async () => {
  const fixture = await createStartedFixture();
  const { phoneId } = await createAttemptDraft(db, { ...fixture, answers: { q1: '0' }, storedChangedAtMs: { q1: 0 } });

  await submitAnswers(fixture, { q1: '1' }, { phoneId, changedAtMs: { q1: 1 } });

  assert.deepEqual((await getAttempt(fixture)).answers, { q1: '1' });
});

test('returns the stored score to each of several concurrent submissions', async () => {
  const fixture = await createStartedFixture();

  const results = await Promise.all(['0', '1', '', '1', '2'].map((answer) => submitAnswers(fixture, { q1: answer })));

  assert.deepEqual(new Set(results.map(({ score }) => score)), new Set([(await getAttempt(fixture)).score]));
});

test('stores nothing that shows which answer was right', async () => {
  const questions = buildQuestions(2).map((question) => ({ ...question, section: question.id }));
  const fixture = await createTestFixture({ questions });

  const [firstAttempt, secondAttempt] = await Promise.all(
    [
      { q1: '1', q2: '0' },
      { q1: '0', q2: '1' },
    ].map(async (submittedAnswers) => {
      const { id, studentId, studentName, answers, ...fields } = await getAttempt(
        await addSubmittedStudent(fixture, submittedAnswers),
      );
      return fields;
    }),
  );

  assert.deepEqual(firstAttempt, secondAttempt);
});

test('scores with the current key after the key changes', async () => {
  const fixture = await addSubmittedStudent(await createTestFixture(), {});
  await db.doc(`answerKeys/${fixture.test.id}`).update({ questions: buildQuestions(3, { correct: '2' }) });

  const { score } = await submitAnswers(await addStartedStudent(fixture), { q1: '2' });

  assert.equal(score, 4);
});

test('drops blank answers and answers to unknown questions', async () => {
  const fixture = await createStartedFixture();

  await submitAnswers(fixture, { q1: '1', q2: ' ', q9: '1' });

  assert.deepEqual((await getAttempt(fixture)).answers, { q1: '1' });
});

test('keeps the original timestamp of a queued submission', async () => {
  const fixture = await createStartedFixture();

  await submitAnswers(fixture, TWO_RIGHT_ONE_WRONG, { submittedMinute: 30, receivedMinute: 5000 });

  const { submittedAt, receivedAt, score } = await getAttempt(fixture);
  assert.deepEqual(
    { submittedAt, receivedAt, score },
    { submittedAt: getTime(30), receivedAt: getTime(5000), score: 7 },
  );
});

test('ranks a submission that arrives 10 minutes after its deadline', async () => {
  const fixture = await createStartedFixture();

  await submitAnswers(fixture, TWO_RIGHT_ONE_WRONG, { receivedMinute: 40 });

  assert.equal((await getAttempt(fixture)).isRanked, true);
});

test('holds a later submission for the teacher, with its changes from the draft', async () => {
  const fixture = await createStartedFixture();
  await createAttemptDraft(db, { ...fixture, answers: { q1: '1', q2: '3', q3: '0' } });

  await submitAnswers(fixture, TWO_RIGHT_ONE_WRONG, { receivedMinute: 41 });

  const { isRanked, isAwaitingTeacher, changedAnswers } = await getAttempt(fixture);
  assert.deepEqual([isRanked, isAwaitingTeacher], [false, true]);
  assert.deepEqual(changedAnswers, [{ questionNumber: 2, type: 'mcq', draftAnswer: '3', answer: '1' }]);
});

test('holds a submission that arrives within 10 minutes but after the solutions', async () => {
  const fixture = await createStartedFixture({ endAt: getTime(30), solutionsReleaseAt: getTime(30) });

  await submitAnswers(fixture, TWO_RIGHT_ONE_WRONG, { receivedMinute: 31 });

  assert.equal((await getAttempt(fixture)).isRanked, false);
});

test('ranks a very late submission whose answers equal the draft', async () => {
  const fixture = await createStartedFixture();
  await createAttemptDraft(db, { ...fixture, answers: { q1: '1', q2: '' } });

  await submitAnswers(fixture, { q1: '1' }, { receivedMinute: RELEASE_MINUTE + 600 });

  assert.equal((await getAttempt(fixture)).isRanked, true);
});

for (const submittedMinute of [-1, 31]) {
  test(`rejects a late arrival stamped at minute ${submittedMinute}, outside the window`, async () => {
    const submitPromise = submitAnswers(await createStartedFixture(), {}, { submittedMinute, receivedMinute: 35 });

    await assertRejectsWithReason(submitPromise, 'outside-window');
  });
}

test('uses the time of arrival for a timely submission from a clock that is 5 hours wrong', async () => {
  const fixture = await createStartedFixture();

  await submitAnswers(fixture, {}, { submittedMinute: 320, receivedMinute: 20 });

  assert.deepEqual((await getAttempt(fixture)).submittedAt, getTime(20));
});

test('rejects a submission without a started attempt', async () => {
  await assertRejectsWithReason(submitAnswers(await createTestFixture(), {}), 'attempt-not-started');
});

test('rejects more than 300 answers', async () => {
  const answers = Object.fromEntries(buildQuestions(301).map(({ id }) => [id, '1']));

  await assertRejectsWithReason(submitAnswers(await createStartedFixture(), answers), 'invalid-input');
});

test('rejects a request without a token', async () => {
  await assertRejectsWithReason(submitAnswers(await createStartedFixture(), {}, { user: null }), 'unauthenticated');
});

test("rejects a queued submission that arrives with a sibling's token", async () => {
  const fixture = await createStartedFixture();
  const { student: sibling } = await addStartedStudent(fixture);

  await assertRejectsWithReason(submitAnswers(fixture, {}, { user: sibling }), 'permission-denied');
});

test('rejects a hidden account', async () => {
  const fixture = await addStartedStudent(await createTestFixture(), { deletionRequestedAt: new Date() });

  await assertRejectsWithReason(submitAnswers(fixture, {}), 'permission-denied');
});

test('rejects a suspended student', async () => {
  const fixture = await addStartedStudent(await createTestFixture(), { status: 'suspended' });

  await assertRejectsWithReason(submitAnswers(fixture, {}), 'not-enrolled');
});

test('rejects a suspended student who names another batch of theirs', async () => {
  const fixture = await addStartedStudent(await createTestFixture(), { status: 'suspended' });
  const batch = await createBatch(db);
  await createEnrolment(db, { batch, student: fixture.student });

  await assertRejectsWithReason(submitAnswers(fixture, {}, { batchId: batch.id }), 'attempt-not-started');
});
