import { useEffect, useRef } from 'react';
import { useBackend } from '../../../../contexts/ServicesContext.js';
import { getErrorMessage } from '../../../../services/errors.js';
import { showToast } from '../../../../services/toast.js';
import { useHandQueue, useOwnHandRaise, writeHandState } from '../queries.js';

/**
 * The student's hand, which is lowered on leaving. `isUp` covers both waiting and speaking.
 * `position` counts from 1, and is 0 while unknown or beyond the first page of the queue.
 */
export function useHand(sessionId, student) {
  const backend = useBackend();
  const { data: handRaise, isStale } = useOwnHandRaise(sessionId);
  const state = handRaise && !isStale ? handRaise.state : 'lowered';
  const isWaiting = state === 'raised';
  const isUp = state !== 'lowered';
  const queue = useHandQueue(isWaiting ? sessionId : null).data ?? [];

  const isUpRef = useRef(isUp);
  useEffect(() => {
    isUpRef.current = isUp;
  }, [isUp]);

  useEffect(() => {
    return function lowerOnLeave() {
      if (isUpRef.current) {
        // If this write fails, the server lowers the hand when the presence expires.
        writeHandState(backend, sessionId, student, 'lowered').catch(() => {});
      }
    };
  }, [backend, sessionId, student]);

  // The snapshot reflects a pending write at once, so the button stays usable on a slow connection.
  function toggle() {
    writeHandState(backend, sessionId, student, isUp ? 'lowered' : 'raised').catch((error) =>
      showToast(getErrorMessage(error), 'danger'),
    );
  }

  return { isUp, isWaiting, position: queue.findIndex(({ id }) => id === student.id) + 1, toggle };
}
