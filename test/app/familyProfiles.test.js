import { screen, waitFor } from '@testing-library/react-native';
import { beforeAuthStateChanged } from 'firebase/auth';
import { fetchLatestOtp } from '../../dev/fakes/app/testLogins.js';
import { getCacheStorage } from '../../src/services/storage.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { signInByPhone, signOutFromProfile } from '../support/app/signInActions.js';
import { openDrawerLink, tapControl, typeText } from '../support/app/userActions.js';
import { createBatch, createEnrolment, createUser } from '../support/factories.js';
import { createFamily } from '../support/familyFactories.js';

async function switchToProfile({ name }) {
  await openDrawerLink('Switch profile');
  await tapControl(name);
}

async function chooseFirstPin(pin) {
  await typeText('New PIN', pin);
  await typeText('Repeat PIN', pin);
  await tapControl('Open profile');
}

async function openDoubtForm() {
  await tapControl('Doubts');
  await tapControl('Ask a doubt');
  return screen.findByLabelText('Your question');
}

test('a shared number asks who is signing in', async () => {
  const { phone, sibling } = await createFamily(db);
  await signInByPhone(await renderApp(), phone);

  await tapControl(sibling.name);

  expect(await screen.findByText('Hi, Kunal')).toBeOnTheScreen();
});

test('only the listener of the user document is open when a switch changes the Auth user', async () => {
  const { student, sibling } = await createFamily(db);
  await createEnrolment(db, { batch: await createBatch(db), student });
  const { backend } = await renderApp({ user: student });
  let openPaths;
  beforeAuthStateChanged(backend.auth, () => {
    openPaths = [...backend.reader.openSubscriptions].map(({ source }) => source.path);
  });

  await switchToProfile(sibling);

  await screen.findByText('Hi, Kunal');
  expect(openPaths).toEqual([`users/${student.id}`]);
});

test("a draft does not appear in a sibling's profile", async () => {
  const { student, sibling } = await createFamily(db);
  const batch = await createBatch(db);
  await Promise.all([student, sibling].map((user) => createEnrolment(db, { batch, student: user })));
  await renderApp({ user: student });
  await openDoubtForm();
  await typeText('Your question', 'Why is torque a vector?');
  await tapControl('Back');

  await switchToProfile(sibling);

  await screen.findByText('Hi, Kunal');
  expect(await openDoubtForm()).toHaveDisplayValue('');
});

test('a failed switch reopens the previous profile', async () => {
  const { student, sibling } = await createFamily(db);
  const { backend } = await renderApp({ user: student });
  beforeAuthStateChanged(backend.auth, () => Promise.reject(new Error('The sign-in failed')));

  await switchToProfile(sibling);

  await screen.findByText('Something went wrong. Please try again.');
  expect(await screen.findByText('Hi, Isha')).toBeOnTheScreen();
});

test('signing out removes the cache of a profile that was left by a switch', async () => {
  const { student, sibling } = await createFamily(db);
  await renderApp({ user: student });
  await switchToProfile(sibling);
  await screen.findByText('Hi, Kunal');
  expect(await getCacheStorage(student.id).listEntries()).not.toEqual([]);

  await signOutFromProfile();

  await waitFor(async () => expect(await getCacheStorage(student.id).listEntries()).toEqual([]));
});

test("a wrong PIN keeps a child out of the parent's profile", async () => {
  const { phone, student, parent } = await createFamily(db);
  await signInByPhone(await renderApp(), phone);
  await tapControl(parent.name);
  await chooseFirstPin('2468');
  await switchToProfile(student);
  await screen.findByText('Hi, Isha');

  await switchToProfile(parent);
  await typeText('Parent PIN', '1111');
  await tapControl('Open profile');

  expect(await screen.findByText('That PIN isn’t right.')).toBeOnTheScreen();
});

test('a parent who is added to a number chooses a PIN with an OTP', async () => {
  const student = await createUser(db, 'student');
  const services = await renderApp({ user: student });
  await openDrawerLink('Switch profile');
  await tapControl('Add a family member');
  await typeText('Full name', 'Geeta Bhatt');
  await tapControl('Parent');
  await tapControl('Add profile');

  await tapControl('Geeta Bhatt');
  await tapControl('Get code');
  await screen.findByLabelText('6-digit code');
  await typeText('6-digit code', (await fetchLatestOtp(services, student.phone)).code);
  await chooseFirstPin('2468');

  expect(await screen.findByRole('tab', { name: 'Notices' })).toBeOnTheScreen();
});
