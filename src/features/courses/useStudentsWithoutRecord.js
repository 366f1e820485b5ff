import { useEffect, useMemo, useState } from 'react';
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { combineQueries, useCollection } from '../../hooks/queries.js';
import { useIsOffline } from '../../services/connectivity.js';

const STUDENT_IDS_PER_QUERY = 20;
const MIN_ROW_COUNT = 10;

/**
 * The enrolments of the paged `enrolmentsQuery` whose student has no document in `recordSource`.
 * It loads pages until it has a screen of rows.
 */
export function useStudentsWithoutRecord(enrolmentsQuery, recordSource) {
  const isOffline = useIsOffline();
  const { hasMore, loadMore, ...enrolments } = enrolmentsQuery;
  const studentIds = enrolments.data?.map(({ studentId }) => studentId);
  const records = useCollection(
    studentIds &&
      splitIntoChunks(studentIds, STUDENT_IDS_PER_QUERY).map((chunk) => ({
        ...recordSource,
        where: [...recordSource.where, ['studentId', 'in', chunk]],
      })),
  );

  const latestRows = useMemo(() => {
    const recordedIds = new Set(records.data?.map(({ studentId }) => studentId));
    return records.data && enrolments.data.filter(({ studentId }) => !recordedIds.has(studentId));
  }, [enrolments.data, records.data]);

  // The previous rows stay on screen while the records of the next page load.
  const [rows, setRows] = useState(latestRows);
  if (latestRows && latestRows !== rows) {
    setRows(latestRows);
  }

  const needsMoreRows = latestRows?.length < MIN_ROW_COUNT;
  useEffect(() => {
    if (needsMoreRows) {
      loadMore();
    }
  }, [needsMoreRows, loadMore]);

  const query = combineQueries({ enrolments, records });
  const isSearchComplete = Boolean(latestRows) && !hasMore && (!query.isStale || isOffline);
  const data = rows?.length > 0 || isSearchComplete ? rows : undefined;
  return { ...query, data, isLoading: !data && !query.error, loadMore: latestRows && loadMore };
}
