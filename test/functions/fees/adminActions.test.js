// Every admin action on money or access is denied to other roles and writes an audit entry.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { grantDiscount, recordPayment, recordRefund } from '../../../functions/features/fees/adjustments.js';
import {
  cancelEnrolment,
  enrolStudent,
  setEnrolmentStatus,
  transferEnrolment,
} from '../../../functions/features/fees/enrolments.js';
import { saveFeePlan } from '../../../functions/features/fees/feePlans.js';
import { resolveUnmatchedPayment } from '../../../functions/features/fees/paymentReviews.js';
import { confirmUpiClaim, rejectUpiClaim, submitUpiClaim } from '../../../functions/features/fees/upiClaims.js';
import { listDocuments } from '../../../functions/runtime/documents.js';
import { createBatch, createUser } from '../../support/factories.js';
import { getDateFromToday } from '../../support/feeFactories.js';
import { callAs, createPendingEnrolment, listPendingReviews, recordCashPayment } from '../../support/feeFixture.js';
import { assertRejectsWithReason, db } from '../../support/functions.js';

function submitClaim({ student, invoiceId }) {
  return callAs(student, submitUpiClaim, { invoiceId, reference: '402155667788' });
}

function recordOverpayment(fixture) {
  return recordCashPayment(fixture, { amount: 600_000 });
}

function cancelAsStudent({ student, enrolmentKey }) {
  return callAs(student, cancelEnrolment, enrolmentKey);
}

const ADMIN_ACTIONS = [
  { action: 'feePlanChanged', handler: saveFeePlan, input: { instalmentDueDates: [getDateFromToday(30)] } },
  { action: 'paymentRecorded', handler: recordPayment, input: { method: 'cash', amount: 500_000, reference: '' } },
  { action: 'discountGranted', handler: grantDiscount, input: { amount: 100_000 } },
  { action: 'feeWaived', handler: grantDiscount, input: { amount: 500_000 } },
  { action: 'refundRecorded', handler: recordRefund, prepareFixture: recordCashPayment, input: { amount: 500_000 } },
  { action: 'upiClaimConfirmed', handler: confirmUpiClaim, prepareFixture: submitClaim, input: { amount: 500_000 } },
  { action: 'upiClaimRejected', handler: rejectUpiClaim, prepareFixture: submitClaim, input: { note: '' } },
  {
    action: 'unmatchedPaymentRefunded',
    handler: resolveUnmatchedPayment,
    prepareFixture: recordOverpayment,
    input: { status: 'refunded' },
  },
  { action: 'enrolmentCreated', handler: enrolStudent, prepareFixture: cancelAsStudent },
  { action: 'enrolmentCancelled', handler: cancelEnrolment },
  {
    action: 'enrolmentSuspended',
    handler: setEnrolmentStatus,
    prepareFixture: recordCashPayment,
    input: { status: 'suspended' },
  },
  {
    action: 'enrolmentTransferred',
    handler: transferEnrolment,
    prepareFixture: recordCashPayment,
    input: { extraAmount: 0 },
  },
];

/** Returns `input` with every id that one of the handlers takes. */
async function createInput({ prepareFixture, input }) {
  const fixture = await createPendingEnrolment();
  await prepareFixture?.(fixture);
  return {
    ...fixture.enrolmentKey,
    requestId: 'request',
    invoiceId: fixture.invoiceId,
    reviewId: (await listPendingReviews())[0]?.id,
    targetBatchId: (await createBatch(db)).id,
    ...input,
  };
}

for (const { action, handler, ...inputOptions } of ADMIN_ACTIONS) {
  test(`${handler.name} writes the audit entry ${action}`, async () => {
    const admin = await createUser(db, 'admin');

    await callAs(admin, handler, await createInput(inputOptions));

    const entries = await listDocuments(db.collection('auditLog').where('actorId', '==', admin.id));
    assert.deepEqual(
      entries.map((entry) => entry.action),
      [action],
    );
  });

  test(`denies ${action} to every role but admin`, async () => {
    const input = await createInput(inputOptions);

    for (const role of ['student', 'parent', 'teacher']) {
      await assertRejectsWithReason(callAs(await createUser(db, role), handler, input), 'permission-denied');
    }
  });
}
