import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { scoreQuestion } from '../../../../functions/domain/scoring.js';
import { Card, CardsSkeleton, ListRow, RowGroup, Text, TextLink } from '../../../components/index.js';
import { formatScore } from '../../../utils/formatNumber.js';
import { getFirstName } from '../../../utils/names.js';
import { useBatchAverage, useSolvedPaper } from '../queries.js';
import { LabelledBar } from './LabelledBar.js';

const WEAK_SECTION_RATIO = 0.5;

export function SectionBreakdown({ sections }) {
  const { t } = useTranslation();
  return (
    <Card gap="lg">
      {sections.map(({ name, score, maxScore }) => (
        <LabelledBar
          key={name}
          label={name || t('exams.generalSection')}
          ratio={score / maxScore}
          valueText={formatScore({ score, maxScore })}
          color={score / maxScore < WEAK_SECTION_RATIO ? 'danger' : 'success'}
        />
      ))}
    </Card>
  );
}

/** The comparison for a parent, who cannot read the batch's results. */
export function AverageComparison({ attempt }) {
  const { t } = useTranslation();
  const { data: averageScore, isLoading } = useBatchAverage(attempt);
  const { score, maxScore } = attempt;

  if (averageScore == null) {
    return isLoading ? <CardsSkeleton count={1} /> : null;
  }
  return (
    <Card gap="lg">
      <Text variant="heading" role="heading">
        {t('exams.result.comparisonTitle')}
      </Text>
      <LabelledBar
        label={getFirstName(attempt.studentName)}
        ratio={score / maxScore}
        valueText={formatScore(attempt)}
      />
      <LabelledBar
        label={t('exams.report.average')}
        ratio={averageScore / maxScore}
        valueText={formatScore({ score: Math.round(averageScore), maxScore })}
        color="textSecondary"
      />
    </Card>
  );
}

/** Returns `{ topic, correctCount, questionCount }` for the topic with the most mistakes, or null without one. */
function findWeakestTopic(questions, missedQuestions) {
  const mistakesByTopic = groupByKey(
    missedQuestions.filter(({ topic }) => topic),
    ({ topic }) => topic,
  );
  const [weakestEntry] = [...mistakesByTopic].sort(([, first], [, second]) => second.length - first.length);
  if (!weakestEntry) {
    return null;
  }
  const [topic, mistakes] = weakestEntry;
  const questionCount = questions.filter((question) => question.topic === topic).length;
  return { topic, correctCount: questionCount - mistakes.length, questionCount };
}

function openTopicPractice(topic) {
  router.push({ pathname: '/notebook-practice', params: { topic, scope: 'topic' } });
}

/** What to revise. Its query also caches the solutions, so that the answer review opens offline. */
export function RevisionLinks({ attempt }) {
  const { t } = useTranslation();
  const questions = useSolvedPaper(attempt.testId).data?.questions ?? [];
  const missedQuestions = questions.filter(
    (question) => scoreQuestion(question, attempt.answers[question.id]).outcome !== 'correct',
  );
  const weakestTopic = findWeakestTopic(questions, missedQuestions);

  if (missedQuestions.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {weakestTopic ? (
        <ListRow
          icon="target"
          tone="danger"
          title={weakestTopic.topic}
          subtitle={t('exams.result.weakestTopic', weakestTopic)}
          action={<TextLink label={t('exams.result.practise')} onPress={() => openTopicPractice(weakestTopic.topic)} />}
        />
      ) : null}
      <ListRow
        icon="notebook-outline"
        tone="highlight"
        title={t('exams.result.notebook')}
        subtitle={t('exams.result.notebookCount', { count: missedQuestions.length })}
        onPress={() => router.push('/notebook')}
      />
    </RowGroup>
  );
}
