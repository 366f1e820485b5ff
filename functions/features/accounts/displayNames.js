import { FieldPath } from 'firebase-admin/firestore';
import { buildSearchTerms } from '../../domain/accounts.js';
import { getDocument } from '../../runtime/documents.js';

/** Updates `searchTerms` and the names copied to batches and enrolments. Past messages keep the earlier name. */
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
    const enrolments = await transaction.get(db.collection('enrolments').where('studentId', '==', user.id));

    transaction.update(db.doc(`users/${user.id}`), { searchTerms: buildSearchTerms(user) });
    batches.forEach(({ ref }) => transaction.update(ref, new FieldPath('teacherNames', user.id), user.name));
    enrolments.forEach(({ ref }) => transaction.update(ref, { studentName: user.name }));
  });
}
