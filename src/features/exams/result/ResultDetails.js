import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { scoreQuestion } from '../../../../functions/domain/scoring.js';
import { Card, ListRow, RowGroup } from '../../../components/index.js';
import { useSolvedPaper } from '../queries.js';
import { formatScore } from '../testStatus.js';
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
