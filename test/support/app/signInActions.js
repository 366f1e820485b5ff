import { screen } from '@testing-library/react-native';
import { createFakeGoogleSignIn } from '../../../dev/fakes/app/fakeGoogleSignIn.js';
import { fetchLatestOtp } from '../../../dev/fakes/app/testLogins.js';
import { generateTestId } from '../factories.js';
import { renderApp } from './renderApp.js';
import { openDrawerLink, tapControl, typeText } from './userActions.js';

/** Enters the Indian E.164 number `phone` on Sign-in, and resolves to the code in the SMS. */
export async function requestCode(services, phone) {
  await typeText('Mobile number', `0${phone.slice(3)}`);
  await tapControl('Get code');
  await screen.findByText('Enter your code');
  return (await fetchLatestOtp(services, phone)).code;
}

export async function signInByPhone(services, phone) {
  await typeText('6-digit code', await requestCode(services, phone));
}

export function renderWithGoogleIdentity() {
  const identity = { sub: generateTestId(), name: 'Aarohi Desai', email: `${generateTestId()}@example.com` };
  return renderApp({ overrideServices: () => ({ googleSignIn: createFakeGoogleSignIn(identity) }) });
}

export async function signInByGoogleAndPhone(services, phone) {
  await tapControl('Continue with Google');
  await screen.findByText(/confirm your mobile number/);
  await signInByPhone(services, phone);
}

export async function signOutFromProfile() {
  await openDrawerLink('Profile');
  await tapControl('Sign out');
  await tapControl('Yes, sign out');
  await screen.findByRole('button', { name: 'Get code' });
}
