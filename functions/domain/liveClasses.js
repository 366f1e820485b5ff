import { MINUTE_MS } from './durations.js';

const JOIN_WINDOW_MS = 10 * MINUTE_MS;
const START_WINDOW_MS = 30 * MINUTE_MS;
const TEACHER_TIMEOUT_MS = 10 * MINUTE_MS;
const MAX_OVERRUN_MS = 60 * MINUTE_MS;
export const MAX_CLASS_MESSAGE_LENGTH = 300;
export const POLL_OPTIONS = ['A', 'B', 'C', 'D'];
export const TEACHER_STREAM = 'teacher';

const MIN_CHAT_INTERVAL_SEC = 5;
const MAX_CHAT_INTERVAL_SEC = 60;
const MAX_MESSAGES_PER_SECOND = 5;

/** The fields of a session that has not started. */
export const INITIAL_SESSION_STATE = {
  status: 'scheduled',
  startedAt: null,
  endedAt: null,
  recordingId: null,
  speaker: null,
  poll: null,
  pinnedMessage: null,
  isChatEnabled: true,
  chatIntervalSec: MIN_CHAT_INTERVAL_SEC,
  removedStudentIds: [],
};

export function getSpeakerStream(grantId) {
  return `speaker/${grantId}`;
}

/** The minimum interval between a student's messages. It grows with the batch, to limit the total message rate. */
export function getChatIntervalSec(studentCount) {
  const intervalSec = Math.ceil(studentCount / MAX_MESSAGES_PER_SECOND);
  return Math.min(MAX_CHAT_INTERVAL_SEC, Math.max(MIN_CHAT_INTERVAL_SEC, intervalSec));
}

/** True for a class that nobody started, also before the server has marked it. */
export function wasSessionMissed(session, now) {
  return session.status === 'scheduled' ? now >= session.endAt : Boolean(session.wasMissed);
}

/** True while a student can open the waiting room or the classroom, or a teacher can start or resume the class. */
export function canEnterSession(session, role, now) {
  if (session.status !== 'scheduled') {
    return session.status === 'live';
  }
  return session.startAt - now <= (role === 'teacher' ? START_WINDOW_MS : JOIN_WINDOW_MS) && now < session.endAt;
}

/** True once a live class has had its full duration and the teacher is gone, or it exceeds `MAX_OVERRUN_MS`. */
export function hasSessionExpired({ startedAt, endAt, durationMin }, teacherSeenAt, now) {
  const overrunMs = now - Math.max(endAt, startedAt.getTime() + durationMin * MINUTE_MS);
  return overrunMs >= MAX_OVERRUN_MS || (overrunMs >= 0 && now - teacherSeenAt >= TEACHER_TIMEOUT_MS);
}

/** Returns `{ publishStream, readStreams }` of a user who is admitted to the live `session`. */
export function getStreamPermissions({ teacherId, speaker }, userId) {
  const speakerStreams = speaker ? [getSpeakerStream(speaker.grantId)] : [];
  if (userId === teacherId) {
    return { publishStream: TEACHER_STREAM, readStreams: speakerStreams };
  }
  if (userId === speaker?.studentId) {
    return { publishStream: speakerStreams[0], readStreams: [TEACHER_STREAM] };
  }
  return { publishStream: null, readStreams: [TEACHER_STREAM, ...speakerStreams] };
}

/** Returns the number of `votes` for each of `POLL_OPTIONS`, keyed by option. */
export function countVotes(votes) {
  return Object.fromEntries(
    POLL_OPTIONS.map((option) => [option, votes.filter((vote) => vote.option === option).length]),
  );
}
