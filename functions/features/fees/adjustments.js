import { listDueInvoices, sumAmounts } from '../../domain/fees.js';
import { chargeSchema, discountSchema, manualPaymentSchema, refundSchema } from '../../domain/feeSchemas.js';
import { formatAmount } from '../../domain/money.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { createPreconditionError } from '../../runtime/preconditionError.js';
import { auditMoneyChange } from './audit.js';
import { createReferenceUsedError, getEditableEnrolment, getOpenInvoice } from './guards.js';
import { allocateDiscount, buildInvoice, findInvoice, listBatchInvoices } from './ledger.js';
import { updateLedger } from './ledgerStore.js';
import { getPaymentEvent, settleInvoice } from './settlement.js';

function assertAmountWithinLimit(amount, maxAmount, currency) {
  if (amount > maxAmount) {
    throw createPreconditionError(`amount (${amount}) exceeds maxAmount (${maxAmount})`, 'amount-above-limit', {
      limit: formatAmount(maxAmount, currency),
    });
  }
}

/** Records money that the institute received outside the app. */
export async function recordPayment(context, input) {
  const { db, caller } = context;
  const { requestId, invoiceId, method, amount, reference } = parseInput(manualPaymentSchema, input);
  assertRole(caller, 'admin');
  const { studentId, currency } = await getRequiredDocument(db, 'invoices', invoiceId);
  const paymentKey = reference
    ? { source: 'reference', paymentId: reference, reference }
    : { source: 'manual', paymentId: requestId, reference: null };

  await updateLedger(db, studentId, async (ledger, transaction) => {
    const event = await getPaymentEvent(db, paymentKey, transaction);
    if (event?.requestId === requestId) {
      return;
    }
    if (event) {
      throw createReferenceUsedError(event);
    }
    const invoice = getOpenInvoice(ledger, invoiceId);

    const payment = { ...paymentKey, requestId, invoiceId, studentId, method, amount, currency };
    await settleInvoice(context, transaction, ledger, payment);
    auditMoneyChange(transaction, context, 'paymentRecorded', invoice, { amount, method });
  });
}

/** Reduces what the student owes in one batch. A discount of the whole due amount is a waiver. */
export async function grantDiscount(context, input) {
  const { requestId, batchId, studentId, amount } = parseInput(discountSchema, input);
  assertRole(context.caller, 'admin');

  await updateLedger(context.db, studentId, (ledger, transaction) => {
    if (ledger.invoices.some(({ discountRequestIds }) => discountRequestIds?.includes(requestId))) {
      return;
    }
    const dueInvoices = listDueInvoices(listBatchInvoices(ledger, batchId));
    const lastInvoice = dueInvoices.at(-1);
    if (!lastInvoice) {
      throw createPreconditionError(`Student ${studentId} has no due invoice in batch ${batchId}`, 'nothing-due');
    }
    const dueAmount = sumAmounts(dueInvoices);
    assertAmountWithinLimit(amount, dueAmount, lastInvoice.currency);

    allocateDiscount(ledger, batchId, amount, context.now);
    lastInvoice.discountRequestIds = [...(lastInvoice.discountRequestIds ?? []), requestId];
    const action = amount === dueAmount ? 'feeWaived' : 'discountGranted';
    auditMoneyChange(transaction, context, action, lastInvoice, { amount });
  });
}

/** Adds a due invoice to an enrolment. A pending one is refused, because paying any invoice would activate it. */
export async function addCharge(context, input) {
  const { db, caller, now } = context;
  const { requestId, batchId, studentId, amount, dueDate } = parseInput(chargeSchema, input);
  assertRole(caller, 'admin');
  const { name: batchName, currency } = await getRequiredDocument(db, 'batches', batchId);

  await updateLedger(db, studentId, (ledger, transaction) => {
    if (ledger.invoices.some(({ chargeRequestId }) => chargeRequestId === requestId)) {
      return;
    }
    const enrolment = getEditableEnrolment(ledger, batchId);
    if (enrolment.status === 'pending_payment') {
      throw createPreconditionError(`Enrolment ${enrolment.id} has status pending_payment`, 'enrolment-unpaid');
    }

    const fields = { kind: 'charge', amount, currency, dueDate, chargeRequestId: requestId, createdAt: now };
    const invoice = buildInvoice({ ...enrolment, batchName }, fields);
    ledger.invoices.push(invoice);
    auditMoneyChange(transaction, context, 'chargeAdded', invoice, { amount });
  });
}

/** Records that the institute returned `amount`. The status `refunded` is final, and the enrolment is unchanged. */
export async function recordRefund(context, input) {
  const { db, caller, now } = context;
  const { invoiceId, amount } = parseInput(refundSchema, input);
  assertRole(caller, 'admin');
  const { studentId } = await getRequiredDocument(db, 'invoices', invoiceId);

  await updateLedger(db, studentId, (ledger, transaction) => {
    const invoice = findInvoice(ledger, invoiceId);
    if (invoice?.status === 'refunded' && invoice.refundedAmount === amount) {
      return;
    }
    if (invoice?.status !== 'paid') {
      throw createPreconditionError(`Invoice ${invoiceId} has status ${invoice?.status}`, 'invoice-not-paid');
    }
    assertAmountWithinLimit(amount, invoice.amount, invoice.currency);

    Object.assign(invoice, {
      status: 'refunded',
      refundedAmount: amount,
      refundedAt: now,
      collectedAmount: Math.max(0, invoice.collectedAmount - amount),
    });
    auditMoneyChange(transaction, context, 'refundRecorded', invoice, { amount });
  });
}
