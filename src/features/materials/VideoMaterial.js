import { useCallback } from 'react';
import { RowGroup, ScrollBody } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useLoadedData } from '../../hooks/useLoadedData.js';
import { getSessionStorage } from '../../services/storage.js';
import { ResumableVideo } from '../media/video/ResumableVideo.js';
import { VideoDownloadRow } from '../media/video/VideoDownloadRow.js';

/** A `ResumableVideo` whose position is kept on this phone only. */
function MaterialPlayer({ path }) {
  const userId = useUser().id;
  const storageKey = `videoPosition:${path}`;
  const positionQuery = useLoadedData(
    useCallback(() => getSessionStorage(userId).getItem(storageKey), [userId, storageKey]),
  );
  const savePosition = useCallback(
    (position) => getSessionStorage(userId).setItem(storageKey, position),
    [userId, storageKey],
  );

  return (
    <ResumableVideo
      path={path}
      savedPosition={positionQuery.data}
      isPositionLoaded={!positionQuery.isLoading}
      savePosition={savePosition}
    />
  );
}

/** `children` are further rows below the download row. */
export function VideoMaterial({ saveOptions, size, children }) {
  return (
    <ScrollBody>
      <MaterialPlayer key={saveOptions.path} path={saveOptions.path} />
      <RowGroup>
        <VideoDownloadRow saveOptions={saveOptions} size={size} />
        {children}
      </RowGroup>
    </ScrollBody>
  );
}
