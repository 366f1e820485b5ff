import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markFeeReminders } from '../../../functions/features/fees/reminders.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createBatch, createBatchWithMembers, createUser } from '../../support/factories.js';
import { createInvoice } from '../../support/feeFactories.js';
import { createContext, db } from '../../support/functions.js';

const DUE_DATE = '2027-03-10';

const CASES = [
  ['four days before the due date', '2027-03-06T12:00', {}, null],
  ['three days before the due date', '2027-03-07T09:00', {}, 'upcoming'],
  ['on the due date', '2027-03-10T23:00', { reminderStage: 'upcoming' }, 'upcoming'],
  ['in the night after the due date', '2027-03-11T08:59', { reminderStage: 'upcoming' }, 'upcoming'],
  ['on the morning after the due date', '2027-03-11T09:00', { reminderStage: 'upcoming' }, 'overdue'],
  ['after missed runs', '2027-03-20T12:00', {}, 'overdue'],
  ['for a paid invoice', '2027-03-20T12:00', { status: 'paid' }, null],
  ['for a processing invoice', '2027-03-20T12:00', { status: 'processing' }, null],
  ['for a pending enrolment', '2027-03-20T12:00', { isEnrolmentPending: true }, null],
];

for (const [description, localDateTime, fields, expectedStage] of CASES) {
  test(`reminderStage is ${expectedStage} ${description}`, async () => {
    const { batch, student } = await createBatchWithMembers(db);
    const invoice = await createInvoice(db, { batch, student, dueDate: DUE_DATE, ...fields });

    await markFeeReminders(createContext({ now: new Date(`${localDateTime}+05:30`) }));

    assert.equal((await getDocument(db, 'invoices', invoice.id)).reminderStage, expectedStage);
  });
}

test('reminderStage stays null for a hidden student', async () => {
  const student = await createUser(db, 'student', { deletionRequestedAt: new Date() });
  const invoice = await createInvoice(db, { batch: await createBatch(db), student, dueDate: DUE_DATE });

  await markFeeReminders(createContext({ now: new Date('2027-03-20') }));

  assert.equal((await getDocument(db, 'invoices', invoice.id)).reminderStage, null);
});
