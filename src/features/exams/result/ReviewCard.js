import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { Card, Column, Pill, Row, Text, TextLink } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { formatTimer } from '../../../utils/formatDate.js';
import { formatNumber, formatPercent } from '../../../utils/formatNumber.js';
import { AnswerComparison, OUTCOME_TONES, QuestionView } from '../QuestionView.js';
import { RichText } from '../RichText.js';

const MAX_QUOTED_LENGTH = 600;

export function Solution({ text, formulas }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="xs" style={[styles.solution, { backgroundColor: colors.surfaceMuted }]}>
      <Text variant="captionStrong" color="textSecondary">
        {t('exams.review.solution')}
      </Text>
      <RichText text={text} formulas={formulas} variant="body" />
    </Column>
  );
}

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
export function ReviewCard({ question, attempt, paper }) {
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
  solution: { padding: spacing.md, borderRadius: radii.input },
  doubtLink: { alignSelf: 'flex-start', marginVertical: -spacing.sm },
});
