import { requestOtp } from '../../functions/features/accounts/signIn.js';
import { createContext } from './functions.js';

/** Calls `requestOtp` and returns the code that it sends. */
export async function requestCode(phone, contextOverrides = {}) {
  let sentText;
  const smsSender = {
    sendSms: async ({ text }) => {
      sentText = text;
    },
  };
  await requestOtp(createContext({ smsSender, ...contextOverrides }), { phone });
  return sentText.match(/\d{6}/)[0];
}
