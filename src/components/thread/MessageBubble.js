import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { useIsOffline } from '../../services/connectivity.js';
import { getErrorMessage, isNetworkError } from '../../services/errors.js';
import { formatTime } from '../../utils/formatDate.js';
import { Avatar } from '../Avatar.js';
import { TextLink } from '../Button.js';
import { Icon } from '../Icon.js';
import { Column, Row } from '../Layout.js';
import { Text } from '../Text.js';

const TAIL_RADIUS = 6;
const STATUS_ICONS = { sending: 'clock-outline', failed: 'alert-circle-outline' };

function DeliveryStatus({ status, createdAt }) {
  const { t } = useTranslation();
  const color = status === 'failed' ? 'danger' : 'textSecondary';
  return (
    <Row gap="xs" justify="flex-end">
      {status === 'sent' ? null : <Icon name={STATUS_ICONS[status]} size={14} color={color} />}
      <Text variant="caption" color={color}>
        {status === 'sent' ? formatTime(createdAt) : t(`thread.status.${status}`)}
      </Text>
    </Row>
  );
}

function FailureActions({ error, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  return (
    <Row gap="lg" justify="flex-end">
      {error && !isNetworkError(error) ? (
        <Text variant="caption" color="danger">
          {getErrorMessage(error)}
        </Text>
      ) : null}
      {isOffline ? (
        <Text variant="caption" color="textSecondary">
          {t('common.waitingForConnection')}
        </Text>
      ) : (
        <TextLink label={t('thread.sendAgain')} icon="refresh" onPress={onRetry} />
      )}
      {onDiscard ? <TextLink label={t('common.delete')} color="textSecondary" onPress={onDiscard} /> : null}
    </Row>
  );
}

/** `status` is 'sent', 'sending' or 'failed'. `children`, such as images, render above the text at full width. */
export function MessageBubble({
  isOwn,
  authorName,
  text,
  createdAt,
  status = 'sent',
  error,
  onRetry,
  onDiscard,
  children,
}) {
  const { colors } = useTheme();
  const hasAuthor = !isOwn && Boolean(authorName);
  const surfaceStyle = isOwn
    ? { backgroundColor: colors.accentTint, borderColor: colors.accentTint, borderBottomRightRadius: TAIL_RADIUS }
    : { backgroundColor: colors.surface, borderColor: colors.border, borderBottomLeftRadius: TAIL_RADIUS };

  return (
    <View>
      <Row align="flex-end" justify={isOwn ? 'flex-end' : 'flex-start'}>
        {hasAuthor ? <Avatar name={authorName} size={32} /> : null}
        <View style={[styles.bubble, children ? styles.wideBubble : null, surfaceStyle]}>
          {children}
          <Column style={styles.content}>
            {hasAuthor ? (
              <Text variant="captionStrong" color="info" numberOfLines={1}>
                {authorName}
              </Text>
            ) : null}
            {text ? (
              <Text variant="bodyLarge" selectable style={styles.text}>
                {text}
              </Text>
            ) : null}
            <DeliveryStatus status={status} createdAt={createdAt} />
          </Column>
        </View>
      </Row>
      {status === 'failed' ? <FailureActions error={error} onRetry={onRetry} onDiscard={onDiscard} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', padding: 6, borderRadius: radii.card, borderWidth: 1 },
  wideBubble: { width: '82%' },
  content: { gap: 2, paddingHorizontal: spacing.sm, paddingTop: 6, paddingBottom: spacing.xs },
  text: { fontSize: 15 },
});
