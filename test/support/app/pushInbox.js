import { waitFor } from '@testing-library/react-native';
import { ENVIRONMENTS, getStandInUrl } from '../../../dev/environments.js';
import { requestJson } from '../../../dev/requestJson.js';
import { closeApp, db, renderApp } from './renderApp.js';

/** Signs `user` in until the app has registered its push token, closes the app, and returns the token. */
export async function registerDevice(user) {
  const token = await (await renderApp({ user })).push.register();
  await waitFor(async () => expect((await db.doc(`users/${user.id}`).get()).get('pushId')).toBe(token));
  await closeApp();
  return token;
}

/** Returns the titles of the pushes that the stand-in received for `token` since the previous call. */
export async function fetchPushTitles(token) {
  const messages = await requestJson(`${getStandInUrl(ENVIRONMENTS.test)}/push/${token}`);
  return messages.map(({ title }) => title);
}
