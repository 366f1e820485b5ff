import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Gradient, Logo, Row, Text } from '../../components/index.js';
import { contentColumn, radii, spacing } from '../../constants/theme.js';

/** `isCompact` leaves only the logo, so that the form fits above the keyboard. */
export function SignInHero({ isCompact }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();

  return (
    <Gradient style={[styles.hero, { paddingTop: top + spacing.xl }]}>
      <StatusBar style="dark" />
      <View style={styles.watermark}>
        <Logo size={330} color="primaryWatermark" />
      </View>
      <Column gap="lg" style={styles.content}>
        <Row gap="md">
          <Logo />
          <Text variant="display" color="onPrimary" role="heading" maxFontSizeMultiplier={1.2}>
            {t('common.appName')}
          </Text>
        </Row>
        {isCompact ? null : (
          <Column gap="sm">
            <Text variant="display" color="onPrimary" maxFontSizeMultiplier={1.2} style={styles.headline}>
              {t('accounts.headline')}
            </Text>
            <Text variant="bodyLarge" color="onPrimarySecondary">
              {t('accounts.tagline')}
            </Text>
          </Column>
        )}
      </Column>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: spacing.sm, right: -110 },
  content: { ...contentColumn, paddingHorizontal: spacing.xl },
  headline: { fontSize: 34, lineHeight: 44 },
});
