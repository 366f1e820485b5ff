import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, RowGroup, RowsSkeleton } from '../../components/index.js';
import { ChannelRow } from './ChannelRow.js';
import { useWardChannels } from './queries.js';

/** The teachers with whom the signed-in parent can chat about `ward`. */
export function TeacherChatList({ ward }) {
  const { t } = useTranslation();
  return (
    <QueryView query={useWardChannels(ward)} skeleton={<RowsSkeleton count={3} />} isInline>
      {(channels) => (
        <RowGroup>
          {channels.map((channel) => (
            <ChannelRow key={channel.teacherId} channel={channel} />
          ))}
          {channels.length === 0 ? (
            <ListRow
              icon="human-male-board"
              tone="neutral"
              title={t('chat.noTeachers')}
              subtitle={t('chat.noTeachersHint')}
            />
          ) : null}
        </RowGroup>
      )}
    </QueryView>
  );
}
