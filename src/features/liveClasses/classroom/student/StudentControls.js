import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '../../../../components/index.js';
import { showToast } from '../../../../services/toast.js';
import { playSelectionHaptic } from '../../../../utils/haptics.js';
import { ControlButton } from '../ControlButton.js';

export function StudentControls({ hand, microphone, onLeave }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const isInSidebar = width > height;

  function handleMicrophonePress() {
    if (microphone.isConnected) {
      microphone.toggle();
    } else {
      showToast(t('liveClasses.hands.microphoneHint'), 'info');
    }
  }

  function handleHandPress() {
    playSelectionHaptic();
    hand.toggle();
    if (!hand.isUp) {
      microphone.requestPermission();
    }
  }

  const lowerLabel = t(microphone.isSpeaker ? 'liveClasses.hands.finish' : 'liveClasses.hands.lower');
  return (
    <>
      <ControlButton
        icon={microphone.isOn ? 'microphone' : 'microphone-off'}
        variant={microphone.isOn ? 'primary' : 'disabled'}
        label={t(microphone.isOn ? 'liveClasses.controls.mute' : 'liveClasses.controls.unmute')}
        onPress={handleMicrophonePress}
      />
      <Button
        icon={microphone.isSpeaker ? 'check' : 'hand-back-right'}
        label={hand.isUp ? lowerLabel : t('liveClasses.hands.raise')}
        onPress={handleHandPress}
        style={styles.handButton}
      />
      {isInSidebar ? null : <Button variant="danger" label={t('liveClasses.controls.leave')} onPress={onLeave} />}
    </>
  );
}

const styles = StyleSheet.create({
  handButton: { flex: 1 },
});
