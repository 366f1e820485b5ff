import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { useMemo } from 'react';
import { buildDoubt, buildDoubtReply } from '../../../functions/domain/doubts.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useDocument, usePagedCollection } from '../../hooks/queries.js';
import { useAggregate } from '../../hooks/useAggregates.js';
import { useQueueSummary } from '../../hooks/useQueueSummary.js';
import { commitWrite, generateId } from '../../services/backend.js';
import { createDocumentOnce } from '../../services/createDocumentOnce.js';

const REPLY_PAGE_SIZE = 20;
const OLDEST_FIRST = [['openedAt', 'asc']];
const LATEST_ACTIVITY_FIRST = [['updatedAt', 'desc']];

const OVERDUE_SOURCE = {
  path: 'doubts',
  where: [
    ['status', '==', 'open'],
    ['flaggedAt', '!=', null],
  ],
  orderBy: [['flaggedAt', 'asc'], ...OLDEST_FIRST],
};

/** `filters` maps a field to its required value. A null value sets no filter. */
function buildSource(filters, orderBy) {
  const activeFilters = Object.entries(filters).filter(([, value]) => value !== null);
  return { path: 'doubts', where: activeFilters.map(([field, value]) => [field, '==', value]), orderBy };
}

export function useDoubt(doubtId) {
  return useDocument(`doubts/${doubtId}`);
}

export function getRepliesPath(doubtId) {
  return `doubts/${doubtId}/replies`;
}

/** `hasOldestReply` is false while an earlier page exists or is loading. */
export function useDoubtReplies(doubtId) {
  const query = usePagedCollection(
    { path: getRepliesPath(doubtId), orderBy: [['createdAt', 'desc']] },
    REPLY_PAGE_SIZE,
  );
  return useMemo(() => {
    const isLoadingEarlierPage = query.isStale && query.data.length >= REPLY_PAGE_SIZE;
    return { ...query, hasOldestReply: Boolean(query.data) && !query.hasMore && !isLoadingEarlierPage };
  }, [query]);
}

export function useStudentDoubts(status) {
  return usePagedCollection(buildSource({ studentId: useUser().id, status }, LATEST_ACTIVITY_FIRST));
}

/** `filters` is `{ status, subject, assignedTeacherId }`. Open doubts are listed oldest first. */
export function useInboxDoubts(batchIds, filters) {
  const orderBy = filters.status === 'open' ? OLDEST_FIRST : LATEST_ACTIVITY_FIRST;
  return usePagedCollection(
    batchIds?.map((batchId) => buildSource({ batchId, ...filters }, orderBy)),
    10,
  );
}

export function useInboxSummary(batches) {
  return useQueueSummary(batches?.map(({ id }) => buildSource({ batchId: id, status: 'open' }, OLDEST_FIRST)));
}

export function useOverdueDoubts() {
  return usePagedCollection(OVERDUE_SOURCE);
}

export function useOverdueDoubtCount() {
  return useAggregate(OVERDUE_SOURCE);
}

async function createDoubt(backend, student, { doubtId, batchId, subject, text, images }) {
  const doubt = buildDoubt({ student, batchId, subject, text, images, now: serverTimestamp() });
  const earlierDoubt = await createDocumentOnce(backend, `doubts/${doubtId}`, doubt);

  // An attempt that timed out has committed and the student has edited the form since, so the edit becomes a reply.
  if (earlierDoubt && (earlierDoubt.text !== text || earlierDoubt.images.join() !== images.join())) {
    const reply = { ...buildDoubtReply({ author: student, text, images }), createdAt: serverTimestamp() };
    await createDocumentOnce(backend, `${getRepliesPath(doubtId)}/${generateId(backend.db)}`, reply);
  }
}

function closeDoubt({ db }, doubtId) {
  const changes = { status: 'closed', closedAt: serverTimestamp(), updatedAt: serverTimestamp() };
  return commitWrite(() => updateDoc(doc(db, 'doubts', doubtId), changes));
}

export function useDoubtActions() {
  const backend = useBackend();
  const user = useUser();
  return {
    createDoubt: (fields) => createDoubt(backend, user, fields),
    closeDoubt: (doubtId) => closeDoubt(backend, doubtId),
    takeDoubt: (doubtId) => backend.callFunction('takeDoubt', { doubtId }),
    releaseDoubt: (doubtId) => backend.callFunction('releaseDoubt', { doubtId }),
    assignDoubt: (doubtId, teacherId) => backend.callFunction('assignDoubt', { doubtId, teacherId }),
  };
}
