/** Resolves to a Set with the id of every account that awaits deletion. */
export async function listHiddenUserIds(db) {
  const snapshot = await db.collection('users').where('deletionRequestedAt', '!=', null).select().get();
  return new Set(snapshot.docs.map(({ id }) => id));
}
