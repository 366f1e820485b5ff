import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, FilterPills, ListRow, Pill, QueryList, Text } from '../../../components/index.js';
import { formatDuration } from '../../../utils/formatDate.js';
import { formatScore } from '../../../utils/formatNumber.js';
import { useBatchStudents } from '../../courses/queries.js';
import { useAttempt, useTestAttempts } from '../queries.js';
import { formatInlineDateTime } from '../testFormats.js';

function StudentRow({ name, ...rowProps }) {
  return <ListRow leading={<Avatar name={name} />} title={name} {...rowProps} />;
}

function AttemptRow({ attempt }) {
  const { t } = useTranslation();
  const { testId, studentId, studentName } = attempt;

  if (!attempt.submittedAt) {
    return (
      <StudentRow
        name={studentName}
        subtitle={t('exams.report.startedAt', { time: formatInlineDateTime(attempt.startedAt) })}
        trailing={<Pill tone="warning" label={t('exams.status.expired')} />}
      />
    );
  }
  const details = [
    attempt.rank && t('exams.rankNumber', { rank: attempt.rank }),
    attempt.isAwaitingTeacher && t('exams.status.late'),
    attempt.isFromDraft ? t('exams.status.fromDraft') : formatDuration(attempt.submittedAt - attempt.startedAt),
  ];
  return (
    <StudentRow
      name={studentName}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<Text variant="bodyStrong">{formatScore(attempt)}</Text>}
      onPress={() => router.push({ pathname: `/results/${testId}`, params: { studentId } })}
    />
  );
}

function EnrolmentRow({ test, enrolment }) {
  const { t } = useTranslation();
  const { data: attempt } = useAttempt(test.id, enrolment.studentId);

  if (attempt) {
    return <AttemptRow attempt={attempt} />;
  }
  return (
    <StudentRow
      name={enrolment.studentName}
      trailing={attempt === null ? <Pill tone="danger" label={t('exams.report.notAttempted')} /> : null}
    />
  );
}

export function StudentsPage({ test }) {
  const { t } = useTranslation();
  const [isWholeBatch, setIsWholeBatch] = useState(false);
  const attemptsQuery = useTestAttempts(test);
  const enrolmentsQuery = useBatchStudents(isWholeBatch ? test.batchId : null);
  const listOptions = [
    { value: false, label: t('exams.report.byScore') },
    { value: true, label: t('exams.report.wholeBatch') },
  ];

  return (
    <QueryList
      query={isWholeBatch ? enrolmentsQuery : attemptsQuery}
      header={<FilterPills options={listOptions} value={isWholeBatch} onChange={setIsWholeBatch} />}
      renderItem={(item) =>
        isWholeBatch ? <EnrolmentRow test={test} enrolment={item} /> : <AttemptRow attempt={item} />
      }
      emptyState={
        <EmptyState
          icon="account-clock-outline"
          title={t('exams.report.noAttemptsTitle')}
          message={t('exams.report.noAttemptsMessage')}
        />
      }
    />
  );
}
