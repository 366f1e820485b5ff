import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { Card, Pill, Row, Text, TextLink } from '../../../components/index.js';
import { spacing } from '../../../constants/theme.js';
import { useUser } from '../../../contexts/UserContext.js';
import { formatTimer } from '../../../utils/formatDate.js';
import { formatNumber, formatPercent } from '../../../utils/formatNumber.js';
import { AnswerComparison, OUTCOME_TONES, QuestionView } from '../QuestionView.js';
import { Solution } from '../Solution.js';

const MAX_QUOTED_LENGTH = 600;

function AskDoubtLink({ attempt, question }) {
  const { t } = useTranslation();

  function handlePress() {
    const reference = t('exams.review.doubtReference', { testTitle: attempt.testTitle, number: question.number });
    const text = `${reference}\n${question.text.slice(0, MAX_QUOTED_LENGTH)}`.trim();
    router.push({ pathname: '/new-doubt', params: { batchId: attempt.batchId, subject: question.section, text } });
  }

  return (
    <TextLink
      label={t('exams.review.askDoubt')}
      icon="chat-question-outline"
      onPress={handlePress}
      style={styles.doubtLink}
    />
  );
}

/** `question` is an entry of `useSolvedPaper` with the attempt's `outcome` and `score`. */
export function AnswerReviewCard({ question, attempt, paper }) {
  const { t } = useTranslation();
  const isOwn = useUser().id === attempt.studentId;
  const { outcome, score, statistics } = question;
  const answerProps = { question, answer: attempt.answers[question.id], correct: question.correct };
  // In paper mode the app cannot tell which question is being read.
  const timeSpentSec = paper.paperPath ? 0 : attempt.timeSpentSec[question.id];
  const outcomeText = t(question.isBonus ? 'exams.bonus' : `exams.outcomes.${outcome}`);

  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Text variant="heading" role="heading">
          {t('exams.questionNumber', { number: question.number })}
        </Text>
        <Pill tone={OUTCOME_TONES[outcome]} label={`${outcomeText} · ${score > 0 ? '+' : ''}${formatNumber(score)}`} />
      </Row>
      {paper.paperPath ? (
        <AnswerComparison {...answerProps} />
      ) : (
        <QuestionView {...answerProps} formulas={paper.formulas} />
      )}
      {question.solution ? <Solution text={question.solution} formulas={paper.formulas} /> : null}
      <Row canWrap>
        {timeSpentSec ? (
          <Pill
            icon="timer-outline"
            label={t('exams.review.timeSpent', { time: formatTimer(timeSpentSec * SECOND_MS) })}
          />
        ) : null}
        {statistics && !question.isBonus ? (
          <Pill
            icon="account-group-outline"
            label={t('exams.review.correctShare', {
              percent: formatPercent(statistics.outcomeCounts.correct / paper.participantCount),
            })}
          />
        ) : null}
      </Row>
      {isOwn ? <AskDoubtLink attempt={attempt} question={question} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  doubtLink: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
