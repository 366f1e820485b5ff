// Each hook returns `{ data, isLoading, isStale, error, retry }`. `data` is undefined until it is known.
// A null argument keeps a query loading, for a read that depends on another.
import { useCallback, useMemo, useState } from 'react';
import { deserializeValue, serializeValue } from '../utils/serialization.js';
import { getCacheKey, useSubscriptions } from './useSubscriptions.js';

const DEFAULT_PAGE_SIZE = 20;

/** Returns `query` with `transform` applied to its data. */
export function mapQuery(query, transform) {
  return query.data === undefined ? query : { ...query, data: transform(query.data) };
}

/** Combines `{ name: query }` into one query whose data is `{ name: data }`. */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  const hasData = queries.every((query) => query.data !== undefined);
  const error = queries.find((query) => query.error)?.error ?? null;
  return {
    data: hasData
      ? Object.fromEntries(Object.entries(queriesByName).map(([name, { data }]) => [name, data]))
      : undefined,
    isLoading: !hasData && !error,
    isStale: queries.some((query) => query.isStale),
    error,
    retry: () => queries.forEach((query) => query.retry()),
  };
}

/** `data` has one entry per path. A missing document is null. */
export function useDocuments(paths) {
  return useSubscriptions(paths ? paths.map((path) => ({ path })) : null);
}

/** `data` is null for a missing document. */
export function useDocument(path) {
  const query = useDocuments(path ? [path] : null);
  return useMemo(() => mapQuery(query, ([firstDocument]) => firstDocument), [query]);
}

function compareByFields(orderBy, first, second) {
  for (const [field, direction] of orderBy) {
    const ascendingOrder = Number(first[field] > second[field]) - Number(first[field] < second[field]);
    if (ascendingOrder !== 0) {
      return direction === 'desc' ? -ascendingOrder : ascendingOrder;
    }
  }
  return 0;
}

function mergeResults(results, orderBy) {
  return results.length === 1
    ? results[0]
    : results.flat().sort((first, second) => compareByFields(orderBy, first, second));
}

/** Subscribes to one source, or to an array of sources with the same `orderBy` and merges their documents. */
export function useCollection(sourceOrSources) {
  const sources = sourceOrSources ? [sourceOrSources].flat() : null;
  const query = useSubscriptions(sources);
  const orderKey = serializeValue(sources?.[0]?.orderBy ?? []);
  return useMemo(
    () => mapQuery(query, (results) => mergeResults(results, deserializeValue(orderKey))),
    [query, orderKey],
  );
}

/**
 * Like `useCollection`, with `hasMore` and `loadMore`. Every loaded row stays live. `loadMore` doubles the limit,
 * so the total number of reads stays below twice the final limit.
 */
export function usePagedCollection(sourceOrSources, pageSize = DEFAULT_PAGE_SIZE) {
  const sources = sourceOrSources ? [sourceOrSources].flat() : null;
  const sourcesKey = serializeValue(sources);
  const [page, setPage] = useState({ sourcesKey, limit: pageSize });
  const limit = page.sourcesKey === sourcesKey ? page.limit : pageSize;

  const query = useCollection(
    sources?.map((source) => ({ ...source, limit, cacheKey: `page:${getCacheKey(source)}` })),
  );
  const hasMore = query.data?.length >= limit;
  const loadMore = useCallback(
    () => hasMore && setPage({ sourcesKey, limit: limit * 2 }),
    [hasMore, sourcesKey, limit],
  );

  return useMemo(
    () => ({ ...mapQuery(query, (documents) => documents.slice(0, limit)), hasMore, loadMore }),
    [query, limit, hasMore, loadMore],
  );
}
