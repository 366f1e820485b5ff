import { MINUTE_MS } from '../../../functions/domain/durations.js';
import { joinIds } from '../../../functions/domain/ids.js';
import { submitAttempt } from '../../../functions/features/exams/submitAttempt.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createAttempt, createTest } from '../../support/examFactories.js';
import { createBatchWithMembers, createEnrolledStudent } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';

// Times are minutes after the test opens. An attempt lasts 30 minutes.
export const END_MINUTE = 120;
export const RELEASE_MINUTE = 150;
export const TWO_RIGHT_ONE_WRONG = { q1: '1', q2: '1', q3: '0' };

export function getTime(minute) {
  return new Date(Date.UTC(2027, 0, 10, 4) + minute * MINUTE_MS);
}

/** Returns `{ teacher, batch, student, test }`. */
export async function createTestFixture(testFields = {}) {
  const members = await createBatchWithMembers(db);
  const test = await createTest(db, {
    batch: members.batch,
    startAt: getTime(0),
    endAt: getTime(END_MINUTE),
    ...testFields,
  });
  return { ...members, test };
}

/** Returns the fixture of a new student of the batch whose attempt started when the test opened. */
export async function addStartedStudent(fixture, userFields) {
  const student = await createEnrolledStudent(db, fixture.batch, userFields);
  await createAttempt(db, { test: fixture.test, student, startedAt: getTime(0) });
  return { ...fixture, student };
}

export function submitAnswers(
  { test, student },
  answers,
  { submittedMinute = 20, receivedMinute = submittedMinute, user = student, ...input } = {},
) {
  return submitAttempt(
    createContext({ token: user && { uid: user.id, role: user.role }, now: getTime(receivedMinute) }),
    {
      testId: test.id,
      batchId: test.batchId,
      studentId: student.id,
      submittedAt: getTime(submittedMinute).toISOString(),
      answers,
      ...input,
    },
  );
}

export async function addSubmittedStudent(fixture, answers, userFields) {
  const studentFixture = await addStartedStudent(fixture, userFields);
  await submitAnswers(studentFixture, answers);
  return studentFixture;
}

export function getAttempt({ test, student }) {
  return getDocument(db, 'attempts', joinIds(test.id, student.id));
}
