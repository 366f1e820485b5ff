import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useBackend } from '../contexts/ServicesContext.js';
import { useIsOffline } from '../services/connectivity.js';
import { useSession } from '../services/session.js';
import { deserializeValue, serializeValue } from '../utils/serialization.js';
import { mapQuery } from './queries.js';
import { buildQueryResult, getCacheKey } from './useSubscriptions.js';

/**
 * `data` has one number per source: the sum of its `sum` field, or its document count.
 * Firestore cannot subscribe to an aggregate, so it is fetched again on screen focus, on reconnect,
 * and `refreshIntervalMs` after each response if that is set.
 */
export function useAggregates(sources, { refreshIntervalMs } = {}) {
  const { reader } = useBackend();
  const documentCache = useSession((session) => session.documentCache);
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();
  const sourcesKey = sources ? serializeValue(sources) : null;
  const cacheKey = `aggregate:${sources?.map(getCacheKey)}`;
  const [received, setReceived] = useState({});
  const [retryCount, setRetryCount] = useState(0);
  const retry = useCallback(() => setRetryCount((count) => count + 1), []);

  useEffect(() => {
    if (!sourcesKey || !isFocused || isOffline) {
      return undefined;
    }
    let isActive = true;
    let refreshTimer;
    Promise.all(deserializeValue(sourcesKey).map((source) => reader.fetchAggregate(source)))
      .then(
        (data) => {
          if (isActive) {
            documentCache.setData(cacheKey, data);
            setReceived({ cacheKey, data });
          }
        },
        (error) => isActive && setReceived({ cacheKey, error }),
      )
      .finally(() => {
        if (isActive && refreshIntervalMs) {
          refreshTimer = setTimeout(retry, refreshIntervalMs);
        }
      });
    return () => {
      isActive = false;
      clearTimeout(refreshTimer);
    };
  }, [reader, documentCache, sourcesKey, cacheKey, isFocused, isOffline, refreshIntervalMs, retry, retryCount]);

  const { data = documentCache.getData(cacheKey), error } = received.cacheKey === cacheKey ? received : {};
  return buildQueryResult({ data, error, isOffline, retry });
}

export function useAggregate(source) {
  return mapQuery(useAggregates(source ? [source] : null), ([value]) => value);
}
