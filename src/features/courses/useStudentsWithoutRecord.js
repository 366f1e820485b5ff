import { useEffect, useMemo, useState } from 'react';
import { splitIntoChunks } from '../../../functions/domain/arrays.js';
import { combineQueries, useCollection } from '../../hooks/queries.js';
import { useIsOffline } from '../../services/connectivity.js';
import { useBatchStudents } from './queries.js';

// Most students have a record, and a further page reads the earlier ones again, so the first page is large.
const STUDENT_PAGE_SIZE = 120;
const STUDENT_IDS_PER_QUERY = 20;
const MIN_ROW_COUNT = 10;

/**
 * The active enrolments, by name, whose student has no document in `recordSource`.
 * It pages through the batch until it has a screen of rows.
 */
export function useStudentsWithoutRecord(batchId, recordSource) {
  const isOffline = useIsOffline();
  const { hasMore, loadMore, ...enrolments } = useBatchStudents(batchId, STUDENT_PAGE_SIZE);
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
