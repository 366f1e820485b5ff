import { propagateUserName } from '../../../functions/features/accounts/displayNames.js';
import { propagateAssignmentChange } from '../../../functions/features/assignments/assignments.js';
import { handleChatMessage } from '../../../functions/features/chat/messages.js';
import { rankTest } from '../../../functions/features/exams/rankTests.js';
import { correctAnswerKey } from '../../../functions/features/exams/testReport.js';
import { confirmUpiClaim, submitUpiClaim } from '../../../functions/features/fees/upiClaims.js';
import { endClass, finalizeEndedClass } from '../../../functions/features/liveClasses/lifecycle.js';
import { notifyOnLateAttempts, notifyOnTestResult } from '../../../functions/features/notifications/events/exams.js';
import { notifyOnAnnouncement } from '../../../functions/features/notifications/events/institute.js';
import { sendNotification } from '../../../functions/features/notifications/sendNotification.js';
import { propagateLeaderboardName } from '../../../functions/features/performance/leaderboards.js';
import { addPerson } from '../../../functions/features/roster/addPerson.js';
import { importRosterRows } from '../../../functions/features/roster/importRows.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createAssignment, createSubmission } from '../../support/assignmentFactories.js';
import { createSubmittedAttempt, createTest } from '../../support/examFactories.js';
import { createBatch, createDocument, createUser, generatePhoneNumber } from '../../support/factories.js';
import { testInterruption } from '../../support/faults/interruption.js';
import { generateUpiReference } from '../../support/feeFactories.js';
import { callAs, createPendingEnrolment } from '../../support/feeFixture.js';
import { db } from '../../support/functions.js';
import { createClassMessage, createLiveClass, createParticipant } from '../../support/liveClassFactories.js';
import { createAnnouncement, createChannel, createLinkedFamily } from '../../support/parentFactories.js';

const PAST_DATE = new Date('2026-01-10T10:00:00Z');

async function createRankedTest(context) {
  const family = await createLinkedFamily(db);
  const test = await createTest(db, { batch: family.batch, endAt: PAST_DATE });
  await createSubmittedAttempt(db, { test, student: family.student, answers: { q1: '2' } });
  await rankTest(context, test.id);
  return { ...family, test };
}

/** Updates a document and resolves to the event that its triggers receive. */
async function updateDocument(collectionName, before, changes) {
  await db.doc(`${collectionName}/${before.id}`).update(changes);
  return { before, after: { ...before, ...changes } };
}

testInterruption('importRosterRows', async (context) => {
  const { admin, batch, student } = await createPendingEnrolment();
  const parentFields = { parentName: 'Sunita Rao', parentPhone: generatePhoneNumber() };
  const rows = [
    { rowNumber: 2, name: 'Diya Rao', phone: generatePhoneNumber(), paidAmount: 200_000, ...parentFields },
    { rowNumber: 3, name: 'Kabir Rao', phone: generatePhoneNumber(), paidAmount: 0, ...parentFields },
    { rowNumber: 4, name: student.name, phone: student.phone, paidAmount: 500_000 },
  ];
  return () => importRosterRows({ ...context, caller: admin }, { batchId: batch.id, rows });
});

testInterruption('addPerson', async (context) => {
  const [caller, batch] = await Promise.all([createUser(db, 'admin'), createBatch(db)]);
  const person = { role: 'student', name: 'Diya Rao', phone: generatePhoneNumber() };
  return () => addPerson({ ...context, caller }, { ...person, batchId: batch.id, paidAmount: 200_000 });
});

testInterruption('confirmUpiClaim with a competing claim', async (context) => {
  const reference = generateUpiReference();
  const enrolments = [await createPendingEnrolment(), await createPendingEnrolment()];
  for (const { student, invoiceId } of enrolments) {
    await callAs(student, submitUpiClaim, { invoiceId, reference });
  }
  const [{ admin, invoiceId }] = enrolments;
  return () =>
    confirmUpiClaim({ ...context, caller: admin }, { reviewId: `${invoiceId}_${reference}`, amount: 500_000 });
});

testInterruption('finalizeEndedClass', async (context) => {
  const fixture = await createLiveClass(db);
  await createParticipant(db, fixture);
  await createClassMessage(db, fixture);
  await endClass({ ...context, caller: fixture.teacher }, { sessionId: fixture.session.id });
  const after = await getDocument(db, 'liveSessions', fixture.session.id);
  const recorder = { handleQueuedRecording: async () => {} };
  return () => finalizeEndedClass({ ...context, recorder }, { before: fixture.session, after });
});

testInterruption('correctAnswerKey', async (context) => {
  const { teacher, test } = await createRankedTest(context);
  const correction = { testId: test.id, questionId: 'q1', correct: '2', isBonus: false };
  return () => correctAnswerKey({ ...context, caller: teacher }, correction);
});

testInterruption('sendNotification with two chunks of recipients', async (context) => {
  const [firstUser, lastUser] = await Promise.all([createUser(db, 'student'), createUser(db, 'student')]);
  const removedUserIds = Array.from({ length: 499 }, (_, userIndex) => `removed-${userIndex}`);
  const recipientIds = [firstUser.id, ...removedUserIds, lastUser.id];
  const notification = { type: 'announcement', eventKey: 'holiday', values: { title: 'Holiday' }, href: '/' };
  return () => sendNotification(context, { ...notification, recipientIds });
});

testInterruption('notifyOnAnnouncement', async (context) => {
  const after = await createAnnouncement(db, await createLinkedFamily(db));
  return () => notifyOnAnnouncement(context, { before: null, after });
});

testInterruption('notifyOnTestResult', async (context) => {
  const after = await getDocument(db, 'testResults', (await createRankedTest(context)).test.id);
  return () => notifyOnTestResult(context, { before: null, after });
});

testInterruption('notifyOnLateAttempts', async (context) => {
  const { test, student } = await createRankedTest(context);
  await db.doc(`attempts/${test.id}_${student.id}`).update({ isAwaitingTeacher: true });
  const after = await getDocument(db, 'testResults', test.id);
  return () => notifyOnLateAttempts(context, { before: null, after });
});

testInterruption('handleChatMessage', async (context) => {
  const { id: channelId, parentId } = await createChannel(db, await createLinkedFamily(db));
  const message = { authorId: parentId, text: 'Hello', createdAt: context.now };
  const after = await createDocument(db, `chatChannels/${channelId}/messages`, message);
  return () => handleChatMessage(context, { before: null, after, params: { channelId } });
});

testInterruption('propagateUserName', async (context) => {
  const event = await updateDocument('users', (await createLinkedFamily(db)).student, { name: 'Meera Iyer' });
  return () => propagateUserName(context, event);
});

testInterruption('propagateLeaderboardName', async (context) => {
  const event = await updateDocument('users', (await createRankedTest(context)).student, { isNameHidden: true });
  return () => propagateLeaderboardName(context, event);
});

testInterruption('propagateAssignmentChange', async (context) => {
  const { batch, teacher, student } = await createLinkedFamily(db);
  const assignment = await createAssignment(db, { batch, teacher, dueAt: PAST_DATE });
  await createSubmission(db, { assignment, student, submittedAt: context.now });
  await createDocument(db, 'studentSummaries', {
    id: `${batch.id}_classmate`,
    batchId: batch.id,
    studentId: 'classmate',
    missingAssignments: { [assignment.id]: { title: assignment.title, dueAt: PAST_DATE } },
  });
  const event = await updateDocument('assignments', assignment, { dueAt: context.now });
  return () => propagateAssignmentChange(context, event);
});
