import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, Column, Notice, Pill, Row, Text, TextLink } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { formatDuration } from '../../../utils/formatDate.js';
import { formatScore } from '../../../utils/formatNumber.js';
import { formatAnswer } from '../answerInput.js';
import { useReportActions } from '../queries.js';

const COLLAPSED_CHANGE_COUNT = 8;

/** A submission that arrived too late to be ranked automatically: its delay and its changes from the draft. */
export function LateAttemptCard({ test, attempt, canInclude }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { includeLateAttempt } = useReportActions(test.id);
  const includeAction = useAction(() => includeLateAttempt(attempt.studentId), {
    successMessage: t('exams.late.included'),
  });
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_CHANGE_COUNT);
  const { changedAnswers } = attempt;

  function renderChange(change) {
    const [before, after] = [change.draftAnswer, change.answer].map((answer) =>
      answer ? formatAnswer(change, answer) : t('exams.late.blank'),
    );
    return (
      <Pill
        key={change.questionNumber}
        label={t('exams.late.change', { number: change.questionNumber, before, after })}
      />
    );
  }

  return (
    <Card>
      <Row gap="md">
        <Avatar name={attempt.studentName} />
        <Column isFlexible>
          <Text variant="bodyStrong">{attempt.studentName}</Text>
        </Column>
        <Text variant="heading">{formatScore(attempt)}</Text>
      </Row>
      <Notice
        tone="warning"
        icon="clock-alert-outline"
        title={t('exams.late.delay', { duration: formatDuration(attempt.receivedAt - attempt.deadline) })}
        message={t(
          attempt.receivedAt < test.solutionsReleaseAt ? 'exams.late.beforeSolutions' : 'exams.late.afterSolutions',
        )}
      />
      <Text color="textSecondary">{t('exams.late.changeCount', { count: changedAnswers.length })}</Text>
      <Row canWrap>
        {changedAnswers.slice(0, visibleCount).map(renderChange)}
        {changedAnswers.length > visibleCount ? (
          <TextLink label={t('common.seeAll')} onPress={() => setVisibleCount(Infinity)} />
        ) : null}
      </Row>
      {canInclude ? (
        <Button
          label={t('exams.late.include')}
          isCompact
          isLoading={includeAction.isPending}
          disabledReason={isOffline && t('errors.offline')}
          onPress={includeAction.run}
        />
      ) : null}
    </Card>
  );
}
