import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { HeaderButton, PagerTabs, QueryView, RowsSkeleton, Screen, TabsSkeleton } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { combineQueries, mapQuery } from '../../hooks/queries.js';
import { AssignmentsTab } from '../assignments/AssignmentsTab.js';
import { formatBatchSize } from '../courses/BatchCard.js';
import { BatchFee } from '../courses/BatchFee.js';
import { useBatch, useEnrolment } from '../courses/queries.js';
import { TestsTab } from '../exams/TestsTab.js';
import { EnrolButton } from '../fees/dashboardParts.js';
import { ScheduleTab } from '../liveClasses/ScheduleTab.js';
import { MaterialTab } from '../materials/MaterialTab.js';
import { LeaderboardTab } from '../performance/LeaderboardTab.js';
import { RecordingsTab } from '../recordings/RecordingsTab.js';
import { LockedTab } from './LockedTab.js';

const TAB_COMPONENTS = {
  schedule: ScheduleTab,
  material: MaterialTab,
  recordings: RecordingsTab,
  tests: TestsTab,
  assignments: AssignmentsTab,
  leaderboard: LeaderboardTab,
};

/** Returns why `user` cannot open the batch's content, or null if they can. */
function getLockReason(user, { batch, enrolment }) {
  if (user.role === 'admin' || batch.teacherIds.includes(user.id) || enrolment?.status === 'active') {
    return null;
  }
  if (user.role !== 'student') {
    return 'notMember';
  }
  if (enrolment?.status === 'suspended') {
    return 'suspended';
  }
  return enrolment || (batch.active && batch.courseActive) ? 'unpaid' : 'closed';
}

function useBatchAccess(batchId) {
  const user = useUser();
  const isStudent = user.role === 'student';
  const batchQuery = useBatch(batchId);
  const enrolmentQuery = useEnrolment(batchId, isStudent && user.id);

  const query = combineQueries({ batch: batchQuery, ...(isStudent && { enrolment: enrolmentQuery }) });
  return mapQuery(query, (data) => data.batch && { batch: data.batch, lockReason: getLockReason(user, data) });
}

export function BatchDetailScreen() {
  const { t } = useTranslation();
  const { batchId, tab } = useLocalSearchParams();
  const { role } = useUser();
  const accessQuery = useBatchAccess(batchId);
  const { batch, lockReason } = accessQuery.data ?? {};
  const canListStudents = batch && !lockReason && role !== 'student';

  const tabs = Object.entries(TAB_COMPONENTS).map(([key, Tab]) => ({
    key,
    label: t(`dashboards.batchTabs.${key}`),
    icon: lockReason ? 'lock-outline' : null,
    content: lockReason ? <LockedTab batch={batch} lockReason={lockReason} /> : <Tab batch={batch} />,
  }));
  const skeleton = (
    <TabsSkeleton>
      <RowsSkeleton />
    </TabsSkeleton>
  );

  return (
    <Screen
      title={batch?.name ?? t('common.batch')}
      subtitle={batch && formatBatchSize(batch)}
      actions={
        canListStudents ? (
          <HeaderButton
            icon="account-group-outline"
            label={t('courses.students')}
            onPress={() => router.push(`/batches/${batchId}/students`)}
          />
        ) : null
      }
      footer={
        lockReason === 'unpaid' ? (
          <BatchFee batch={batch}>
            <EnrolButton batch={batch} />
          </BatchFee>
        ) : null
      }
    >
      <QueryView query={accessQuery} skeleton={skeleton}>
        {() => <PagerTabs tabs={tabs} requestedKey={tab} />}
      </QueryView>
    </Screen>
  );
}
