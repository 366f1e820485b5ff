import InCallManager from 'react-native-incall-manager';
import { mediaDevices, RTCPeerConnection, RTCRtpSender, RTCView } from 'react-native-webrtc';
import { createWebRtcRoom } from './webRtc/webRtcRoom.js';

// 'contain' keeps the edges of a board or notebook visible.
function VideoView({ stream, isMirrored = false, style }) {
  return <RTCView streamURL={stream.toURL()} mirror={isMirrored} objectFit="contain" style={style} />;
}

/** Routes sound to the loudspeaker, or to a headset when one is connected. Returns the stop function. */
function startAudioSession() {
  InCallManager.start({ media: 'video' });
  return () => InCallManager.stop();
}

/** Implements `LiveRoom` with WHIP and WHEP through react-native-webrtc. */
export function createLiveRoom() {
  const releaseStream = (stream) => stream.release();
  return {
    ...createWebRtcRoom({ RTCPeerConnection, RTCRtpSender, mediaDevices, releaseStream }),
    startAudioSession,
    VideoView,
  };
}
