import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { STAFF_ROLES } from '../../../../functions/domain/accounts.js';
import { HeaderButton, PagerTabs, QueryView, Screen, StatsSkeleton, TabsSkeleton } from '../../../components/index.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { mapQuery } from '../../../hooks/queries.js';
import { useAction } from '../../../hooks/useAction.js';
import { useBatch } from '../../courses/queries.js';
import { useReportActions, useTest } from '../queries.js';
import { OverviewPage } from './OverviewPage.js';
import { QuestionsPage } from './QuestionsPage.js';
import { StudentsPage } from './StudentsPage.js';

function ReportActions({ test, canEdit }) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { exportTestReport } = useReportActions(test.id);
  const exportAction = useAction(async () => {
    const { csv } = await exportTestReport();
    await documents.shareText({ fileName: `${test.title}.csv`, text: csv, contentType: 'text/csv' });
  });

  return (
    <>
      {canEdit ? (
        <HeaderButton
          icon="pencil-outline"
          label={t('exams.report.edit')}
          onPress={() => router.push(`/test-editor?testId=${test.id}`)}
        />
      ) : null}
      <HeaderButton
        icon="tray-arrow-down"
        label={t('exams.report.export')}
        isLoading={exportAction.isPending}
        onPress={exportAction.run}
      />
    </>
  );
}

export function TestReportScreen() {
  const { t } = useTranslation();
  const { role } = useUser();
  const { testId } = useLocalSearchParams();
  const testQuery = mapQuery(useTest(testId), (test) => (STAFF_ROLES.includes(role) ? test : null));
  const test = testQuery.data;
  const { data: batch } = useBatch(test?.batchId);
  const canEdit = role === 'teacher';

  const tabs = [
    {
      key: 'overview',
      label: t('exams.report.overview'),
      content: <OverviewPage test={test} batch={batch} canEdit={canEdit} />,
    },
    { key: 'students', label: t('courses.students'), content: <StudentsPage test={test} /> },
    { key: 'questions', label: t('exams.questions'), content: <QuestionsPage test={test} canEdit={canEdit} /> },
  ];
  const skeleton = (
    <TabsSkeleton>
      <StatsSkeleton />
    </TabsSkeleton>
  );

  return (
    <Screen
      title={test?.title ?? t('exams.report.title')}
      subtitle={batch?.name}
      actions={test ? <ReportActions test={test} canEdit={canEdit} /> : null}
    >
      <QueryView query={testQuery} skeleton={skeleton}>
        {() => <PagerTabs tabs={tabs} />}
      </QueryView>
    </Screen>
  );
}
