import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/arrays.js';
import { REMOVED_USER_NAME } from '../../domain/deletion.js';
import { listDocuments, writeInBatches } from '../../runtime/documents.js';
import { listUsersByPhone } from '../accounts/userQueries.js';
import { listRankingPaths } from '../performance/leaderboards.js';
import { buildRecordsQuery, DELETED_RECORDS, RETAINED_RECORDS } from './userRecords.js';

const RETAINED_INVOICE_STATUSES = ['paid', 'refunded'];
const CONCURRENT_DELETION_COUNT = 20;

async function listReferences(query) {
  return (await query.select().get()).docs.map(({ ref }) => ref);
}

async function deleteSubcollections(db, reference) {
  for (const subcollection of await reference.listCollections()) {
    await db.recursiveDelete(subcollection);
  }
}

/** A parent is deleted after its subcollections, because a resumed job finds them only through it. */
async function deleteQueryResults(db, query) {
  for (const references of splitIntoChunks(await listReferences(query), CONCURRENT_DELETION_COUNT)) {
    await Promise.all(references.map((reference) => deleteSubcollections(db, reference)));
    await writeInBatches(db, references, (writeBatch, reference) => writeBatch.delete(reference));
  }
}

/** The attempts locate the rankings, so this must run before they are deleted. Other students keep their ranks. */
export async function removeRankingEntries({ db }, user) {
  for (const rankingPath of await listRankingPaths(db, user.id)) {
    await db.runTransaction(async (transaction) => {
      const ranking = await transaction.get(db.doc(rankingPath));
      const ownEntry = ranking.get('topEntries')?.find(({ studentId }) => studentId === user.id);
      if (ownEntry) {
        transaction.update(ranking.ref, { topEntries: FieldValue.arrayRemove(ownEntry) });
      }
    });
  }
}

/** A class deletes these documents when it ends, so only a running class can have them. */
export async function removeFromLiveClasses({ db }, user) {
  const runningClasses = await listDocuments(db.collection('liveSessions').where('status', '==', 'live'));
  for (const { id, speaker } of runningClasses) {
    const writeBatch = db.batch();
    writeBatch.delete(db.doc(`liveSessions/${id}/participants/${user.id}`));
    writeBatch.delete(db.doc(`liveSessions/${id}/handRaises/${user.id}`));
    if (speaker?.studentId === user.id) {
      writeBatch.update(db.doc(`liveSessions/${id}`), { 'speaker.studentName': REMOVED_USER_NAME });
    }
    await writeBatch.commit();
  }
}

export async function removeFromParents({ db }, user) {
  const parentReferences = await listReferences(db.collection('users').where('wardIds', 'array-contains', user.id));
  await writeInBatches(db, parentReferences, (writeBatch, reference) =>
    writeBatch.update(reference, { wardIds: FieldValue.arrayRemove(user.id) }),
  );

  // A request for a shared number can be meant for a sibling.
  if ((await listUsersByPhone(db, user.phone)).length === 1) {
    await deleteQueryResults(db, db.collection('parentLinkRequests').where('phone', '==', user.phone));
  }
}

export async function deleteUnpaidInvoices({ db }, user) {
  await db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(db.collection('invoices').where('studentId', '==', user.id));
    docs
      .filter((invoice) => !RETAINED_INVOICE_STATUSES.includes(invoice.get('status')))
      .forEach(({ ref }) => transaction.delete(ref));
  });
}

export async function deleteRecords({ db }, user) {
  for (const record of DELETED_RECORDS) {
    await deleteQueryResults(db, buildRecordsQuery(db, record, user.id));
  }
  await deleteSubcollections(db, db.doc(`users/${user.id}`));
  await db.doc(`parentPins/${user.id}`).delete();
}

export async function anonymiseRecords({ db }, user) {
  for (const record of RETAINED_RECORDS) {
    const references = await listReferences(buildRecordsQuery(db, record, user.id));
    await writeInBatches(db, references, (writeBatch, reference) => writeBatch.update(reference, record.changes));
  }
}
