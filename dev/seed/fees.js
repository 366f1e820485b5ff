import { DAY_MS, HOUR_MS } from '../../functions/domain/durations.js';
import { listDueInvoices } from '../../functions/domain/fees.js';
import {
  addPendingEnrolment,
  allocateDiscount,
  allocatePayment,
  createEmptyLedger,
  listBatchInvoices,
  updateQueryFields,
} from '../../functions/features/fees/ledger.js';
import { createOrder, receivePaymentWebhook } from '../../functions/features/fees/onlinePayments.js';
import { submitUpiClaim } from '../../functions/features/fees/upiClaims.js';
import { completeCheckout } from '../fakes/server/fakeCheckout.js';
import { createRandomGenerator } from '../random.js';
import { BATCHES, getPerson } from './demoInstitute.js';
import { getRelativeDate, getRelativeInstant, writeDocuments } from './support.js';

const INSTALMENT_DAY_OFFSETS = { 'batch-jee': [-85, 6], 'batch-neet': [-45, -4], 'batch-foundation': [-21] };
const PAYMENT_METHODS = ['online', 'upi', 'upi', 'cash', 'bank'];
const DISCOUNT_AMOUNTS = { 'student-meera': 200_000, 'student-rahul': 600_000 };

/** Every other student has paid each instalment. */
const UNPAID_INSTALMENT_COUNTS = {
  'student-ananya': 1,
  'student-kabir': 1,
  'student-meera': 1,
  'student-dev': 1,
  'student-zoya': 1,
  'student-ishita': 1,
  'student-tara': 1,
  'student-rohan': 2,
  'student-venkata': 2,
  'student-diya': 1,
  'student-imran': 1,
  'student-tejas': 1,
  'student-mohit': 2,
  'student-dhruv': 1,
  'student-om': 1,
};

const PENDING_ENROLMENTS = [
  { studentId: 'student-myra', batchId: 'batch-jee', ageHours: 5 },
  { studentId: 'student-advik', batchId: 'batch-neet', ageHours: 28 },
];

const UPI_CLAIMS = [
  { studentId: 'student-kabir', batchId: 'batch-jee', reference: '402155667788', ageHours: 20 },
  { studentId: 'student-dev', batchId: 'batch-jee', reference: '402155667788', ageHours: 3 },
  { studentId: 'student-diya', batchId: 'batch-neet', reference: '402198304417', ageHours: 6 },
  { studentId: 'student-zoya', batchId: 'batch-jee', reference: '402271950236', ageHours: 1 },
];

function getInvoiceId(batchId, studentId, instalmentNumber) {
  return `${batchId}_${studentId}_${instalmentNumber}`;
}

function buildBatchWithPlan(batch, now) {
  const instalmentDueDates = INSTALMENT_DAY_OFFSETS[batch.id].map((dayOffset) => getRelativeDate(now, dayOffset));
  return { ...batch, currency: 'INR', instalmentDueDates };
}

function addEnrolment(ledger, batch, student, enrolledAt) {
  addPendingEnrolment(ledger, { batch, student, today: getRelativeDate(enrolledAt, 0), now: enrolledAt });
  for (const invoice of listBatchInvoices(ledger, batch.id)) {
    invoice.id = getInvoiceId(batch.id, student.id, invoice.instalmentNumber);
  }
}

function buildPayment(invoice, generateRandom) {
  const method = PAYMENT_METHODS[Math.floor(generateRandom() * PAYMENT_METHODS.length)];
  const reference = method === 'cash' ? null : String(Math.floor(1e11 + generateRandom() * 2e11));
  return { method, amount: invoice.amount, paymentId: reference ?? invoice.id, reference };
}

function buildLedger(batch, student, now) {
  const generateRandom = createRandomGenerator(`fees:${student.id}`);
  const ledger = createEmptyLedger();
  const enrolledAt = getRelativeInstant(now, batch.startDayOffset - 3, '12:00');
  addEnrolment(ledger, batch, student, enrolledAt);
  allocateDiscount(ledger, batch.id, DISCOUNT_AMOUNTS[student.id] ?? 0, enrolledAt);

  const dueInvoices = listDueInvoices(ledger.invoices);
  for (const invoice of dueInvoices.slice(0, dueInvoices.length - (UNPAID_INSTALMENT_COUNTS[student.id] ?? 0))) {
    const latestTimeMs = Math.min(Date.parse(`${invoice.dueDate}T11:00Z`), now.getTime());
    const maxLeadDayCount = invoice.instalmentNumber === 2 ? 35 : 8;
    const leadTimeMs =
      Math.floor(generateRandom() * maxLeadDayCount) * DAY_MS + Math.floor(generateRandom() * 6 * HOUR_MS);
    const paidAt = invoice.instalmentNumber === 1 ? enrolledAt : new Date(latestTimeMs - leadTimeMs);
    allocatePayment(ledger, [invoice], buildPayment(invoice, generateRandom), paidAt);
  }
  return ledger;
}

async function writeLedgers(db, ledgers) {
  ledgers.forEach(updateQueryFields);
  const enrolments = ledgers.flatMap((ledger) => ledger.enrolments);
  const invoices = ledgers.flatMap((ledger) => ledger.invoices);
  const receiptedInvoices = invoices
    .filter(({ collectedAmount }) => collectedAmount > 0)
    .sort((first, second) => first.paidAt - second.paidAt);
  receiptedInvoices.forEach((invoice, index) => {
    invoice.receiptNumber = index + 1;
  });

  await writeDocuments(db, 'enrolments', enrolments);
  await writeDocuments(db, 'invoices', invoices);
  await db.doc('counters/receipts').set({ lastNumber: receiptedInvoices.length });
}

/** Pays one invoice twice through the checkout, which leaves the second payment in Approvals. */
async function seedSecondPayment(context) {
  const caller = getPerson('student-tara');
  const invoiceId = getInvoiceId('batch-jee', caller.id, 3);
  const { checkoutUrl } = await createOrder({ ...context, caller }, { invoiceId });
  for (const paymentId of ['pay_Q7hT2mXk91LbVc', 'pay_Q7hU8dRw40NzPe']) {
    const { signedResult } = await completeCheckout(checkoutUrl, { paymentId });
    await receivePaymentWebhook(context, { body: { result: signedResult } });
  }
}

export async function seedFees(context) {
  const { db, now } = context;
  const batches = BATCHES.map((batch) => buildBatchWithPlan(batch, now));
  const ledgers = new Map(
    batches.flatMap((batch) => batch.students.map((student) => [student.id, buildLedger(batch, student, now)])),
  );
  for (const { studentId, batchId, ageHours } of PENDING_ENROLMENTS) {
    const batch = batches.find(({ id }) => id === batchId);
    addEnrolment(ledgers.get(studentId), batch, getPerson(studentId), new Date(now - ageHours * HOUR_MS));
  }

  for (const { id, instalmentDueDates } of batches) {
    await db.doc(`batches/${id}`).update({ instalmentDueDates });
  }
  await writeLedgers(db, [...ledgers.values()]);
  for (const { studentId, batchId, reference, ageHours } of UPI_CLAIMS) {
    const claimContext = { ...context, caller: getPerson(studentId), now: new Date(now - ageHours * HOUR_MS) };
    await submitUpiClaim(claimContext, { invoiceId: getInvoiceId(batchId, studentId, 3), reference });
  }
  await seedSecondPayment(context);
}
