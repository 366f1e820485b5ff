import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { getTestPhase } from '../../../functions/domain/attempts.js';
import { EmptyState, FloatingActionArea, Notice, QueryList } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery } from '../../hooks/queries.js';
import { useNow } from '../../hooks/useNow.js';
import { TestDraftList } from './authoring/TestDraftList.js';
import { useBatchTests, useLateAttempts } from './queries.js';
import { StaffTestRow, StudentTestRow } from './TestRows.js';

/** `tests` arrive latest first. Open and upcoming tests are listed soonest first, above the closed ones. */
function sortByPhase(tests, now) {
  const testsByPhase = groupByKey(tests, (test) => getTestPhase(test, now));
  const listTests = (phase) => testsByPhase.get(phase) ?? [];
  return [...listTests('open').reverse(), ...listTests('upcoming').reverse(), ...listTests('closed')];
}

function LateAttemptNotices({ batchId }) {
  const { t } = useTranslation();
  const attemptsByTestId = groupByKey(useLateAttempts({ batchId }).data ?? [], ({ testId }) => testId);

  return [...attemptsByTestId].map(([testId, attempts]) => (
    <Notice
      key={testId}
      tone="warning"
      icon="clock-alert-outline"
      title={t('exams.late.title', { count: attempts.length })}
      message={attempts[0].testTitle}
      action={{ label: t('exams.view'), onPress: () => router.push(`/test-report/${testId}`) }}
    />
  ));
}

export function TestsTab({ batch }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const now = useNow();
  const testsQuery = mapQuery(useBatchTests(batch.id), (tests) => sortByPhase(tests, now));
  const isTeacher = role === 'teacher';
  const TestRow = role === 'student' ? StudentTestRow : StaffTestRow;

  const createAction = isTeacher && {
    icon: 'plus',
    label: t('exams.list.create'),
    onPress: () => router.push(`/test-editor?batchId=${batch.id}`),
  };
  const teacherHeader = (
    <>
      <LateAttemptNotices batchId={batch.id} />
      <TestDraftList batchId={batch.id} />
    </>
  );

  return (
    <FloatingActionArea action={testsQuery.data?.length ? createAction : null}>
      <QueryList
        query={testsQuery}
        header={isTeacher ? teacherHeader : null}
        getSectionTitle={(test) => t(`exams.status.${getTestPhase(test, now)}`)}
        renderItem={(test) => <TestRow test={test} now={now} />}
        emptyState={
          <EmptyState
            icon="timer-outline"
            title={t('exams.list.emptyTitle')}
            message={t(isTeacher ? 'exams.list.teacherEmptyMessage' : 'exams.list.emptyMessage')}
            action={createAction}
          />
        }
      />
    </FloatingActionArea>
  );
}
