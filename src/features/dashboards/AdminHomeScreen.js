import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, HeroScreen, StatCard, StatRow } from '../../components/index.js';
import { useInstitute } from '../../services/institute.js';
import { formatNumber } from '../../utils/formatNumber.js';
import { CollectionsCard } from '../fees/dashboardParts.js';
import { InstituteAttendanceCard } from '../liveClasses/dashboardParts.js';
import { NotificationBell } from '../notifications/NotificationBell.js';
import { AttentionSection } from './AttentionSection.js';
import { useInstituteCounts } from './queries.js';
import { SetupChecklist } from './SetupChecklist.js';

/** `counts` is undefined while it loads. */
function InstituteStats({ counts }) {
  const { t } = useTranslation();
  return (
    <StatRow>
      <StatCard
        value={counts ? formatNumber(counts.studentCount) : '–'}
        label={t('courses.students')}
        onPress={() => router.navigate('/people')}
      />
      <StatCard
        value={counts ? formatNumber(counts.batchCount) : '–'}
        label={t('navigation.batches')}
        onPress={() => router.push('/catalog')}
      />
      <InstituteAttendanceCard />
    </StatRow>
  );
}

export function AdminHomeScreen() {
  const { t } = useTranslation();
  const instituteName = useInstitute((institute) => institute.name);
  const { data: counts, error, retry } = useInstituteCounts();
  // Each part fetches its own aggregates on mount, so a refresh remounts the parts.
  const [refreshCount, setRefreshCount] = useState(0);

  function handleRefresh() {
    retry();
    setRefreshCount(refreshCount + 1);
  }

  return (
    <HeroScreen
      title={t('dashboards.overview')}
      subtitle={instituteName}
      actions={<NotificationBell />}
      hero={error ? null : <CollectionsCard key={`hero-${refreshCount}`} />}
      onRefresh={handleRefresh}
    >
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <Fragment key={refreshCount}>
          <InstituteStats counts={counts} />
          {counts ? <SetupChecklist counts={counts} /> : null}
          <AttentionSection />
        </Fragment>
      )}
    </HeroScreen>
  );
}
