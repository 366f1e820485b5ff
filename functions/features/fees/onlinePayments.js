import { isOpenInvoice } from '../../domain/fees.js';
import { invoiceIdSchema, paymentConfirmationSchema, paymentWebhookSchema } from '../../domain/feeSchemas.js';
import { createPermissionError } from '../../runtime/authorization.js';
import { getDocument, getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { logWarning } from '../../runtime/logger.js';
import { getRequiredService } from '../../runtime/settings.js';
import { assertPayer, getOpenInvoice } from './guards.js';
import { findEnrolment, findInvoice } from './ledger.js';
import { updateLedger } from './ledgerStore.js';
import { settleInvoice } from './settlement.js';

const WEBHOOK_STATUSES_BY_REASON = { 'invalid-input': 400, 'payment-unverified': 401, 'service-unavailable': 503 };

export function getCheckoutStatus({ checkout }) {
  return { isAvailable: Boolean(checkout) };
}

/** Returns `{ orderId, checkoutUrl }`. The invoice's order is reused while its terms are unchanged. */
export async function createOrder(context, input) {
  const { db, caller, now } = context;
  const { invoiceId } = parseInput(invoiceIdSchema, input);
  const { studentId } = await getRequiredDocument(db, 'invoices', invoiceId);
  await assertPayer(db, caller, studentId);
  const checkout = getRequiredService(context, 'checkout');

  const order = await updateLedger(db, studentId, async (ledger, transaction) => {
    const invoice = getOpenInvoice(ledger, invoiceId);
    // A card must not pay for access to content, so it is offered only to a student who already has access.
    const allowCards = findEnrolment(ledger, invoice.batchId)?.status === 'active';
    const storedOrder = invoice.orderId && (await getDocument(db, 'paymentOrders', invoice.orderId, transaction));
    if (storedOrder?.amount === invoice.amount && storedOrder.allowCards === allowCards) {
      return storedOrder;
    }

    const orderReference = db.collection('paymentOrders').doc();
    const { amount, currency } = invoice;
    const fields = { invoiceId, studentId, amount, currency, allowCards, createdAt: now };
    transaction.create(orderReference, fields);
    invoice.orderId = orderReference.id;
    return { ...fields, id: orderReference.id };
  });

  return { orderId: order.id, checkoutUrl: await checkout.createCheckoutUrl(order, now) };
}

async function verifyResult(context, signedResult) {
  const checkout = getRequiredService(context, 'checkout');
  try {
    return await checkout.verifyResult(signedResult);
  } catch (error) {
    throw createPermissionError(`signedResult failed verification: ${error.message}`, 'payment-unverified');
  }
}

/** Returns why a paid `result` cannot settle `invoice`, or null if it can. */
function findMismatch(result, order, invoice) {
  if (!invoice) {
    return 'unknownInvoice';
  }
  if (!isOpenInvoice(invoice)) {
    return 'secondPayment';
  }
  const hasEqualTerms = [order, invoice].every(
    ({ amount, currency }) => amount === result.amount && currency === result.currency,
  );
  return hasEqualTerms ? null : 'amountMismatch';
}

/** Resolves to 'paid', to 'unmatched' if an admin must review the payment, or to the status of an unpaid result. */
async function processResult(context, result, order) {
  if (result.status !== 'paid') {
    return result.status;
  }
  const { invoiceId = null, studentId = null } = order ?? {};

  const event = await updateLedger(context.db, studentId, (ledger, transaction) =>
    settleInvoice(context, transaction, ledger, {
      source: 'checkout',
      paymentId: result.paymentId,
      requestId: result.orderId,
      invoiceId,
      studentId,
      method: 'online',
      reference: result.paymentId,
      amount: result.amount,
      currency: result.currency,
      mismatch: findMismatch(result, order, findInvoice(ledger, invoiceId)),
    }),
  );
  return event.paidInvoiceIds.includes(invoiceId) ? 'paid' : 'unmatched';
}

/** Processes the result that the checkout returned to the app. Returns `{ outcome }`. */
export async function confirmPayment(context, input) {
  const { db, caller } = context;
  const { invoiceId, signedResult } = parseInput(paymentConfirmationSchema, input);
  const result = await verifyResult(context, signedResult);
  const order = await getDocument(db, 'paymentOrders', result.orderId);
  if (order?.invoiceId !== invoiceId) {
    throw createPermissionError(
      `Order ${result.orderId} is not an order of invoice ${invoiceId}`,
      'payment-unverified',
    );
  }
  await assertPayer(db, caller, order.studentId);

  return { outcome: await processResult(context, result, order) };
}

/** Processes the result that the checkout posts. It responds with 200 only after the payment is stored. */
export async function receivePaymentWebhook(context, { body }) {
  try {
    const result = await verifyResult(context, parseInput(paymentWebhookSchema, body).result);
    const order = await getDocument(context.db, 'paymentOrders', result.orderId);
    return { status: 200, body: { outcome: await processResult(context, result, order) } };
  } catch (error) {
    const status = WEBHOOK_STATUSES_BY_REASON[error.details?.reason];
    if (!status) {
      throw error;
    }
    logWarning(`The payment webhook refused a request: ${error.message}`);
    return { status, body: { reason: error.details.reason } };
  }
}
