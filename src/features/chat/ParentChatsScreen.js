import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryList, Screen } from '../../components/index.js';
import { ChannelRow } from './ChannelRow.js';
import { useTeacherChannels } from './queries.js';

export function ParentChatsScreen() {
  const { t } = useTranslation();
  const channelsQuery = useTeacherChannels();
  const newChatAction = { label: t('chat.newChat'), icon: 'plus', onPress: () => router.push('/new-chat') };

  return (
    <Screen
      title={t('chat.parentChats')}
      subtitle={t('chat.numbersPrivate')}
      floatingAction={channelsQuery.data?.length ? newChatAction : null}
    >
      <QueryList
        query={channelsQuery}
        renderItem={(channel) => <ChannelRow channel={channel} />}
        emptyState={
          <EmptyState
            icon="forum-outline"
            title={t('chat.noChatsTitle')}
            message={t('chat.noChatsMessage')}
            action={newChatAction}
          />
        }
      />
    </Screen>
  );
}
