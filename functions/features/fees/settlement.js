import { createHash } from 'node:crypto';
import { isOpenInvoice, listDueInvoices } from '../../domain/fees.js';
import { getDocument } from '../../runtime/documents.js';
import { allocatePayment, findInvoice, listBatchInvoices } from './ledger.js';

// A checkout chooses its own payment ids, which need not be valid document ids.
function getEventId({ source, paymentId }) {
  return createHash('sha256').update(`${source}:${paymentId}`).digest('hex');
}

/** Resolves to the record of a settled payment, or null. `source` is the namespace of `paymentId`. */
export function getPaymentEvent(db, { source, paymentId }, transaction) {
  return getDocument(db, 'paymentEvents', getEventId({ source, paymentId }), transaction);
}

/** Returns `invoice` if it is open, followed by the other due invoices of its enrolment. */
function listPayableInvoices(ledger, invoice) {
  const otherInvoices = listBatchInvoices(ledger, invoice.batchId).filter(({ id }) => id !== invoice.id);
  return [invoice, ...listDueInvoices(otherInvoices)].filter(isOpenInvoice);
}

/** A payment that arrives after a deletion request gives access only if the account is restored. */
function hideActiveEnrolments(ledger) {
  for (const enrolment of ledger.enrolments.filter(({ status }) => status === 'active')) {
    Object.assign(enrolment, { status: 'suspended', isHiddenByDeletion: true });
  }
}

function buildSurplusReview({ student, invoice, payment, surplusAmount, now }) {
  return {
    kind: 'unmatchedPayment',
    cause: payment.mismatch ?? 'overpaid',
    status: 'pending',
    invoiceId: payment.invoiceId,
    studentId: payment.studentId,
    studentName: student?.name ?? null,
    batchName: invoice?.batchName ?? null,
    method: payment.method,
    reference: payment.reference,
    amount: surplusAmount,
    currency: payment.currency,
    createdAt: now,
    queuedAt: now,
  };
}

/**
 * Records `payment` once per `source` and `paymentId`: the paid invoices, their receipt numbers and the enrolment.
 * It runs inside `updateLedger`, before the caller's own writes. Money that pays no invoice, which is all of it if
 * `payment.mismatch` is set, becomes a payment review. Resolves to the payment event, the stored one for a repeat.
 *
 * `payment` is `{ source, paymentId, requestId, invoiceId, studentId, method, reference, amount, currency, mismatch }`.
 */
export async function settleInvoice({ db, now }, transaction, ledger, payment) {
  const storedEvent = await getPaymentEvent(db, payment, transaction);
  if (storedEvent) {
    return storedEvent;
  }

  const student = payment.studentId && (await getDocument(db, 'users', payment.studentId, transaction));
  const invoice = findInvoice(ledger, payment.invoiceId);
  const payableInvoices = invoice && !payment.mismatch ? listPayableInvoices(ledger, invoice) : [];
  const { paidInvoices, surplusAmount } = allocatePayment(ledger, payableInvoices, payment, now);
  if (student?.deletionRequestedAt) {
    hideActiveEnrolments(ledger);
  }

  if (paidInvoices.length > 0) {
    const { lastNumber } = (await getDocument(db, 'counters', 'receipts', transaction)) ?? { lastNumber: 0 };
    paidInvoices.forEach((paidInvoice, index) => {
      paidInvoice.receiptNumber = lastNumber + index + 1;
    });
    transaction.set(db.doc('counters/receipts'), { lastNumber: lastNumber + paidInvoices.length });
  }

  const eventId = getEventId(payment);
  if (surplusAmount > 0) {
    const review = buildSurplusReview({ student, invoice, payment, surplusAmount, now });
    transaction.create(db.doc(`paymentReviews/${eventId}`), review);
  }
  const event = { ...payment, paidInvoiceIds: paidInvoices.map(({ id }) => id), surplusAmount, createdAt: now };
  transaction.create(db.doc(`paymentEvents/${eventId}`), event);
  return event;
}
