import { useMemo, useState } from 'react';
import { getSpeakerStream } from '../../../../functions/domain/liveClasses.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { fetchLiveAccess, usePublisher } from './queries.js';
import { useConnection } from './useConnection.js';

/**
 * Subscribes to `streamName` while its publisher reports a connection. A new `connectionId` resubscribes at once,
 * because WebRTC takes several seconds to notice that the previous stream has ended.
 */
export function useRemoteStream({ sessionId, publisherId, streamName, isAudioOnly }) {
  const { backend, liveRoom } = useServices();
  const publisher = usePublisher(sessionId, publisherId, streamName);
  const connectionId = publisher?.connectionId ?? null;

  const connect = useMemo(() => {
    if (!connectionId) {
      return null;
    }
    return async (onStateChange) => {
      const access = await fetchLiveAccess(backend, sessionId);
      return liveRoom.subscribe({ access, streamName, isAudioOnly, onStateChange });
    };
  }, [backend, liveRoom, sessionId, streamName, isAudioOnly, connectionId]);
  const { connection, error, retry } = useConnection(connect);

  const [hasConnected, setHasConnected] = useState(false);
  if (connection && !hasConnected) {
    setHasConnected(true);
  }
  return { publisher, stream: connection?.stream, isConnected: Boolean(connection), hasConnected, error, retry };
}

/** Plays the current speaker to everyone else. */
export function useSpeakerAudio({ id: sessionId, speaker }) {
  const isOtherSpeaker = speaker?.studentId !== useUser().id && Boolean(speaker);
  useRemoteStream({
    sessionId,
    publisherId: isOtherSpeaker ? speaker.studentId : null,
    streamName: isOtherSpeaker ? getSpeakerStream(speaker.grantId) : null,
    isAudioOnly: true,
  });
}
