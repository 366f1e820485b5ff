import { listDocuments } from '../../functions/runtime/documents.js';
import { db } from './functions.js';

export async function listFeedTitles(user) {
  const feedItems = await listDocuments(db.collection(`users/${user.id}/notifications`));
  return feedItems.map(({ text }) => text.en.title);
}
