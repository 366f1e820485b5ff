import { ApnsClient, Errors, Notification } from 'apns2';
import { getMessaging } from 'firebase-admin/messaging';
import { logWarning } from '../runtime/logger.js';
import { getRequiredSetting } from '../runtime/settings.js';

const FCM_INVALID_TOKEN_CODES = ['messaging/registration-token-not-registered', 'messaging/invalid-registration-token'];

/** `errorCodes` has one entry per token, undefined for a success. */
function collectInvalidTokens(tokens, errorCodes, invalidTokenCodes) {
  const otherCodes = errorCodes.filter((code) => code && !invalidTokenCodes.includes(code));
  if (otherCodes.length > 0) {
    logWarning(`${otherCodes.length} of ${tokens.length} pushes failed`, new Set(otherCodes));
  }
  return { invalidTokens: tokens.filter((_token, tokenIndex) => invalidTokenCodes.includes(errorCodes[tokenIndex])) };
}

/**
 * Implements `PushSender` for at most 500 tokens per call. `apnsClient` is null for an institute without an iOS app.
 * A push replaces a shown one with the same `data.notificationId`.
 */
export function createPlatformPushSender({ messaging, apnsClient }) {
  // expo-notifications presents a data message, and exposes `data.body`, a JSON string, as the payload.
  async function sendToAndroid(tokens, { title, body, data }) {
    const { responses } = await messaging.sendEachForMulticast({
      tokens,
      data: { title, message: body, body: JSON.stringify(data), channelId: 'default', tag: data.notificationId },
      android: { priority: 'high' },
    });
    return collectInvalidTokens(
      tokens,
      responses.map(({ error }) => error?.code),
      FCM_INVALID_TOKEN_CODES,
    );
  }

  // expo-notifications exposes only the top-level `body` object as the payload.
  async function sendToIos(tokens, { title, body, data }) {
    if (!apnsClient) {
      throw new Error('Setting APNS_KEY_ID is not set, so iOS devices receive no push');
    }
    const options = { alert: { title, body }, sound: 'default', collapseId: data.notificationId, data: { body: data } };
    const results = await apnsClient.sendMany(tokens.map((token) => new Notification(token, options)));
    return collectInvalidTokens(
      tokens,
      results.map(({ error }) => error?.reason ?? error?.message),
      [Errors.unregistered],
    );
  }

  return {
    sendPush: ({ platform, tokens, message }) => (platform === 'ios' ? sendToIos : sendToAndroid)(tokens, message),
  };
}

function createApnsClient(environment) {
  return new ApnsClient({
    keyId: environment.APNS_KEY_ID,
    team: getRequiredSetting(environment, 'APNS_TEAM_ID'),
    signingKey: getRequiredSetting(environment, 'APNS_SIGNING_KEY'),
    defaultTopic: getRequiredSetting(environment, 'APNS_BUNDLE_ID'),
    host: environment.APNS_HOST || undefined,
  });
}

export function createPushSender(environment) {
  return createPlatformPushSender({
    messaging: getMessaging(),
    apnsClient: environment.APNS_KEY_ID ? createApnsClient(environment) : null,
  });
}
