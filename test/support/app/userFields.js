import { db } from './renderApp.js';

export async function getUserField(user, fieldName) {
  return (await db.doc(`users/${user.id}`).get()).get(fieldName);
}
