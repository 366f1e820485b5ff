import { useCallback, useEffect, useState } from 'react';
import { subscribeToReconnect } from '../services/connectivity.js';
import { buildQueryResult } from './useSubscriptions.js';

/** Returns the query of `loadData()`, a memoized function. A failed load is retried on reconnect. */
export function useLoadedData(loadData) {
  const [result, setResult] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const retry = useCallback(() => {
    setResult({});
    setRetryCount((count) => count + 1);
  }, []);

  useEffect(() => {
    let isActive = true;
    loadData().then(
      (data) => isActive && setResult({ loadData, data }),
      (error) => isActive && setResult({ loadData, error }),
    );
    return () => {
      isActive = false;
    };
  }, [loadData, retryCount]);

  const { data, error } = result.loadData === loadData ? result : {};
  useEffect(() => (error ? subscribeToReconnect(retry) : undefined), [error, retry]);
  return buildQueryResult({ data, error, retry });
}
