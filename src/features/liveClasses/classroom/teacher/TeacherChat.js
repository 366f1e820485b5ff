import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, MenuSheet } from '../../../../components/index.js';
import { useAction } from '../../../../hooks/useAction.js';
import { ClassChat } from '../chat/ClassChat.js';
import { useTeacherActions } from '../queries.js';
import { useStudentRemoval } from './useStudentRemoval.js';

function ChatSwitch({ session: { id: sessionId, isChatEnabled } }) {
  const { t } = useTranslation();
  const switchAction = useAction(useTeacherActions(sessionId).setChatEnabled, {
    successMessage: t(isChatEnabled ? 'liveClasses.chat.turnedOff' : 'liveClasses.chat.turnedOn'),
  });

  return (
    <IconButton
      icon="message-off-outline"
      variant={isChatEnabled ? 'muted' : 'danger'}
      label={t(isChatEnabled ? 'liveClasses.chat.turnOff' : 'liveClasses.chat.turnOn')}
      isLoading={switchAction.isPending}
      onPress={() => switchAction.run(!isChatEnabled)}
    />
  );
}

export const TeacherChat = memo(function TeacherChat({ session }) {
  const { t } = useTranslation();
  const { pinMessage, removeMessage } = useTeacherActions(session.id);
  const pinAction = useAction(pinMessage);
  const removeAction = useAction(removeMessage, { successMessage: t('liveClasses.chat.removed') });
  const confirmRemoval = useStudentRemoval(session.id);
  const [message, setMessage] = useState(null);

  const menuItems = [
    {
      title: t('liveClasses.chat.pin'),
      icon: 'pin-outline',
      requiresNetwork: true,
      onPress: () => pinAction.run(message.id),
    },
    {
      title: t('liveClasses.chat.remove'),
      subtitle: message?.text,
      icon: 'delete-outline',
      isDestructive: true,
      requiresNetwork: true,
      onPress: () => removeAction.run(message.id),
    },
    message?.authorId !== session.teacherId && {
      title: t('liveClasses.people.remove'),
      icon: 'account-remove-outline',
      isDestructive: true,
      requiresNetwork: true,
      onPress: () => confirmRemoval(message.authorId, message.authorName),
    },
  ];

  return (
    <>
      <ClassChat
        session={session}
        onSelectMessage={setMessage}
        onUnpin={() => pinAction.run(null)}
        composerLeading={<ChatSwitch session={session} />}
      />
      <MenuSheet
        isOpen={Boolean(message)}
        onClose={() => setMessage(null)}
        title={message?.authorName}
        items={menuItems}
      />
    </>
  );
});
