import { listUserIds, notifyBatchStudents } from '../recipients.js';
import { sendNotification } from '../sendNotification.js';

const SUBMISSION_TYPES = { graded: 'assignmentGraded', returned: 'assignmentReturned' };

export async function notifyOnMaterial(context, { before, after: material }) {
  if (material && material.version !== before?.version) {
    const { id, batchId, version, title, subject } = material;
    await notifyBatchStudents(context, batchId, {
      type: before ? 'materialUpdated' : 'newMaterial',
      eventKey: `${id}/${version}`,
      values: { title, subject },
      href: `/materials/${id}`,
    });
  }
}

export async function notifyOnAssignment(context, { before, after: assignment }) {
  if (assignment && !before) {
    const { id, batchId, title, dueAt } = assignment;
    await notifyBatchStudents(context, batchId, {
      type: 'newAssignment',
      eventKey: id,
      values: { title, dueAt },
      href: `/assignment/${id}`,
    });
  }
}

export async function notifyOnSubmission(context, { before, after: submission }) {
  const { id, status, studentId, assignmentId, assignmentTitle, marks, maxMarks, gradedAt } = submission;
  if (!SUBMISSION_TYPES[status] || (before.status === status && before.marks === marks)) {
    return;
  }
  await sendNotification(context, {
    type: SUBMISSION_TYPES[status],
    eventKey: `${id}/${gradedAt.getTime()}`,
    recipientIds: [studentId],
    values: { title: assignmentTitle, marks, maxMarks },
    href: `/assignment/${assignmentId}`,
  });
}

export async function notifyOnDoubt(context, { before, after: doubt }) {
  // A follow-up reopens the doubt with a new `openedAt`, so each round is a separate event.
  const event = { eventKey: `${doubt.id}/${doubt.openedAt.getTime()}`, values: { subject: doubt.subject } };

  if (doubt.status === 'answered' && before.status !== 'answered') {
    await sendNotification(context, {
      ...event,
      type: 'doubtAnswered',
      recipientIds: [doubt.studentId],
      href: `/doubt/${doubt.id}`,
    });
  }
  const { assignedTeacherId, assignedById } = doubt;
  if (assignedById && assignedById !== assignedTeacherId && assignedTeacherId !== before.assignedTeacherId) {
    await sendNotification(context, {
      ...event,
      type: 'doubtAssigned',
      recipientIds: [assignedTeacherId],
      href: `/doubt/${doubt.id}`,
    });
  }
  if (doubt.flaggedAt && !before.flaggedAt) {
    await sendNotification(context, {
      ...event,
      type: 'doubtOverdue',
      recipientIds: await listUserIds(context.db, ['admin']),
      href: '/overdue-doubts',
    });
  }
}
