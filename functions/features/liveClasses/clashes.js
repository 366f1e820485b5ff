import { hasOverlap } from '../../domain/classSchedule.js';
import { DAY_MS } from '../../domain/durations.js';
import { listDocuments } from '../../runtime/documents.js';

/**
 * Compares `sessions`, which share a batch and a teacher and are in start order, with the other classes of that batch
 * or teacher. Returns the first overlapping class and the number of overlapping classes, or null.
 */
export async function findClash(db, sessions) {
  const [{ batchId, teacherId, startAt }] = sessions;
  const rangeQuery = db
    .collection('liveSessions')
    .where('status', 'in', ['scheduled', 'live'])
    .where('startAt', '>', new Date(startAt - DAY_MS))
    .where('startAt', '<', sessions.at(-1).endAt);
  const [batchSessions, teacherSessions] = await Promise.all([
    listDocuments(rangeQuery.where('batchId', '==', batchId)),
    listDocuments(rangeQuery.where('teacherId', '==', teacherId)),
  ]);

  const sessionIds = new Set(sessions.map(({ id }) => id));
  const clashes = [...batchSessions, ...teacherSessions.filter((other) => other.batchId !== batchId)]
    .filter((other) => !sessionIds.has(other.id) && sessions.some((session) => hasOverlap(session, other)))
    .sort((first, second) => first.startAt - second.startAt);
  if (clashes.length === 0) {
    return null;
  }
  const [{ title, batchName, startAt: clashStartAt }] = clashes;
  return { title, batchName, startAtMs: clashStartAt.getTime(), count: clashes.length };
}
