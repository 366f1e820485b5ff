import { useEffect, useMemo, useState } from 'react';
import { useBackend } from '../../../../contexts/ServicesContext.js';
import { getErrorMessage } from '../../../../services/errors.js';
import { showToast } from '../../../../services/toast.js';
import { useHandQueue, useOwnHandRaise, writeHandState } from '../queries.js';
import { createHandController } from './handController.js';

/**
 * The student's hand, which is lowered on leaving. `isUp` covers both waiting and speaking.
 * `position` counts from 1, and is 0 while unknown or beyond the first page of the queue.
 */
export function useHand(sessionId, { id, name }) {
  const backend = useBackend();
  const [state, setState] = useState('lowered');
  const controller = useMemo(() => {
    const writeState = (newState) => writeHandState(backend, sessionId, { id, name }, newState);
    return createHandController({ writeState, onChange: setState });
  }, [backend, sessionId, id, name]);
  const { data: handRaise, isStale } = useOwnHandRaise(sessionId);
  const storedState = handRaise && !isStale ? handRaise.state : 'lowered';
  // Until the server acknowledges the raise, `raisedAt` is a local estimate and the position can be wrong.
  const isQueued = state === 'raised' && !handRaise?.hasPendingWrites;
  const queue = useHandQueue(isQueued ? sessionId : null).data ?? [];

  useEffect(() => {
    controller.setStoredState(storedState);
  }, [controller, storedState]);
  useEffect(() => controller.leaveClass, [controller]);

  // The snapshot reflects a pending write at once, so the button stays usable on a slow connection.
  function toggleHand() {
    controller.toggleHand().catch((error) => showToast(getErrorMessage(error), 'danger'));
  }

  const position = queue.findIndex((queuedHand) => queuedHand.id === id) + 1;
  return { state, isUp: state !== 'lowered', position, toggle: toggleHand };
}
