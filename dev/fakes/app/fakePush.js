import { requestJson } from '../../requestJson.js';
import { getOutcome, setOutcome } from '../outcomes.js';

const POLL_INTERVAL_MS = 1000;

export function createFakePush({ standInUrl }) {
  const token = `dev-device-${Math.random().toString(36).slice(2)}`;

  return {
    getPermission: async () => getOutcome('pushPermission'),

    async requestPermission() {
      if (getOutcome('pushPermission') === 'undetermined') {
        setOutcome('pushPermission', 'granted');
      }
      return getOutcome('pushPermission');
    },

    platform: 'android',
    register: async () => token,

    onMessage(listener) {
      let isSubscribed = true;
      const timer = setInterval(async () => {
        if (getOutcome('network') === 'online') {
          const messages = await requestJson(`${standInUrl}/push/${token}`).catch(() => []);
          messages.forEach((message) => isSubscribed && listener({ ...message, wasTapped: false }));
        }
      }, POLL_INTERVAL_MS);
      return () => {
        isSubscribed = false;
        clearInterval(timer);
      };
    },

    // The stand-in has no notification tray.
    async dismissAll() {},
  };
}
