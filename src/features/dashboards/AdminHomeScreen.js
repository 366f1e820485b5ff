import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroScreen, QueryView, RowGroup, RowsSkeleton, Section, StatCard, StatRow } from '../../components/index.js';
import { useInstitute } from '../../services/institute.js';
import { formatNumber } from '../../utils/formatNumber.js';
import { DeletionRequestsRow } from '../privacy/dashboardParts.js';
import { OverdueDoubtsRow } from '../doubts/dashboardParts.js';
import { CollectionsCard, PendingPaymentsRow } from '../fees/dashboardParts.js';
import { InstituteAttendanceCard } from '../liveClasses/dashboardParts.js';
import { NotificationBell } from '../notifications/NotificationBell.js';
import { LinkRequestsRow } from '../parents/admin/LinkRequestsRow.js';
import { useInstituteCounts } from './queries.js';
import { SetupChecklist } from './SetupChecklist.js';

function OverviewSections() {
  const { t } = useTranslation();
  return (
    <>
      <QueryView query={useInstituteCounts()} skeleton={<RowsSkeleton count={1} />} isInline>
        {(counts) => (
          <>
            <StatRow>
              <StatCard
                value={formatNumber(counts.studentCount)}
                label={t('courses.students')}
                onPress={() => router.navigate('/people')}
              />
              <StatCard
                value={formatNumber(counts.batchCount)}
                label={t('navigation.batches')}
                onPress={() => router.push('/catalog')}
              />
              <InstituteAttendanceCard />
            </StatRow>
            <SetupChecklist counts={counts} />
          </>
        )}
      </QueryView>
      <Section title={t('dashboards.needsAttention')}>
        <RowGroup>
          <PendingPaymentsRow />
          <LinkRequestsRow />
          <OverdueDoubtsRow />
          <DeletionRequestsRow />
        </RowGroup>
      </Section>
    </>
  );
}

export function AdminHomeScreen() {
  const { t } = useTranslation();
  const instituteName = useInstitute((institute) => institute.name);
  // Each part fetches its own aggregates on mount, so a refresh remounts the parts.
  const [refreshCount, setRefreshCount] = useState(0);

  return (
    <HeroScreen
      title={t('dashboards.overview')}
      subtitle={instituteName}
      actions={<NotificationBell />}
      hero={<CollectionsCard key={`hero-${refreshCount}`} />}
      onRefresh={() => setRefreshCount(refreshCount + 1)}
    >
      <OverviewSections key={refreshCount} />
    </HeroScreen>
  );
}
