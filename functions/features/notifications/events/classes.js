import { MINUTE_MS } from '../../../domain/durations.js';
import { getDocument, listDocuments } from '../../../runtime/documents.js';
import { listBatchStudentIds, listParentIds, notifyBatchStudents } from '../recipients.js';
import { sendNotification } from '../sendNotification.js';

const REMINDER_LEAD_MS = 10 * MINUTE_MS;

function getScheduleChangeType(before, after) {
  if (after.status === 'cancelled') {
    return before?.status === 'scheduled' && !after.wasMissed ? 'classCancelled' : null;
  }
  if (after.status !== 'scheduled') {
    return null;
  }
  if (!before) {
    return 'classScheduled';
  }
  const hasChanged = ['startAt', 'durationMin', 'title'].some(
    (field) => before[field].valueOf() !== after[field].valueOf(),
  );
  return hasChanged ? 'classChanged' : null;
}

export async function notifyOnLiveSession(context, { before, after: session }) {
  if (!session) {
    return;
  }
  const { id, batchId, title, batchName } = session;
  if (session.status === 'live' && before?.status !== 'live') {
    await notifyBatchStudents(context, batchId, {
      type: 'classLive',
      eventKey: id,
      values: { title, batchName },
      href: `/live/${id}`,
    });
    return;
  }

  const type = getScheduleChangeType(before, session);
  if (!type) {
    return;
  }
  // The classes of one request share `updatedAt`. Only the earliest of them sends the notice for the series.
  if (session.seriesId) {
    const changedSessions = context.db
      .collection('liveSessions')
      .where('seriesId', '==', session.seriesId)
      .where('updatedAt', '==', session.updatedAt);
    const [earliestSession] = await listDocuments(changedSessions.orderBy('startAt').limit(1));
    if (earliestSession?.startAt < session.startAt) {
      return;
    }
  }
  await notifyBatchStudents(context, batchId, {
    type,
    eventKey: `${session.seriesId ?? id}/${session.updatedAt.getTime()}`,
    values: { title, batchName, startAt: session.startAt },
    href: `/batches/${batchId}?tab=schedule`,
  });
}

async function notifyUpcomingClass(context, { id, batchId, batchName, teacherId, title, startAt }) {
  const { db } = context;
  const eventKey = `${id}-${startAt.getTime()}`;
  // The marker saves the later runs within the lead time from reading every recipient again.
  if (await getDocument(db, 'classReminders', eventKey)) {
    return;
  }
  const recipientIds = [teacherId, ...(await listBatchStudentIds(db, batchId))];
  await sendNotification(context, {
    type: 'classStartingSoon',
    eventKey,
    recipientIds,
    values: { title, batchName, startAt },
    href: `/live/${id}`,
  });
  await db.doc(`classReminders/${eventKey}`).set({ expiresAt: startAt });
}

export async function notifyUpcomingClasses(context) {
  const { db, now } = context;
  const sessions = await listDocuments(
    db
      .collection('liveSessions')
      .where('status', '==', 'scheduled')
      .where('startAt', '>', now)
      .where('startAt', '<=', new Date(now.getTime() + REMINDER_LEAD_MS)),
  );
  await Promise.all(sessions.map((session) => notifyUpcomingClass(context, session)));
}

export async function notifyOnRecording(context, { before, after: recording }) {
  if (recording?.status === 'ready' && before?.status !== 'ready') {
    const { id, batchId, title } = recording;
    await notifyBatchStudents(context, batchId, {
      type: 'recordingReady',
      eventKey: id,
      values: { title },
      href: `/recordings/${id}`,
    });
  }
}

export async function notifyOnAttendance(context, { before, after: attendance }) {
  if (attendance?.isPresent !== false || before?.isPresent === false) {
    return;
  }
  const { id, studentId, studentName, batchId, sessionTitle, startAt } = attendance;
  await sendNotification(context, {
    type: 'wardAbsent',
    eventKey: id,
    recipientIds: await listParentIds(context.db, [studentId]),
    subjectId: studentId,
    values: { name: studentName, title: sessionTitle, startAt },
    href: `/attendance?studentId=${studentId}&batchId=${batchId}`,
  });
}
