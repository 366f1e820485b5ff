import { HttpsError } from 'firebase-functions/v2/https';
import { getInstant, getLocalDate } from '../../domain/calendar.js';
import {
  buildTimeSlot,
  classCancellationSchema,
  classUpdateSchema,
  listClassStarts,
  newClassesSchema,
} from '../../domain/classSchedule.js';
import { MINUTE_MS } from '../../domain/durations.js';
import { INITIAL_SESSION_STATE } from '../../domain/liveClasses.js';
import { assertBatchTeacher } from '../../runtime/authorization.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { getInstituteSettings } from '../institute/instituteSettings.js';
import { findClash } from './clashes.js';
import { assertSessionStatus, assertSessionTeacher, getSession, getSessionReference } from './sessions.js';

// A teacher who picks the current minute needs time to complete the form.
const PAST_START_TOLERANCE_MS = 5 * MINUTE_MS;

function assertFutureStart({ startAt }, now) {
  if (now - startAt > PAST_START_TOLERANCE_MS) {
    throw new HttpsError('out-of-range', `startAt (${startAt.toISOString()}) is in the past`, {
      reason: 'class-in-past',
    });
  }
}

async function listSessionsInScope(db, { sessionId, scope }, transaction) {
  const session = await getSession(db, sessionId, transaction);
  assertSessionStatus(session, 'scheduled');
  if (scope === 'one' || !session.seriesId) {
    return [session];
  }
  const followingQuery = db
    .collection('liveSessions')
    .where('seriesId', '==', session.seriesId)
    .where('status', '==', 'scheduled')
    .where('startAt', '>', session.startAt)
    .orderBy('startAt');
  return [session, ...(await listDocuments(followingQuery, transaction))];
}

/** Creates one class or a weekly series. Returns `{ clash }`, and writes nothing unless it is null. */
export async function scheduleClasses({ db, caller, now }, input) {
  const schedule = parseInput(newClassesSchema, input);
  const { scheduleId, batchId, title, subject, durationMin, isWeekly, isClashAllowed } = schedule;
  const batch = await assertBatchTeacher(db, caller, batchId);

  const { timeZone } = await getInstituteSettings(db);
  const sessions = listClassStarts(schedule, timeZone).map((startAt, sessionIndex) => ({
    ...INITIAL_SESSION_STATE,
    ...buildTimeSlot(startAt, durationMin),
    id: `${scheduleId}-${sessionIndex}`,
    roomId: `${scheduleId}-${sessionIndex}`,
    seriesId: isWeekly ? scheduleId : null,
    batchId,
    batchName: batch.name,
    teacherId: caller.id,
    teacherName: caller.name,
    title,
    subject,
    createdAt: now,
    updatedAt: now,
  }));
  assertFutureStart(sessions[0], now);
  const clash = isClashAllowed ? null : await findClash(db, sessions);
  if (clash) {
    return { clash };
  }

  await db.runTransaction(async (transaction) => {
    const isRetry = Boolean(await getDocument(db, 'liveSessions', sessions[0].id, transaction));
    if (!isRetry) {
      sessions.forEach(({ id, ...fields }) => transaction.create(getSessionReference(db, id), fields));
    }
  });
  return { clash: null };
}

/**
 * Edits one class or the rest of its series. Returns `{ clash }`, and writes nothing unless it is null.
 * The later classes keep their dates, and keep their own titles unless `title` changes.
 */
export async function updateClasses(context, input) {
  const { db, caller, now } = context;
  const update = parseInput(classUpdateSchema, input);
  const { session: editedSession } = await assertSessionTeacher(context, update.sessionId);
  const { timeZone } = await getInstituteSettings(db);

  function buildChanges({ id, batchId, title, startAt }) {
    const localDate = id === editedSession.id ? update.date : getLocalDate(startAt, timeZone);
    return {
      ...buildTimeSlot(getInstant(localDate, update.localTime, timeZone), update.durationMin),
      id,
      batchId,
      title: update.title === editedSession.title ? title : update.title,
      subject: update.subject,
      teacherId: caller.id,
      teacherName: caller.name,
      updatedAt: now,
    };
  }

  return db.runTransaction(async (transaction) => {
    const sessions = (await listSessionsInScope(db, update, transaction)).map(buildChanges);
    if (sessions[0].startAt.getTime() !== editedSession.startAt.getTime()) {
      assertFutureStart(sessions[0], now);
    }
    const clash = update.isClashAllowed ? null : await findClash(db, sessions);
    if (!clash) {
      sessions.forEach(({ id, ...changes }) => transaction.update(getSessionReference(db, id), changes));
    }
    return { clash };
  });
}

export async function cancelClasses(context, input) {
  const { db, now } = context;
  const cancellation = parseInput(classCancellationSchema, input);
  const { session } = await assertSessionTeacher(context, cancellation.sessionId);
  if (session.status === 'cancelled') {
    return;
  }

  await db.runTransaction(async (transaction) => {
    for (const { id } of await listSessionsInScope(db, cancellation, transaction)) {
      transaction.update(getSessionReference(db, id), { status: 'cancelled', updatedAt: now });
    }
  });
}
