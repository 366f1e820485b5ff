import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { buildQueryResult } from '../../../hooks/useSubscriptions.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { getErrorMessage } from '../../../services/errors.js';
import { switchUser, useSession } from '../../../services/session.js';
import { showToast } from '../../../services/toast.js';

const CACHE_KEY = 'familyProfiles';

/** `data` is `[{ id, name, role, hasPin }]` for the user's number. The rules hide relatives, so a callable lists them. */
export function useFamilyProfiles() {
  const { callFunction } = useBackend();
  const documentCache = useSession((session) => session.documentCache);
  const isOffline = useIsOffline();
  const canFetch = useIsFocused() && !isOffline;
  const [data, setData] = useState(() => documentCache.getData(CACHE_KEY));
  const [error, setError] = useState(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (canFetch) {
      callFunction('listFamilyProfiles').then(({ profiles }) => {
        documentCache.setData(CACHE_KEY, profiles);
        setData(profiles);
      }, setError);
    }
  }, [callFunction, documentCache, canFetch, retryCount]);

  function retryFetch() {
    setError(null);
    setRetryCount(retryCount + 1);
  }

  return buildQueryResult({ data, error, isOffline, retry: retryFetch });
}

export function useFamilyActions() {
  const backend = useBackend();
  const { callFunction } = backend;

  return {
    async switchProfile({ userId, pin, code }) {
      const { token } = await callFunction('switchProfile', { userId, pin, code });
      // The calling screen is unmounted by now, so only a toast can report a failure.
      await switchUser(backend, token).catch((error) => showToast(getErrorMessage(error), 'danger'));
    },
    addProfile: (profile) => callFunction('addFamilyProfile', profile),
    changePin: ({ currentPin, pin }) => callFunction('changeParentPin', { currentPin, pin }),
  };
}
