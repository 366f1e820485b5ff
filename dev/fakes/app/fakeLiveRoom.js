import { View } from 'react-native';
import { AppError } from '../../../src/services/errors.js';
import { getOutcome, useOutcomes } from '../outcomes.js';

// The tiles are translucent, so the initials behind them stay visible.
const TILE_COLORS = { front: 'rgba(45, 212, 191, 0.1)', rear: 'rgba(96, 130, 255, 0.3)' };

function ColoredTile({ stream, style }) {
  return <View style={[style, { backgroundColor: TILE_COLORS[stream.camera] }]} />;
}

function isRoomReachable() {
  return getOutcome('liveRoom') === 'reachable' && getOutcome('network') === 'online';
}

async function openLocalMedia({ hasVideo }) {
  if (getOutcome('microphone') === 'denied') {
    throw new AppError('microphone-denied', 'The microphone outcome is "denied"');
  }
  if (hasVideo && getOutcome('camera') === 'denied') {
    throw new AppError('camera-denied', 'The camera outcome is "denied"');
  }

  const stream = { camera: 'front', hasAudio: true, hasVideo };
  return {
    stream,
    setMicrophoneEnabled: (hasAudio) => Object.assign(stream, { hasAudio }),
    setCameraEnabled: (isEnabled) => Object.assign(stream, { hasVideo: hasVideo && isEnabled }),
    switchCamera: () => Object.assign(stream, { camera: stream.camera === 'front' ? 'rear' : 'front' }),
    stopCapture: () => Object.assign(stream, { hasAudio: false, hasVideo: false }),
  };
}

/**
 * Shows coloured tiles instead of video, and accepts only the streams in the stand-in media server's token.
 * `isSendingAudio` and `listSubscriptions` exist for tests.
 */
export function createFakeLiveRoom() {
  const publications = new Set();
  const subscriptions = new Set();

  function openConnection(connections, request, allowedStreams) {
    if (!isRoomReachable()) {
      throw new AppError('room-unreachable', 'The liveRoom outcome is "unreachable" or the network is "offline"');
    }
    if (!allowedStreams.includes(request.streamName)) {
      throw new AppError('room-unreachable', `The token does not permit streamName (${request.streamName})`);
    }

    const unsubscribe = useOutcomes.subscribe(() => {
      if (!isRoomReachable()) {
        closeConnection();
        request.onStateChange('disconnected');
      }
    });
    function closeConnection() {
      unsubscribe();
      connections.delete(request);
    }

    connections.add(request);
    request.onStateChange('connected');
    return { closeConnection };
  }

  return {
    VideoView: ColoredTile,
    openLocalMedia,
    startAudioSession: () => () => {},
    async publish(request) {
      return openConnection(publications, request, [JSON.parse(request.access.token).publishStream]);
    },
    async subscribe(request) {
      const connection = openConnection(subscriptions, request, JSON.parse(request.access.token).readStreams);
      return { ...connection, stream: { camera: 'front' } };
    },

    isSendingAudio: () => [...publications].some(({ localMedia }) => localMedia.stream.hasAudio),
    listSubscriptions: () => [...subscriptions].map(({ streamName, isAudioOnly }) => ({ streamName, isAudioOnly })),
  };
}
