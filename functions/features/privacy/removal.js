import { HttpsError } from 'firebase-functions/v2/https';
import { userIdSchema } from '../../domain/accounts.js';
import { REMOVAL_DELAY_MS, REMOVED_USER_NAME } from '../../domain/deletion.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { logError } from '../../runtime/logger.js';
import { deleteAuthUser } from '../accounts/authUsers.js';
import {
  anonymiseRecords,
  deleteRecords,
  deleteUnpaidInvoices,
  removeFromLiveClasses,
  removeFromParents,
  removeRankingEntries,
} from './removeDocuments.js';
import { deleteOwnFiles, deleteReplyImages } from './removeFiles.js';

// Each step is idempotent, and runs before any step that deletes what it reads.
const REMOVAL_STEPS = [
  deleteReplyImages,
  removeRankingEntries,
  removeFromLiveClasses,
  removeFromParents,
  deleteUnpaidInvoices,
  deleteRecords,
  anonymiseRecords,
  deleteOwnFiles,
];

/** Sets `removalStartedAt`, which prevents a restore. Returns the user, or null if the removal is complete. */
function startRemoval({ db, now }, userId) {
  return db.runTransaction(async (transaction) => {
    const user = await getDocument(db, 'users', userId, transaction);
    if (user && !user.deletionRequestedAt) {
      throw new HttpsError('failed-precondition', `User ${userId} has no deletionRequestedAt`, {
        reason: 'deletion-not-requested',
      });
    }
    if (user && !user.removalStartedAt) {
      transaction.update(db.doc(`users/${userId}`), { removalStartedAt: now });
    }
    return user;
  });
}

/** The user document is deleted last, so an interrupted removal stays in the queue of `processDeletionRequests`. */
async function removeUser(context, userId) {
  const { db, auth } = context;
  const user = await startRemoval(context, userId);
  if (!user) {
    return;
  }
  for (const runStep of REMOVAL_STEPS) {
    await runStep(context, user);
  }
  await deleteAuthUser(auth, userId);

  const writeBatch = db.batch().delete(db.doc(`users/${userId}`));
  addAuditEntry(writeBatch, context, {
    category: 'access',
    action: 'userRemoved',
    target: { id: userId, name: REMOVED_USER_NAME },
    details: { role: user.role },
  });
  await writeBatch.commit();
}

export async function removeUserNow(context, input) {
  const { userId } = parseInput(userIdSchema, input);
  assertRole(context.caller, 'admin');
  await removeUser(context, userId);
}

export async function processDeletionRequests(context) {
  const users = context.db.collection('users').select();
  const dueUsers = await listDocuments(
    users.where('deletionRequestedAt', '<=', new Date(context.now - REMOVAL_DELAY_MS)),
  );
  const interruptedUsers = await listDocuments(users.where('removalStartedAt', '<=', context.now));

  for (const userId of new Set([...dueUsers, ...interruptedUsers].map(({ id }) => id))) {
    await removeUser(context, userId).catch((error) => logError(`Removing user ${userId} failed`, error));
  }
}
