import { screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '../../functions/domain/durations.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { tapControl, typeText } from '../support/app/userActions.js';
import { createBatch, createCourse, createUser } from '../support/factories.js';

const PAGE_SIZE = 20;

/** Opens the admin's batch picker, which lists the newest first, and returns a batch that is not on its first page. */
async function openBatchPicker() {
  const course = await createCourse(db);
  const oldestBatch = await createBatch(db, { course, createdAt: new Date(Date.now() - HOUR_MS) });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => createBatch(db, { course })));
  await renderApp({ user: await createUser(db, 'admin'), initialUrl: '/exports' });
  await tapControl('Batch');
  await screen.findByText('Show more');
  return oldestBatch;
}

function countOptions() {
  return screen.getAllByRole('radio').length;
}

test("an admin's batch picker loads older batches on request", async () => {
  await openBatchPicker();
  const initialCount = countOptions();

  await tapControl('Show more');

  await waitFor(() => expect(countOptions()).toBeGreaterThan(initialCount));
});

test('a search in the batch picker finds a batch beyond the first page', async () => {
  const { name } = await openBatchPicker();
  expect(screen.queryByText(name)).toBeNull();

  await typeText('Search', name);

  expect(await screen.findByText(name)).toBeOnTheScreen();
});
