import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useUser } from '../contexts/UserContext.js';
import { selectIsOffline, useConnectivity } from '../services/connectivity.js';
import { Icon } from './Icon.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

/** `hint` replaces the role's default explanation on a screen where more works offline. */
export function OfflineBanner({ hint, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isStudent = useUser()?.role === 'student';
  const isVisible = useConnectivity((state) => selectIsOffline(state) || state.failedListenerCount > 0);

  if (!isVisible) {
    return null;
  }
  return (
    <Row gap="md" accessible aria-live="polite" style={[styles.banner, { backgroundColor: colors.heroCard }, style]}>
      <Icon name="cloud-off-outline" color="onHero" />
      <Column isFlexible>
        <Text variant="bodyStrong" color="onHero">
          {t('common.offline')}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {hint ?? t(isStudent ? 'common.offlineStudentHint' : 'common.offlineHint')}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.button },
});
