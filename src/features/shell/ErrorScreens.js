import { router } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, Screen, ScrollBody } from '../../components/index.js';
import { ThemeProvider, useTheme } from '../../contexts/ThemeContext.js';

function CrashMessage({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <ErrorState title={t('common.crashTitle')} message={t('common.crashMessage')} onRetry={onRetry} />
    </View>
  );
}

/** The fallback of the root error boundary. It renders outside the root layout's providers. */
export function CrashScreen({ retry }) {
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <ThemeProvider>
      <CrashMessage onRetry={retry} />
    </ThemeProvider>
  );
}

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <ScrollBody>
        <EmptyState
          icon="link-variant-off"
          title={t('common.brokenLinkTitle')}
          message={t('common.brokenLinkMessage')}
          action={{ label: t('common.goHome'), onPress: () => router.replace('/') }}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
