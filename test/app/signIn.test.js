import { screen } from '@testing-library/react-native';
import { setOutcome } from '../../dev/fakes/outcomes.js';
import { closeApp, db, renderApp } from '../support/app/renderApp.js';
import {
  renderWithGoogleIdentity,
  requestCode,
  signInByGoogleAndPhone,
  signInByPhone,
  signOutFromProfile,
} from '../support/app/signInActions.js';
import { chooseOutcome, tapControl, typeText } from '../support/app/userActions.js';
import { createUser, generatePhoneNumber } from '../support/factories.js';

test('a new user signs up by phone as a parent', async () => {
  await signInByPhone(await renderApp(), generatePhoneNumber());

  await typeText('Full name', 'Lakshmi Rao');
  await tapControl('Parent');
  await tapControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Notices' })).toBeOnTheScreen();
});

test("a teacher signs in by phone to the teacher's tabs", async () => {
  const teacher = await createUser(db, 'teacher');

  await signInByPhone(await renderApp(), teacher.phone);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('an invalid number shows an error beside the field', async () => {
  await renderApp();

  await typeText('Mobile number', '90000');
  await tapControl('Get code');

  expect(await screen.findByText('Enter a valid mobile number.')).toBeOnTheScreen();
});

test('a wrong code shows the remaining attempts', async () => {
  const code = await requestCode(await renderApp(), generatePhoneNumber());

  await typeText('6-digit code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
});

test('resending is disabled during the countdown', async () => {
  await requestCode(await renderApp(), generatePhoneNumber());

  expect(screen.getByRole('button', { name: /^Resend in 0:\d\d$/ })).toBeDisabled();
});

test('requesting a code offline shows an inline error', async () => {
  await renderApp();
  await typeText('Mobile number', '90000 00001');
  await chooseOutcome('network', 'offline');

  await tapControl('Get code');

  expect(await screen.findByText('You’re offline. Connect and try again.')).toBeOnTheScreen();
});

test('the sign-in survives a restart without a network', async () => {
  await renderApp({ user: await createUser(db, 'student') });
  await screen.findByRole('tab', { name: 'Performance' });
  await closeApp();
  setOutcome('network', 'offline');

  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Performance' })).toBeOnTheScreen();
});

test('a new Google user verifies a phone and creates a profile', async () => {
  await signInByGoogleAndPhone(await renderWithGoogleIdentity(), generatePhoneNumber());

  await screen.findByDisplayValue('Aarohi Desai');
  await tapControl('Continue');

  expect(await screen.findByRole('tab', { name: 'Performance' })).toBeOnTheScreen();
});

test('Google signs in to an existing profile after one phone verification', async () => {
  const teacher = await createUser(db, 'teacher');
  await signInByGoogleAndPhone(await renderWithGoogleIdentity(), teacher.phone);
  await signOutFromProfile();

  await tapControl('Continue with Google');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('the language can be changed on Sign-in', async () => {
  await renderApp();

  await tapControl('हिन्दी');

  expect(await screen.findByText('कोड पाएँ')).toBeOnTheScreen();
});
