import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { combineQueries, mapQuery, useCollection, useDocuments } from '../../hooks/queries.js';

const useWardSelection = create(() => ({ wardId: null }));

export function selectWard(wardId) {
  useWardSelection.setState({ wardId });
}

/** The approved links of `person`, a parent or a student. */
export function useApprovedLinks(person) {
  const idField = person.role === 'parent' ? 'parentId' : 'studentId';
  return useCollection({
    path: 'parentLinks',
    where: [
      [idField, '==', person.id],
      ['status', '==', 'approved'],
    ],
  });
}

/** The signed-in parent's wards, as `{ id, name }`. */
export function useWards() {
  return mapQuery(useApprovedLinks(useUser()), (links) =>
    links.map(({ studentId, studentName }) => ({ id: studentId, name: studentName })),
  );
}

/** The ward that every parent tab shows, or null without one. The route parameter `wardId` changes the selection. */
export function useSelectedWard() {
  const { wardId: requestedWardId } = useLocalSearchParams();
  const wardId = useWardSelection((selection) => selection.wardId);

  useEffect(() => {
    if (requestedWardId) {
      selectWard(requestedWardId);
    }
  }, [requestedWardId]);

  return mapQuery(useWards(), (wards) => wards.find(({ id }) => id === wardId) ?? wards[0] ?? null);
}

/** The active batches of all wards. */
export function useWardBatches() {
  const wardsQuery = useWards();
  const enrolmentsQuery = useCollection(
    wardsQuery.data?.map(({ id }) => ({
      path: 'enrolments',
      where: [
        ['studentId', '==', id],
        ['status', '==', 'active'],
      ],
    })),
  );
  const batchPaths = enrolmentsQuery.data?.map(({ batchId }) => `batches/${batchId}`);
  const batchesQuery = useDocuments(batchPaths && [...new Set(batchPaths)]);

  return mapQuery(
    combineQueries({ wards: wardsQuery, enrolments: enrolmentsQuery, batches: batchesQuery }),
    ({ batches }) => batches.filter(Boolean),
  );
}

/** The signed-in parent's latest requests that are pending or rejected. */
export function useOwnLinkRequests() {
  const query = useCollection({
    path: 'parentLinkRequests',
    where: [['parentId', '==', useUser().id]],
    orderBy: [['createdAt', 'desc']],
    limit: 10,
  });
  return mapQuery(query, (requests) => requests.filter(({ status }) => status !== 'approved'));
}

export function useLinkActions() {
  const { callFunction } = useBackend();
  return {
    getLinkCode: async () => (await callFunction('getLinkCode')).code,
    requestLink: (request) => callFunction('requestParentLink', request),
    withdrawRequest: (requestId) => callFunction('withdrawLinkRequest', { requestId }),
    decideLink: (requestId, studentId) => callFunction('decideParentLink', { requestId, studentId }),
    revokeLink: ({ parentId, studentId }) => callFunction('revokeParentLink', { parentId, studentId }),
  };
}
