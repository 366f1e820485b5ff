import { splitIntoChunks, sumValues } from '../../domain/arrays.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { enrolImportedStudent, refreshStudentCount } from '../fees/importedEnrolment.js';

const CONCURRENT_ENROLMENT_COUNT = 50;

/** Replaces the batch's `unauditedImports`, including those of an interrupted call, with one audit entry. */
function auditImportedStudents(context, batch) {
  const { db } = context;
  return db.runTransaction(async (transaction) => {
    const { docs: rows } = await transaction.get(db.collection('unauditedImports').where('batchId', '==', batch.id));
    if (rows.length === 0) {
      return;
    }
    const amount = sumValues(rows.map((row) => row.get('paidAmount')));
    const details = { count: rows.length, amount, currency: batch.currency };
    addAuditEntry(transaction, context, { category: 'money', action: 'studentsImported', target: batch, details });
    rows.forEach(({ ref }) => transaction.delete(ref));
  });
}

/** Enrols each `{ student, paidAmount }` of `entries` who is not in `batch` yet, and writes one audit entry. */
export async function enrolStudents(context, batch, entries) {
  for (const entryChunk of splitIntoChunks(entries, CONCURRENT_ENROLMENT_COUNT)) {
    await Promise.all(entryChunk.map((entry) => enrolImportedStudent(context, { batch, ...entry })));
  }
  await auditImportedStudents(context, batch);
  await refreshStudentCount(context.db, batch.id);
}
