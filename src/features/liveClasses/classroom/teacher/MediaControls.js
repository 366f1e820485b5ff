import { useTranslation } from 'react-i18next';
import { ControlButton } from '../ControlButton.js';

/** The microphone, camera and rear camera buttons for a result of `useLocalMedia`. */
export function MediaControls({ localMedia }) {
  const { t } = useTranslation();
  const { media, error, isMicrophoneOn, isCameraOn, isRearCamera } = localMedia;

  return (
    <>
      <ControlButton
        icon={isMicrophoneOn ? 'microphone' : 'microphone-off'}
        variant={isMicrophoneOn ? 'muted' : 'danger'}
        label={t(isMicrophoneOn ? 'liveClasses.controls.mute' : 'liveClasses.controls.unmute')}
        isDisabled={!media}
        onPress={localMedia.toggleMicrophone}
      />
      <ControlButton
        icon={isCameraOn ? 'video' : 'video-off'}
        variant={isCameraOn ? 'muted' : 'danger'}
        label={t(isCameraOn ? 'liveClasses.controls.cameraOff' : 'liveClasses.controls.cameraOn')}
        isDisabled={!media || Boolean(error)}
        onPress={localMedia.toggleCamera}
      />
      <ControlButton
        icon="camera-flip-outline"
        variant={isRearCamera ? 'primary' : 'muted'}
        label={t(isRearCamera ? 'liveClasses.controls.frontCamera' : 'liveClasses.controls.rearCamera')}
        isDisabled={!isCameraOn}
        onPress={localMedia.switchCamera}
      />
    </>
  );
}
