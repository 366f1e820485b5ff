import { requestJson } from '../../requestJson.js';

/** Writes each message to the emulator log and to the stand-in server, where the dev panel reads it. */
export function createFakeSmsSender({ standInUrl }) {
  return {
    async sendSms({ phone, text }) {
      console.log(`[stand-in] SMS: ${text}`);
      await requestJson(`${standInUrl}/sms`, { phone, text });
    },
  };
}
