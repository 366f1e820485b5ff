import { MINUTE_MS, SECOND_MS } from './durations.js';

export const HEARTBEAT_INTERVAL_MS = 60 * SECOND_MS;

/** Tolerates one lost heartbeat. firestore.rules has the same value. */
export const PRESENCE_TIMEOUT_MS = 150 * SECOND_MS;

const REQUIRED_ATTENDANCE_MS = 10 * MINUTE_MS;
const REQUIRED_ATTENDANCE_RATIO = 0.25;

/** Returns the length of a participant's earlier visits plus the current one, up to `until`. */
export function getAttendedMs({ earlierVisitsMs, connectedAt, lastSeenAt }, until = lastSeenAt) {
  return earlierVisitsMs + Math.max(0, until - connectedAt);
}

/**
 * Returns `{ joinedAt, minutes, isPresent }`. `participant` is undefined for a student who never joined.
 * A student is present after 10 minutes or a quarter of the class, whichever is shorter.
 */
export function summarizeAttendance(participant, { startedAt, taughtUntil }) {
  if (!participant) {
    return { joinedAt: null, minutes: 0, isPresent: false };
  }
  const { joinedAt, isConnected, lastSeenAt } = participant;
  const hasStayedToEnd = isConnected && taughtUntil - lastSeenAt <= PRESENCE_TIMEOUT_MS;
  const leftAt = hasStayedToEnd || lastSeenAt > taughtUntil ? taughtUntil : lastSeenAt;
  const classMs = taughtUntil - startedAt;
  const minutes = Math.ceil(Math.min(classMs, getAttendedMs(participant, leftAt)) / MINUTE_MS);
  const requiredMs = Math.min(REQUIRED_ATTENDANCE_MS, classMs * REQUIRED_ATTENDANCE_RATIO);

  return { joinedAt, minutes, isPresent: minutes * MINUTE_MS >= requiredMs };
}
