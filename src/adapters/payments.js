import { openAuthSessionAsync } from 'expo-web-browser';
import { createCheckoutClient } from './checkoutClient.js';

/** Opens the institute's checkout in the system browser. */
export function createPayments({ backend }) {
  return createCheckoutClient({ backend, openBrowserSession: openAuthSessionAsync });
}
