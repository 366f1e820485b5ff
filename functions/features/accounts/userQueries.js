import { HttpsError } from 'firebase-functions/v2/https';
import { listDocuments } from '../../runtime/documents.js';

/** Returns every profile with `phone`, hidden profiles included. */
export function listUsersByPhone(db, phone, transaction) {
  return listDocuments(db.collection('users').where('phone', '==', phone), transaction);
}

export function listVisibleAdmins(db, limit, transaction) {
  const query = db.collection('users').where('role', '==', 'admin').where('deletionRequestedAt', '==', null);
  return listDocuments(query.limit(limit), transaction);
}

export async function assertNotLastAdmin(db, user, transaction) {
  if (user.role === 'admin' && (await listVisibleAdmins(db, 2, transaction)).length < 2) {
    throw new HttpsError('failed-precondition', `User ${user.id} is the only admin`, { reason: 'last-admin' });
  }
}

export function assertVisible(user) {
  if (user.deletionRequestedAt) {
    throw new HttpsError('failed-precondition', `User ${user.id} has deletionRequestedAt`, { reason: 'user-hidden' });
  }
}

/** Resolves to a Set with the id of every account that awaits deletion. */
export async function listHiddenUserIds(db) {
  const snapshot = await db.collection('users').where('deletionRequestedAt', '!=', null).select().get();
  return new Set(snapshot.docs.map(({ id }) => id));
}
