import { requestJson } from '../../requestJson.js';

/** Passes each push to the stand-in server, which logs it and delivers it to the dev app with that token. */
export function createFakePushSender({ standInUrl }) {
  return {
    async sendPush({ tokens, message }) {
      await requestJson(`${standInUrl}/push`, { tokens, message });
      return { invalidTokens: [] };
    },
  };
}
