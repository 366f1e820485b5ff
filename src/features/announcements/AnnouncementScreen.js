import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Card,
  DetailSkeleton,
  HeaderButton,
  ListRow,
  Pill,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Text,
} from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { useIsOffline } from '../../services/connectivity.js';
import { formatDateTime, formatTime, formatWeekdayDate } from '../../utils/formatDate.js';
import { formatAuthorName } from '../../utils/names.js';
import { navigateBack } from '../../utils/navigation.js';
import { useBatch } from '../courses/queries.js';
import { AnnouncementTile, formatCountdown } from './AnnouncementRow.js';
import { useAnnouncement, useAnnouncementActions } from './queries.js';

function AuthorActions({ announcementId }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const deleteAction = useAction(useAnnouncementActions().deleteAnnouncement, {
    successMessage: t('announcements.deleted'),
  });

  async function confirmDelete() {
    const confirmation = {
      title: t('announcements.deleteTitle'),
      message: t('announcements.deleteMessage'),
      confirmLabel: t('courses.deleteConfirm'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      navigateBack();
      await deleteAction.run(announcementId);
    }
  }

  return (
    <>
      <HeaderButton
        icon="pencil-outline"
        label={t('common.edit')}
        isDisabled={isOffline}
        onPress={() => router.push(`/announcement-form?announcementId=${announcementId}`)}
      />
      <HeaderButton
        icon="trash-can-outline"
        label={t('common.delete')}
        isDisabled={isOffline}
        onPress={confirmDelete}
      />
    </>
  );
}

function AnnouncementDetails({ announcement }) {
  const { t } = useTranslation();
  const { title, body, eventAt, createdAt } = announcement;
  const authorName = formatAuthorName(announcement.authorName);
  return (
    <ScrollBody>
      <Card>
        {eventAt ? (
          <Row>
            <Pill label={formatCountdown(eventAt)} tone="accent" />
          </Row>
        ) : null}
        <Text variant="title" selectable>
          {title}
        </Text>
        {body ? (
          <Text variant="question" selectable>
            {body}
          </Text>
        ) : null}
      </Card>
      <RowGroup>
        {eventAt ? (
          <ListRow
            leading={<AnnouncementTile announcement={announcement} />}
            title={formatWeekdayDate(eventAt)}
            subtitle={formatTime(eventAt)}
          />
        ) : null}
        <ListRow
          leading={<Avatar name={authorName} size={44} />}
          title={authorName}
          subtitle={t('announcements.postedAt', { time: formatDateTime(createdAt) })}
        />
      </RowGroup>
    </ScrollBody>
  );
}

export function AnnouncementScreen() {
  const { t } = useTranslation();
  const { announcementId } = useLocalSearchParams();
  const userId = useUser().id;
  const announcementQuery = useAnnouncement(announcementId);
  const announcement = announcementQuery.data;
  const batchName = useBatch(announcement?.batchId).data?.name;

  return (
    <Screen
      title={t(`announcements.kinds.${announcement?.kind ?? 'general'}`)}
      subtitle={announcement && (announcement.batchId ? batchName : t('announcements.everyone'))}
      actions={announcement?.authorId === userId ? <AuthorActions announcementId={announcementId} /> : null}
    >
      <QueryView query={announcementQuery} skeleton={<DetailSkeleton />}>
        {() => <AnnouncementDetails announcement={announcement} />}
      </QueryView>
    </Screen>
  );
}
