import { useCallback, useEffect, useRef, useState } from 'react';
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
  const [wasRaisedInVisit, setWasRaisedInVisit] = useState(false);
  const { data: handRaise, isStale } = useOwnHandRaise(sessionId);
  const storedState = handRaise && !isStale ? handRaise.state : 'lowered';
  const state = wasRaisedInVisit ? storedState : 'lowered';
  const isUp = state !== 'lowered';
  const queue = useHandQueue(state === 'raised' ? sessionId : null).data ?? [];

  // If this write fails, the server lowers the hand when the presence expires.
  const lowerHandSilently = useCallback(() => {
    writeHandState(backend, sessionId, student, 'lowered').catch(() => {});
  }, [backend, sessionId, student]);

  // A hand that a killed app left up must not open the microphone on rejoining.
  const isFromEarlierVisit = state !== storedState;
  useEffect(() => {
    if (isFromEarlierVisit) {
      lowerHandSilently();
    }
  }, [isFromEarlierVisit, lowerHandSilently]);

  const isUpRef = useRef(isUp);
  useEffect(() => {
    isUpRef.current = isUp;
  }, [isUp]);
  useEffect(() => {
    return () => isUpRef.current && lowerHandSilently();
  }, [lowerHandSilently]);

  // The snapshot reflects a pending write at once, so the button stays usable on a slow connection.
  function toggleHand() {
    setWasRaisedInVisit(true);
    writeHandState(backend, sessionId, student, isUp ? 'lowered' : 'raised').catch((error) =>
      showToast(getErrorMessage(error), 'danger'),
    );
  }

  return { state, isUp, position: queue.findIndex(({ id }) => id === student.id) + 1, toggle: toggleHand };
}
