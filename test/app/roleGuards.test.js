import { screen } from '@testing-library/react-native';
import { auth, db, renderApp } from '../support/app/renderApp.js';
import { createUser } from '../support/factories.js';

test("a student's link to an admin screen opens the student's home", async () => {
  await renderApp({ user: await createUser(db, 'student'), initialUrl: '/institute-settings' });

  expect(await screen.findByRole('tab', { name: 'Performance' })).toBeOnTheScreen();
});

test('a link to an inner screen opens Sign-in while signed out', async () => {
  await renderApp({ initialUrl: '/edit-profile' });

  expect(await screen.findByText('Get code')).toBeOnTheScreen();
});

test("a promoted user gets the new role's tabs without signing in again", async () => {
  const user = await createUser(db, 'student');
  await renderApp({ user });
  await screen.findByRole('tab', { name: 'Performance' });

  await db.doc(`users/${user.id}`).update({ role: 'teacher' });
  await auth.setCustomUserClaims(user.id, { role: 'teacher' });

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('an account that is hidden from another phone is signed out', async () => {
  const user = await createUser(db, 'student');
  await renderApp({ user });
  await screen.findByRole('tab', { name: 'Performance' });

  await db.doc(`users/${user.id}`).update({ deletionRequestedAt: new Date() });

  expect(await screen.findByText('Get code')).toBeOnTheScreen();
});
