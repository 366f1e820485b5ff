import { screen } from '@testing-library/react-native';
import { AppError } from '../../src/services/errors.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { signInByPhone, signOutFromProfile } from '../support/app/signInActions.js';
import { tapControl } from '../support/app/userActions.js';
import { createBatch, createUser, generatePhoneNumber } from '../support/factories.js';
import { buildRosterFile, formatRosterLines, generateRosterRows } from '../support/rosterFactories.js';

const IMPORT_TIMEOUT_MS = 100_000;

/** Opens the preview of `file` for a new batch with a fee of ₹5,000, and returns `{ batch, services }`. */
async function previewFile(file, overrideServices) {
  const batch = await createBatch(db, { feeAmount: 500_000 });
  const services = await renderApp({ user: await createUser(db, 'admin'), overrideServices });
  services.documents.pickFile.mockResolvedValue(file);
  await tapControl('Console');
  await tapControl('Import roster');
  await tapControl('Batch');
  await tapControl(batch.name);
  await tapControl('Choose file');
  return { batch, services };
}

async function listEnrolledIds(batch) {
  const { docs } = await db.collection('enrolments').where('batchId', '==', batch.id).get();
  return docs.map((enrolment) => enrolment.get('studentId'));
}

function dropFirstImportResponse({ backend }) {
  let isDropped = false;
  async function callFunction(name, ...args) {
    const response = await backend.callFunction(name, ...args);
    if (name === 'importRosterRows' && !isDropped) {
      isDropped = true;
      throw new AppError('timeout', 'The response of importRosterRows was dropped');
    }
    return response;
  }
  return { backend: { ...backend, callFunction } };
}

test('a student and a parent from a 600-row roster sign in and see their batch and balance', async () => {
  const rows = generateRosterRows(600);
  const lastRow = Object.assign(rows.at(-1), { parentPhone: generatePhoneNumber(), paidAmount: 1500 });
  const { batch, services } = await previewFile(buildRosterFile(formatRosterLines(rows)));
  await tapControl('Import 600 students');
  await screen.findByText('600 students imported', {}, { timeout: IMPORT_TIMEOUT_MS });
  await tapControl('Done');
  await signOutFromProfile();

  await signInByPhone(services, `+91${lastRow.phone}`);
  expect(await screen.findByText(/₹3,500/)).toBeOnTheScreen();
  await tapControl('Courses');
  await tapControl(batch.name);
  expect(await screen.findByRole('tab', { name: 'Material' })).toBeOnTheScreen();
  await tapControl('Back');
  await signOutFromProfile();

  await signInByPhone(services, lastRow.parentPhone);
  expect(await screen.findByText('₹3,500')).toBeOnTheScreen();
  await tapControl('Fees');
  expect(await screen.findAllByText(batch.name, { exact: false })).not.toHaveLength(0);
});

test('the preview names the cause of a rounded phone number', async () => {
  await previewFile(buildRosterFile(['Meera Nair,9.19877E+11']));

  expect(await screen.findByText(/The spreadsheet rounded it to 9.19877E\+11/)).toBeOnTheScreen();
});

test('the admin matches a column that was not recognized', async () => {
  await previewFile(buildRosterFile([`Meera Nair,${generatePhoneNumber()}`], 'Learner,Mobile'));

  await tapControl('Match columns');
  await tapControl('Student’s name');
  await tapControl('Learner');
  await tapControl('Use these columns');

  expect(await screen.findByRole('button', { name: 'Import 1 student' })).toBeOnTheScreen();
});

test('the admin decides that a near match is the same person', async () => {
  const student = await createUser(db, 'student', { name: 'Meera N' });
  const { batch } = await previewFile(buildRosterFile([`Meera Nair,${student.phone}`]));

  await tapControl('Decide 1 row');
  await tapControl('Same person as Meera N');
  await tapControl('Confirm');
  await tapControl('Import 1 student');

  await screen.findByText('1 student imported');
  expect(await listEnrolledIds(batch)).toEqual([student.id]);
});

test('an import resumes without a duplicate after a lost response', async () => {
  const { batch } = await previewFile(
    buildRosterFile([`Meera Nair,${generatePhoneNumber()}`]),
    dropFirstImportResponse,
  );
  await tapControl('Import 1 student');

  await tapControl('Resume import');

  await screen.findByText('1 student imported');
  expect(await listEnrolledIds(batch)).toHaveLength(1);
});
