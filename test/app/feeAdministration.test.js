import { screen } from '@testing-library/react-native';
import { submitUpiClaim } from '../../functions/features/fees/upiClaims.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, typeText } from '../support/app/userActions.js';
import { createBatch, createBatchWithMembers, createUser } from '../support/factories.js';
import { createInvoice, createPaidInvoice, generateUpiReference, getDateFromToday } from '../support/feeFactories.js';

async function renderAsAdmin(initialUrl) {
  return renderApp({ user: await createUser(db, 'admin'), initialUrl });
}

async function enrolFromStudentPage() {
  const batch = await createBatch(db);
  const student = await createUser(db, 'student');
  await renderAsAdmin(`/person/${student.id}`);
  await tapControl('Enrol');
  await tapControl(batch.name);
  return batch;
}

test('an admin confirms a UPI claim in Approvals', async () => {
  const { batch, student } = await createBatchWithMembers(db);
  const invoice = await createInvoice(db, { batch, student });
  await submitUpiClaim(
    { db, caller: student, now: new Date() },
    { invoiceId: invoice.id, reference: generateUpiReference() },
  );
  await renderAsAdmin();
  await tapControl('Payments to confirm');

  await tapControl(`Confirm: ${student.name}`);
  await typeText('Amount received', '5,000');
  await tapControl('Confirm and issue receipt');

  await screen.findByText('Payment confirmed');
  expect((await db.doc(`invoices/${invoice.id}`).get()).data()).toMatchObject({ status: 'paid', amount: 500_000 });
});

test('recording a cash payment activates an enrolment', async () => {
  await enrolFromStudentPage();

  await tapControl('Record a payment');
  await tapControl('Save and issue receipt');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('waiving the fee activates an enrolment', async () => {
  const batch = await enrolFromStudentPage();

  await tapControl(`Manage ${batch.name}`);
  await tapControl('Discount or waiver');
  await tapControl('Waive all');
  await tapControl('Apply discount');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('an admin transfers a student to another batch', async () => {
  const { batch, student } = await createBatchWithMembers(db);
  const targetBatch = await createBatch(db);
  await renderAsAdmin(`/person/${student.id}`);

  await tapControl(`Manage ${batch.name}`);
  await tapControl('Transfer to another batch');
  await tapControl('New batch');
  await tapControl(targetBatch.name);
  await tapControl('Transfer student');

  expect(await screen.findByLabelText(`Manage ${targetBatch.name}`)).toBeOnTheScreen();
});

test("an admin records a refund on a deleted student's receipt", async () => {
  const { batch, student } = await createBatchWithMembers(db);
  const invoice = await createPaidInvoice(db, { batch, student, studentName: null });
  await renderAsAdmin(`/receipts/${invoice.id}`);
  await screen.findByText('Deleted student');

  await tapControl('Record a refund');
  await typeText('Amount returned', '2000');
  await tapControl('Mark as refunded');

  expect(await screen.findByText('₹2,000')).toBeOnTheScreen();
});

test('an admin splits a fee into two instalments', async () => {
  const batch = await createBatch(db);
  await renderAsAdmin();
  await tapControl('Console');
  await tapControl('Fee plans');
  await tapControl(batch.name);

  await tapControl('Add an instalment');
  await screen.findByText('Instalment 2 · ₹2,500');
  await tapControl('Save fee plan');

  await screen.findByText('Fee plan saved');
  expect((await db.doc(`batches/${batch.id}`).get()).get('instalmentDueDates')).toHaveLength(1);
});

test("the overdue list opens from the admin's home", async () => {
  const { batch, student } = await createBatchWithMembers(db);
  await createInvoice(db, { batch, student, dueDate: getDateFromToday(-400) });
  await renderAsAdmin();

  await tapControl('View overdue fees');

  expect(await screen.findByRole('button', { name: student.name })).toHaveTextContent(/400 days late/);
});

test("an admin shares a batch's fees as CSV", async () => {
  const { batch, student } = await createBatchWithMembers(db);
  await createInvoice(db, { batch, student });
  const { documents } = await renderAsAdmin('/exports');

  await tapControl('Batch');
  await tapControl(batch.name);
  await tapControl('Export CSV');

  await screen.findByText('Exported 1 row');
  expect(documents.shareText.mock.calls[0][0].text).toContain(`${student.name},${batch.name},Course fee,due,INR,5000`);
});
