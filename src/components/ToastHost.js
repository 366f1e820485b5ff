import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FLOATING_SHADOW } from '../constants/colors.js';
import { radii, spacing } from '../constants/theme.js';
import { ThemeProvider, useTheme } from '../contexts/ThemeContext.js';
import { useToast } from '../services/toast.js';
import { playResultHaptic } from '../utils/haptics.js';
import { FadeIn } from './FadeIn.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const TONES = {
  success: { icon: 'check-circle', durationMs: 3000 },
  info: { icon: 'information', durationMs: 4000 },
  danger: { icon: 'alert-circle', durationMs: 6000 },
};

/** Shows the message of `showToast` at the top, clear of the keyboard and of every primary action. */
export function ToastHost() {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const toast = useToast((state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    playResultHaptic(toast.tone !== 'danger');
    const timer = setTimeout(() => useToast.setState({ toast: null }), TONES[toast.tone].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.overlay, { top: top + spacing.sm }]}>
      <FadeIn key={toast.message} style={[styles.toast, { backgroundColor: colors.heroCard }]}>
        <ThemeProvider scheme="dark">
          <Icon name={TONES[toast.tone].icon} color={toast.tone} />
          <Text variant="bodyStrong">{toast.message}</Text>
        </ThemeProvider>
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '100%',
    maxWidth: 480,
    padding: spacing.lg,
    borderRadius: radii.button,
    boxShadow: FLOATING_SHADOW,
  },
});
