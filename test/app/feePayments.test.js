import { screen, waitFor } from '@testing-library/react-native';
import { setOutcome } from '../../dev/fakes/outcomes.js';
import { closeApp, db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, openDrawerLink, tapControl, typeText } from '../support/app/userActions.js';
import { createBatch, createEnrolledStudent, createParentLink, createUser } from '../support/factories.js';
import { createInvoice, createPaidInvoice, generateUpiReference } from '../support/feeFactories.js';

async function createStudentWithDueInvoice() {
  const batch = await createBatch(db);
  const student = await createEnrolledStudent(db, batch);
  await createInvoice(db, { batch, student });
  return student;
}

async function openSheetFromBanner(overrideServices) {
  await renderApp({ user: await createStudentWithDueInvoice(), overrideServices });
  await tapControl('Pay now');
}

function disconnectAfterCheckout({ payments }) {
  return {
    payments: { ...payments, pay: (order) => payments.pay(order).finally(() => setOutcome('network', 'offline')) },
  };
}

/** Every app test shares the settings document, so the UPI id is added on read instead of being stored. */
function addInstituteUpiId({ backend }) {
  function subscribe(source, onResult, onError) {
    const handleSettings = (result) => onResult({ ...result, data: { ...result.data, upiId: 'fees@examplebank' } });
    return backend.reader.subscribe(source, source.path === 'settings/institute' ? handleSettings : onResult, onError);
  }
  return { backend: { ...backend, reader: { ...backend.reader, subscribe } } };
}

test.each([
  ['cancel', 'Payment cancelled'],
  ['failure', 'Payment failed'],
])('a payment can be retried after the outcome %s', async (outcome, expectedNotice) => {
  await openSheetFromBanner();
  await chooseOutcome('payment', outcome);
  await tapControl('Pay ₹5,000');
  await screen.findByText(expectedNotice);

  await chooseOutcome('payment', 'success');
  await tapControl('Pay ₹5,000');

  expect(await screen.findByText('Receipt number')).toBeOnTheScreen();
});

test('paying is disabled with an explanation while offline', async () => {
  await openSheetFromBanner();
  await screen.findByText('Pay online');

  await chooseOutcome('network', 'offline');

  expect(screen.getByRole('button', { name: 'Pay ₹5,000' })).toBeDisabled();
  expect(screen.getByText('You’re offline. Connect to pay.')).toBeOnTheScreen();
});

test('a result that could not be sent is confirmed after a restart', async () => {
  await openSheetFromBanner(disconnectAfterCheckout);
  await tapControl('Pay ₹5,000');
  await screen.findByText('Don’t pay again yet');
  await closeApp();

  setOutcome('network', 'online');
  await renderApp();

  expect(await screen.findByText('Your payment is confirmed')).toBeOnTheScreen();
});

test('sending a UPI reference shows the invoice as being confirmed', async () => {
  await openSheetFromBanner(addInstituteUpiId);
  await tapControl('UPI app or QR code');
  await tapControl('Pay ₹5,000');

  await typeText('UPI reference number', generateUpiReference());
  await tapControl('Send for confirmation');

  expect(await screen.findByText('₹5,000 is being confirmed')).toBeOnTheScreen();
});

test("a linked parent pays a ward's invoice", async () => {
  const parent = await createUser(db, 'parent');
  await createParentLink(db, { parent, student: await createStudentWithDueInvoice() });
  await renderApp({ user: parent });
  await tapControl('₹5,000');

  await tapControl('Pay ₹5,000 now');
  await tapControl('Pay ₹5,000');

  expect(await screen.findByText('Receipt number')).toBeOnTheScreen();
});

test('the name <b>Om</b> stays text in a shared receipt', async () => {
  const batch = await createBatch(db);
  const student = await createEnrolledStudent(db, batch, { name: '<b>Om</b>' });
  await createPaidInvoice(db, { batch, student });
  const { documents } = await renderApp({ user: student });
  await openDrawerLink('Fees');
  await tapControl('Receipt');

  await tapControl('Share as PDF');

  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
  expect(documents.sharePdf.mock.calls[0][0].html).toContain('&lt;b&gt;Om&lt;/b&gt;');
});
