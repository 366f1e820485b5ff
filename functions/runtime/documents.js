import { HttpsError } from 'firebase-functions/v2/https';
import { splitIntoChunks } from '../domain/arrays.js';
import { convertTimestamps } from '../domain/timestamps.js';

const WRITE_BATCH_SIZE = 500;

/** Returns `{ id, ...fields }` with Dates instead of Timestamps, or null for a missing document. */
export function readSnapshot(snapshot) {
  return snapshot.exists ? { ...convertTimestamps(snapshot.data()), id: snapshot.id } : null;
}

/** Reads a document or returns null. The read joins `transaction` when one is given. */
export async function getDocument(db, collectionPath, id, transaction) {
  const reference = db.collection(collectionPath).doc(id);
  return readSnapshot(await (transaction ? transaction.get(reference) : reference.get()));
}

export async function getRequiredDocument(db, collectionPath, id, transaction) {
  const document = await getDocument(db, collectionPath, id, transaction);
  if (!document) {
    throw new HttpsError('not-found', `Document ${collectionPath}/${id} does not exist`, { reason: 'not-found' });
  }
  return document;
}

export async function listDocuments(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(readSnapshot);
}

export async function countDocuments(query) {
  return (await query.count().get()).data().count;
}

/** Calls `addWrite(writeBatch, item)` for each item and commits 500 items per batch. Not atomic across batches. */
export async function writeInBatches(db, items, addWrite) {
  await Promise.all(
    splitIntoChunks(items, WRITE_BATCH_SIZE).map((chunk) => {
      const writeBatch = db.batch();
      chunk.forEach((item) => addWrite(writeBatch, item));
      return writeBatch.commit();
    }),
  );
}
