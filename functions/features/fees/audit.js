import { addAuditEntry } from '../../runtime/auditLog.js';

function getTarget({ studentId, studentName }) {
  return { id: studentId, name: studentName };
}

/** `record` is an invoice or a payment review. `details.amount` is in the record's currency. */
export function auditMoneyChange(transaction, context, action, record, details) {
  addAuditEntry(transaction, context, {
    category: 'money',
    action,
    target: getTarget(record),
    details: { batchName: record.batchName, currency: record.currency, ...details },
  });
}

export function auditAccessChange(transaction, context, action, enrolment, details) {
  addAuditEntry(transaction, context, { category: 'access', action, target: getTarget(enrolment), details });
}
