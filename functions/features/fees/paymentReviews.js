import { listDueInvoices } from '../../domain/fees.js';
import { reviewResolutionSchema } from '../../domain/feeSchemas.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { createPreconditionError } from '../../runtime/preconditionError.js';
import { auditMoneyChange } from './audit.js';
import { findInvoice } from './ledger.js';
import { updateLedger } from './ledgerStore.js';
import { settleInvoice } from './settlement.js';

/**
 * Moves a pending review of `kind` to `status`, and calls `applyDecision(review, ledger, transaction)` in the same
 * transaction. Repeating a decision changes nothing, and a different decision is refused. Resolves to the review.
 */
export async function closeReview({ db, now }, { reviewId, kind, status }, applyDecision) {
  const { studentId } = await getRequiredDocument(db, 'paymentReviews', reviewId);

  return updateLedger(db, studentId, async (ledger, transaction) => {
    const review = await getRequiredDocument(db, 'paymentReviews', reviewId, transaction);
    if (review.status === status) {
      return review;
    }
    if (review.kind !== kind || review.status !== 'pending') {
      const message = `Review ${reviewId} is a ${review.status} ${review.kind}, not a pending ${kind}`;
      throw createPreconditionError(message, 'review-closed');
    }
    await applyDecision(review, ledger, transaction);
    transaction.update(db.doc(`paymentReviews/${reviewId}`), { status, closedAt: now });
    return review;
  });
}

/** Returns the next due invoice of the batch that the payment was meant for, or else of any batch. */
function getTargetInvoice(ledger, review) {
  const dueInvoices = listDueInvoices(ledger.invoices).filter(({ currency }) => currency === review.currency);
  if (dueInvoices.length === 0) {
    throw createPreconditionError(
      `Student ${review.studentId} has no due invoice in ${review.currency}`,
      'nothing-due',
    );
  }
  const intendedBatchId = findInvoice(ledger, review.invoiceId)?.batchId;
  return dueInvoices.find(({ batchId }) => batchId === intendedBatchId) ?? dueInvoices[0];
}

/** Applies a payment that settled no invoice to the student's due fees, or records that it was refunded. */
export async function resolveUnmatchedPayment(context, input) {
  const { reviewId, status } = parseInput(reviewResolutionSchema, input);
  assertRole(context.caller, 'admin');

  await closeReview(context, { reviewId, kind: 'unmatchedPayment', status }, async (review, ledger, transaction) => {
    const { studentId, method, reference, amount, currency } = review;
    if (status === 'refunded') {
      auditMoneyChange(transaction, context, 'unmatchedPaymentRefunded', review, { amount });
      return;
    }

    const invoice = getTargetInvoice(ledger, review);
    const { surplusAmount } = await settleInvoice(context, transaction, ledger, {
      source: 'review',
      paymentId: reviewId,
      requestId: reviewId,
      invoiceId: invoice.id,
      studentId,
      method,
      reference,
      amount,
      currency,
    });
    auditMoneyChange(transaction, context, 'unmatchedPaymentApplied', invoice, { amount: amount - surplusAmount });
  });
}
