import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../../functions/domain/arrays.js';
import { scoreQuestion } from '../../../../functions/domain/scoring.js';
import {
  EmptyState,
  FilterPills,
  QueryList,
  QueryView,
  QuestionSkeleton,
  Screen,
  ScrollBody,
} from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { combineQueries, mapQuery } from '../../../hooks/queries.js';
import { useNow } from '../../../hooks/useNow.js';
import { navigateBack } from '../../../utils/navigation.js';
import { AttachmentList } from '../../media/index.js';
import { useAttempt, useSolvedPaper, useTest } from '../queries.js';
import { formatInlineDateTime } from '../testFormats.js';
import { AnswerReviewCard } from './AnswerReviewCard.js';

const OUTCOME_FILTERS = ['wrong', 'skipped', 'partial', 'correct'];

function ReviewList({ attempt }) {
  const { t } = useTranslation();
  const paperQuery = useSolvedPaper(attempt.testId);
  const [selectedOutcome, setSelectedOutcome] = useState(null);
  const paper = paperQuery.data;

  const questions = (paper?.questions ?? []).map((question) => ({
    ...question,
    ...scoreQuestion(question, attempt.answers[question.id]),
  }));
  const questionsByOutcome = groupByKey(questions, ({ outcome }) => outcome);
  const filterOptions = [
    { value: null, label: t('common.all') },
    ...OUTCOME_FILTERS.filter((outcome) => questionsByOutcome.has(outcome)).map((outcome) => ({
      value: outcome,
      label: `${t(`exams.outcomes.${outcome}`)} (${questionsByOutcome.get(outcome).length})`,
    })),
  ];
  const header = paper && (
    <>
      <FilterPills options={filterOptions} value={selectedOutcome} onChange={setSelectedOutcome} />
      {paper.paperPath ? <AttachmentList paths={[paper.paperPath]} /> : null}
    </>
  );

  return (
    <QueryList
      query={mapQuery(paperQuery, () => questionsByOutcome.get(selectedOutcome) ?? questions)}
      variant="cards"
      header={header}
      skeleton={<QuestionSkeleton />}
      getSectionTitle={({ section }) => section}
      renderItem={(question) => <AnswerReviewCard question={question} attempt={attempt} paper={paper} />}
    />
  );
}

export function AnswerReviewScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const { testId, studentId = user.id } = useLocalSearchParams();
  const query = combineQueries({ test: useTest(testId), attempt: useAttempt(testId, studentId) });
  const subtitleParts = [query.data?.test?.title, studentId !== user.id && query.data?.attempt?.studentName];

  function renderBody({ test, attempt }) {
    if (user.role === 'student' && now < test.solutionsReleaseAt) {
      return (
        <ScrollBody>
          <EmptyState
            icon="lock-outline"
            title={t('exams.review.lockedTitle')}
            message={t('exams.review.lockedMessage', { time: formatInlineDateTime(test.solutionsReleaseAt) })}
            action={{ label: t('common.goBack'), onPress: navigateBack }}
          />
        </ScrollBody>
      );
    }
    return <ReviewList attempt={attempt} />;
  }

  return (
    <Screen title={t('exams.review.title')} subtitle={subtitleParts.filter(Boolean).join(' · ')}>
      <QueryView query={mapQuery(query, (data) => (data.attempt ? data : null))} skeleton={<QuestionSkeleton />}>
        {renderBody}
      </QueryView>
    </Screen>
  );
}
