import { isDeepStrictEqual } from 'node:util';
import { FieldValue } from 'firebase-admin/firestore';
import { splitIntoChunks } from '../../domain/arrays.js';
import { MAX_IN_FILTER_VALUE_COUNT } from '../../domain/queryLimits.js';
import { listDocuments } from '../../runtime/documents.js';
import { updateQueryFields } from './ledger.js';

async function listStudentDocuments(collection, studentIds, transaction) {
  const pages = await Promise.all(
    splitIntoChunks(studentIds, MAX_IN_FILTER_VALUE_COUNT).map((idChunk) =>
      listDocuments(collection.where('studentId', 'in', idChunk), transaction),
    ),
  );
  return pages.flat();
}

function copyStudentDocuments(documents, studentId) {
  return documents.filter((fields) => fields.studentId === studentId).map((fields) => ({ ...fields }));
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

function countActiveEnrolments(enrolments, batchId) {
  return enrolments.filter((enrolment) => enrolment.batchId === batchId && enrolment.status === 'active').length;
}

function writeStudentCounts(db, transaction, storedEnrolments, enrolments) {
  const batchIds = new Set([...storedEnrolments, ...enrolments].map(({ batchId }) => batchId));
  for (const batchId of batchIds) {
    const countChange = countActiveEnrolments(enrolments, batchId) - countActiveEnrolments(storedEnrolments, batchId);
    if (countChange !== 0) {
      transaction.update(db.doc(`batches/${batchId}`), { studentCount: FieldValue.increment(countChange) });
    }
  }
}

/**
 * Reads the ledgers of `studentIds`, calls `update(getLedger)`, and writes what it changed together with
 * `batches.studentCount`. Resolves to the result of `update`. The ledger of any other student starts empty.
 */
export async function updateLedgers(db, transaction, studentIds, update) {
  const distinctIds = [...new Set(studentIds)];
  const [storedEnrolments, storedInvoices] = await Promise.all([
    listStudentDocuments(db.collection('enrolments'), distinctIds, transaction),
    listStudentDocuments(db.collection('invoices'), distinctIds, transaction),
  ]);

  const ledgersByStudentId = new Map();
  function getLedger(studentId) {
    if (!ledgersByStudentId.has(studentId)) {
      ledgersByStudentId.set(studentId, {
        enrolments: copyStudentDocuments(storedEnrolments, studentId),
        invoices: copyStudentDocuments(storedInvoices, studentId),
      });
    }
    return ledgersByStudentId.get(studentId);
  }

  const result = await update(getLedger);

  const ledgers = [...ledgersByStudentId.values()];
  ledgers.forEach((ledger) => updateQueryFields(ledger));
  const enrolments = ledgers.flatMap((ledger) => ledger.enrolments);
  const invoices = ledgers.flatMap((ledger) => ledger.invoices);
  writeChangedDocuments(transaction, db.collection('enrolments'), storedEnrolments, enrolments);
  writeChangedDocuments(transaction, db.collection('invoices'), storedInvoices, invoices);
  writeStudentCounts(db, transaction, storedEnrolments, enrolments);
  return result;
}

/** Runs `update(ledger, transaction)` for one student in a new transaction. A null `studentId` has an empty ledger. */
export function updateLedger(db, studentId, update) {
  return db.runTransaction((transaction) =>
    updateLedgers(db, transaction, studentId ? [studentId] : [], (getLedger) =>
      update(getLedger(studentId), transaction),
    ),
  );
}
