import { DOUBT_OVERDUE_AGE_MS, getReplyChanges } from '../../domain/doubts.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';
import { logWarning } from '../../runtime/logger.js';

/** Events can repeat or arrive out of order, so each one applies every reply since the doubt's `lastReplyAt`. */
export async function applyDoubtReplies({ db }, { before, after, params: { doubtId } }) {
  if (before || !after) {
    return;
  }

  await db.runTransaction(async (transaction) => {
    const doubt = await getDocument(db, 'doubts', doubtId, transaction);
    if (!doubt) {
      return;
    }
    const repliesQuery = db
      .collection(`doubts/${doubtId}/replies`)
      .where('createdAt', '>', doubt.lastReplyAt ?? new Date(0))
      .orderBy('createdAt');
    const replies = await listDocuments(repliesQuery, transaction);
    if (replies.length > 0) {
      transaction.update(db.doc(`doubts/${doubtId}`), getReplyChanges(doubt, replies));
    }
  });
}

/**
 * Sets `flaggedAt` on each doubt that has been open for more than `DOUBT_OVERDUE_AGE_MS`.
 * It also copies `batchName`, so that the admin's list reads no batches.
 */
export async function flagOverdueDoubts({ db, now }) {
  const overdueDoubts = await db
    .collection('doubts')
    .where('status', '==', 'open')
    .where('flaggedAt', '==', null)
    .where('openedAt', '<', new Date(now - DOUBT_OVERDUE_AGE_MS))
    .get();

  for (const doubt of overdueDoubts.docs) {
    const batch = await getDocument(db, 'batches', doubt.get('batchId'));
    // The precondition fails for a doubt that changed after the query. The next run evaluates it again.
    await doubt.ref
      .update({ flaggedAt: now, batchName: batch?.name ?? null }, { lastUpdateTime: doubt.updateTime })
      .catch((error) => logWarning(`Flagging doubt ${doubt.id} failed`, error));
  }
}
