import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  EmptyState,
  Notice,
  Pill,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  Section,
  Text,
} from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { useIsOffline } from '../../services/connectivity.js';
import { navigateBack } from '../../utils/navigation.js';
import { formatAnswer } from './answerInput.js';
import { useLocalAttempts } from './localAttempts.js';
import { formatInlineDateTime } from './testFormats.js';
import { usePaper } from './usePaper.js';

function StoredAnswers({ testId, answers }) {
  const { t } = useTranslation();

  function renderAnswer(question, questionIndex) {
    const answer = answers[question.id];
    return (
      <Pill
        key={question.id}
        tone={answer ? 'accent' : 'neutral'}
        label={`${questionIndex + 1}: ${answer ? formatAnswer(question, answer) : '–'}`}
      />
    );
  }

  return (
    <Section title={t('exams.queue.keptAnswers')}>
      <QueryView query={usePaper(testId)} isInline>
        {({ questions }) => (
          <Card>
            <Row canWrap>{questions.map(renderAnswer)}</Row>
          </Card>
        )}
      </QueryView>
    </Section>
  );
}

function RejectedSubmission({ submission: { input, rejectionReason }, manager }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const discardAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('exams.queue.discardTitle'),
      message: t('exams.queue.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await manager.discardSubmission(input.testId);
    }
  });

  return (
    <ScrollBody>
      <Notice tone="danger" title={t('exams.queue.rejectedTitle')} message={t(`errors.${rejectionReason}`)} />
      <Text color="textSecondary">{t('exams.queue.rejectedMessage')}</Text>
      <StoredAnswers testId={input.testId} answers={input.answers} />
      <Button
        label={t('common.tryAgain')}
        icon="refresh"
        disabledReason={isOffline && t('errors.offline')}
        onPress={() => manager.retrySubmission(input.testId)}
      />
      <Button label={t('exams.queue.discard')} variant="plain" onPress={discardAction.run} />
    </ScrollBody>
  );
}

function getPendingTextKeys({ unsavedCount, failureCount }, isOffline) {
  if (!failureCount && !isOffline) {
    return { titleKey: 'exams.queue.scoringTitle', messageKey: 'exams.queue.scoringMessage' };
  }
  return unsavedCount > 0
    ? { titleKey: 'exams.queue.unsavedTitle', messageKey: 'exams.runner.unsavedMessage' }
    : { titleKey: 'exams.queue.queuedTitle', messageKey: 'exams.queue.queuedMessage' };
}

function PendingSubmission({ submission, manager }) {
  const { t } = useTranslation();
  const { input, status, unsavedCount, isExpiryUnconfirmed } = submission;
  const isOffline = useIsOffline();
  const { titleKey, messageKey } = getPendingTextKeys(submission, isOffline);
  const sendAction = {
    label: t(status === 'sending' ? 'exams.queue.sending' : 'exams.queue.sendNow'),
    isLoading: status === 'sending',
    onPress: () => manager.retrySubmission(input.testId),
  };

  return (
    <ScrollBody>
      {isExpiryUnconfirmed ? <Notice icon="clock-alert-outline" message={t('exams.queue.clockHint')} /> : null}
      <EmptyState
        icon="cloud-upload-outline"
        title={t(titleKey)}
        message={t(messageKey)}
        action={isOffline ? { label: t('common.done'), onPress: navigateBack } : sendAction}
      >
        {unsavedCount > 0 ? (
          <Pill tone="danger" icon="alert-circle" label={t('exams.runner.unsavedCount', { count: unsavedCount })} />
        ) : (
          <Pill
            tone="success"
            icon="check"
            label={t('exams.queue.savedCount', { count: Object.keys(input.answers).length })}
          />
        )}
      </EmptyState>
    </ScrollBody>
  );
}

/** The screen of a submission that the server has not accepted. */
export function QueuedSubmission({ submission }) {
  const { t } = useTranslation();
  const manager = useLocalAttempts((state) => state.manager);
  const Body = submission.status === 'rejected' ? RejectedSubmission : PendingSubmission;

  return (
    <Screen
      title={submission.testTitle}
      subtitle={t('exams.submittedAt', { time: formatInlineDateTime(new Date(submission.input.submittedAt)) })}
    >
      <Body submission={submission} manager={manager} />
    </Screen>
  );
}
