import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FLOATING_SHADOW } from '../constants/colors.js';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { getErrorMessage, getErrorReason } from '../services/errors.js';
import { Button } from './Button.js';
import { FadeIn } from './FadeIn.js';
import { Icon } from './Icon.js';
import { Logo } from './Logo.js';
import { Text } from './Text.js';

const COMPACT_WINDOW_HEIGHT = 700;

/** Says what belongs on a screen and offers the next step. `action` holds the props of a `Button`. */
export function EmptyState({ icon, title, message, action, petalColor = 'petal', children }) {
  const { colors } = useTheme();
  const size = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? 124 : 168;

  return (
    <FadeIn style={styles.container}>
      <View style={styles.illustration}>
        <Logo size={size} color={petalColor} />
        <View style={[styles.iconCircle, { width: size * 0.48, height: size * 0.48, backgroundColor: colors.surface }]}>
          <Icon name={icon} size={size * 0.22} />
        </View>
      </View>
      <Text variant="title" align="center" role="heading">
        {title}
      </Text>
      {message ? (
        <Text variant="bodyLarge" color="textSecondary" align="center">
          {message}
        </Text>
      ) : null}
      {action ? <Button {...action} style={styles.action} /> : null}
      {children}
    </FadeIn>
  );
}

export function ErrorState({ error, onRetry, icon, title, message }) {
  const { t } = useTranslation();
  const isOffline = getErrorReason(error) === 'offline';

  return (
    <EmptyState
      petalColor="dangerTint"
      icon={icon ?? (isOffline ? 'cloud-off-outline' : 'alert-circle-outline')}
      title={title ?? t(isOffline ? 'common.notSavedTitle' : 'common.loadFailed')}
      message={message ?? (isOffline ? t('common.notSavedMessage') : getErrorMessage(error))}
      action={onRetry && { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  iconCircle: {
    position: 'absolute',
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: FLOATING_SHADOW,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
});
