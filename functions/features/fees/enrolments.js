import { getLocalDate } from '../../domain/calendar.js';
import { isOpenInvoice, listDueInvoices, sumAmounts } from '../../domain/fees.js';
import { enrolmentKeySchema, enrolmentStatusSchema, transferSchema } from '../../domain/feeSchemas.js';
import { joinIds } from '../../domain/ids.js';
import { assertRole } from '../../runtime/authorization.js';
import { getRequiredDocument } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { createPreconditionError } from '../../runtime/preconditionError.js';
import { getInstituteSettings } from '../institute/instituteSettings.js';
import { auditAccessChange, auditMoneyChange } from './audit.js';
import { assertPayer, getEditableEnrolment } from './guards.js';
import { addPendingEnrolment, buildInvoice, findEnrolment, listBatchInvoices, removeEnrolment } from './ledger.js';
import { updateLedger } from './ledgerStore.js';

async function getToday({ db, now }) {
  return getLocalDate(now, (await getInstituteSettings(db)).timeZone);
}

function assertBatchOpen(batch) {
  if (!batch.active || !batch.courseActive) {
    throw createPreconditionError(`Batch ${batch.id} or its course is archived`, 'batch-closed');
  }
}

function hasPayment({ status, amount }) {
  return status === 'paid' && amount > 0;
}

/**
 * Creates a pending enrolment with its invoices, for the caller or for any student if the caller is an admin.
 * Returns `{ invoiceId }` of the first open invoice, also when the enrolment exists. It is null if none is open.
 */
export async function enrolStudent(context, input) {
  const { db, caller, now } = context;
  const { batchId, studentId } = parseInput(enrolmentKeySchema, input);
  assertRole(caller, caller.id === studentId ? 'student' : 'admin');
  const student = await getRequiredDocument(db, 'users', studentId);
  if (student.role !== 'student' || student.deletionRequestedAt) {
    throw createPreconditionError(`studentId (${studentId}) is not a visible student`, 'student-not-enrollable');
  }
  const today = await getToday(context);

  return updateLedger(db, studentId, async (ledger, transaction) => {
    if (!findEnrolment(ledger, batchId)) {
      const batch = await getRequiredDocument(db, 'batches', batchId, transaction);
      assertBatchOpen(batch);
      addPendingEnrolment(ledger, { batch, student, today, now });
      if (caller.role === 'admin') {
        const enrolment = findEnrolment(ledger, batchId);
        auditAccessChange(transaction, context, 'enrolmentCreated', enrolment, { batchName: batch.name });
      }
    }
    return { invoiceId: listBatchInvoices(ledger, batchId).find(isOpenInvoice)?.id ?? null };
  });
}

/** Removes a pending enrolment for which nothing has been paid or claimed. */
export async function cancelEnrolment(context, input) {
  const { db, caller } = context;
  const { batchId, studentId } = parseInput(enrolmentKeySchema, input);
  if (caller.role !== 'admin') {
    await assertPayer(db, caller, studentId);
  }
  const batch = await getRequiredDocument(db, 'batches', batchId);

  await updateLedger(db, studentId, (ledger, transaction) => {
    const enrolment = findEnrolment(ledger, batchId);
    if (!enrolment) {
      return;
    }
    const invoices = listBatchInvoices(ledger, batchId);
    const hasPaymentOrClaim = invoices.some((invoice) => hasPayment(invoice) || invoice.status === 'processing');
    if (enrolment.status !== 'pending_payment' || hasPaymentOrClaim) {
      throw createPreconditionError(`Enrolment ${enrolment.id} has a payment or a claim`, 'enrolment-has-payment');
    }

    removeEnrolment(ledger, batchId);
    if (caller.role === 'admin') {
      auditAccessChange(transaction, context, 'enrolmentCancelled', enrolment, { batchName: batch.name });
    }
  });
}

/** Removes an enrolment of any status with its due invoices. Paid and refunded invoices stay. */
export async function endEnrolment(context, input) {
  const { db, caller } = context;
  const { batchId, studentId } = parseInput(enrolmentKeySchema, input);
  assertRole(caller, 'admin');
  const batch = await getRequiredDocument(db, 'batches', batchId);

  await updateLedger(db, studentId, (ledger, transaction) => {
    if (!findEnrolment(ledger, batchId)) {
      return;
    }
    const enrolment = getEditableEnrolment(ledger, batchId);
    const invoices = listBatchInvoices(ledger, batchId);
    if (invoices.some(({ status }) => status === 'processing')) {
      throw createPreconditionError(`Enrolment ${enrolment.id} has an undecided UPI claim`, 'claim-undecided');
    }

    removeEnrolment(ledger, batchId);
    const details = { batchName: batch.name, amount: sumAmounts(listDueInvoices(invoices)), currency: batch.currency };
    auditAccessChange(transaction, context, 'enrolmentEnded', enrolment, details);
  });
}

/** Suspends or reinstates an enrolment. A pending enrolment can be activated once it has a part payment. */
export async function setEnrolmentStatus(context, input) {
  const { db, caller } = context;
  const { batchId, studentId, status } = parseInput(enrolmentStatusSchema, input);
  assertRole(caller, 'admin');
  const batch = await getRequiredDocument(db, 'batches', batchId);

  await updateLedger(db, studentId, (ledger, transaction) => {
    const enrolment = getEditableEnrolment(ledger, batchId);
    if (enrolment.status === status) {
      return;
    }
    if (enrolment.status === 'pending_payment' && !listBatchInvoices(ledger, batchId).some(hasPayment)) {
      throw createPreconditionError(`Enrolment ${enrolment.id} is pending and has no payment`, 'enrolment-unpaid');
    }

    enrolment.status = status;
    const action = status === 'active' ? 'enrolmentActivated' : 'enrolmentSuspended';
    auditAccessChange(transaction, context, action, enrolment, { batchName: batch.name });
  });
}

/** Moves an enrolment with its status and invoices to `targetBatchId`. A positive `extraAmount` is due today. */
export async function transferEnrolment(context, input) {
  const { db, caller, now } = context;
  const { batchId, studentId, targetBatchId, extraAmount } = parseInput(transferSchema, input);
  assertRole(caller, 'admin');
  const sourceBatch = await getRequiredDocument(db, 'batches', batchId);
  const today = await getToday(context);

  await updateLedger(db, studentId, async (ledger, transaction) => {
    const targetEnrolment = findEnrolment(ledger, targetBatchId);
    if (!findEnrolment(ledger, batchId) && targetEnrolment?.previousBatchIds?.at(-1) === batchId) {
      return;
    }
    if (targetEnrolment) {
      throw createPreconditionError(`Student ${studentId} is enrolled in batch ${targetBatchId}`, 'already-enrolled');
    }
    const enrolment = getEditableEnrolment(ledger, batchId);
    const targetBatch = await getRequiredDocument(db, 'batches', targetBatchId, transaction);
    assertBatchOpen(targetBatch);

    const batchFields = { batchId: targetBatchId, batchName: targetBatch.name };
    listBatchInvoices(ledger, batchId).forEach((invoice) => Object.assign(invoice, batchFields));
    Object.assign(enrolment, batchFields, {
      id: joinIds(targetBatchId, studentId),
      previousBatchIds: [...(enrolment.previousBatchIds ?? []), batchId],
      createdAt: now,
    });
    const details = { previousBatchName: sourceBatch.name, batchName: targetBatch.name };
    auditAccessChange(transaction, context, 'enrolmentTransferred', enrolment, details);

    if (extraAmount > 0) {
      const terms = { amount: extraAmount, currency: targetBatch.currency, dueDate: today };
      const invoice = buildInvoice(enrolment, { ...terms, kind: 'transfer', createdAt: now });
      ledger.invoices.push(invoice);
      auditMoneyChange(transaction, context, 'transferFeeAdded', invoice, { amount: extraAmount });
    }
  });
}
