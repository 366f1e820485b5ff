// Acceptance check 12: after Request data deletion, the user is signed out and cannot sign back in.
import { screen } from '@testing-library/react-native';
import { db, renderApp } from '../support/app/renderApp.js';
import { renderWithGoogleIdentity, signInByGoogleAndPhone, signInByPhone } from '../support/app/signInActions.js';
import { openDrawerLink, tapControl } from '../support/app/userActions.js';
import { createBatchWithMembers, createUser } from '../support/factories.js';

const HIDDEN_ACCOUNT_MESSAGE = 'This account is being deleted. To restore it, contact the institute.';

async function requestDeletion() {
  await openDrawerLink('Profile');
  await tapControl('Request data deletion');
  await tapControl('Delete my account');
  await tapControl('Yes, delete it');
  await screen.findByText('Your account is hidden and will be removed within 30 days.');
}

test('requesting deletion signs the user out', async () => {
  const { student } = await createBatchWithMembers(db);
  const { backend } = await renderApp({ user: student });

  await requestDeletion();

  expect(await screen.findByRole('button', { name: 'Get code' })).toBeOnTheScreen();
  expect(backend.auth.currentUser).toBeNull();
});

test('an OTP does not sign back in to the hidden account', async () => {
  const student = await createUser(db, 'student');
  const services = await renderApp({ user: student });
  await requestDeletion();

  await signInByPhone(services, student.phone);

  expect(await screen.findByText(HIDDEN_ACCOUNT_MESSAGE)).toBeOnTheScreen();
});

test('Google does not sign back in to the hidden account', async () => {
  const student = await createUser(db, 'student');
  await signInByGoogleAndPhone(await renderWithGoogleIdentity(), student.phone);
  await requestDeletion();

  await tapControl('Continue with Google');

  expect(await screen.findByText(HIDDEN_ACCOUNT_MESSAGE)).toBeOnTheScreen();
});
