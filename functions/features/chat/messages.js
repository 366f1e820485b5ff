import { channelIdSchema } from '../../domain/chat.js';
import { truncateCodePoints } from '../../domain/text.js';
import { createPermissionError } from '../../runtime/authorization.js';
import { getDocument, listDocuments } from '../../runtime/documents.js';
import { parseInput } from '../../runtime/input.js';
import { sendNotification } from '../notifications/sendNotification.js';

const PREVIEW_LENGTH = 120;

/** Recomputes the preview and the recipient's unread count from the messages, so a repeated event changes nothing. */
function refreshChannel(db, channelId, authorId) {
  return db.runTransaction(async (transaction) => {
    const channel = await getDocument(db, 'chatChannels', channelId, transaction);
    const messages = db.collection(`chatChannels/${channelId}/messages`);
    const [lastMessage] = await listDocuments(messages.orderBy('createdAt', 'desc').limit(1), transaction);
    if (!channel || !lastMessage) {
      return null;
    }
    const recipientRole = authorId === channel.parentId ? 'teacher' : 'parent';
    const unreadMessages = messages
      .where('authorId', '==', authorId)
      .where('createdAt', '>', channel[`${recipientRole}ReadAt`]);
    const unreadCount = (await transaction.get(unreadMessages.count())).data().count;

    transaction.update(db.doc(`chatChannels/${channelId}`), {
      lastMessageText: truncateCodePoints(lastMessage.text, PREVIEW_LENGTH),
      lastMessageAt: lastMessage.createdAt,
      [`${recipientRole}UnreadCount`]: unreadCount,
    });
    return { ...channel, recipientId: channel[`${recipientRole}Id`] };
  });
}

export async function handleChatMessage(context, { before, after: message, params: { channelId } }) {
  if (before || !message) {
    return;
  }
  const channel = await refreshChannel(context.db, channelId, message.authorId);
  if (!channel?.isActive) {
    return;
  }
  await sendNotification(context, {
    type: 'chatMessage',
    eventKey: `${channelId}/${message.id}`,
    recipientIds: [channel.recipientId],
    subjectId: message.authorId,
    values: { name: message.authorId === channel.parentId ? channel.parentName : channel.teacherName },
    href: `/chat/${channelId}`,
  });
}

export async function markChatRead({ db, caller, now }, input) {
  const { channelId } = parseInput(channelIdSchema, input);
  const channel = await getDocument(db, 'chatChannels', channelId);
  if (!channel?.isActive || ![channel.parentId, channel.teacherId].includes(caller.id)) {
    throw createPermissionError(`User ${caller.id} is not a participant of an active channel ${channelId}`);
  }

  const role = caller.id === channel.parentId ? 'parent' : 'teacher';
  await db.doc(`chatChannels/${channelId}`).update({ [`${role}ReadAt`]: now, [`${role}UnreadCount`]: 0 });
}
