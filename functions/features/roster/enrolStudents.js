import { splitIntoChunks, sumValues } from '../../domain/arrays.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { enrolImportedStudent, refreshStudentCount } from '../fees/importedEnrolment.js';

const CONCURRENT_ENROLMENT_COUNT = 50;

/** Enrols each `{ student, paidAmount }` of `entries` who is not in `batch` yet, and writes one audit entry. */
export async function enrolStudents(context, batch, entries) {
  const paidAmounts = [];
  for (const entryChunk of splitIntoChunks(entries, CONCURRENT_ENROLMENT_COUNT)) {
    await Promise.all(
      entryChunk.map(async ({ student, paidAmount }) => {
        if (await enrolImportedStudent(context, { batch, student, paidAmount })) {
          paidAmounts.push(paidAmount);
        }
      }),
    );
  }

  if (paidAmounts.length > 0) {
    const details = { count: paidAmounts.length, amount: sumValues(paidAmounts), currency: batch.currency };
    const writeBatch = context.db.batch();
    addAuditEntry(writeBatch, context, { category: 'money', action: 'studentsImported', target: batch, details });
    await writeBatch.commit();
  }
  await refreshStudentCount(context.db, batch.id);
}
