import { useTranslation } from 'react-i18next';
import { MINUTE_MS, SECOND_MS } from '../../../functions/domain/durations.js';
import {
  Button,
  EmptyState,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  StatCard,
  StatRow,
} from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useClockValue, useNow } from '../../hooks/useNow.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { useIsOffline } from '../../services/connectivity.js';
import { formatDuration, formatTime } from '../../utils/formatDate.js';
import { formatNumber } from '../../utils/formatNumber.js';
import { navigateBack } from '../../utils/navigation.js';
import { useBatch } from '../courses/queries.js';
import { useLocalAttempts } from './localAttempts.js';
import { formatInlineDateTime } from './testFormats.js';
import { getStudentTestStatus } from './testStatus.js';

const RULES = [
  { name: 'oneAttempt', icon: 'timer-outline', tone: 'highlight' },
  { name: 'offline', icon: 'cloud-check-outline', tone: 'success' },
  { name: 'results', icon: 'trophy-outline', tone: 'accent' },
];

function WindowNotice({ test, attempt, status }) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const closingText = t('exams.closes', { time: formatInlineDateTime(test.endAt) });

  if (status === 'inProgress') {
    return (
      <Notice
        tone="warning"
        icon="timer-outline"
        title={t('exams.start.runningTitle')}
        message={t('exams.start.runningMessage', { time: formatTime(attempt.deadline) })}
      />
    );
  }
  if (status === 'upcoming') {
    return (
      <Notice
        icon="calendar-clock-outline"
        title={t('exams.opens', { time: formatInlineDateTime(test.startAt) })}
        message={closingText}
      />
    );
  }
  if (test.endAt - now < test.durationMin * MINUTE_MS) {
    return (
      <Notice
        tone="warning"
        title={t('exams.start.shortTime', { duration: formatDuration(test.endAt - now) })}
        message={closingText}
      />
    );
  }
  return <Notice tone="success" icon="clock-outline" title={t('exams.status.open')} message={closingText} />;
}

function StartButton({ test, status }) {
  const { t } = useTranslation();
  const { name } = useUser();
  const manager = useLocalAttempts((state) => state.manager);
  const isOffline = useIsOffline();
  const startAction = useAction(() => manager.startAttempt(test.id));
  const isResuming = status === 'inProgress';

  async function handlePress() {
    const confirmation = {
      title: t('exams.start.confirmTitle', { name }),
      message: t('exams.start.confirmMessage'),
      confirmLabel: t('exams.start.confirm'),
    };
    if (isResuming || (await requestConfirmation(confirmation))) {
      await startAction.run();
    }
  }

  const offlineReason = isOffline && t('exams.start.offline');
  return (
    <Button
      label={t(isResuming ? 'exams.start.resume' : 'exams.start.action')}
      onPress={handlePress}
      isLoading={startAction.isPending}
      disabledReason={status === 'upcoming' ? t('errors.test-not-open') : offlineReason}
    />
  );
}

function ClosedTestState({ test, status }) {
  const { t } = useTranslation();
  const isMissed = status === 'missed';
  return (
    <EmptyState
      icon={isMissed ? 'calendar-remove-outline' : 'timer-sand-complete'}
      title={t(isMissed ? 'exams.start.missedTitle' : 'exams.start.expiredTitle')}
      message={t(isMissed ? 'exams.start.missedMessage' : 'exams.start.expiredMessage', {
        time: formatInlineDateTime(isMissed ? test.endAt : test.solutionsReleaseAt),
      })}
      action={{ label: t('common.goBack'), onPress: navigateBack }}
    />
  );
}

/** The screen of a test that this phone has not started. */
export function TestInstructions({ test, attempt }) {
  const { t } = useTranslation();
  const status = useClockValue((now) => getStudentTestStatus({ test, attempt, now }));
  const headerProps = { title: test.title, subtitle: useBatch(test.batchId).data?.name };

  if (status === 'missed' || status === 'expired') {
    return (
      <Screen {...headerProps}>
        <ScrollBody>
          <ClosedTestState test={test} status={status} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen {...headerProps} footer={<StartButton test={test} status={status} />}>
      <ScrollBody>
        <WindowNotice test={test} attempt={attempt} status={status} />
        <StatRow>
          <StatCard value={test.questionCount} label={t('exams.questions')} />
          <StatCard value={test.durationMin} label={t('exams.minutes')} />
          <StatCard value={formatNumber(test.maxScore)} label={t('exams.marks')} />
        </StatRow>
        <Section title={t('exams.start.rulesTitle')}>
          <RowGroup>
            {test.sections.length > 1 ? (
              <ListRow
                icon="format-list-bulleted"
                tone="info"
                title={t('exams.sections')}
                subtitle={test.sections.join(' · ')}
              />
            ) : null}
            {test.mode === 'paper' ? (
              <ListRow
                icon="file-document-outline"
                tone="warning"
                title={t('exams.rules.paper.title')}
                subtitle={t('exams.rules.paper.message')}
              />
            ) : null}
            {RULES.map(({ name, ...iconProps }) => (
              <ListRow
                key={name}
                {...iconProps}
                title={t(`exams.rules.${name}.title`)}
                subtitle={t(`exams.rules.${name}.message`, { time: formatInlineDateTime(test.solutionsReleaseAt) })}
              />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
