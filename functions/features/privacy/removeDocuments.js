import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/arrays.js';
import { REMOVED_USER_NAME } from '../../domain/deletion.js';
import {
  deleteDocuments,
  deleteSubcollections,
  listDocuments,
  listReferences,
  writeInBatches,
} from '../../runtime/documents.js';
import { listUsersByPhone } from '../accounts/userQueries.js';
import { listRankingPaths } from '../performance/leaderboards.js';
import { buildRecordsQuery, DELETED_RECORDS, RETAINED_RECORDS } from './userRecords.js';

const RETAINED_INVOICE_STATUSES = ['paid', 'refunded'];
const CONCURRENT_DELETION_COUNT = 20;

/** Resolves to `[{ reference, record }]` for each document of `userId` that one of `records` describes. */
async function findRecordDocuments(db, records, userId) {
  const referenceLists = await Promise.all(
    records.map((record) => listReferences(buildRecordsQuery(db, record, userId))),
  );
  return records.flatMap((record, index) => referenceLists[index].map((reference) => ({ reference, record })));
}

/** The attempts locate the rankings, so this must run before they are deleted. Other students keep their ranks. */
export async function removeRankingEntries({ db }, user) {
  const references = (await listRankingPaths(db, user.id)).map((rankingPath) => db.doc(rankingPath));
  if (references.length === 0) {
    return;
  }
  await db.runTransaction(async (transaction) => {
    for (const ranking of await transaction.getAll(...references)) {
      const ownEntry = ranking.get('topEntries')?.find(({ rankingId }) => rankingId === user.rankingId);
      if (ownEntry) {
        transaction.update(ranking.ref, { topEntries: FieldValue.arrayRemove(ownEntry) });
      }
    }
  });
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
    await deleteDocuments(
      db,
      await listReferences(db.collection('parentLinkRequests').where('phone', '==', user.phone)),
    );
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

/** A document is deleted after its subcollections, because a resumed job finds them only through it. */
export async function deleteRecords({ db }, user) {
  const documents = await findRecordDocuments(db, DELETED_RECORDS, user.id);
  const parentDocuments = documents.filter(({ record }) => record.hasSubcollections);

  for (const chunk of splitIntoChunks(parentDocuments, CONCURRENT_DELETION_COUNT)) {
    await Promise.all(chunk.map(({ reference }) => deleteSubcollections(db, reference)));
  }
  await deleteSubcollections(db, db.doc(`users/${user.id}`));
  await deleteDocuments(db, [...documents.map(({ reference }) => reference), db.doc(`parentPins/${user.id}`)]);
}

export async function anonymiseRecords({ db }, user) {
  const documents = await findRecordDocuments(db, RETAINED_RECORDS, user.id);
  await writeInBatches(db, documents, (writeBatch, { reference, record }) =>
    writeBatch.update(reference, record.changes),
  );
}
