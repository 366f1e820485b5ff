import { useEffect, useState } from 'react';
import { useServices } from '../../../../contexts/ServicesContext.js';
import { useUser } from '../../../../contexts/UserContext.js';
import { i18n } from '../../../../services/i18n.js';
import { showToast } from '../../../../services/toast.js';
import { useLocalMedia } from '../../streams/useLocalMedia.js';
import { usePublication } from '../../streams/usePublication.js';
import { getOwnSpeakerStream } from './handController.js';

/** Opens and publishes the microphone only while the student is the speaker. Lowering the hand closes it at once. */
export function useStudentMicrophone(session, handState) {
  const { liveRoom } = useServices();
  const streamName = getOwnSpeakerStream(session, useUser().id, handState);
  const isSpeaker = streamName !== null;
  const localMedia = useLocalMedia({ isEnabled: isSpeaker, hasVideo: false });
  const { isConnected } = usePublication({ sessionId: session.id, streamName, localMedia });
  const [permissionError, setPermissionError] = useState(null);

  useEffect(() => {
    if (isConnected) {
      showToast(i18n.t('liveClasses.hands.yourTurn'));
    }
  }, [isConnected]);

  /** Shows the system prompt while the student waits, so that the class does not wait for it on their turn. */
  async function requestPermission() {
    try {
      (await liveRoom.openLocalMedia({ hasVideo: false })).stopCapture();
      setPermissionError(null);
    } catch (error) {
      setPermissionError(error);
    }
  }

  return {
    isSpeaker,
    isConnected,
    isOn: isConnected && localMedia.isMicrophoneOn,
    error: isSpeaker ? localMedia.error : permissionError,
    retry: isSpeaker ? localMedia.retry : requestPermission,
    toggle: localMedia.toggleMicrophone,
    requestPermission,
  };
}
