import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, QueryView, RowGroup, RowsSkeleton, Section } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { AnnouncementRow } from './AnnouncementRow.js';
import { isAnnouncementUnread, useAnnouncements } from './queries.js';

export function LatestAnnouncements({ batchesQuery }) {
  const { t } = useTranslation();
  const user = useUser();

  return (
    <Section
      title={t('navigation.announcements')}
      action={{ label: t('common.seeAll'), onPress: () => router.push('/announcements') }}
    >
      <QueryView query={useAnnouncements({ batchesQuery, pageSize: 2 })} skeleton={<RowsSkeleton count={2} />} isInline>
        {(announcements) => (
          <RowGroup>
            {announcements.map((announcement) => (
              <AnnouncementRow
                key={announcement.id}
                announcement={announcement}
                isUnread={isAnnouncementUnread(announcement, user)}
              />
            ))}
            {announcements.length === 0 ? (
              <ListRow
                icon="bullhorn-outline"
                tone="neutral"
                title={t('announcements.emptyTitle')}
                subtitle={t('announcements.emptyMessage')}
              />
            ) : null}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
