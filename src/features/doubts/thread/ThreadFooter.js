import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildDoubtReply, MAX_DOUBT_IMAGE_COUNT, MAX_DOUBT_TEXT_LENGTH } from '../../../../functions/domain/doubts.js';
import { Notice } from '../../../components/index.js';
import { MessageComposer, useMessageDraft } from '../../../components/thread/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useEnrolment } from '../../courses/queries.js';
import { AttachmentButton, AttachmentStrip, useAttachments } from '../../media/index.js';
import { AssignTeacherButton } from '../AssignTeacherButton.js';
import { AssignTeacherSheet } from '../AssignTeacherSheet.js';

/** The text and photos stay in the composer until the photos are uploaded and `onSend` has stored the reply. */
function ReplyComposer({ doubtId, inputRef, onSend }) {
  const { t } = useTranslation();
  const author = useUser();
  const draftKey = `doubtReply:${doubtId}`;
  const [text, setText] = useMessageDraft(draftKey);
  const attachments = useAttachments({ draftKey, scope: 'doubt', kinds: ['image'], maxCount: MAX_DOUBT_IMAGE_COUNT });

  async function sendReply() {
    const images = await attachments.uploadAll(doubtId);
    await onSend(buildDoubtReply({ author, text: text.trim(), images }));
    // Text that was typed during the upload stays in the input.
    setText((latestText) => (latestText.startsWith(text) ? latestText.slice(text.length) : latestText));
    await attachments.clear();
  }

  const sendAction = useAction(sendReply, { hasInlineError: true });
  return (
    <>
      {sendAction.errorMessage ? <Notice tone="danger" message={sendAction.errorMessage} /> : null}
      <AttachmentStrip attachments={attachments} />
      <MessageComposer
        ref={inputRef}
        label={t('doubts.writeReply')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_DOUBT_TEXT_LENGTH}
        onSend={sendAction.run}
        canSend={text.trim() !== '' || attachments.items.length > 0}
        isSending={sendAction.isPending}
        leading={<AttachmentButton attachments={attachments} />}
      />
    </>
  );
}

function AdminActions({ doubt }) {
  const [isAssigning, setIsAssigning] = useState(false);
  return (
    <>
      <AssignTeacherButton doubt={doubt} onPress={() => setIsAssigning(true)} />
      {isAssigning ? <AssignTeacherSheet doubt={doubt} onClose={() => setIsAssigning(false)} /> : null}
    </>
  );
}

export function ThreadFooter({ doubt, inputRef, onSend }) {
  const { t } = useTranslation();
  const { id: userId, role } = useUser();
  const enrolment = useEnrolment(doubt.batchId, role === 'student' && userId).data;

  if (role === 'admin') {
    return <AdminActions doubt={doubt} />;
  }
  if (enrolment !== undefined && enrolment?.status !== 'active') {
    return <Notice tone="warning" message={t('doubts.replyNeedsEnrolment')} />;
  }
  return <ReplyComposer doubtId={doubt.id} inputRef={inputRef} onSend={onSend} />;
}
