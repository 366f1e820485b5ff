import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl, typeText } from '../support/app/userActions.js';
import { createBatch, createBatchWithMembers, createUser } from '../support/factories.js';

async function chooseBatchAction(batch, actionName) {
  await renderApp({ user: await createUser(db, 'admin'), initialUrl: `/catalog/${batch.courseId}` });
  await tapControl(`Manage ${batch.name}`);
  await tapControl(actionName);
}

test("an admin edits a batch's fee", async () => {
  await chooseBatchAction(await createBatch(db), 'Edit');

  await typeText('Total fee', '1,25,000');
  await tapControl('Save batch');

  expect(await screen.findByText('₹1,25,000')).toBeOnTheScreen();
});

test('a fee of zero shows an error beside the field', async () => {
  await chooseBatchAction(await createBatch(db), 'Edit');

  await typeText('Total fee', '0');
  await tapControl('Save batch');

  expect(await screen.findByText('Enter an amount above zero, such as 5,000.')).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await chooseBatchAction(await createBatch(db), 'Edit');
  await typeText('Batch name', 'Renamed');

  await tapControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a form keeps its input and disables saving while offline', async () => {
  await chooseBatchAction(await createBatch(db), 'Edit');
  await typeText('Batch name', 'Renamed');

  await chooseOutcome('network', 'offline');

  expect(screen.getByDisplayValue('Renamed')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save batch' })).toBeDisabled();
});

test('an admin archives a batch', async () => {
  await chooseBatchAction(await createBatch(db), 'Archive');

  expect(await screen.findByText('Archived')).toBeOnTheScreen();
});

test('an admin deletes an unused batch', async () => {
  await chooseBatchAction(await createBatch(db), 'Delete');

  await tapControl('Yes, delete');

  expect(await screen.findByText('No batches yet')).toBeOnTheScreen();
});

test('deleting a batch with enrolments shows the reason for the refusal', async () => {
  await chooseBatchAction((await createBatchWithMembers(db)).batch, 'Delete');

  await tapControl('Yes, delete');

  expect(await screen.findByText(/^Students have enrolled/)).toBeOnTheScreen();
});
