import { useCallback, useEffect, useMemo, useState } from 'react';
import { SECOND_MS } from '../../functions/domain/durations.js';
import { useBackend } from '../contexts/ServicesContext.js';
import { addFailedListeners, useIsOffline } from '../services/connectivity.js';
import { AppError, getErrorReason } from '../services/errors.js';
import { useSession } from '../services/session.js';
import { deserializeValue, serializeValue } from '../utils/serialization.js';

const RESUBSCRIBE_DELAY_MS = 15 * SECOND_MS;
const OFFLINE_ERROR = new AppError('offline', 'The app is offline and the source is not cached');

/** A source whose filter contains the current time sets `cacheKey`, so that a later start finds its entry. */
export function getCacheKey(source) {
  return source.cacheKey ?? serializeValue(source);
}

/** Returns the result object of a data hook. `isStale` is true for data from the local cache. */
export function buildQueryResult({ data, error, isStale = false, isOffline, retry }) {
  if (data !== undefined) {
    return { data, isLoading: false, isStale, error: null, retry };
  }
  const visibleError = error ?? (isOffline ? OFFLINE_ERROR : null);
  return { data, isLoading: !visibleError, isStale: false, error: visibleError, retry };
}

function subscribeWithCache({ reader, documentCache }, source, onChange) {
  const cacheKey = getCacheKey(source);
  let hasServerData = false;

  function handleResult({ data, isFromCache }) {
    // Before the first server snapshot, Firestore reports an empty or partial result from its memory.
    hasServerData ||= !isFromCache;
    if (hasServerData) {
      documentCache.setData(cacheKey, data);
      onChange({ data });
    }
  }

  function handleError(error) {
    if (getErrorReason(error) === 'permission-denied') {
      documentCache.setData(cacheKey, undefined);
    }
    onChange({ data: documentCache.getData(cacheKey), isStale: true, error });
  }

  return reader.subscribe(source, handleResult, handleError);
}

/**
 * Subscribes to each of `sources`. `data` is the array of their results, from the local cache until the server responds.
 * While `sources` is null the query stays loading. `sources` is compared by value.
 */
export function useSubscriptions(sources) {
  const { reader } = useBackend();
  const documentCache = useSession((session) => session.documentCache);
  const isOffline = useIsOffline();
  const sourcesKey = serializeValue(sources);
  const [received, setReceived] = useState({ sourcesKey, results: {} });
  const [retryCount, setRetryCount] = useState(0);

  const retry = useCallback(() => {
    setReceived({ sourcesKey: null, results: {} });
    setRetryCount((count) => count + 1);
  }, []);

  useEffect(() => {
    const unsubscribeFunctions = (deserializeValue(sourcesKey) ?? []).map((source, sourceIndex) =>
      subscribeWithCache({ reader, documentCache }, source, (result) =>
        setReceived((previous) => ({
          sourcesKey,
          results: { ...(previous.sourcesKey === sourcesKey && previous.results), [sourceIndex]: result },
        })),
      ),
    );
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [reader, documentCache, sourcesKey, retryCount]);

  const { data, error, isStale } = useMemo(() => {
    const receivedResults = received.sourcesKey === sourcesKey ? received.results : {};
    const results = deserializeValue(sourcesKey)?.map(
      (source, sourceIndex) =>
        receivedResults[sourceIndex] ?? { data: documentCache.getData(getCacheKey(source)), isStale: true },
    );
    return {
      data: results?.every((result) => result.data !== undefined) ? results.map((result) => result.data) : undefined,
      isStale: results?.some((result) => result.isStale),
      error: results?.find((result) => result.error)?.error,
    };
  }, [received, sourcesKey, documentCache]);

  // A failed listener never fires again. Its last data stays on screen under the Offline banner until a retry succeeds.
  const isShowingStaleData = Boolean(error) && data !== undefined;
  useEffect(() => {
    if (!isShowingStaleData) {
      return undefined;
    }
    addFailedListeners(1);
    const timer = setTimeout(retry, RESUBSCRIBE_DELAY_MS);
    return () => {
      addFailedListeners(-1);
      clearTimeout(timer);
    };
  }, [isShowingStaleData, retry]);

  return useMemo(
    () => buildQueryResult({ data, error, isStale, isOffline, retry }),
    [data, error, isStale, isOffline, retry],
  );
}
