import { randomInt } from 'node:crypto';
import { addLocalDays, getLocalDate } from '../../functions/domain/calendar.js';
import { DEFAULT_INSTITUTE_SETTINGS } from '../../functions/domain/institute.js';
import { buildInvoice } from '../../functions/features/fees/ledger.js';
import { createDocument } from './factories.js';

export function getDateFromToday(dayCount) {
  return addLocalDays(getLocalDate(new Date(), DEFAULT_INSTITUTE_SETTINGS.timeZone), dayCount);
}

export function generateUpiReference() {
  return String(randomInt(1e11, 1e12));
}

/** Writes a due invoice for the batch's whole fee. */
export function createInvoice(db, { batch, student, ...fields }) {
  const owner = { batchId: batch.id, batchName: batch.name, studentId: student.id, studentName: student.name };
  const invoice = buildInvoice(owner, {
    amount: batch.feeAmount,
    currency: batch.currency,
    dueDate: getDateFromToday(6),
    isEnrolmentPending: false,
    isOldestDue: true,
    createdAt: new Date(),
    ...fields,
  });
  return createDocument(db, 'invoices', invoice);
}

export function createPaidInvoice(db, { batch, ...fields }) {
  return createInvoice(db, {
    batch,
    status: 'paid',
    paidAt: new Date(),
    paymentMethod: 'cash',
    receiptNumber: 42,
    receiptBatchName: batch.name,
    collectedAmount: batch.feeAmount,
    isOldestDue: false,
    ...fields,
  });
}
