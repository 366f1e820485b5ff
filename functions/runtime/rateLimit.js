import { HttpsError } from 'firebase-functions/v2/https';
import { MINUTE_MS } from '../domain/durations.js';
import { getDocument } from './documents.js';

/**
 * Counts one request against every fixed window in `limits` (`[{ key, limit, windowMs }]`).
 * Throws `resource-exhausted` and counts nothing if any window is full.
 */
export async function consumeRateLimits({ db, now }, limits) {
  await db.runTransaction(async (transaction) => {
    const storedCounters = await Promise.all(limits.map(({ key }) => getDocument(db, 'rateLimits', key, transaction)));

    limits.forEach(({ key, limit, windowMs }, limitIndex) => {
      const storedCounter = storedCounters[limitIndex];
      const { count, expiresAt } =
        storedCounter?.expiresAt > now ? storedCounter : { count: 0, expiresAt: new Date(now.getTime() + windowMs) };

      if (count >= limit) {
        throw new HttpsError('resource-exhausted', `Rate limit ${key} reached ${limit} requests per ${windowMs} ms`, {
          reason: 'rate-limited',
          retryAfterMinutes: Math.ceil((expiresAt - now) / MINUTE_MS),
        });
      }
      transaction.set(db.doc(`rateLimits/${key}`), { count: count + 1, expiresAt });
    });
  });
}
