import { screen } from '@testing-library/react-native';
import { createFakeGoogleSignIn } from '../../dev/fakes/app/fakeGoogleSignIn.js';
import { fetchLatestOtp } from '../../dev/fakes/app/testLogins.js';
import { setOutcome } from '../../dev/fakes/outcomes.js';
import { closeApp, db, renderApp } from '../support/app/renderApp.js';
import { chooseOutcome, openDrawerLink, tapControl, typeText } from '../support/app/userActions.js';
import { createUser, generatePhoneNumber, generateTestId } from '../support/factories.js';

async function requestCode(services, phone) {
  await typeText('Mobile number', `0${phone.slice(3)}`);
  await tapControl('Get code');
  await screen.findByText('Enter your code');
  return (await fetchLatestOtp(services, phone)).code;
}

async function signInByPhone(services, phone) {
  await typeText('6-digit code', await requestCode(services, phone));
}

function renderWithGoogleIdentity() {
  const identity = { sub: generateTestId(), name: 'Aarohi Desai', email: `${generateTestId()}@example.com` };
  return renderApp({ overrideServices: () => ({ googleSignIn: createFakeGoogleSignIn(identity) }) });
}

async function signInByGoogleAndPhone(services, phone) {
  await tapControl('Continue with Google');
  await screen.findByText(/confirm your mobile number/);
  await signInByPhone(services, phone);
}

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
  await openDrawerLink('Profile');
  await tapControl('Sign out');
  await tapControl('Yes, sign out');

  await tapControl('Continue with Google');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
});

test('the language can be changed on Sign-in', async () => {
  await renderApp();

  await tapControl('हिन्दी');

  expect(await screen.findByText('कोड पाएँ')).toBeOnTheScreen();
});
