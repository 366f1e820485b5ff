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
import { Notice } from './Notice.js';
import { Text } from './Text.js';

const COMPACT_WINDOW_HEIGHT = 700;

/** Says what belongs on a screen and offers the next step. `action` holds the props of a `Button`. */
export function EmptyState({ icon, title, message, action, petalColor = 'petal', children }) {
  const { colors } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const size = isCompact ? 124 : 168;

  return (
    <FadeIn style={[styles.container, !isCompact && styles.tallContainer]}>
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
      petalColor={isOffline ? 'border' : 'dangerPetal'}
      icon={icon ?? (isOffline ? 'cloud-off-outline' : 'alert-circle-outline')}
      title={title ?? t(isOffline ? 'common.notSavedTitle' : 'common.loadFailed')}
      message={message ?? (isOffline ? t('common.notSavedMessage') : getErrorMessage(error))}
      action={onRetry && { label: t('common.tryAgain'), icon: 'refresh', onPress: onRetry }}
    />
  );
}

/** The error of one part of a screen. Being offline is not a failure, and the part loads by itself on reconnect. */
export function InlineError({ error, onRetry }) {
  const { t } = useTranslation();

  if (getErrorReason(error) === 'offline') {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        title={t('common.notSavedTitle')}
        message={t('common.notSavedMessage')}
      />
    );
  }
  return (
    <Notice tone="danger" message={getErrorMessage(error)} action={{ label: t('common.retry'), onPress: onRetry }} />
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
  tallContainer: { paddingTop: 48 },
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
