import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildUserDocument } from '../../../functions/domain/accounts.js';
import { registerPushToken, unregisterPushToken } from '../../../functions/features/notifications/pushTokens.js';
import { sendNotification } from '../../../functions/features/notifications/sendNotification.js';
import { getDocument, writeInBatches } from '../../../functions/runtime/documents.js';
import { createUser } from '../../support/factories.js';
import { createContext, db } from '../../support/functions.js';
import { listFeedTitles } from '../../support/notificationFeed.js';

const DEVICE_FIELDS = { pushId: 'device-token', pushPlatform: 'android' };
const REGISTRATION = { token: 'device-token', platform: 'android' };

/** Sends one event to `users` and returns the pushes. */
async function notifyUsers(users, { title = 'Mock exam', sendPush = async () => ({ invalidTokens: [] }) } = {}) {
  const pushes = [];
  const pushSender = {
    sendPush(push) {
      pushes.push(push);
      return sendPush(push);
    },
  };
  const recipientIds = users.map(({ id }) => id);
  await sendNotification(createContext({ pushSender }), {
    type: 'announcement',
    eventKey: 'event',
    recipientIds,
    values: { title },
    href: '/',
  });
  return pushes;
}

async function getPushId(user) {
  return (await getDocument(db, 'users', user.id)).pushId;
}

test('pushes nothing when a finished trigger runs again', async () => {
  const student = await createUser(db, 'student', DEVICE_FIELDS);
  await notifyUsers([student]);

  assert.deepEqual(await notifyUsers([student]), []);
});

test('uses one feed item and one notification id when a trigger runs twice concurrently', async () => {
  const student = await createUser(db, 'student', DEVICE_FIELDS);

  const pushes = await Promise.all([notifyUsers([student]), notifyUsers([student])]);

  assert.equal(new Set(pushes.flat().map(({ message }) => message.data.notificationId)).size, 1);
  assert.deepEqual(await listFeedTitles(student), ['Announcement: Mock exam']);
});

test('sends a failed push when the trigger runs again', async () => {
  const student = await createUser(db, 'student', DEVICE_FIELDS);
  await notifyUsers([student], { sendPush: () => Promise.reject(new Error('FCM is unavailable')) });

  assert.equal((await notifyUsers([student])).length, 1);
});

test('pushes to 2,000 recipients in batches of 500', async () => {
  const user = buildUserDocument({ role: 'student', name: 'Om', phone: '+919000000001', now: new Date() });
  const students = Array.from({ length: 2000 }, (_, index) => ({ id: `student-${index}` }));
  await writeInBatches(db, students, (writeBatch, { id }) =>
    writeBatch.set(db.doc(`users/${id}`), { ...user, ...DEVICE_FIELDS, searchTerms: [], pushId: id }),
  );

  const pushes = await notifyUsers(students);

  assert.deepEqual(
    pushes.map(({ tokens }) => tokens.length),
    [500, 500, 500, 500],
  );
});

test('records a muted category in the feed without a push', async () => {
  const student = await createUser(db, 'student', { ...DEVICE_FIELDS, mutedCategories: ['announcements'] });

  assert.deepEqual(await notifyUsers([student]), []);
  assert.deepEqual(await listFeedTitles(student), ['Announcement: Mock exam']);
});

test('keeps the feed item and resolves when the push fails', async () => {
  const student = await createUser(db, 'student', DEVICE_FIELDS);

  await notifyUsers([student], { sendPush: () => Promise.reject(new Error('FCM is unavailable')) });

  assert.deepEqual(await listFeedTitles(student), ['Announcement: Mock exam']);
});

test('removes a token that the platform reports as invalid', async () => {
  const student = await createUser(db, 'student', DEVICE_FIELDS);

  await notifyUsers([student], { sendPush: async ({ tokens }) => ({ invalidTokens: tokens }) });

  assert.equal(await getPushId(student), null);
});

test("pushes in the recipient's language", async () => {
  const [push] = await notifyUsers([await createUser(db, 'student', { ...DEVICE_FIELDS, language: 'hi' })]);

  assert.equal(push.message.title, 'घोषणा: Mock exam');
});

test('redacts a phone number and an e-mail address in the payload', async () => {
  const [push] = await notifyUsers([await createUser(db, 'student', DEVICE_FIELDS)], {
    title: 'Call 90000 00001 or write to office@example.com',
  });

  assert.doesNotMatch(JSON.stringify(push.message), /90000|example\.com/);
});

test('sends nothing to a hidden account', async () => {
  const student = await createUser(db, 'student', { ...DEVICE_FIELDS, deletionRequestedAt: new Date() });

  await notifyUsers([student]);

  assert.deepEqual(await listFeedTitles(student), []);
});

test("pushes nothing of the previous user after another number registers the phone's token", async () => {
  const previousUser = await createUser(db, 'student', DEVICE_FIELDS);

  await registerPushToken(createContext({ caller: await createUser(db, 'student') }), REGISTRATION);

  assert.deepEqual(await notifyUsers([previousUser]), []);
});

test('keeps the token of a sibling on the same number', async () => {
  const sibling = await createUser(db, 'student', DEVICE_FIELDS);

  await registerPushToken(
    createContext({ caller: await createUser(db, 'student', { phone: sibling.phone }) }),
    REGISTRATION,
  );

  assert.equal(await getPushId(sibling), REGISTRATION.token);
});

test("removes a sibling's token at sign-out", async () => {
  const sibling = await createUser(db, 'student', DEVICE_FIELDS);

  await unregisterPushToken(
    createContext({ caller: await createUser(db, 'student', { phone: sibling.phone }) }),
    REGISTRATION,
  );

  assert.equal(await getPushId(sibling), null);
});
