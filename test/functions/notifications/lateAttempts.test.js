import assert from 'node:assert/strict';
import { test } from 'node:test';
import { rankTest } from '../../../functions/features/exams/rankTests.js';
import { notifyOnLateAttempts } from '../../../functions/features/notifications/events/exams.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createSubmittedAttempt, createTest } from '../../support/examFactories.js';
import { createBatchWithMembers } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';
import { listFeedTitles } from '../../support/notificationFeed.js';

const END_TIME = new Date('2026-01-10T10:00:00Z');
const LATE_FIELDS = { isAwaitingTeacher: true, isRanked: false };

/** Ranks the test and resolves to the event that the triggers of its result receive. */
async function rankAt(exam, isoTime) {
  const before = await getDocument(db, 'testResults', exam.id);
  await rankTest(createContext({ now: new Date(isoTime) }), exam.id);
  return { before, after: await getDocument(db, 'testResults', exam.id) };
}

async function submitAfterRanking(attemptFields) {
  const { batch, teacher, student } = await createBatchWithMembers(db);
  const exam = await createTest(db, { batch, endAt: END_TIME });
  await rankAt(exam, '2026-01-10T11:00:00Z');
  await createSubmittedAttempt(db, { test: exam, student, answers: { q1: '1' }, ...attemptFields });
  return { teacher, student, event: await rankAt(exam, '2026-01-10T12:00:00Z') };
}

// Firestore fires no trigger for a write that changes nothing.
test('the ranking after a late submission changes the result document', async () => {
  const { event } = await submitAfterRanking(LATE_FIELDS);

  assert.notDeepEqual(event.after, event.before);
});

test('notifies the teacher once of a submission that awaits their decision', async () => {
  const { teacher, student, event } = await submitAfterRanking(LATE_FIELDS);

  await notifyOnLateAttempts(createContext(), event);
  await notifyOnLateAttempts(createContext(), event);

  assert.deepEqual(await listFeedTitles(teacher), [`${student.name}’s test arrived late`]);
});

test('does not notify the teacher of a submission that was ranked', async () => {
  const { teacher, event } = await submitAfterRanking();

  await notifyOnLateAttempts(createContext(), event);

  assert.deepEqual(await listFeedTitles(teacher), []);
});
