import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startAttempt } from '../../../functions/features/exams/startAttempt.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createAttemptDraft } from '../../support/examFactories.js';
import { createEnrolledStudent } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { createTestFixture, END_MINUTE, getTime, submitAnswers } from './fixtures.js';

function startAtMinute(fixture, minute, caller = fixture.student) {
  return startAttempt(createContext({ caller, now: getTime(minute) }), {
    testId: fixture.test.id,
    studentId: fixture.student.id,
  });
}

test('returns the server time and a deadline one duration later', async () => {
  const { serverTimeMs, deadlineMs } = await startAtMinute(await createTestFixture(), 10);

  assert.deepEqual([serverTimeMs, deadlineMs], [getTime(10).getTime(), getTime(40).getTime()]);
});

test('limits the deadline to endAt', async () => {
  const { deadlineMs } = await startAtMinute(await createTestFixture(), END_MINUTE - 5);

  assert.equal(deadlineMs, getTime(END_MINUTE).getTime());
});

test('returns the same deadline for a retry after a lost response', async () => {
  const fixture = await createTestFixture();
  const firstResponse = await startAtMinute(fixture, 10);

  const secondResponse = await startAtMinute(fixture, 12);

  assert.equal(secondResponse.deadlineMs, firstResponse.deadlineMs);
});

test('creates one attempt for concurrent requests', async () => {
  const fixture = await createTestFixture();

  const [firstResponse, secondResponse] = await Promise.all([startAtMinute(fixture, 10), startAtMinute(fixture, 11)]);

  assert.equal(secondResponse.deadlineMs, firstResponse.deadlineMs);
});

test('freezes the questions', async () => {
  const fixture = await createTestFixture();

  await startAtMinute(fixture, 10);

  assert.equal((await getDocument(db, 'tests', fixture.test.id)).hasAttempts, true);
});

test('returns the draft to a second phone', async () => {
  const fixture = await createTestFixture();
  await startAtMinute(fixture, 10);
  await createAttemptDraft(db, { ...fixture, answers: { q1: '2' } });

  const { draft } = await startAtMinute(fixture, 15);

  assert.deepEqual(draft.answers, { q1: '2' });
});

test('does not reopen a submitted attempt', async () => {
  const fixture = await createTestFixture();
  await startAtMinute(fixture, 10);
  await submitAnswers(fixture, {});

  assert.equal((await startAtMinute(fixture, 25)).isSubmitted, true);
});

test('refuses a start before startAt', async () => {
  await assertRejectsWithReason(startAtMinute(await createTestFixture(), -1), 'test-not-open');
});

test('refuses a start at endAt', async () => {
  await assertRejectsWithReason(startAtMinute(await createTestFixture(), END_MINUTE), 'test-closed');
});

test('refuses an unpublished test', async () => {
  await assertRejectsWithReason(startAtMinute(await createTestFixture({ published: false }), 10), 'test-not-open');
});

test('refuses a suspended student', async () => {
  const fixture = await createTestFixture();
  const student = await createEnrolledStudent(db, fixture.batch, { status: 'suspended' });

  await assertRejectsWithReason(startAtMinute({ ...fixture, student }, 10), 'not-enrolled');
});

test("refuses a request that arrives with a sibling's token", async () => {
  const fixture = await createTestFixture();
  const sibling = await createEnrolledStudent(db, fixture.batch);

  await assertRejectsWithReason(startAtMinute(fixture, 10, sibling), 'permission-denied');
});
