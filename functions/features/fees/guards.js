import { HttpsError } from 'firebase-functions/v2/https';
import { isOpenInvoice } from '../../domain/fees.js';
import { assertLinkedParent, assertRole } from '../../runtime/authorization.js';
import { createPreconditionError } from '../../runtime/preconditionError.js';
import { findEnrolment, findInvoice } from './ledger.js';

/** Allows the student and a parent with an approved link. */
export async function assertPayer(db, caller, studentId) {
  if (caller.id === studentId) {
    assertRole(caller, 'student');
  } else {
    await assertLinkedParent(db, caller, studentId);
  }
}

/** Throws for a missing enrolment, and for one that a deletion request has suspended. */
export function getEditableEnrolment(ledger, batchId) {
  const enrolment = findEnrolment(ledger, batchId);
  if (!enrolment) {
    throw new HttpsError('not-found', `The student has no enrolment in batch ${batchId}`, { reason: 'not-found' });
  }
  if (enrolment.isHiddenByDeletion) {
    throw createPreconditionError(`Enrolment ${enrolment.id} has isHiddenByDeletion`, 'user-hidden');
  }
  return enrolment;
}

export function getOpenInvoice(ledger, invoiceId) {
  const invoice = findInvoice(ledger, invoiceId);
  if (!invoice || !isOpenInvoice(invoice)) {
    throw createPreconditionError(`Invoice ${invoiceId} has status ${invoice?.status}`, 'invoice-not-open');
  }
  return invoice;
}

export function createReferenceUsedError(event) {
  return createPreconditionError(`reference was already confirmed by payment event ${event.id}`, 'reference-used');
}
