import { HttpsError } from 'firebase-functions/v2/https';
import { splitIntoChunks } from '../domain/arrays.js';
import { convertTimestamps } from '../domain/timestamps.js';

const WRITE_BATCH_SIZE = 500;
const DELETION_PAGE_SIZE = 4 * WRITE_BATCH_SIZE;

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

export async function listReferences(query) {
  return (await query.select().get()).docs.map(({ ref }) => ref);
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

export function deleteDocuments(db, references) {
  return writeInBatches(db, references, (writeBatch, reference) => writeBatch.delete(reference));
}

async function deleteCollection(db, collection) {
  let references;
  do {
    references = await listReferences(collection.limit(DELETION_PAGE_SIZE));
    await deleteDocuments(db, references);
  } while (references.length === DELETION_PAGE_SIZE);
}

/**
 * Deletes the documents one level below `reference`, which is as deep as any collection is nested.
 * `recursiveDelete` would send 20 deletions per request and at first only 500 a second.
 */
export async function deleteSubcollections(db, reference) {
  const collections = await reference.listCollections();
  await Promise.all(collections.map((collection) => deleteCollection(db, collection)));
}
