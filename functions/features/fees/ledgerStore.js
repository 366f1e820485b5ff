import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { listDocuments } from '../../runtime/documents.js';
import { createEmptyLedger, findEnrolment, updateQueryFields } from './ledger.js';

async function readLedger(db, studentId, transaction) {
  const [enrolments, invoices] = await Promise.all([
    listDocuments(db.collection('enrolments').where('studentId', '==', studentId), transaction),
    listDocuments(db.collection('invoices').where('studentId', '==', studentId), transaction),
  ]);
  return { enrolments, invoices };
}

function copyDocuments(documents) {
  return documents.map((fields) => ({ ...fields }));
}

function writeChangedDocuments(transaction, collection, storedDocuments, documents) {
  for (const { id, ...fields } of documents) {
    const storedDocument = storedDocuments.find((candidate) => candidate.id === id);
    if (!isDeepStrictEqual(storedDocument, { id, ...fields })) {
      transaction.set(collection.doc(id), fields);
    }
  }
  for (const { id } of storedDocuments) {
    if (!documents.some((candidate) => candidate.id === id)) {
      transaction.delete(collection.doc(id));
    }
  }
}

function countActiveEnrolments(ledger, batchId) {
  return findEnrolment(ledger, batchId)?.status === 'active' ? 1 : 0;
}

function writeStudentCounts(db, transaction, storedLedger, ledger) {
  const batchIds = new Set([...storedLedger.enrolments, ...ledger.enrolments].map(({ batchId }) => batchId));
  for (const batchId of batchIds) {
    const countChange = countActiveEnrolments(ledger, batchId) - countActiveEnrolments(storedLedger, batchId);
    if (countChange !== 0) {
      transaction.update(db.doc(`batches/${batchId}`), { studentCount: FieldValue.increment(countChange) });
    }
  }
}

/**
 * Reads a student's ledger, calls `update(ledger, transaction)`, and commits what it changed together with
 * `batches.studentCount`. Resolves to the result of `update`. A null `studentId` has an empty ledger.
 */
export function updateLedger(db, studentId, update) {
  return db.runTransaction(async (transaction) => {
    const storedLedger = studentId ? await readLedger(db, studentId, transaction) : createEmptyLedger();
    const ledger = {
      enrolments: copyDocuments(storedLedger.enrolments),
      invoices: copyDocuments(storedLedger.invoices),
    };

    const result = await update(ledger, transaction);
    updateQueryFields(ledger);

    writeChangedDocuments(transaction, db.collection('enrolments'), storedLedger.enrolments, ledger.enrolments);
    writeChangedDocuments(transaction, db.collection('invoices'), storedLedger.invoices, ledger.invoices);
    writeStudentCounts(db, transaction, storedLedger, ledger);
    return result;
  });
}
