// A ledger is `{ enrolments, invoices }` of one student. These functions change it in memory and perform no I/O.
import { randomUUID } from 'node:crypto';
import { buildInstalments, isOpenInvoice, listDueInvoices, sortInvoices } from '../../domain/fees.js';
import { joinIds } from '../../domain/ids.js';

export function createEmptyLedger() {
  return { enrolments: [], invoices: [] };
}

export function findEnrolment(ledger, batchId) {
  return ledger.enrolments.find((enrolment) => enrolment.batchId === batchId);
}

export function findInvoice(ledger, invoiceId) {
  return ledger.invoices.find(({ id }) => id === invoiceId);
}

export function listBatchInvoices(ledger, batchId) {
  return sortInvoices(ledger.invoices.filter((invoice) => invoice.batchId === batchId));
}

/** Returns a due invoice. `fields` has at least `amount`, `currency`, `dueDate` and `createdAt`. */
export function buildInvoice({ batchId, batchName, studentId, studentName }, fields) {
  return {
    id: randomUUID(),
    batchId,
    batchName,
    studentId,
    studentName,
    kind: 'fee',
    instalmentNumber: 1,
    instalmentCount: 1,
    part: null,
    status: 'due',
    discountAmount: 0,
    orderId: null,
    paymentId: null,
    paidAt: null,
    receiptNumber: null,
    reminderStage: null,
    ...fields,
  };
}

export function buildEnrolment({ batch, student, status, now }) {
  return {
    id: joinIds(batch.id, student.id),
    batchId: batch.id,
    batchName: batch.name,
    studentId: student.id,
    studentName: student.name,
    status,
    createdAt: now,
  };
}

/** Adds a pending enrolment with one invoice per instalment of the batch's fee plan. */
export function addPendingEnrolment(ledger, { batch, student, today, now }) {
  const enrolment = buildEnrolment({ batch, student, status: 'pending_payment', now });
  const invoices = buildInstalments(batch, today).map((instalment, index, instalments) =>
    buildInvoice(enrolment, {
      ...instalment,
      currency: batch.currency,
      instalmentNumber: index + 1,
      instalmentCount: instalments.length,
      createdAt: now,
    }),
  );
  ledger.enrolments.push(enrolment);
  ledger.invoices.push(...invoices);
}

/** Removes the enrolment and its due invoices. Paid and refunded invoices stay as financial records. */
export function removeEnrolment(ledger, batchId) {
  ledger.enrolments = ledger.enrolments.filter((enrolment) => enrolment.batchId !== batchId);
  ledger.invoices = ledger.invoices.filter((invoice) => invoice.batchId !== batchId || invoice.status !== 'due');
}

/** Activates a pending enrolment and never lifts a suspension. Returns whether the status changed. */
export function activatePendingEnrolment(ledger, batchId) {
  const enrolment = findEnrolment(ledger, batchId);
  const isPending = enrolment?.status === 'pending_payment';
  if (isPending) {
    enrolment.status = 'active';
  }
  return isPending;
}

/** Reduces `invoice` to `amount` and adds a due invoice for the rest. */
function splitInvoice(ledger, invoice, amount, now) {
  const { kind, instalmentNumber, instalmentCount, currency, dueDate, reminderStage } = invoice;
  const inheritedFields = { kind, instalmentNumber, instalmentCount, currency, dueDate, reminderStage };
  ledger.invoices.push(
    buildInvoice(invoice, { ...inheritedFields, part: 'balance', amount: invoice.amount - amount, createdAt: now }),
  );
  Object.assign(invoice, { part: 'partial', amount });
}

function markInvoicePaid(invoice, { method, paymentId = null, reference = null }, now) {
  Object.assign(invoice, {
    status: 'paid',
    paidAt: now,
    paymentMethod: method,
    paymentId,
    reference,
    claim: null,
    // An imported amount was collected before the institute used the app.
    collectedAmount: method === 'import' ? 0 : invoice.amount,
    receiptBatchName: invoice.batchName,
  });
}

/**
 * Pays `invoices` in order until `payment.amount` is used up. An invoice that is covered only in part is split and
 * does not activate its enrolment. Returns `{ paidInvoices, surplusAmount }`.
 */
export function allocatePayment(ledger, invoices, payment, now) {
  const paidInvoices = [];
  let remainingAmount = payment.amount;

  for (const invoice of invoices) {
    if (remainingAmount === 0) {
      break;
    }
    if (remainingAmount < invoice.amount) {
      splitInvoice(ledger, invoice, remainingAmount, now);
    } else {
      invoice.hasActivatedEnrolment = activatePendingEnrolment(ledger, invoice.batchId);
    }
    markInvoicePaid(invoice, payment, now);
    paidInvoices.push(invoice);
    remainingAmount -= invoice.amount;
  }
  return { paidInvoices, surplusAmount: remainingAmount };
}

/** Deducts `amount` from the batch's due invoices, last first. Waiving everything activates a pending enrolment. */
export function allocateDiscount(ledger, batchId, amount, now) {
  const invoices = listBatchInvoices(ledger, batchId);
  let remainingAmount = amount;

  for (const invoice of listDueInvoices(invoices).reverse()) {
    const deductedAmount = Math.min(remainingAmount, invoice.amount);
    invoice.amount -= deductedAmount;
    invoice.discountAmount += deductedAmount;
    remainingAmount -= deductedAmount;
    if (invoice.amount === 0) {
      markInvoicePaid(invoice, { method: 'waiver' }, now);
    }
  }
  if (!invoices.some(isOpenInvoice)) {
    activatePendingEnrolment(ledger, batchId);
  }
}

/**
 * Sets the invoice fields that only queries need. `isEnrolmentPending` excludes an invoice from reminders and overdue
 * totals. `isOldestDue` is true for at most one invoice per student, so that a count query counts students.
 */
export function updateQueryFields(ledger) {
  for (const invoice of ledger.invoices) {
    invoice.isEnrolmentPending = findEnrolment(ledger, invoice.batchId)?.status === 'pending_payment';
  }
  const oldestDueInvoice = listDueInvoices(ledger.invoices).find((invoice) => !invoice.isEnrolmentPending);
  for (const invoice of ledger.invoices) {
    invoice.isOldestDue = invoice === oldestDueInvoice;
  }
}
