import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listStudentParents, openChatChannel } from '../../../functions/features/chat/channels.js';
import { handleChatMessage, markChatRead } from '../../../functions/features/chat/messages.js';
import { getDocument } from '../../../functions/runtime/documents.js';
import { createDocument, createUser } from '../../support/factories.js';
import { assertRejectsWithReason, createContext, db } from '../../support/functions.js';
import { listFeedTitles } from '../../support/notificationFeed.js';
import { createChannel, createLinkedFamily } from '../../support/parentFactories.js';

function openChannel(caller, { batch, student, parent, teacher }) {
  return openChatChannel(createContext({ caller }), {
    batchId: batch.id,
    studentId: student.id,
    parentId: parent.id,
    teacherId: teacher.id,
  });
}

/** Stores a parent's message and delivers its trigger event twice. */
async function receiveParentMessage() {
  const family = await createLinkedFamily(db);
  const channelId = (await createChannel(db, family)).id;
  const message = await createDocument(db, `chatChannels/${channelId}/messages`, {
    authorId: family.parent.id,
    text: 'Hello',
    createdAt: new Date(),
  });
  const event = { before: null, after: message, params: { channelId } };
  await handleChatMessage(createContext(), event);
  await handleChatMessage(createContext(), event);
  return { ...family, channelId };
}

test('opens the same channel for both participants', async () => {
  const family = await createLinkedFamily(db);

  assert.deepEqual(await openChannel(family.parent, family), await openChannel(family.teacher, family));
});

test('stores no phone number in a channel', async () => {
  const family = await createLinkedFamily(db);

  const { channelId } = await openChannel(family.parent, family);

  assert.doesNotMatch(JSON.stringify(await getDocument(db, 'chatChannels', channelId)), /\+91/);
});

for (const role of ['parent', 'teacher']) {
  test(`denies opening a channel with an unrelated ${role}`, async () => {
    const family = { ...(await createLinkedFamily(db)), [role]: await createUser(db, role) };

    await assertRejectsWithReason(openChannel(family[role], family), 'permission-denied');
  });
}

test('denies an admin opening a channel of others', async () => {
  await assertRejectsWithReason(
    openChannel(await createUser(db, 'admin'), await createLinkedFamily(db)),
    'permission-denied',
  );
});

test("returns only the id and name of a student's parents", async () => {
  const { teacher, batch, student, parent } = await createLinkedFamily(db);

  const { parents } = await listStudentParents(createContext({ caller: teacher }), {
    batchId: batch.id,
    studentId: student.id,
  });

  assert.deepEqual(parents, [{ id: parent.id, name: parent.name }]);
});

test("denies listing the parents of another batch's student", async () => {
  const { teacher, batch } = await createLinkedFamily(db);
  const { student } = await createLinkedFamily(db);

  await assertRejectsWithReason(
    listStudentParents(createContext({ caller: teacher }), { batchId: batch.id, studentId: student.id }),
    'not-enrolled',
  );
});

test('counts a message once when its trigger runs twice', async () => {
  const { channelId } = await receiveParentMessage();

  assert.equal((await getDocument(db, 'chatChannels', channelId)).teacherUnreadCount, 1);
});

test('notifies the other participant once', async () => {
  const { teacher, parent } = await receiveParentMessage();

  assert.deepEqual(await listFeedTitles(teacher), [`Message from ${parent.name}`]);
});

test("resets the reader's unread count", async () => {
  const { channelId, teacher } = await receiveParentMessage();

  await markChatRead(createContext({ caller: teacher }), { channelId });

  assert.equal((await getDocument(db, 'chatChannels', channelId)).teacherUnreadCount, 0);
});

test('denies the student marking the chat as read', async () => {
  const { channelId, student } = await receiveParentMessage();

  await assertRejectsWithReason(markChatRead(createContext({ caller: student }), { channelId }), 'permission-denied');
});
