import { screen, waitFor } from '@testing-library/react-native';
import { setOutcome } from '../../dev/fakes/outcomes.js';
import { db, renderApp } from '../support/app/renderApp.js';
import {
  chooseOutcome,
  openDrawerLink,
  tapControl,
  toggleSwitch,
  typeText,
  waitForTextRemoval,
} from '../support/app/userActions.js';
import { createBatchWithMembers, createUser } from '../support/factories.js';
import { createAnnouncement, createChannel, createFeedItem, createLinkedFamily } from '../support/parentFactories.js';

async function getUserField(user, fieldName) {
  return (await db.doc(`users/${user.id}`).get()).get(fieldName);
}

async function sendMessage(text) {
  await typeText('Write a message', text);
  await tapControl('Send');
}

/** Returns a student with one unread feed item that links to an announcement. */
async function createNotifiedStudent() {
  const members = await createBatchWithMembers(db);
  const announcement = await createAnnouncement(db, members);
  const feedItem = await createFeedItem(db, members.student, { href: `/announcement/${announcement.id}` });
  return { student: members.student, announcement, feedItem };
}

test("a chat that a teacher starts reaches the student's parent", async () => {
  const { teacher, student, parent } = await createLinkedFamily(db);
  await renderApp({ user: teacher });
  await tapControl('Parents');
  await tapControl('New chat');
  await tapControl(student.name);
  await sendMessage('She is doing well.');
  await screen.findByText('She is doing well.');
  await waitForTextRemoval(/^Sending/);

  await renderApp({ user: parent });

  expect(await screen.findByText('She is doing well.')).toBeOnTheScreen();
});

test('a message written offline is delivered on reconnect', async () => {
  const family = await createLinkedFamily(db);
  const channel = await createChannel(db, family);
  await renderApp({ user: family.parent, initialUrl: `/chat/${channel.id}` });
  await screen.findByText('Say hello');
  await chooseOutcome('network', 'offline');
  await sendMessage('Is there a class today?');
  await screen.findByText('Not sent');

  await chooseOutcome('network', 'online');

  await waitFor(async () => expect((await db.collection(`chatChannels/${channel.id}/messages`).get()).size).toBe(1));
});

test("an admin's revocation removes the ward from the parent's home", async () => {
  const { parent, student } = await createLinkedFamily(db);
  await renderApp({ user: await createUser(db, 'admin'), initialUrl: `/person/${student.id}` });
  await tapControl('Unlink');
  await tapControl('Yes, unlink');
  await screen.findByText('Nobody is linked');

  await renderApp({ user: parent });

  expect(await screen.findByText('Link your child')).toBeOnTheScreen();
});

test.each(['Fees', 'Chats'])('the %s tab invites a parent without a ward to link a child', async (tabName) => {
  await renderApp({ user: await createUser(db, 'parent'), initialUrl: '/notices' });

  await tapControl(tabName);

  expect(await screen.findByText('Link your child')).toBeOnTheScreen();
});

test("a shared report card keeps markup in the ward's name as text", async () => {
  const { parent } = await createLinkedFamily(db, { name: '<b>Om</b>' });
  const { documents } = await renderApp({ user: parent });

  await tapControl('Report card');

  expect(documents.sharePdf.mock.calls[0][0].html).toContain('Report card: &lt;b&gt;Om&lt;/b&gt;');
});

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
  await waitFor(async () => expect(await getUserField(student, 'pushId')).not.toBeNull());

  await tapControl('Sign out');
  await tapControl('Yes, sign out');

  await screen.findByText('Get code');
  await waitFor(async () => expect(await getUserField(student, 'pushId')).toBeNull());
});
