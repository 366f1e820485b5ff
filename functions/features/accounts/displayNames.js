import { FieldPath } from 'firebase-admin/firestore';
import { buildSearchTerms } from '../../domain/accounts.js';
import { isOpenInvoice } from '../../domain/fees.js';
import { getDocument } from '../../runtime/documents.js';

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
