import { AppError } from '../../services/errors.js';
import { captureLocalMedia } from './localMedia.js';
import { connectPeer } from './peerSession.js';

const MAX_BITS_PER_SECOND = { audio: 32_000, video: 600_000 };

// MediaMTX relays VP8, the default codec, but omits it from recordings.
function getH264Codecs(RTCRtpSender) {
  return RTCRtpSender.getCapabilities('video').codecs.filter(({ mimeType }) => /^video\/h264$/i.test(mimeType));
}

/**
 * The media operations of `LiveRoom`. Each call makes one attempt.
 * `webRtc` is the platform's `{ RTCPeerConnection, RTCRtpSender, mediaDevices, releaseStream }`.
 */
export function createWebRtcRoom(webRtc) {
  function createPeerConnection({ iceServers }) {
    return new webRtc.RTCPeerConnection({ iceServers, bundlePolicy: 'max-bundle' });
  }

  async function openLocalMedia({ hasVideo }) {
    // Android encodes H264 only in hardware, which some phones lack.
    if (hasVideo && getH264Codecs(webRtc.RTCRtpSender).length === 0) {
      throw new AppError('video-encoder-missing', 'The video capabilities of RTCRtpSender include no H264 codec');
    }
    return captureLocalMedia(webRtc, { hasVideo });
  }

  async function publish({ access, streamName, localMedia, onStateChange }) {
    const { audioTrack, videoTrack } = localMedia;
    const peerConnection = createPeerConnection(access);

    function addTrack(track) {
      const sendEncodings = [{ active: true, maxBitrate: MAX_BITS_PER_SECOND[track.kind] }];
      return peerConnection.addTransceiver(track, { direction: 'sendonly', sendEncodings });
    }

    addTrack(audioTrack);
    if (videoTrack) {
      addTrack(videoTrack).setCodecPreferences(getH264Codecs(webRtc.RTCRtpSender));
    }
    const closeSession = await connectPeer(peerConnection, { access, streamName, protocol: 'whip', onStateChange });
    if (!videoTrack || videoTrack.enabled) {
      return { closeConnection: closeSession };
    }

    // A phone sends no frames while its camera is off, and MediaMTX ignores a track that starts late.
    // Reporting a disconnection makes the caller publish again, this time with video.
    const unsubscribe = localMedia.subscribeToCameraStart(() => onStateChange('disconnected'));
    return {
      closeConnection() {
        unsubscribe();
        closeSession();
      },
    };
  }

  async function subscribe({ access, streamName, isAudioOnly, onStateChange }) {
    const peerConnection = createPeerConnection(access);
    let stream;
    peerConnection.addEventListener('track', ({ streams }) => {
      stream ??= streams[0];
    });
    for (const kind of isAudioOnly ? ['audio'] : ['audio', 'video']) {
      peerConnection.addTransceiver(kind, { direction: 'recvonly' });
    }

    const closeConnection = await connectPeer(peerConnection, { access, streamName, protocol: 'whep', onStateChange });
    return { stream, closeConnection };
  }

  return { openLocalMedia, publish, subscribe };
}
