import { sumValues } from '../../domain/arrays.js';
import { addLocalDays } from '../../domain/calendar.js';
import { listDueInvoices, summarizeInvoices } from '../../domain/fees.js';
import { addAuditEntry } from '../../runtime/auditLog.js';
import {
  activatePendingEnrolment,
  allocatePayment,
  buildEnrolment,
  buildInvoice,
  findEnrolment,
  listBatchInvoices,
} from './ledger.js';
import { updateLedgers } from './ledgerStore.js';

const BALANCE_NOTICE_DAY_COUNT = 14;

/** The balance is due after a notice period, or on the first instalment date that follows it. */
function getBalanceDueDate({ instalmentDueDates = [] }, now) {
  const earliestDueDate = addLocalDays(now.toISOString().slice(0, 10), BALANCE_NOTICE_DAY_COUNT);
  return instalmentDueDates.find((dueDate) => dueDate >= earliestDueDate) ?? earliestDueDate;
}

/** The roster's `paidAmount` is a total, so what the app has already recorded is not added again. */
function addImportedEnrolment(ledger, { batch, student, paidAmount }, now) {
  const recordedAmount = summarizeInvoices(listBatchInvoices(ledger, batch.id)).paidAmount;

  if (findEnrolment(ledger, batch.id)) {
    activatePendingEnrolment(ledger, batch.id);
  } else {
    const enrolment = buildEnrolment({ batch, student, status: 'active', now });
    const amount = Math.max(batch.feeAmount, paidAmount) - recordedAmount;
    const terms = { amount, currency: batch.currency, dueDate: getBalanceDueDate(batch, now), createdAt: now };
    ledger.enrolments.push(enrolment);
    if (amount > 0) {
      ledger.invoices.push(buildInvoice(enrolment, terms));
    }
  }
  const payment = { method: 'import', amount: Math.max(0, paidAmount - recordedAmount) };
  allocatePayment(ledger, listDueInvoices(listBatchInvoices(ledger, batch.id)), payment, now);
}

function hasJoinedBatch(enrolments, batchId) {
  return enrolments.some((enrolment) =>
    enrolment.batchId === batchId
      ? enrolment.status !== 'pending_payment'
      : enrolment.previousBatchIds?.includes(batchId),
  );
}

function auditImportedRows(transaction, context, batch, rows) {
  const amount = sumValues(rows.map(({ paidAmount }) => paidAmount));
  const details = { count: rows.length, amount, currency: batch.currency };
  addAuditEntry(transaction, context, { category: 'money', action: 'studentsImported', target: batch, details });
}

/**
 * Gives each `{ student, paidAmount }` of `rows` an active enrolment, a paid invoice for `paidAmount` and a due invoice
 * for the rest of the fee, and writes one audit entry. The paid invoice has no receipt number.
 * It skips a student who is active or suspended in `batch` or was transferred from it.
 * It reads, so call it before the other writes of `transaction`.
 */
export function enrolImportedStudents(context, transaction, batch, rows) {
  const { db, now } = context;
  // A profile that `transaction` creates has no ledger to read.
  const studentIds = rows.filter(({ student }) => !student.isNew).map(({ student }) => student.id);

  return updateLedgers(db, transaction, studentIds, (getLedger) => {
    const importedRows = [];
    for (const row of rows) {
      const ledger = getLedger(row.student.id);
      if (hasJoinedBatch(ledger.enrolments, batch.id)) {
        continue;
      }
      addImportedEnrolment(ledger, { ...row, batch }, now);
      importedRows.push(row);
    }
    if (importedRows.length > 0) {
      auditImportedRows(transaction, context, batch, importedRows);
    }
  });
}
