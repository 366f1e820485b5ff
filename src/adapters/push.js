import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '../services/i18n.js';

function getPermissionState({ granted, canAskAgain }) {
  if (granted) {
    return 'granted';
  }
  return canAskAgain ? 'undetermined' : 'denied';
}

function buildMessage({ request: { content } }, wasTapped) {
  return { title: content.title, body: content.body, data: content.data, wasTapped };
}

// Android 13 shows the permission dialog only after a channel exists.
async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync('default', {
      name: i18n.t('notifications.title'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Implements `Push` with the device's FCM or APNs token. No push vendor is involved. */
export function createPush() {
  return {
    platform: Platform.OS,

    getPermission: async () => getPermissionState(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return getPermissionState(await Notifications.requestPermissionsAsync());
    },

    async register() {
      await createChannel();
      return (await Notifications.getDevicePushTokenAsync()).data;
    },

    /** Calls `listener({ title, body, data, wasTapped })` for a push in the foreground and for a tap, also one that started the app. */
    onMessage(listener) {
      function handleResponse({ notification }) {
        Notifications.clearLastNotificationResponse();
        listener(buildMessage(notification, true));
      }

      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) {
        handleResponse(launchResponse);
      }
      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) => listener(buildMessage(notification, false))),
        Notifications.addNotificationResponseReceivedListener(handleResponse),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    dismissAll: Notifications.dismissAllNotificationsAsync,
  };
}
