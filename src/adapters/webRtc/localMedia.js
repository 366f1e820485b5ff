import { AppError } from '../../services/errors.js';

// Writing on a board needs resolution more than frame rate.
const VIDEO_CONSTRAINTS = { width: 1280, height: 720, frameRate: 15 };
// react-native-webrtc reports a denied permission as SecurityError. The standard name is NotAllowedError.
const PERMISSION_ERROR_NAMES = ['SecurityError', 'NotAllowedError'];

async function captureDevice(mediaDevices, deviceName, constraints) {
  try {
    return await mediaDevices.getUserMedia(constraints);
  } catch (error) {
    const reason = PERMISSION_ERROR_NAMES.includes(error.name) ? `${deviceName}-denied` : 'capture-failed';
    throw new AppError(reason, `getUserMedia failed for the ${deviceName}: ${error.name}, ${error.message}`);
  }
}

/** Opens the microphone and, with `hasVideo`, the camera. They are requested separately so that an error names one. */
export async function captureLocalMedia({ mediaDevices, releaseStream }, { hasVideo }) {
  const openStreams = [await captureDevice(mediaDevices, 'microphone', { audio: true })];
  const cameraStartListeners = new Set();
  let facingMode = 'user';

  function stopCapture() {
    for (const stream of openStreams.splice(0)) {
      stream.getTracks().forEach((track) => track.stop());
      releaseStream(stream);
    }
  }

  if (hasVideo) {
    try {
      openStreams.push(await captureDevice(mediaDevices, 'camera', { video: { ...VIDEO_CONSTRAINTS, facingMode } }));
    } catch (error) {
      stopCapture();
      throw error;
    }
  }
  const [audioTrack, videoTrack] = openStreams.flatMap((stream) => stream.getTracks());

  return {
    stream: openStreams.at(-1),
    audioTrack,
    videoTrack,
    stopCapture,

    setMicrophoneEnabled(isEnabled) {
      audioTrack.enabled = isEnabled;
    },

    setCameraEnabled(isEnabled) {
      if (!videoTrack) {
        return;
      }
      videoTrack.enabled = isEnabled;
      if (isEnabled) {
        cameraStartListeners.forEach((listener) => listener());
      }
    },

    switchCamera() {
      facingMode = facingMode === 'user' ? 'environment' : 'user';
      videoTrack.applyConstraints({ ...VIDEO_CONSTRAINTS, facingMode }).catch(console.warn);
    },

    /** Returns the unsubscribe function. */
    subscribeToCameraStart(listener) {
      cameraStartListeners.add(listener);
      return () => cameraStartListeners.delete(listener);
    },
  };
}
