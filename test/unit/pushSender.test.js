import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { ApnsError } from 'apns2';
import { createPlatformPushSender } from '../../functions/adapters/pushSender.js';

const message = { title: 'Live now', body: 'Tap to join.', data: { notificationId: 'item-1', href: '/live/1' } };
const tokens = ['valid', 'unregistered'];

async function sendToAndroid() {
  const responses = [
    { success: true },
    { success: false, error: { code: 'messaging/registration-token-not-registered' } },
  ];
  const sendEachForMulticast = mock.fn(async () => ({ responses }));
  const result = await createPlatformPushSender({ messaging: { sendEachForMulticast } }).sendPush({
    platform: 'android',
    tokens,
    message,
  });
  return { ...result, request: sendEachForMulticast.mock.calls[0].arguments[0] };
}

async function sendToIos() {
  const error = new ApnsError({ statusCode: 410, response: { reason: 'Unregistered' } });
  const sendMany = mock.fn(async ([firstNotification]) => [firstNotification, { error }]);
  const result = await createPlatformPushSender({ apnsClient: { sendMany } }).sendPush({
    platform: 'ios',
    tokens,
    message,
  });
  const [notification] = sendMany.mock.calls[0].arguments[0];
  return { ...result, request: notification.buildApnsOptions(), options: notification.options };
}

test('puts the Android payload in data.body as JSON', async () => {
  assert.deepEqual(JSON.parse((await sendToAndroid()).request.data.body), message.data);
});

test('puts the iOS payload in a top-level body object', async () => {
  assert.deepEqual((await sendToIos()).request.body, message.data);
});

test('tags an Android push with the notification id', async () => {
  assert.equal((await sendToAndroid()).request.data.tag, 'item-1');
});

test('collapses an iOS push by the notification id', async () => {
  assert.equal((await sendToIos()).options.collapseId, 'item-1');
});

for (const sendToPlatform of [sendToAndroid, sendToIos]) {
  test(`${sendToPlatform.name} reports an unregistered token as invalid`, async () => {
    assert.deepEqual((await sendToPlatform()).invalidTokens, ['unregistered']);
  });
}
