import { getTestPhase } from '../../../functions/domain/attempts.js';
import { useUser } from '../../contexts/UserContext.js';
import { useLocalAttempts } from './localAttempts.js';
import { useAttempt } from './queries.js';

/**
 * Returns what a test means to a student: 'upcoming', 'open', 'inProgress', 'queued', 'rejected', 'submitted',
 * 'missed', or 'expired' for an attempt that another phone ran and has not submitted.
 */
export function getStudentTestStatus({ test, attempt, session, submission, now }) {
  if (session) {
    return 'inProgress';
  }
  if (submission) {
    return { accepted: 'submitted', rejected: 'rejected' }[submission.status] ?? 'queued';
  }
  if (attempt?.submittedAt) {
    return 'submitted';
  }
  if (attempt) {
    return now < attempt.deadline ? 'inProgress' : 'expired';
  }
  const phase = getTestPhase(test, now);
  return phase === 'closed' ? 'missed' : phase;
}

/** Returns the signed-in student's attempt query, and this phone's session and submission for the test. */
export function useOwnAttempt(testId) {
  return {
    attemptQuery: useAttempt(testId, useUser().id),
    session: useLocalAttempts((state) => state.sessions[testId]),
    submission: useLocalAttempts((state) => state.submissions[testId]),
  };
}
