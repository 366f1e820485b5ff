import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { STAFF_ROLES } from '../../../functions/domain/accounts.js';
import { EVERYONE } from '../../../functions/domain/announcements.js';
import { EmptyState, FilterPills, QueryList, Screen } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useBatch, useMyBatches } from '../courses/queries.js';
import { useWardBatches } from '../parents/queries.js';
import { AnnouncementRow } from './AnnouncementRow.js';
import { isAnnouncementUnread, useAnnouncements } from './queries.js';
import { useReadMarker } from './useReadMarker.js';

function LabelledAnnouncementRow({ announcement, isUnread }) {
  const { t } = useTranslation();
  const batchName = useBatch(announcement.batchId).data?.name;
  const audienceName = announcement.batchId ? batchName : t('announcements.everyone');
  return <AnnouncementRow announcement={announcement} audienceName={audienceName} isUnread={isUnread} />;
}

function AnnouncementFeed({ title, batchesQuery }) {
  const { t } = useTranslation();
  const user = useUser();
  const [audience, setAudience] = useState(null);
  const announcementsQuery = useAnnouncements({ batchesQuery, audience });
  const previousReadAt = useReadMarker(announcementsQuery.data);

  const audienceOptions = [
    { value: null, label: t('common.all') },
    ...(batchesQuery.data ?? []).map(({ id, name }) => ({ value: id, label: name })),
    { value: EVERYONE, label: t('announcements.everyone') },
  ];
  const postAction = STAFF_ROLES.includes(user.role)
    ? { label: t('announcements.create'), icon: 'plus', onPress: () => router.push('/announcement-form') }
    : null;

  function renderAnnouncement(announcement) {
    const RowComponent = audience ? AnnouncementRow : LabelledAnnouncementRow;
    return (
      <RowComponent announcement={announcement} isUnread={isAnnouncementUnread(announcement, user, previousReadAt)} />
    );
  }

  return (
    <Screen
      title={title}
      subtitle={t('announcements.subtitle')}
      floatingAction={announcementsQuery.data?.length ? postAction : null}
    >
      <QueryList
        query={announcementsQuery}
        renderItem={renderAnnouncement}
        header={
          batchesQuery.data?.length > 0 || audience ? (
            <FilterPills options={audienceOptions} pagedQuery={batchesQuery} value={audience} onChange={setAudience} />
          ) : null
        }
        emptyState={
          <EmptyState
            icon="bullhorn-outline"
            title={t('announcements.emptyTitle')}
            message={t('announcements.emptyMessage')}
            action={postAction}
          />
        }
      />
    </Screen>
  );
}

export function AnnouncementsScreen() {
  const { t } = useTranslation();
  return <AnnouncementFeed title={t('navigation.announcements')} batchesQuery={useMyBatches()} />;
}

export function ParentNoticesScreen() {
  const { t } = useTranslation();
  return <AnnouncementFeed title={t('navigation.notices')} batchesQuery={useWardBatches()} />;
}
