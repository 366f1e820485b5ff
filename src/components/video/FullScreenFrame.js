import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { contentColumn, radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { lockLandscape, lockPortrait } from '../../utils/orientation.js';
import { Touchable } from '../Touchable.js';

const SUPPORTED_ORIENTATIONS = ['portrait', 'landscape'];
const AUTO_HIDE_DELAY_MS = 4 * SECOND_MS;

/**
 * Shows `children` over the whole screen in landscape. A tap toggles `controls`, which also hide while `canAutoHide`.
 * On Android, expo-video's own full-screen mode opens another activity, which stops the timers that save the position.
 */
export function FullScreenFrame({ controls, canAutoHide, onClose, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [isTouchingControls, setIsTouchingControls] = useState(false);

  useEffect(() => {
    lockLandscape();
    return lockPortrait;
  }, []);

  useEffect(() => {
    if (!canAutoHide || !areControlsVisible || isTouchingControls) {
      return undefined;
    }
    const hideUnlessScreenReader = async () => setAreControlsVisible(await AccessibilityInfo.isScreenReaderEnabled());
    const timer = setTimeout(hideUnlessScreenReader, AUTO_HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canAutoHide, areControlsVisible, isTouchingControls]);

  return (
    <Modal
      aria-label={t('recordings.player.fullScreen')}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={SUPPORTED_ORIENTATIONS}
      onRequestClose={onClose}
    >
      <StatusBar hidden />
      <SafeAreaProvider style={{ backgroundColor: colors.ink }}>
        {children}
        {controls ? (
          <SafeAreaView style={styles.overlay}>
            <Touchable
              label={t(areControlsVisible ? 'recordings.player.hideControls' : 'recordings.player.showControls')}
              onPress={() => setAreControlsVisible(!areControlsVisible)}
              style={StyleSheet.absoluteFill}
            />
            {areControlsVisible ? (
              <View
                onTouchStart={() => setIsTouchingControls(true)}
                onTouchEnd={() => setIsTouchingControls(false)}
                onTouchCancel={() => setIsTouchingControls(false)}
                style={styles.controls}
              >
                {controls}
              </View>
            ) : null}
          </SafeAreaView>
        ) : null}
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1, justifyContent: 'flex-end', padding: spacing.sm },
  controls: { ...contentColumn, borderRadius: radii.card, overflow: 'hidden' },
});
