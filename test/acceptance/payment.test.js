import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { openDrawerLink, tapControl, waitForTextRemoval } from '../support/app/userActions.js';
import { createBatch, createBatchWithMembers, createEnrolledStudent, createUser } from '../support/factories.js';
import { createInvoice } from '../support/feeFactories.js';
import { createMaterial } from '../support/materialFactories.js';

test('paying a due invoice marks it paid', async () => {
  const batch = await createBatch(db);
  const student = await createEnrolledStudent(db, batch, { status: 'pending_payment' });
  await createInvoice(db, { batch, student, isEnrolmentPending: true });
  await renderApp({ user: student });
  await openDrawerLink('Fees');

  await tapControl('Pay ₹5,000 now');
  await tapControl('Pay ₹5,000');
  await screen.findByText('Receipt number');
  await tapControl('Back');

  expect(await screen.findByText(/^Paid \d+ /)).toBeOnTheScreen();
});

test("enrolling and paying unlocks the batch's content tabs", async () => {
  const { batch, teacher } = await createBatchWithMembers(db);
  const material = await createMaterial(db, { batch, teacher });
  await renderApp({ user: await createUser(db, 'student') });
  await tapControl('Courses');
  await tapControl(batch.name);
  await screen.findAllByText('Enrol to unlock');

  await tapControl('Enrol and pay');
  await tapControl('Pay ₹5,000');
  await tapControl('Start learning');
  await tapControl('Material');

  await waitForTextRemoval('Enrol to unlock');
  expect(await screen.findByText(material.title)).toBeOnTheScreen();
});
