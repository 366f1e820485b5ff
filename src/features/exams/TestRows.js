import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { getTestPhase } from '../../../functions/domain/attempts.js';
import { ListRow, Pill, Text, TrailingValues } from '../../components/index.js';
import { i18n } from '../../services/i18n.js';
import { formatDay } from '../../utils/formatDate.js';
import { formatPercent, formatScore } from '../../utils/formatNumber.js';
import { useTestResult } from './queries.js';
import { formatInlineDateTime, formatTestSize } from './testFormats.js';
import { getStudentTestStatus, useOwnAttempt } from './testStatus.js';

const STATUS_PILLS = {
  open: { tone: 'primary', labelKey: 'exams.status.start' },
  inProgress: { tone: 'primary', labelKey: 'exams.status.resume' },
  queued: { tone: 'warning', labelKey: 'exams.status.queued' },
  rejected: { tone: 'danger', labelKey: 'exams.status.rejected' },
  expired: { tone: 'warning', labelKey: 'exams.status.expired' },
  missed: { tone: 'danger', labelKey: 'exams.status.missed' },
};

function formatTestDetails(test, phase) {
  if (phase === 'closed') {
    return `${formatDay(test.endAt)} · ${i18n.t('exams.questionCount', { count: test.questionCount })}`;
  }
  const timeText =
    phase === 'open'
      ? i18n.t('exams.closes', { time: formatInlineDateTime(test.endAt) })
      : i18n.t('exams.opens', { time: formatInlineDateTime(test.startAt) });
  return `${timeText}\n${formatTestSize(test)}`;
}

function TestRow({ test, now, href, trailing }) {
  const phase = getTestPhase(test, now);
  return (
    <ListRow
      icon={phase === 'closed' ? 'clipboard-check-outline' : 'timer-outline'}
      tone={{ upcoming: 'info', open: 'highlight', closed: 'neutral' }[phase]}
      title={test.title}
      subtitle={formatTestDetails(test, phase)}
      trailing={trailing}
      onPress={() => router.push(href)}
    />
  );
}

function TrailingFigure({ value, caption }) {
  return (
    <TrailingValues>
      <Text variant="heading">{value}</Text>
      <Text variant="caption" color="textSecondary">
        {caption}
      </Text>
    </TrailingValues>
  );
}

export function StudentTestRow({ test, now }) {
  const { t } = useTranslation();
  const { attemptQuery, session, submission } = useOwnAttempt(test.id);
  const attempt = attemptQuery.data;

  function renderTrailing() {
    const status = getStudentTestStatus({ test, attempt, session, submission, now });
    if (status === 'submitted' && attempt?.submittedAt) {
      const caption = attempt.rank ? t('exams.rankNumber', { rank: attempt.rank }) : t('exams.status.submitted');
      return <TrailingFigure value={formatScore(attempt)} caption={caption} />;
    }
    const isStatusKnown = attempt !== undefined || session || submission;
    const pill = isStatusKnown && STATUS_PILLS[status];
    return pill ? <Pill tone={pill.tone} label={t(pill.labelKey)} /> : undefined;
  }

  return <TestRow test={test} now={now} href={`/tests/${test.id}`} trailing={renderTrailing()} />;
}

export function StaffTestRow({ test, now }) {
  const { t } = useTranslation();
  const { data: testResult } = useTestResult(test);
  const trailing =
    testResult?.participantCount > 0 ? (
      <TrailingFigure
        value={formatPercent(testResult.averageScore / testResult.maxScore)}
        caption={t('exams.report.average')}
      />
    ) : undefined;

  return <TestRow test={test} now={now} href={`/test-report/${test.id}`} trailing={trailing} />;
}
