import { useState } from 'react';
import { useIsOffline } from '../../services/connectivity.js';
import { AppError } from '../../services/errors.js';
import { Column } from '../Layout.js';
import { QueryView } from '../QueryView.js';
import { Screen } from '../Screen.js';
import { Skeleton, SkeletonBlock } from '../Skeleton.js';

const OFFLINE_ERROR = new AppError('offline-edit', 'An edit form requires the server copy of its document');

function FormSkeleton() {
  return (
    <Skeleton>
      {['30%', '45%', '25%', '35%'].map((labelWidth) => (
        <Column key={labelWidth} gap="sm">
          <SkeletonBlock width={labelWidth} height={16} />
          <SkeletonBlock height={52} />
        </Column>
      ))}
    </Skeleton>
  );
}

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
