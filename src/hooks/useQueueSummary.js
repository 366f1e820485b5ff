import { sumValues } from '../../functions/domain/arrays.js';
import { combineQueries, mapQuery, useCollection } from './queries.js';
import { useAggregates } from './useAggregates.js';

/** `data` is `{ itemCount, oldestItem }` over `sources`, which are ordered oldest first. `oldestItem` can be null. */
export function useQueueSummary(sources) {
  const queries = {
    counts: useAggregates(sources),
    oldestItems: useCollection(sources?.map((source) => ({ ...source, limit: 1 }))),
  };
  return mapQuery(combineQueries(queries), ({ counts, oldestItems }) => ({
    itemCount: sumValues(counts),
    oldestItem: oldestItems[0] ?? null,
  }));
}
