import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, typeText } from '../support/app/userActions.js';
import { createUser, makeUnique } from '../support/factories.js';

async function createCourseAndBatch(batchName) {
  await tapControl('Console');
  await tapControl('Courses and batches');
  await tapControl('New course');
  await typeText('Course title', makeUnique('NEET UG'));
  await tapControl('Save course');
  await tapControl('New batch');
  await typeText('Batch name', batchName);
  await typeText('Total fee', '5000');
  await tapControl('Save batch');
  await screen.findByRole('button', { name: `Manage ${batchName}` });
}

test('a batch that an admin creates with a fee of 5000 is offered to a new student', async () => {
  const batchName = makeUnique('Morning');
  await renderApp({ user: await createUser(db, 'admin') });
  await createCourseAndBatch(batchName);

  await renderApp({ user: await createUser(db, 'student') });
  await tapControl('Courses');
  await tapControl(batchName);

  expect(await screen.findByText('Enrol to unlock')).toBeOnTheScreen();
  expect(screen.getByText('₹5,000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Enrol and pay' })).toBeEnabled();
});
