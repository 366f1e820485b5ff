import { useEffect, useMemo } from 'react';
import { HEARTBEAT_INTERVAL_MS } from '../../../../functions/domain/attendance.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { generateId } from '../../../services/backend.js';
import { fetchLiveAccess, reportPublisherState } from './queries.js';
import { useConnection } from './useConnection.js';

/** Publishes a result of `useLocalMedia` as `streamName`, unless that is null, and reports its state to subscribers. */
export function usePublication({ sessionId, streamName, localMedia: { media, isCameraOn, isMicrophoneOn } }) {
  const { backend, liveRoom } = useServices();
  const userId = useUser().id;

  const connect = useMemo(() => {
    if (!streamName || !media) {
      return null;
    }
    return async (onStateChange) => {
      const access = await fetchLiveAccess(backend, sessionId);
      const publication = await liveRoom.publish({ access, streamName, localMedia: media, onStateChange });
      return { id: generateId(backend.db), closeConnection: () => publication.closeConnection() };
    };
  }, [backend, liveRoom, sessionId, streamName, media]);
  const { connection, error, retry } = useConnection(connect);
  const connectionId = connection?.id ?? null;

  useEffect(() => {
    if (!streamName) {
      return undefined;
    }
    const state = { streamName, connectionId, isCameraOn, isMicrophoneOn };
    const reportState = () => reportPublisherState(backend, sessionId, userId, state);
    reportState();
    const timer = setInterval(reportState, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [backend, sessionId, userId, streamName, connectionId, isCameraOn, isMicrophoneOn]);

  return { isConnected: Boolean(connection), error, retry };
}
