import { useCallback, useEffect, useRef, useState } from 'react';
import { subscribeToReconnect } from '../../../services/connectivity.js';
import { maintainConnection } from './maintainConnection.js';

const CLOSED_STATE = { connection: null, error: null };

/** Runs `maintainConnection` for the memoized function `connect`, or nothing while it is null. */
export function useConnection(connect) {
  const [state, setState] = useState(CLOSED_STATE);
  const controllerRef = useRef(null);

  useEffect(() => {
    if (!connect) {
      return undefined;
    }
    const controller = maintainConnection(connect, setState);
    const unsubscribe = subscribeToReconnect(controller.retryNow);
    controllerRef.current = controller;
    return () => {
      unsubscribe();
      controller.stopConnection();
      setState(CLOSED_STATE);
    };
  }, [connect]);

  const retry = useCallback(() => controllerRef.current?.retryNow(), []);
  return { ...state, retry };
}
