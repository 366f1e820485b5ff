import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useLatestRef } from '../../hooks/useLatestRef.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { useIsOffline } from '../../services/connectivity.js';
import { warnUnlessNetworkError } from '../../services/errors.js';
import { i18n } from '../../services/i18n.js';
import { closeAllSheets } from '../../services/openSheets.js';
import { addSignOutListener } from '../../services/session.js';
import { getSessionStorage } from '../../services/storage.js';
import { showToast } from '../../services/toast.js';
import { openLink } from '../../utils/navigation.js';
import { useLocalAttempts } from '../exams/localAttempts.js';
import { usePushPermission } from './pushPermission.js';
import { useNotificationActions } from './queries.js';

const UNREGISTER_TIMEOUT_MS = 5 * SECOND_MS;
const REGISTER_RETRY_DELAY_MS = 60 * SECOND_MS;

/** Explains the system's permission dialog before it opens, once per sign-in. */
function usePermissionPrompt() {
  const { id: userId, role } = useUser();
  const { permission, requestPermission } = usePushPermission();

  useEffect(() => {
    async function promptOnce() {
      const storage = getSessionStorage(userId);
      if (await storage.getItem('hasSeenPushPrompt')) {
        return;
      }
      await storage.setItem('hasSeenPushPrompt', true);
      const isAccepted = await requestConfirmation({
        title: i18n.t('notifications.promptTitle'),
        message: i18n.t(`notifications.promptMessage.${role}`),
        confirmLabel: i18n.t('notifications.turnOn'),
        cancelLabel: i18n.t('notifications.notNow'),
      });
      if (isAccepted) {
        await requestPermission();
      }
    }

    if (permission === 'undetermined') {
      promptOnce().catch(console.warn);
    }
  }, [permission, requestPermission, userId, role]);
}

/** Registers regardless of the permission, because registering also detaches the token from the phone's previous user. */
function useTokenRegistration() {
  const { push, backend } = useServices();
  const isOffline = useIsOffline();

  useEffect(() => {
    let registration = null;
    let isActive = true;
    let retryTimer;

    async function registerToken() {
      registration = { token: await push.register(), platform: push.platform };
      if (isActive) {
        await backend.callFunction('registerPushToken', registration);
      }
    }

    function registerWithRetry() {
      registerToken().catch((error) => {
        if (isActive) {
          warnUnlessNetworkError(error);
          retryTimer = setTimeout(registerWithRetry, REGISTER_RETRY_DELAY_MS);
        }
      });
    }

    if (!isOffline) {
      registerWithRetry();
    }
    const removeSignOutListener = addSignOutListener(async () => {
      await push.dismissAll();
      if (registration) {
        await backend.callFunction('unregisterPushToken', registration, { timeoutMs: UNREGISTER_TIMEOUT_MS });
      }
    });
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
      removeSignOutListener();
    };
  }, [push, backend, isOffline]);
}

// A toast would cover the test's timer.
function isTestRunning() {
  return Object.keys(useLocalAttempts.getState().sessions).length > 0;
}

function useMessageHandling() {
  const { push } = useServices();
  const { markRead, fetchNotification } = useNotificationActions();
  const pathname = usePathname();
  const pathnameRef = useLatestRef(pathname);
  // At start, the root route redirects to the role's home, which would replace a screen opened earlier.
  const isRedirecting = pathname === '/';

  useEffect(() => {
    if (isRedirecting) {
      return undefined;
    }

    async function openMessage({ notificationId, href }) {
      closeAllSheets();
      openLink(href);
      const notification = await fetchNotification(notificationId);
      if (!notification) {
        // The push was for another profile on this phone number.
        showToast(i18n.t('notifications.otherProfile'), 'info');
      } else if (!notification.readAt) {
        await markRead([notificationId]);
      }
    }

    return push.onMessage(({ title, data, wasTapped }) => {
      if (wasTapped) {
        openMessage(data).catch(warnUnlessNetworkError);
      } else if (data.href !== pathnameRef.current && !isTestRunning()) {
        showToast(title, 'info');
      }
    });
  }, [push, markRead, fetchNotification, isRedirecting, pathnameRef]);
}

export function PushSync() {
  usePermissionPrompt();
  useTokenRegistration();
  useMessageHandling();
  return null;
}
