import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext.js';
import { getErrorReason } from '../../../services/errors.js';

const CLOSED_STATE = { media: null, error: null, isMicrophoneOn: false, isCameraOn: false, isRearCamera: false };

/** Never rejects. Without camera permission it opens the microphone alone, and returns the camera's error with it. */
async function openMedia(liveRoom, hasVideo) {
  try {
    const media = await liveRoom.openLocalMedia({ hasVideo });
    return { ...CLOSED_STATE, media, isMicrophoneOn: true, isCameraOn: hasVideo };
  } catch (error) {
    if (hasVideo && getErrorReason(error) === 'camera-denied') {
      const audioState = await openMedia(liveRoom, false);
      return { ...audioState, error: audioState.error ?? error };
    }
    return { ...CLOSED_STATE, error };
  }
}

/** Holds the microphone, and with `hasVideo` the camera, while `isEnabled`. `media` is null until they are open. */
export function useLocalMedia({ isEnabled = true, hasVideo }) {
  const { liveRoom } = useServices();
  const [state, setState] = useState(CLOSED_STATE);
  const [retryCount, setRetryCount] = useState(0);
  const retry = useCallback(() => setRetryCount((count) => count + 1), []);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    let isActive = true;
    const statePromise = openMedia(liveRoom, hasVideo);
    statePromise.then((openState) => isActive && setState(openState));
    return () => {
      isActive = false;
      statePromise.then(({ media }) => media?.stopCapture());
      setState(CLOSED_STATE);
    };
  }, [liveRoom, isEnabled, hasVideo, retryCount]);

  return {
    ...state,
    retry,
    toggleMicrophone() {
      state.media.setMicrophoneEnabled(!state.isMicrophoneOn);
      setState({ ...state, isMicrophoneOn: !state.isMicrophoneOn });
    },
    toggleCamera() {
      state.media.setCameraEnabled(!state.isCameraOn);
      setState({ ...state, isCameraOn: !state.isCameraOn });
    },
    switchCamera() {
      state.media.switchCamera();
      setState({ ...state, isRearCamera: !state.isRearCamera });
    },
  };
}
