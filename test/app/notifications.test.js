import { screen, waitFor } from '@testing-library/react-native';
import { setOutcome } from '../../dev/fakes/outcomes.js';
import { db, renderApp } from '../support/app/renderApp.js';
import { openDrawerLink, tapControl, toggleSwitch, typeText } from '../support/app/userActions.js';
import { getUserField } from '../support/app/userFields.js';
import { createBatchWithMembers, createUser } from '../support/factories.js';
import { createAnnouncement, createFeedItem } from '../support/parentFactories.js';

/** Returns a student with one unread feed item that links to an announcement. */
async function createNotifiedStudent() {
  const members = await createBatchWithMembers(db);
  const announcement = await createAnnouncement(db, members);
  const feedItem = await createFeedItem(db, members.student, { href: `/announcement/${announcement.id}` });
  return { student: members.student, announcement, feedItem };
}

test('a teacher edits their announcement', async () => {
  const members = await createBatchWithMembers(db);
  const announcement = await createAnnouncement(db, members);
  await renderApp({ user: members.teacher });
  await tapControl(announcement.title);
  await tapControl('Edit');

  await typeText('Details', 'Bring a calculator.');
  await tapControl('Save');

  expect(await screen.findByText('Bring a calculator.')).toBeOnTheScreen();
});

test("a feed item behind the bell's unread count opens its screen", async () => {
  const { student, announcement, feedItem } = await createNotifiedStudent();
  await renderApp({ user: student });

  await tapControl(/^Notifications, \d+ unread$/);
  await tapControl(feedItem.text.en.title);

  expect(await screen.findByText(announcement.body)).toBeOnTheScreen();
});

test('a push that starts the app opens its screen', async () => {
  const { student, announcement, feedItem } = await createNotifiedStudent();
  function onMessage(listener) {
    listener({ data: { notificationId: feedItem.id, href: feedItem.href }, wasTapped: true });
    return () => {};
  }

  await renderApp({ user: student, overrideServices: ({ push }) => ({ push: { ...push, onMessage } }) });

  expect(await screen.findByText(announcement.body)).toBeOnTheScreen();
});

test('the permission request is explained first', async () => {
  setOutcome('pushPermission', 'undetermined');
  const { push } = await renderApp({ user: await createUser(db, 'student') });
  await screen.findByText('Get alerts from Marigold?');

  await tapControl('Turn on');

  expect(await push.getPermission()).toBe('granted');
});

test('Profile offers Open settings when the permission is denied', async () => {
  setOutcome('pushPermission', 'denied');
  await renderApp({ user: await createUser(db, 'student') });

  await openDrawerLink('Profile');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a toggle in Profile mutes its category', async () => {
  const student = await createUser(db, 'student');
  await renderApp({ user: student, initialUrl: '/profile' });

  await toggleSwitch('Fees and receipts');

  await waitFor(async () => expect(await getUserField(student, 'mutedCategories')).toEqual(['fees']));
});

test('signing out removes the push token', async () => {
  const student = await createUser(db, 'student');
  await renderApp({ user: student, initialUrl: '/profile' });
  await waitFor(async () => expect(await getUserField(student, 'pushId')).toEqual(expect.any(String)));

  await tapControl('Sign out');
  await tapControl('Yes, sign out');

  await screen.findByText('Get code');
  await waitFor(async () => expect(await getUserField(student, 'pushId')).toBeNull());
});
