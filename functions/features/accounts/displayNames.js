import { FieldPath } from 'firebase-admin/firestore';
import { buildSearchTerms, userNameSchema } from '../../domain/accounts.js';
import { isOpenInvoice } from '../../domain/fees.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { createPreconditionError } from '../../runtime/preconditionError.js';
import { isSamePerson } from './sharedPhones.js';
import { assertVisible, listUsersByPhone } from './userQueries.js';

const NAME_COPIES = [
  { collectionName: 'enrolments', role: 'student' },
  { collectionName: 'invoices', role: 'student', isCurrent: isOpenInvoice },
  { collectionName: 'parentLinks', role: 'student' },
  { collectionName: 'parentLinks', role: 'parent' },
  { collectionName: 'chatChannels', role: 'student' },
  { collectionName: 'chatChannels', role: 'parent' },
  { collectionName: 'chatChannels', role: 'teacher' },
];

/** Returns `[{ reference, field }]` for each document that has `user` in `<role>Id` and a name in `<role>Name`. */
async function listNameCopies(db, user, transaction) {
  const copies = [];
  for (const { collectionName, role, isCurrent = () => true } of NAME_COPIES.filter(
    (copy) => copy.role === user.role,
  )) {
    const { docs } = await transaction.get(db.collection(collectionName).where(`${role}Id`, '==', user.id));
    const currentDocuments = docs.filter((snapshot) => isCurrent(snapshot.data()));
    copies.push(...currentDocuments.map(({ ref }) => ({ reference: ref, field: `${role}Name` })));
  }
  return copies;
}

/** Updates `searchTerms` and the copies of a name in current relationships. Past records keep the earlier name. */
export async function propagateUserName({ db }, { before, after }) {
  if (!before || !after || (before.name === after.name && before.phone === after.phone)) {
    return;
  }

  await db.runTransaction(async (transaction) => {
    // Events can arrive out of order, so the stored document is used instead of `after`.
    const user = await getDocument(db, 'users', after.id, transaction);
    if (!user || user.deletionRequestedAt) {
      return;
    }
    const batches = await transaction.get(db.collection('batches').where('teacherIds', 'array-contains', user.id));
    const nameCopies = await listNameCopies(db, user, transaction);

    transaction.update(db.doc(`users/${user.id}`), { searchTerms: buildSearchTerms(user) });
    batches.forEach(({ ref }) => transaction.update(ref, new FieldPath('teacherNames', user.id), user.name));
    nameCopies.forEach(({ reference, field }) => transaction.update(reference, field, user.name));
  });
}

/** An admin's correction of another user's name. `propagateUserName` updates the copies. */
export async function updateUserName(context, input) {
  const { db, caller } = context;
  const { userId, name } = parseInput(userNameSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const user = await getRequiredDocument(db, 'users', userId, transaction);
    assertVisible(user);
    if (user.name === name) {
      return;
    }
    const renamedUser = { ...user, name };
    const profiles = await listUsersByPhone(db, user.phone, transaction);
    if (profiles.some((profile) => profile.id !== userId && isSamePerson(profile, renamedUser))) {
      throw createPreconditionError(
        `name belongs to another profile with the phone of user ${userId}`,
        'profile-exists',
      );
    }

    transaction.update(db.doc(`users/${userId}`), { name });
    addAuditEntry(transaction, context, { category: 'access', action: 'nameChanged', target: renamedUser });
  });
}
