import { HOUR_MS } from '../../domain/durations.js';
import { claimConfirmationSchema, claimRejectionSchema, upiClaimSchema } from '../../domain/feeSchemas.js';
import { joinIds } from '../../domain/ids.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { consumeRateLimits } from '../../runtime/rateLimit.js';
import { auditMoneyChange } from './audit.js';
import { assertPayer, createReferenceUsedError, getOpenInvoice } from './guards.js';
import { findInvoice } from './ledger.js';
import { updateLedger } from './ledgerStore.js';
import { closeReview } from './paymentReviews.js';
import { getPaymentEvent, settleInvoice } from './settlement.js';

const HOURLY_CLAIM_LIMIT = 10;

function listPendingClaims(db, reference, transaction) {
  const query = db
    .collection('paymentReviews')
    .where('kind', '==', 'upiClaim')
    .where('status', '==', 'pending')
    .where('reference', '==', reference);
  return listDocuments(query, transaction);
}

/** Sets the invoice to `processing` until an admin decides. A different reference replaces the invoice's claim. */
export async function submitUpiClaim(context, input) {
  const { db, caller, now } = context;
  const { invoiceId, reference } = parseInput(upiClaimSchema, input);
  const { studentId } = await getRequiredDocument(db, 'invoices', invoiceId);
  await assertPayer(db, caller, studentId);
  await consumeRateLimits(context, [{ key: `upiClaims-${caller.id}`, limit: HOURLY_CLAIM_LIMIT, windowMs: HOUR_MS }]);
  const reviewId = joinIds(invoiceId, reference);

  await updateLedger(db, studentId, async (ledger, transaction) => {
    const event = await getPaymentEvent(db, { source: 'reference', paymentId: reference }, transaction);
    const pendingClaims = await listPendingClaims(db, reference, transaction);
    if (event?.requestId === reviewId || pendingClaims.some(({ id }) => id === reviewId)) {
      return;
    }
    if (event) {
      throw createReferenceUsedError(event);
    }

    const invoice = getOpenInvoice(ledger, invoiceId);
    if (invoice.status === 'processing') {
      transaction.update(db.doc(`paymentReviews/${invoice.claim.reviewId}`), { status: 'replaced', closedAt: now });
    }
    transaction.set(db.doc(`paymentReviews/${reviewId}`), {
      kind: 'upiClaim',
      status: 'pending',
      invoiceId,
      studentId,
      studentName: invoice.studentName,
      batchName: invoice.batchName,
      method: 'upi',
      reference,
      amount: invoice.amount,
      currency: invoice.currency,
      createdAt: now,
      // Competing claims share `queuedAt`, which makes them adjacent in the paged Approvals list.
      queuedAt: pendingClaims[0]?.queuedAt ?? now,
    });
    Object.assign(invoice, { status: 'processing', claim: { reviewId, reference, isRejected: false, note: '' } });
  });
}

function rejectClaim(context, reviewId, note) {
  return closeReview(context, { reviewId, kind: 'upiClaim', status: 'rejected' }, (review, ledger, transaction) => {
    const invoice = findInvoice(ledger, review.invoiceId);
    if (invoice?.status === 'processing' && invoice.claim.reviewId === reviewId) {
      Object.assign(invoice, { status: 'due', claim: { ...invoice.claim, isRejected: true, note } });
    }
    auditMoneyChange(transaction, context, 'upiClaimRejected', review, { amount: review.amount });
  });
}

export async function rejectUpiClaim(context, input) {
  const { reviewId, note } = parseInput(claimRejectionSchema, input);
  assertRole(context.caller, 'admin');
  await rejectClaim(context, reviewId, note);
}

/** Settles the claim with the `amount` that the admin received, then rejects the other claims to its reference. */
export async function confirmUpiClaim(context, input) {
  const { db, caller } = context;
  const { reviewId, amount } = parseInput(claimConfirmationSchema, input);
  assertRole(caller, 'admin');

  async function settleClaim(review, ledger, transaction) {
    const { invoiceId, studentId, method, reference, currency } = review;
    const paymentKey = { source: 'reference', paymentId: reference };
    const event = await getPaymentEvent(db, paymentKey, transaction);
    if (event) {
      throw createReferenceUsedError(event);
    }
    const payment = { ...paymentKey, requestId: reviewId, invoiceId, studentId, method, reference, amount, currency };
    await settleInvoice(context, transaction, ledger, payment);
    auditMoneyChange(transaction, context, 'upiClaimConfirmed', review, { amount });
  }

  const { reference } = await closeReview(context, { reviewId, kind: 'upiClaim', status: 'confirmed' }, settleClaim);
  for (const competingClaim of await listPendingClaims(db, reference)) {
    await rejectClaim(context, competingClaim.id, '');
  }
}
