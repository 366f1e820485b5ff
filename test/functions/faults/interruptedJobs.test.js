import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../../../functions/domain/durations.js';
import '../../../functions/endpoints.js';
import { jobHandlers } from '../../../functions/runtime/defineEndpoint.js';
import { createAssignment } from '../../support/assignmentFactories.js';
import { createDoubt, createDoubtReply } from '../../support/doubtFactories.js';
import { createAttempt, createAttemptDraft, createSubmittedAttempt, createTest } from '../../support/examFactories.js';
import { createEnrolledStudent } from '../../support/factories.js';
import { testInterruption } from '../../support/faults/interruption.js';
import { createInvoice, createPaidInvoice, getDateFromToday } from '../../support/feeFactories.js';
import { db } from '../../support/functions.js';
import {
  addMinutes,
  createHandRaise,
  createParticipant,
  createPublisher,
  createSession,
} from '../../support/liveClassFactories.js';
import { createChannel, createFeedItem, createLinkedFamily } from '../../support/parentFactories.js';
import { createClassRecording } from '../../support/recordingFactories.js';

const LAST_MONTH = new Date(Date.now() - 30 * DAY_MS);
const LAST_WEEK = new Date(Date.now() - 7 * DAY_MS);

async function createAbandonedClass({ batch, teacher, students }) {
  const session = await createSession(db, { batch, teacher, status: 'live', startAt: LAST_WEEK, startedAt: LAST_WEEK });
  const lastSeenAt = addMinutes(LAST_WEEK, 40);
  await createPublisher(db, session, { lastSeenAt });
  for (const student of students) {
    await createParticipant(db, { session, student }, { lastSeenAt });
    await createHandRaise(db, { session, student });
  }
}

/** Each function writes work for the job of its name. */
const FIXTURE_FACTORIES_BY_JOB_NAME = {
  async rankDueTests({ batch, students: [student, classmate] }) {
    const endedTest = await createTest(db, { batch, endAt: LAST_WEEK });
    await createSubmittedAttempt(db, { test: endedTest, student, answers: { q1: '1', q2: '0' }, needsRanking: true });
    await createAttempt(db, { test: endedTest, student: classmate, startedAt: endedTest.startAt });
    await createAttemptDraft(db, { test: endedTest, student: classmate, answers: { q1: '1' } });

    const rankedTest = await createTest(db, { batch, endAt: LAST_MONTH, rankDueAt: null });
    await createSubmittedAttempt(db, { test: rankedTest, student, answers: { q1: '1' }, needsRanking: true });
  },
  async endExpiredLiveSessions(members) {
    await createAbandonedClass(members);
    await createSession(db, { batch: members.batch, teacher: members.teacher, startAt: LAST_MONTH });
  },
  expireStaleParticipants: createAbandonedClass,
  notifyUpcomingClasses: ({ batch, teacher }) => createSession(db, { batch, teacher }),
  async recordMissingAssignments({ batch, teacher, student }) {
    await db.doc(`enrolments/${batch.id}_${student.id}`).update({ createdAt: LAST_MONTH });
    await createAssignment(db, { batch, teacher, dueAt: LAST_WEEK });
    await createAssignment(db, { batch, teacher, dueAt: LAST_WEEK });
  },
  flagOverdueDoubts: ({ batch, students }) =>
    Promise.all(students.map((student) => createDoubt(db, { batch, student, createdAt: LAST_WEEK }))),
  async markFeeReminders({ batch, student }) {
    await createInvoice(db, { batch, student, dueDate: getDateFromToday(1) });
    await createInvoice(db, { batch, student, dueDate: getDateFromToday(-5) });
  },
  failStaleRecordings: ({ batch, teacher }) => createClassRecording(db, { batch, teacher, queuedAt: LAST_WEEK }),
  async processDeletionRequests(members) {
    const { batch, teacher, student, parent } = members;
    const endedTest = await createTest(db, { batch, endAt: LAST_WEEK });
    await createSubmittedAttempt(db, { test: endedTest, student, answers: {} });
    await db.doc(`testResults/${endedTest.id}`).set({ topEntries: [{ rankingId: student.rankingId, rank: 1 }] });
    await createDoubtReply(db, { doubt: await createDoubt(db, { batch, student }), author: teacher });
    await createInvoice(db, { batch, student });
    await createPaidInvoice(db, { batch, student });
    await createChannel(db, members);
    await createFeedItem(db, student);
    await createFeedItem(db, parent, { subjectId: student.id });
    await db.doc(`users/${student.id}`).update({ deletionRequestedAt: LAST_MONTH });
  },
};

test('every scheduled job has an interruption test', () => {
  assert.deepEqual(Object.keys(FIXTURE_FACTORIES_BY_JOB_NAME).sort(), jobHandlers.map(({ name }) => name).sort());
});

for (const runJob of jobHandlers) {
  testInterruption(runJob.name, async (context) => {
    const family = await createLinkedFamily(db);
    const students = [family.student, await createEnrolledStudent(db, family.batch)];
    await FIXTURE_FACTORIES_BY_JOB_NAME[runJob.name]({ ...family, students });

    // As in production, a recording stays queued until the recording hook polls for it.
    return () => runJob({ ...context, recorder: { handleQueuedRecording: async () => {} } });
  });
}
