import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView, Screen, ScrollBody, StatsSkeleton } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { navigateBack } from '../../../utils/navigation.js';
import { useAttempt } from '../queries.js';
import { ResultView } from './ResultView.js';
import { ScoreSummaryPlaceholder } from './ScoreSummary.js';

export function ResultScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const { testId, studentId = user.id } = useLocalSearchParams();
  const attemptQuery = useAttempt(testId, studentId);

  function renderMissingResult() {
    if (user.role === 'student') {
      return <Redirect href={`/tests/${testId}`} />;
    }
    return (
      <ScrollBody>
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t('exams.result.missingTitle')}
          message={t('exams.result.missingMessage')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      </ScrollBody>
    );
  }

  if (attemptQuery.data?.submittedAt) {
    return <ResultView attempt={attemptQuery.data} />;
  }
  return (
    <Screen title={t('exams.result.title')} headerContent={attemptQuery.isLoading ? <ScoreSummaryPlaceholder /> : null}>
      <QueryView query={attemptQuery} skeleton={<StatsSkeleton />}>
        {renderMissingResult}
      </QueryView>
    </Screen>
  );
}
