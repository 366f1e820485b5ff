import { createHash } from 'node:crypto';
import { groupByKey, splitIntoChunks } from '../../domain/arrays.js';
import { DAY_MS } from '../../domain/durations.js';
import { getNotificationCategory } from '../../domain/notifications.js';
import { readSnapshot } from '../../runtime/documents.js';
import { logError } from '../../runtime/logger.js';
import { getInstituteSettings } from '../institute/instituteSettings.js';
import { renderNotificationText } from './notificationText.js';
import { detachPushToken } from './pushTokens.js';

const DELIVERY_CHUNK_SIZE = 500;
const FEED_RETENTION_MS = 180 * DAY_MS;
const RECIPIENT_FIELDS = ['pushId', 'pushPlatform', 'language', 'mutedCategories', 'deletionRequestedAt'];

function buildFeedItem({ type, eventKey, values, href, subjectId = null }, { now, timeZone }) {
  return {
    id: createHash('sha256').update(`${type}:${eventKey}`).digest('base64url').slice(0, 22).replaceAll('_', '-'),
    type,
    text: renderNotificationText(type, values, timeZone),
    href,
    subjectId,
    readAt: null,
    createdAt: now,
    expiresAt: new Date(now.getTime() + FEED_RETENTION_MS),
  };
}

/** Creates the missing feed items of `deliveries` (`[{ recipientId, item }]`) and returns those, each with its `user`. */
async function recordDeliveries(db, deliveries) {
  const userSnapshots = await db.getAll(...deliveries.map(({ recipientId }) => db.doc(`users/${recipientId}`)), {
    fieldMask: RECIPIENT_FIELDS,
  });
  const references = deliveries.map(({ recipientId, item }) => db.doc(`users/${recipientId}/notifications/${item.id}`));

  return db.runTransaction(async (transaction) => {
    const storedItems = await transaction.getAll(...references, { fieldMask: [] });
    const newDeliveries = deliveries
      .map(({ item }, index) => ({ item, user: readSnapshot(userSnapshots[index]), storedItem: storedItems[index] }))
      .filter(({ user, storedItem }) => user && !user.deletionRequestedAt && !storedItem.exists);

    newDeliveries.forEach(({ item: { id, ...fields }, storedItem }) => transaction.create(storedItem.ref, fields));
    return newDeliveries;
  });
}

/** Pushes one feed item to recipients who share a platform and a language. Never rejects. */
async function pushToGroup({ db, pushSender }, deliveries) {
  const [{ item, user }] = deliveries;
  try {
    const { invalidTokens } = await pushSender.sendPush({
      platform: user.pushPlatform,
      tokens: [...new Set(deliveries.map((delivery) => delivery.user.pushId))],
      message: { ...item.text[user.language], data: { notificationId: item.id, href: item.href } },
    });
    await Promise.all(invalidTokens.map((token) => detachPushToken(db, token)));
  } catch (error) {
    logError(`Pushing a notification of type ${item.type} to ${user.pushPlatform} failed`, error);
  }
}

function acceptsPush({ item, user }) {
  return user.pushId && !user.mutedCategories.includes(getNotificationCategory(item.type));
}

/**
 * The only path to a user's feed and phone. Each notification is
 * `{ type, eventKey, recipientIds, values, href, subjectId }`, where `subjectId` is the user that the text names.
 * `type` and `eventKey` determine the feed item's id, and only a new feed item is pushed, so a repeated call sends nothing.
 */
export async function sendNotifications(context, notifications) {
  const { db, now } = context;
  const { timeZone } = await getInstituteSettings(db);
  const deliveries = notifications.flatMap((notification) => {
    const item = buildFeedItem(notification, { now, timeZone });
    return [...new Set(notification.recipientIds)].map((recipientId) => ({ recipientId, item }));
  });

  for (const chunk of splitIntoChunks(deliveries, DELIVERY_CHUNK_SIZE)) {
    const pushDeliveries = (await recordDeliveries(db, chunk)).filter(acceptsPush);
    const groups = groupByKey(pushDeliveries, ({ item, user }) => `${item.id}:${user.pushPlatform}:${user.language}`);
    await Promise.all([...groups.values()].map((group) => pushToGroup(context, group)));
  }
}

export function sendNotification(context, notification) {
  return sendNotifications(context, [notification]);
}
