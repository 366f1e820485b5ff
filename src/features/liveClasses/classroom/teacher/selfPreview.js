function getPreviewStatus({ media, isMicrophoneOn, isCameraOn }) {
  if (media && !isMicrophoneOn) {
    return 'muted';
  }
  return isCameraOn ? null : 'cameraOff';
}

/** Returns the props of `Stage` that show the teacher a result of `useLocalMedia`. */
export function buildSelfPreview(localMedia) {
  return {
    stream: localMedia.isCameraOn ? localMedia.media.stream : null,
    isMirrored: !localMedia.isRearCamera,
    status: getPreviewStatus(localMedia),
  };
}
