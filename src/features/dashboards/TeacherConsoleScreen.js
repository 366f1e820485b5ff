import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sumValues } from '../../../functions/domain/arrays.js';
import {
  Column,
  EmptyState,
  MenuSheet,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  Skeleton,
  SkeletonBlock,
  TileGrid,
} from '../../components/index.js';
import { radii } from '../../constants/theme.js';
import { GradingQueueTile } from '../assignments/dashboardParts.js';
import { ParentChatsTile } from '../chat/ParentChatsTile.js';
import { BatchRow } from '../courses/BatchRow.js';
import { useMyBatches } from '../courses/queries.js';
import { DoubtInboxTile } from '../doubts/dashboardParts.js';
import { NotificationBell } from '../notifications/NotificationBell.js';
import { ConsoleTile } from './ConsoleTile.js';

const MAX_LISTED_BATCH_COUNT = 5;

function UploadTile() {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const menuItems = [
    {
      icon: 'book-open-outline',
      title: t('dashboards.studyMaterial'),
      subtitle: t('dashboards.studyMaterialHint'),
      onPress: () => router.push('/material-form'),
    },
    {
      icon: 'play-circle-outline',
      title: t('dashboards.recording'),
      subtitle: t('dashboards.recordingHint'),
      onPress: () => router.push('/recording-form'),
    },
  ];

  return (
    <>
      <ConsoleTile name="upload" icon="cloud-upload-outline" gradient="blue" onPress={() => setIsMenuOpen(true)} />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={t('dashboards.tiles.upload.title')}
        items={menuItems}
      />
    </>
  );
}

function ConsoleSkeleton() {
  const tile = (
    <Column isFlexible>
      <SkeletonBlock height={126} radius={radii.card} />
    </Column>
  );
  return (
    <Skeleton>
      <SkeletonBlock width="35%" height={22} />
      {[0, 1, 2].map((rowIndex) => (
        <Row key={rowIndex} gap="md">
          {tile}
          {tile}
        </Row>
      ))}
    </Skeleton>
  );
}

function ConsoleSections({ batches }) {
  const { t } = useTranslation();

  if (batches.length === 0) {
    return (
      <EmptyState icon="school-outline" title={t('courses.noBatchesTitle')} message={t('courses.noBatches.teacher')} />
    );
  }
  return (
    <>
      <Section title={t('dashboards.waitingForYou')}>
        <TileGrid>
          <GradingQueueTile batches={batches} />
          <DoubtInboxTile batches={batches} />
        </TileGrid>
      </Section>
      <Section title={t('dashboards.create')}>
        <TileGrid>
          <ConsoleTile name="scheduleClass" icon="calendar-plus" gradient="blue" href="/class-form" />
          <UploadTile />
          <ConsoleTile name="createTest" icon="timer-edit-outline" gradient="purple" href="/test-editor" />
          <ConsoleTile name="assignment" icon="file-edit-outline" gradient="purple" href="/assignment-form" />
          <ConsoleTile name="announcement" icon="bullhorn-outline" gradient="green" href="/announcement-form" />
          <ParentChatsTile />
        </TileGrid>
      </Section>
      <Section
        title={t('dashboards.yourBatches')}
        action={{ label: t('common.seeAll'), onPress: () => router.push('/my-batches') }}
      >
        <RowGroup>
          {batches.slice(0, MAX_LISTED_BATCH_COUNT).map((batch) => (
            <BatchRow key={batch.id} batch={batch} />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}

export function TeacherConsoleScreen() {
  const { t } = useTranslation();
  const batchesQuery = useMyBatches();
  const batches = batchesQuery.data;
  const subtitle =
    batches?.length > 0 &&
    [
      t('courses.batchCount', { count: batches.length }),
      t('courses.studentCount', { count: sumValues(batches.map(({ studentCount }) => studentCount)) }),
    ].join(' · ');

  return (
    <Screen title={t('navigation.console')} subtitle={subtitle} actions={<NotificationBell />}>
      <QueryView query={batchesQuery} skeleton={<ConsoleSkeleton />}>
        {() => (
          <ScrollBody onRefresh={batchesQuery.retry}>
            <ConsoleSections batches={batches} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
