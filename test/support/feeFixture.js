import { completeCheckout } from '../../dev/fakes/server/fakeCheckout.js';
import { sortInvoices } from '../../functions/domain/fees.js';
import { joinIds } from '../../functions/domain/ids.js';
import { recordPayment } from '../../functions/features/fees/adjustments.js';
import { enrolStudent } from '../../functions/features/fees/enrolments.js';
import { createOrder, receivePaymentWebhook } from '../../functions/features/fees/onlinePayments.js';
import { getDocument, listDocuments } from '../../functions/runtime/documents.js';
import { createBatch, createUser, generateTestId } from './factories.js';
import { getDateFromToday } from './feeFactories.js';
import { createContext, db } from './functions.js';

/** The batch fields of a ₹15,000 fee in three instalments. */
export const THREE_INSTALMENTS = {
  feeAmount: 1_500_000,
  instalmentDueDates: [getDateFromToday(30), getDateFromToday(60)],
};

export function callAs(caller, handler, input) {
  return handler(createContext({ caller }), input);
}

/** Returns `{ admin, batch, student, invoiceId, enrolmentKey }` for a student who has tapped Enrol and pay. */
export async function createPendingEnrolment(batchFields) {
  const [admin, batch, student] = await Promise.all([
    createUser(db, 'admin'),
    createBatch(db, batchFields),
    createUser(db, 'student'),
  ]);
  const enrolmentKey = { batchId: batch.id, studentId: student.id };
  const { invoiceId } = await callAs(student, enrolStudent, enrolmentKey);
  return { admin, batch, student, invoiceId, enrolmentKey };
}

export function recordCashPayment({ admin, invoiceId }, fields) {
  const payment = { requestId: generateTestId(), invoiceId, method: 'cash', amount: 500_000, reference: '' };
  return callAs(admin, recordPayment, { ...payment, ...fields });
}

/** Like `createPendingEnrolment`, with the first ₹5,000 paid in cash. */
export async function createPaidEnrolment(batchFields) {
  const fixture = await createPendingEnrolment(batchFields);
  await recordCashPayment(fixture);
  return fixture;
}

/** Creates an order and returns the checkout's signed result, which the server has not seen yet. */
export async function createSignedResult({ student, invoiceId }, overrides) {
  const { checkoutUrl } = await callAs(student, createOrder, { invoiceId });
  return (await completeCheckout(checkoutUrl, overrides)).signedResult;
}

export function postWebhook(signedResult) {
  return receivePaymentWebhook(createContext(), { body: { result: signedResult } });
}

export function getInvoice({ invoiceId }) {
  return getDocument(db, 'invoices', invoiceId);
}

export async function listInvoices({ student }) {
  return sortInvoices(await listDocuments(db.collection('invoices').where('studentId', '==', student.id)));
}

/** Returns `[status, amount]` for each invoice of the student, in payment order. */
export async function listInvoiceStates(fixture) {
  return (await listInvoices(fixture)).map(({ status, amount }) => [status, amount]);
}

export async function getEnrolmentStatus({ batch, student }) {
  return (await getDocument(db, 'enrolments', joinIds(batch.id, student.id)))?.status;
}

export async function getStudentCount({ batch }) {
  return (await getDocument(db, 'batches', batch.id)).studentCount;
}

export async function getLastReceiptNumber() {
  return (await getDocument(db, 'counters', 'receipts'))?.lastNumber ?? 0;
}

export function listPendingReviews() {
  return listDocuments(db.collection('paymentReviews').where('status', '==', 'pending'));
}
