import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Logo, Text } from '../../components/index.js';
import { lightColors } from '../../constants/colors.js';
import { spacing } from '../../constants/theme.js';
import { useIsOffline } from '../../services/connectivity.js';

/** Continues the native splash screen until the session is known. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  return (
    <View accessible role="progressbar" aria-busy aria-label={t('common.loading')} style={styles.screen}>
      <Logo size={140} />
      {isOffline ? (
        <Text variant="heading" color="onPrimary" style={styles.message}>
          {t('common.waitingForConnection')}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: lightColors.primary },
  message: { position: 'absolute', bottom: 3 * spacing.xxl },
});
