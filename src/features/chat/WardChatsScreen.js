import { useTranslation } from 'react-i18next';
import { Notice, RowsSkeleton, ScrollBody } from '../../components/index.js';
import { WardScreen } from '../parents/WardScreen.js';
import { TeacherChatList } from './TeacherChatList.js';

export function WardChatsScreen() {
  const { t } = useTranslation();
  return (
    <WardScreen title={t('navigation.chats')} subtitle={t('chat.withTeacher')} skeleton={<RowsSkeleton count={3} />}>
      {(ward) => (
        <ScrollBody>
          <TeacherChatList ward={ward} />
          <Notice tone="neutral" icon="shield-check-outline" message={t('chat.privacyNote')} />
        </ScrollBody>
      )}
    </WardScreen>
  );
}
