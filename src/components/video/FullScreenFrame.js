import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/ThemeContext.js';
import { lockLandscape, lockPortrait } from '../../utils/orientation.js';

const SUPPORTED_ORIENTATIONS = ['portrait', 'landscape'];

/**
 * Shows `children` over the whole screen in landscape.
 * The full-screen mode of expo-video pauses JavaScript on Android, so no position would be saved during it.
 */
export function FullScreenFrame({ onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  useEffect(() => {
    lockLandscape();
    return lockPortrait;
  }, []);

  return (
    <Modal
      aria-label={t('recordings.player.fullScreen')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <SafeAreaProvider>
        <SafeAreaView style={[styles.frame, { backgroundColor: colors.ink }]}>{children}</SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
