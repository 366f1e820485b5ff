import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, Pill } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { combineQueries, mapQuery } from '../../hooks/queries.js';
import { useNow } from '../../hooks/useNow.js';
import { formatDeadline, formatTime } from '../../utils/formatDate.js';
import { useLocalAttempts } from './localAttempts.js';
import { useAttempts, useCurrentTests } from './queries.js';
import { formatTestSize } from './testFormats.js';
import { getStudentTestStatus } from './testStatus.js';

const PENDING_STATUSES = ['inProgress', 'open', 'upcoming'];

function openTest(testId) {
  router.push(`/tests/${testId}`);
}

/** The tests of `batches` that the student can still take, soonest first, each with its `status`. */
export function usePendingTests(batches) {
  const now = useNow();
  const { sessions, submissions } = useLocalAttempts();
  const testsQuery = useCurrentTests(batches, now);
  const attemptsQuery = useAttempts(testsQuery.data, useUser().id);

  return mapQuery(combineQueries({ tests: testsQuery, attempts: attemptsQuery }), ({ tests, attempts }) =>
    tests
      .map((test, testIndex) => {
        const localState = { session: sessions[test.id], submission: submissions[test.id] };
        return { ...test, status: getStudentTestStatus({ test, attempt: attempts[testIndex], now, ...localState }) };
      })
      .filter(({ status }) => PENDING_STATUSES.includes(status)),
  );
}

export function PendingTestRow({ test }) {
  const { t } = useTranslation();
  const pillProps = {
    inProgress: { tone: 'primary', label: t('exams.status.resume') },
    open: { tone: 'danger', label: t('exams.closes', { time: formatDeadline(test.endAt) }) },
    upcoming: { tone: 'neutral', label: t('exams.opens', { time: formatDeadline(test.startAt) }) },
  }[test.status];

  return (
    <ListRow
      icon="timer-outline"
      tone="highlight"
      title={test.title}
      subtitle={formatTestSize(test)}
      trailing={<Pill {...pillProps} />}
      onPress={() => openTest(test.id)}
    />
  );
}

/** The attempts on this phone that are running or that the server has not accepted. It needs no network. */
export function QueuedAttemptNotices() {
  const { t } = useTranslation();
  const { sessions, submissions } = useLocalAttempts();

  function renderSession({ testId, testTitle, deadlineMs }) {
    return (
      <Notice
        key={testId}
        tone="highlight"
        icon="timer-outline"
        title={t('exams.start.runningTitle')}
        message={t('exams.queue.runningNotice', { testTitle, time: formatTime(new Date(deadlineMs)) })}
        action={{ label: t('exams.status.resume'), onPress: () => openTest(testId) }}
      />
    );
  }

  function renderSubmission({ input: { testId }, testTitle, status }) {
    const isRejected = status === 'rejected';
    return (
      <Notice
        key={testId}
        tone={isRejected ? 'danger' : 'warning'}
        icon={isRejected ? undefined : 'cloud-upload-outline'}
        title={t(isRejected ? 'exams.queue.rejectedNotice' : 'exams.queue.queuedNotice', { testTitle })}
        message={t(isRejected ? 'exams.queue.rejectedHint' : 'exams.queue.queuedHint')}
        action={{ label: t('exams.view'), onPress: () => openTest(testId) }}
      />
    );
  }

  const unsentSubmissions = Object.values(submissions).filter(({ status }) => status !== 'accepted');
  return [...Object.values(sessions).map(renderSession), ...unsentSubmissions.map(renderSubmission)];
}
