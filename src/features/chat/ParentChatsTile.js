import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/index.js';
import { useUnreadChannelCount } from './queries.js';

export function ParentChatsTile() {
  const { t } = useTranslation();
  const count = useUnreadChannelCount().data;

  return (
    <ActionTile
      icon="forum-outline"
      gradient="green"
      title={t('chat.parentChats')}
      subtitle={count === undefined ? t('chat.numbersPrivate') : t('chat.unreadChats', { count })}
      count={count}
      onPress={() => router.navigate('/parent-chats')}
    />
  );
}
