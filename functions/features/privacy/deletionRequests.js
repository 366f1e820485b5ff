import { FieldValue } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/v2/https';
import { userIdSchema } from '../../domain/accounts.js';
import { buildSessionRevocation } from '../../domain/sessions.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { revokeRefreshTokens, setAuthUserDisabled } from '../accounts/authUsers.js';
import { listTaughtBatches, removeBatchTeacher } from '../accounts/roles.js';
import { assertNotLastAdmin } from '../accounts/userQueries.js';
import { listHidingUpdates, listRestoringUpdates } from './relationships.js';

/** Applies `updates`, and adds `countChange` to the `studentCount` of each batch whose enrolment they change. */
function updateRelationships(db, transaction, updates, countChange) {
  for (const { snapshot, changes } of updates) {
    transaction.update(snapshot.ref, changes);
    if (snapshot.ref.parent.id === 'enrolments') {
      const batchReference = db.doc(`batches/${snapshot.get('batchId')}`);
      transaction.update(batchReference, { studentCount: FieldValue.increment(countChange) });
    }
  }
}

/** Hides the profile and ends its sessions. `restoreUser` reverses it until the removal starts. */
async function hideUser(context, userId) {
  const { db, auth, caller, now } = context;

  await db.runTransaction(async (transaction) => {
    const user = await getRequiredDocument(db, 'users', userId, transaction);
    if (user.deletionRequestedAt) {
      return;
    }
    await assertNotLastAdmin(db, user, transaction);
    const taughtBatches = await listTaughtBatches(db, user.id, transaction);
    const updates = await listHidingUpdates(db, user.id, transaction);

    taughtBatches.forEach((batch) => removeBatchTeacher(db, transaction, batch, user.id));
    updateRelationships(db, transaction, updates, -1);
    transaction.update(db.doc(`users/${user.id}`), {
      deletionRequestedAt: now,
      taughtBatchIds: taughtBatches.map(({ id }) => id),
      ...buildSessionRevocation(now),
    });
    const action = userId === caller.id ? 'deletionRequested' : 'deletionStarted';
    addAuditEntry(transaction, context, { category: 'access', action, target: user });
  });

  await setAuthUserDisabled(auth, userId, true);
  await revokeRefreshTokens(auth, userId);
}

export function requestDeletion(context) {
  return hideUser(context, context.caller.id);
}

/** An admin's request for a user who asked outside the app or was added by mistake. */
export async function requestUserDeletion(context, input) {
  const { userId } = parseInput(userIdSchema, input);
  assertRole(context.caller, 'admin');
  await hideUser(context, userId);
}

function addBatchTeacher(db, transaction, batch, { id, name }) {
  transaction.update(db.doc(`batches/${batch.id}`), {
    teacherIds: FieldValue.arrayUnion(id),
    teacherNames: { ...batch.teacherNames, [id]: name },
  });
}

export async function restoreUser(context, input) {
  const { db, auth, caller } = context;
  const { userId } = parseInput(userIdSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const { taughtBatchIds = [], ...user } = await getRequiredDocument(db, 'users', userId, transaction);
    if (user.removalStartedAt) {
      throw new HttpsError('failed-precondition', `User ${userId} has removalStartedAt`, { reason: 'removal-started' });
    }
    if (!user.deletionRequestedAt) {
      return;
    }
    const taughtBatches = await Promise.all(taughtBatchIds.map((id) => getDocument(db, 'batches', id, transaction)));
    const updates = await listRestoringUpdates(db, userId, transaction);
    // After the commit, the request leaves the admin's list and a failure here could not be retried.
    await setAuthUserDisabled(auth, userId, false);

    taughtBatches.filter(Boolean).forEach((batch) => addBatchTeacher(db, transaction, batch, user));
    updateRelationships(db, transaction, updates, 1);
    transaction.update(db.doc(`users/${userId}`), { deletionRequestedAt: null, taughtBatchIds: FieldValue.delete() });
    addAuditEntry(transaction, context, { category: 'access', action: 'userRestored', target: user });
  });
}
