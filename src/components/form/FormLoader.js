import { useState } from 'react';
import { useIsOffline } from '../../services/connectivity.js';
import { AppError } from '../../services/errors.js';
import { QueryView } from '../QueryView.js';
import { Screen } from '../Screen.js';
import { FormSkeleton } from '../Skeleton.js';

const OFFLINE_ERROR = new AppError('offline-edit', 'An edit form requires the server copy of its document');

/**
 * Renders `children(data)`, a `FormScreen`, once the server has answered `query`.
 * A form that started from the cached copy would save stale values over a newer edit.
 */
export function FormLoader({ title, query, children }) {
  const isOffline = useIsOffline();
  const [loadedData, setLoadedData] = useState(null);
  const hasServerData = query.data !== undefined && !query.isStale;

  if (!loadedData && hasServerData && query.data) {
    setLoadedData(query.data);
  }
  if (loadedData) {
    return children(query.data ?? loadedData);
  }

  const error = query.error ?? (isOffline && !hasServerData ? OFFLINE_ERROR : null);
  return (
    <Screen title={title} hasOfflineBanner={false}>
      <QueryView query={{ ...query, error, isLoading: !hasServerData && !error }} skeleton={<FormSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
