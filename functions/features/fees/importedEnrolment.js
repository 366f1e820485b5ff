import { GrpcStatus } from 'firebase-admin/firestore';
import { addLocalDays } from '../../domain/calendar.js';
import { listDueInvoices, summarizeInvoices } from '../../domain/fees.js';
import { joinIds } from '../../domain/ids.js';
import { listDocuments } from '../../runtime/documents.js';
import { buildActiveEnrolmentsQuery } from '../courses/enrolmentQueries.js';
import {
  activatePendingEnrolment,
  allocatePayment,
  buildEnrolment,
  buildInvoice,
  createEmptyLedger,
  findEnrolment,
  listBatchInvoices,
  updateQueryFields,
} from './ledger.js';
import { updateLedger } from './ledgerStore.js';

const BALANCE_NOTICE_DAY_COUNT = 14;

/** The balance is due after a notice period, or on the first instalment date that follows it. */
function getBalanceDueDate({ instalmentDueDates = [] }, now) {
  const earliestDueDate = addLocalDays(now.toISOString().slice(0, 10), BALANCE_NOTICE_DAY_COUNT);
  return instalmentDueDates.find((dueDate) => dueDate >= earliestDueDate) ?? earliestDueDate;
}

function addImportedEnrolment(ledger, { batch, student, paidAmount }, now) {
  const enrolment = buildEnrolment({ batch, student, status: 'active', now });
  const invoice = buildInvoice(enrolment, {
    id: joinIds(enrolment.id, 'import'),
    amount: Math.max(batch.feeAmount, paidAmount),
    currency: batch.currency,
    dueDate: getBalanceDueDate(batch, now),
    createdAt: now,
  });
  ledger.enrolments.push(enrolment);
  ledger.invoices.push(invoice);
  allocatePayment(ledger, [invoice], { method: 'import', amount: paidAmount }, now);
}

/** The roster's `paidAmount` is a total, so what the app has already recorded is not added again. */
function completePendingEnrolment(ledger, { batch, paidAmount }, now) {
  const invoices = listBatchInvoices(ledger, batch.id);
  const amount = Math.max(0, paidAmount - summarizeInvoices(invoices).paidAmount);
  activatePendingEnrolment(ledger, batch.id);
  allocatePayment(ledger, listDueInvoices(invoices), { method: 'import', amount }, now);
}

function hasJoinedBatch(enrolments, batchId) {
  return enrolments.some((enrolment) =>
    enrolment.batchId === batchId
      ? enrolment.status !== 'pending_payment'
      : enrolment.previousBatchIds?.includes(batchId),
  );
}

/** Commits with the enrolment, so that the audit entry of a resumed import includes the earlier rows. */
function addUnauditedImport(db, writer, { batch, paidAmount }) {
  writer.create(db.collection('unauditedImports').doc(), { batchId: batch.id, paidAmount });
}

/** One atomic commit without locks. If a concurrent import created the enrolment first, nothing is written. */
async function createFirstEnrolment({ db, now }, row) {
  const ledger = createEmptyLedger();
  addImportedEnrolment(ledger, row, now);
  updateQueryFields(ledger);

  const writeBatch = db.batch();
  ledger.enrolments.forEach(({ id, ...fields }) => writeBatch.create(db.doc(`enrolments/${id}`), fields));
  ledger.invoices.forEach(({ id, ...fields }) => writeBatch.create(db.doc(`invoices/${id}`), fields));
  addUnauditedImport(db, writeBatch, row);
  try {
    await writeBatch.commit();
    return true;
  } catch (error) {
    if (error.code === GrpcStatus.ALREADY_EXISTS) {
      return false;
    }
    throw error;
  }
}

/**
 * Gives `student` an active enrolment, a paid invoice for `paidAmount` and a due invoice for the rest of the fee.
 * Resolves to false, without a write, for a student who is active or suspended in `batch` or was transferred from it.
 * The paid invoice has no receipt number, so concurrent rows share no counter. Call `refreshStudentCount` afterwards.
 */
export async function enrolImportedStudent({ db, now }, { batch, student, paidAmount }) {
  const row = { batch, student, paidAmount: paidAmount ?? 0 };
  // A profile that the import has just created has no enrolment.
  const enrolments = student.isNew
    ? []
    : await listDocuments(db.collection('enrolments').where('studentId', '==', student.id));
  if (enrolments.length === 0) {
    return createFirstEnrolment({ db, now }, row);
  }
  if (hasJoinedBatch(enrolments, batch.id)) {
    return false;
  }

  return updateLedger(db, student.id, (ledger, transaction) => {
    if (hasJoinedBatch(ledger.enrolments, batch.id)) {
      return false;
    }
    if (findEnrolment(ledger, batch.id)) {
      completePendingEnrolment(ledger, row, now);
    } else {
      addImportedEnrolment(ledger, row, now);
    }
    addUnauditedImport(db, transaction, row);
    return true;
  });
}

/** Sets `studentCount` to the number of active enrolments. */
export function refreshStudentCount(db, batchId) {
  return db.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(buildActiveEnrolmentsQuery(db, batchId).count());
    transaction.update(db.doc(`batches/${batchId}`), { studentCount: snapshot.data().count });
  });
}
