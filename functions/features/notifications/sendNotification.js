import { createHash } from 'node:crypto';
import { groupByKey, splitIntoChunks } from '../../domain/arrays.js';
import { DAY_MS } from '../../domain/durations.js';
import { getNotificationCategory } from '../../domain/notifications.js';
import { readSnapshot, writeInBatches } from '../../runtime/documents.js';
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

function acceptsPush({ item, user }) {
  return Boolean(user.pushId) && !user.mutedCategories.includes(getNotificationCategory(item.type));
}

/**
 * Creates the missing feed items of `deliveries` (`[{ recipientId, item }]`). Returns `[{ item, user, reference }]` for
 * the items that await a push: the new ones, and those that an earlier run created and did not push.
 */
async function recordDeliveries(db, deliveries) {
  const userSnapshots = await db.getAll(...deliveries.map(({ recipientId }) => db.doc(`users/${recipientId}`)), {
    fieldMask: RECIPIENT_FIELDS,
  });
  const references = deliveries.map(({ recipientId, item }) => db.doc(`users/${recipientId}/notifications/${item.id}`));

  return db.runTransaction(async (transaction) => {
    const storedItems = await transaction.getAll(...references, { fieldMask: ['isPushPending'] });
    const visibleDeliveries = deliveries
      .map(({ item }, index) => ({
        item,
        user: readSnapshot(userSnapshots[index]),
        reference: references[index],
        storedItem: readSnapshot(storedItems[index]),
      }))
      .filter(({ user }) => user && !user.deletionRequestedAt);

    for (const delivery of visibleDeliveries.filter(({ storedItem }) => !storedItem)) {
      const { id, ...fields } = delivery.item;
      transaction.create(delivery.reference, { ...fields, isPushPending: acceptsPush(delivery) });
    }
    return visibleDeliveries.filter(({ storedItem }) => !storedItem || storedItem.isPushPending).filter(acceptsPush);
  });
}

/** Pushes one feed item to recipients who share a platform and a language. Resolves to `deliveries`, or [] on failure. */
async function pushToGroup({ db, pushSender }, deliveries) {
  const [{ item, user }] = deliveries;
  try {
    const { invalidTokens } = await pushSender.sendPush({
      platform: user.pushPlatform,
      tokens: [...new Set(deliveries.map((delivery) => delivery.user.pushId))],
      message: { ...item.text[user.language], data: { notificationId: item.id, href: item.href } },
    });
    await Promise.all(invalidTokens.map((token) => detachPushToken(db, token)));
    return deliveries;
  } catch (error) {
    logError(`Pushing a notification of type ${item.type} to ${user.pushPlatform} failed`, error);
    return [];
  }
}

/**
 * The only path to a user's feed and phone. Each notification is
 * `{ type, eventKey, recipientIds, values, href, subjectId }`, where `subjectId` is the user that the text names.
 * `type` and `eventKey` determine the feed item's id, so a repeated call sends only the pushes that are still pending.
 * A crash can repeat a push, and the phone then replaces the first one, which has the same id.
 */
export async function sendNotifications(context, notifications) {
  const { db, now } = context;
  const { timeZone } = await getInstituteSettings(db);
  const deliveries = notifications.flatMap((notification) => {
    const item = buildFeedItem(notification, { now, timeZone });
    return [...new Set(notification.recipientIds)].map((recipientId) => ({ recipientId, item }));
  });

  for (const chunk of splitIntoChunks(deliveries, DELIVERY_CHUNK_SIZE)) {
    const pushDeliveries = await recordDeliveries(db, chunk);
    const groups = groupByKey(pushDeliveries, ({ item, user }) => `${item.id}:${user.pushPlatform}:${user.language}`);
    const pushedGroups = await Promise.all([...groups.values()].map((group) => pushToGroup(context, group)));
    await writeInBatches(db, pushedGroups.flat(), (writeBatch, { reference }) =>
      writeBatch.update(reference, { isPushPending: false }),
    );
  }
}

export function sendNotification(context, notification) {
  return sendNotifications(context, [notification]);
}
