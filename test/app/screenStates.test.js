import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, tapControl } from '../support/app/userActions.js';
import { createBatch, createUser } from '../support/factories.js';

const UNREACHABLE_MESSAGE = 'We can’t reach Marigold. Check your connection and try again.';

async function renderHomeWithFailedReads(role) {
  await chooseOutcome('reads', 'error');
  await renderApp({ user: await createUser(db, role) });
  await screen.findByText('We couldn’t load this');
}

test.each(['student', 'teacher', 'admin'])('the %s home shows a failed load once', async (role) => {
  await renderHomeWithFailedReads(role);

  expect(screen.getAllByText(UNREACHABLE_MESSAGE)).toHaveLength(1);
});

test('one retry restores a home that failed to load', async () => {
  await renderHomeWithFailedReads('student');
  await chooseOutcome('reads', 'normal');

  await tapControl('Try again');

  expect(await screen.findByText('Pick your batch')).toBeOnTheScreen();
});

test('a button that needs the network is disabled offline', async () => {
  const student = await createUser(db, 'student');
  await renderApp({ user: await createUser(db, 'admin'), initialUrl: `/person/${student.id}` });
  await tapControl('Change role');

  await chooseOutcome('network', 'offline');

  expect(screen.getByRole('button', { name: 'Save role' })).toBeDisabled();
});

test('a menu item that needs the network is not a button offline', async () => {
  const batch = await createBatch(db);
  await renderApp({ user: await createUser(db, 'admin'), initialUrl: `/catalog/${batch.courseId}` });
  await tapControl(`Manage ${batch.name}`);
  await screen.findByRole('button', { name: 'Archive' });

  await chooseOutcome('network', 'offline');

  expect(screen.getByText('Archive')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Archive' })).toBeNull();
});
