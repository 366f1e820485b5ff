import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button, HeroCard, Text } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { LatestAnnouncements } from '../announcements/LatestAnnouncements.js';
import { useMyBatches } from '../courses/queries.js';
import { QueuedAttemptNotices } from '../exams/dashboardParts.js';
import { FeeDueBanner } from '../fees/dashboardParts.js';
import { NextClassCard } from '../liveClasses/dashboardParts.js';
import { BatchBenefits } from './BatchBenefits.js';
import { GreetingScreen } from './GreetingScreen.js';
import { ToDoSection } from './ToDoSection.js';

function FirstBatchCard() {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <Text variant="title" color="onHero">
        {t('dashboards.firstBatchTitle')}
      </Text>
      <Text color="onHeroSecondary">{t('dashboards.firstBatchMessage')}</Text>
      <Button
        label={t('dashboards.browseCourses')}
        trailingIcon="arrow-right"
        onPress={() => router.navigate('/courses')}
      />
    </HeroCard>
  );
}

export function StudentHomeScreen() {
  const studentId = useUser().id;
  const batchesQuery = useMyBatches();
  const hasNoBatch = batchesQuery.data?.length === 0;

  return (
    <GreetingScreen
      query={batchesQuery}
      hero={hasNoBatch ? <FirstBatchCard /> : <NextClassCard batchesQuery={batchesQuery} />}
    >
      <QueuedAttemptNotices />
      <FeeDueBanner studentId={studentId} />
      {hasNoBatch ? null : <ToDoSection batchesQuery={batchesQuery} />}
      <LatestAnnouncements batchesQuery={batchesQuery} />
      {hasNoBatch ? <BatchBenefits /> : null}
    </GreetingScreen>
  );
}
