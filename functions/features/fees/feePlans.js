import { feePlanSchema } from '../../domain/feeSchemas.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';

/** Stores the plan on the batch. It applies to later enrolments only. */
export async function saveFeePlan(context, input) {
  const { db, caller } = context;
  const { batchId, instalmentDueDates } = parseInput(feePlanSchema, input);
  assertRole(caller, 'admin');

  await db.runTransaction(async (transaction) => {
    const batch = await getRequiredDocument(db, 'batches', batchId, transaction);
    if ((batch.instalmentDueDates ?? []).join() === instalmentDueDates.join()) {
      return;
    }
    transaction.update(db.doc(`batches/${batchId}`), { instalmentDueDates });
    addAuditEntry(transaction, context, {
      category: 'money',
      action: 'feePlanChanged',
      target: batch,
      details: { instalmentCount: instalmentDueDates.length + 1 },
    });
  });
}
