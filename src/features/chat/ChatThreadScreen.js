import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MAX_CHAT_MESSAGE_LENGTH } from '../../../functions/domain/chat.js';
import { Divider, EmptyState, QueryView, Screen } from '../../components/index.js';
import {
  MessageBubble,
  MessageComposer,
  MessageList,
  MessagesSkeleton,
  useMessageDraft,
  useMessageOutbox,
} from '../../components/thread/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useChannel, useMarkChannelRead, useMessages } from './queries.js';
import { WardFigures } from './WardFigures.js';

function ChatThread({ channel }) {
  const { t } = useTranslation();
  const user = useUser();
  const isParent = user.role === 'parent';
  const [text, setText] = useMessageDraft(`chat:${channel.id}`);
  const outbox = useMessageOutbox(`chatChannels/${channel.id}/messages`, useMessages(channel.id));
  useMarkChannelRead(channel);

  async function sendMessage() {
    await outbox.enqueueMessage({ authorId: user.id, text: text.trim() });
    setText('');
  }

  const sendAction = useAction(sendMessage);

  function renderMessage(message) {
    return (
      <MessageBubble
        isOwn={message.authorId === user.id}
        text={message.text}
        createdAt={message.createdAt}
        status={message.status}
        error={message.error}
        onRetry={outbox.retryFailedMessages}
        onDiscard={() => outbox.discardMessage(message.id)}
      />
    );
  }

  return (
    <Screen
      isPlain
      title={isParent ? channel.teacherName : channel.parentName}
      subtitle={t(isParent ? 'chat.teacherOf' : 'chat.parentOf', { name: channel.studentName })}
      footer={
        <MessageComposer
          label={t('chat.writeMessage')}
          value={text}
          maxLength={MAX_CHAT_MESSAGE_LENGTH}
          onChangeText={setText}
          onSend={sendAction.run}
          canSend={text.trim() !== ''}
        />
      }
    >
      {isParent ? null : <WardFigures channel={channel} />}
      <Divider />
      <MessageList
        query={outbox.messagesQuery}
        renderMessage={renderMessage}
        emptyState={
          <EmptyState
            icon="hand-wave-outline"
            title={t('chat.emptyThreadTitle')}
            message={t('chat.emptyThreadMessage', { name: channel.studentName })}
          />
        }
      />
    </Screen>
  );
}

export function ChatThreadScreen() {
  const { t } = useTranslation();
  const channelQuery = useChannel(useLocalSearchParams().channelId);

  if (channelQuery.data) {
    return <ChatThread channel={channelQuery.data} />;
  }
  return (
    <Screen isPlain title={t('navigation.chats')}>
      <QueryView query={channelQuery} skeleton={<MessagesSkeleton />} />
    </Screen>
  );
}
