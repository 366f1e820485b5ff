import { useLocalSearchParams } from 'expo-router';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen } from '../../../components/index.js';
import { MessageBubble, MessageList, MessagesSkeleton, useMessageOutbox } from '../../../components/thread/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { formatAuthorName } from '../../../utils/names.js';
import { useBatch } from '../../courses/queries.js';
import { DoubtStatusPill } from '../DoubtPills.js';
import { getRepliesPath, useDoubt, useDoubtReplies } from '../queries.js';
import { MessageImages } from './MessageImages.js';
import { ThreadFooter } from './ThreadFooter.js';
import { ThreadStatus } from './ThreadStatus.js';

/** Adds the question as the oldest message once every reply is loaded. A loading or failed query is unchanged. */
function appendQuestion(messagesQuery, { id, studentId, studentName, text, images, createdAt }) {
  if (!messagesQuery.hasOldestReply) {
    return messagesQuery;
  }
  const question = { id, authorId: studentId, authorName: studentName, text, images, createdAt };
  return { ...messagesQuery, data: [...messagesQuery.data, question] };
}

function DoubtThread({ doubt }) {
  const { t } = useTranslation();
  const { id: userId, role } = useUser();
  const inputRef = useRef(null);
  const batch = useBatch(doubt.batchId).data;
  const outbox = useMessageOutbox(getRepliesPath(doubt.id), useDoubtReplies(doubt.id));
  const messagesQuery = useMemo(() => appendQuestion(outbox.messagesQuery, doubt), [outbox.messagesQuery, doubt]);

  function renderMessage({ id, authorId, authorName, text, images, createdAt, status, error }) {
    return (
      <MessageBubble
        isOwn={authorId === userId}
        authorName={formatAuthorName(authorName)}
        text={text}
        createdAt={createdAt}
        status={status}
        error={error}
        onRetry={outbox.retryFailedMessages}
        onDiscard={() => outbox.discardMessage(id)}
      >
        {images.length > 0 ? <MessageImages paths={images} /> : null}
      </MessageBubble>
    );
  }

  return (
    <Screen
      isPlain
      title={t('doubts.subjectDoubt', { subject: doubt.subject })}
      subtitle={batch?.name}
      offlineHint={role === 'admin' ? null : t('doubts.offlineHint')}
      actions={<DoubtStatusPill status={doubt.status} />}
      footer={<ThreadFooter doubt={doubt} inputRef={inputRef} onSend={outbox.enqueueMessage} />}
    >
      <MessageList
        query={messagesQuery}
        renderMessage={renderMessage}
        footer={<ThreadStatus doubt={doubt} batch={batch} onFollowUp={() => inputRef.current?.focus()} />}
      />
    </Screen>
  );
}

export function DoubtScreen() {
  const { t } = useTranslation();
  const { doubtId } = useLocalSearchParams();
  const doubtQuery = useDoubt(doubtId);

  if (doubtQuery.data) {
    return <DoubtThread key={doubtId} doubt={doubtQuery.data} />;
  }
  return (
    <Screen isPlain title={t('doubts.doubt')}>
      <QueryView query={doubtQuery} skeleton={<MessagesSkeleton />} />
    </Screen>
  );
}
