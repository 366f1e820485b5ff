import { MINUTE_MS } from '../../../functions/domain/durations.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useCollection, usePagedCollection } from '../../hooks/queries.js';
import { useAggregate } from '../../hooks/useAggregates.js';
import { signOutUser } from '../../services/session.js';
import { getDurableStorage } from '../../services/storage.js';

const LONG_REQUEST_OPTIONS = { timeoutMs: 5 * MINUTE_MS };

// A range filter matches timestamps only, so it excludes null.
const DELETION_REQUESTS = {
  path: 'users',
  where: [['deletionRequestedAt', '>', new Date(0)]],
  orderBy: [['deletionRequestedAt', 'asc']],
};

export function useDeletionRequests() {
  return usePagedCollection(DELETION_REQUESTS);
}

export function useOldestDeletionRequest() {
  return useCollection({ ...DELETION_REQUESTS, limit: 1 });
}

export function useDeletionRequestCount() {
  return useAggregate(DELETION_REQUESTS);
}

export function usePrivacyActions() {
  const { backend, documents } = useServices();
  const { callFunction } = backend;
  const ownUserId = useUser().id;

  return {
    async downloadData() {
      const { json } = await callFunction('exportUserData', {}, LONG_REQUEST_OPTIONS);
      await documents.shareText({ fileName: 'marigold-my-data.json', text: json, contentType: 'application/json' });
    },
    async requestDeletion() {
      await callFunction('requestDeletion');
      await signOutUser(backend);
      await getDurableStorage(ownUserId).clearItems();
    },
    requestUserDeletion: (userId) => callFunction('requestUserDeletion', { userId }),
    restoreUser: (userId) => callFunction('restoreUser', { userId }),
    removeUserNow: (userId) => callFunction('removeUserNow', { userId }, LONG_REQUEST_OPTIONS),
  };
}
