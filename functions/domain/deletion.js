import { DAY_MS } from './durations.js';

// Removal is promised within 30 days. The last two leave time to retry a failed job.
export const REMOVAL_DELAY_MS = 28 * DAY_MS;

/** Replaces the name of a removed user in the records that are retained. The app translates it. */
export const REMOVED_USER_NAME = 'Deleted user';

export function getRemovalDate({ deletionRequestedAt }) {
  return new Date(deletionRequestedAt.getTime() + REMOVAL_DELAY_MS);
}
