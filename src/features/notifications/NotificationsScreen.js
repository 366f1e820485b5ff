import { useTranslation } from 'react-i18next';
import { getNotificationCategory } from '../../../functions/domain/notifications.js';
import {
  EmptyState,
  HeaderButton,
  ListRow,
  Pill,
  QueryList,
  Screen,
  Text,
  TrailingValues,
} from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../services/connectivity.js';
import { formatDay, formatTime } from '../../utils/formatDate.js';
import { CATEGORY_APPEARANCE } from './categoryAppearance.js';
import { openLink } from '../../utils/navigation.js';
import { useNotificationActions, useNotifications, useUnreadCount } from './queries.js';

function NotificationRow({ notification }) {
  const { t, i18n } = useTranslation();
  const { markRead } = useNotificationActions();
  const { id, type, text, href, readAt, createdAt } = notification;
  const { title, body } = text[i18n.language];

  function handlePress() {
    if (!readAt) {
      // After a failure the item stays unread.
      markRead([id]).catch(() => {});
    }
    openLink(href);
  }

  const trailing = (
    <TrailingValues gap="xs">
      <Text variant="caption" color="textSecondary">
        {formatTime(createdAt)}
      </Text>
      {readAt ? null : <Pill label={t('notifications.new')} tone="primary" />}
    </TrailingValues>
  );
  return (
    <ListRow
      {...CATEGORY_APPEARANCE[getNotificationCategory(type)]}
      title={title}
      subtitle={body}
      trailing={trailing}
      onPress={handlePress}
    />
  );
}

export function NotificationsScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const count = useUnreadCount();
  const markAllAction = useAction(useNotificationActions().markAllRead);

  return (
    <Screen
      title={t('notifications.title')}
      subtitle={count > 0 ? t('notifications.unreadCount', { count }) : null}
      actions={
        count > 0 ? (
          <HeaderButton
            icon="check-all"
            label={t('notifications.markAllRead')}
            onPress={markAllAction.run}
            isDisabled={isOffline}
            isLoading={markAllAction.isPending}
          />
        ) : null
      }
    >
      <QueryList
        query={useNotifications()}
        getSectionTitle={({ createdAt }) => formatDay(createdAt)}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
