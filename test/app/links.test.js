import { act, screen } from '@testing-library/react-native';
import { redirectSystemPath } from '../../src/features/shell/systemLinks.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { signInByPhone, signOutFromProfile } from '../support/app/signInActions.js';
import { tapControl } from '../support/app/userActions.js';
import { createUser } from '../support/factories.js';

async function openSignOutSheet(options) {
  await renderApp({ user: await createUser(db, 'student'), initialUrl: '/profile', ...options });
  await tapControl('Sign out');
  await screen.findByText('Yes, sign out');
}

test('a link that starts the app while signed out opens after sign-in', async () => {
  const student = await createUser(db, 'student');
  const services = await renderApp({ initialUrl: '/edit-profile' });

  await signInByPhone(services, student.phone);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(student.name);
});

test('a link that arrives on Sign-in opens after sign-in', async () => {
  const student = await createUser(db, 'student');
  const services = await renderApp();
  await screen.findByText('Get code');
  redirectSystemPath({ path: 'marigold://edit-profile', initial: false });

  await signInByPhone(services, student.phone);

  expect(await screen.findByLabelText('Full name')).toHaveDisplayValue(student.name);
});

test("a link that has opened does not open again at the next person's sign-in", async () => {
  const services = await renderApp({ user: await createUser(db, 'student'), initialUrl: '/edit-profile' });
  await tapControl('Back');
  await signOutFromProfile();

  await signInByPhone(services, (await createUser(db, 'teacher')).phone);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

test('tapping a push closes the open sheet', async () => {
  const onMessage = jest.fn(() => () => {});
  await openSignOutSheet({ overrideServices: ({ push }) => ({ push: { ...push, onMessage } }) });
  const [deliverPush] = onMessage.mock.lastCall;

  await act(async () => deliverPush({ data: { notificationId: 'fees-due', href: '/fees' }, wasTapped: true }));

  expect(screen.queryByText('Yes, sign out')).toBeNull();
});

test('a screen reader cannot reach the screen below a sheet', async () => {
  await openSignOutSheet();

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});
