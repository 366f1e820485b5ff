import { useCallback, useEffect, useState } from 'react';
import { buildQueryResult } from '../../hooks/useSubscriptions.js';
import { subscribeToReconnect } from '../../services/connectivity.js';
import { useLocalAttempts } from './localAttempts.js';

/** A query of the paper of a started attempt. It is downloaded once, and read from the phone afterwards. */
export function usePaper(testId) {
  const manager = useLocalAttempts((state) => state.manager);
  const [{ data, error }, setResult] = useState({});
  const retry = useCallback(() => setResult({}), []);

  useEffect(() => {
    if (data || !manager) {
      return undefined;
    }
    if (error) {
      return subscribeToReconnect(retry);
    }
    manager.loadPaper(testId).then(
      (paper) => setResult({ data: paper }),
      (loadError) => setResult({ error: loadError }),
    );
    return undefined;
  }, [manager, testId, data, error, retry]);

  return buildQueryResult({ data, error, retry });
}
