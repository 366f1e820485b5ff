import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { QueryView, Screen, StatsSkeleton } from '../../components/index.js';
import { combineQueries } from '../../hooks/queries.js';
import { useLocalAttempts } from './localAttempts.js';
import { useTest } from './queries.js';
import { QueuedSubmission } from './QueuedSubmission.js';
import { ResultView } from './result/ResultView.js';
import { TestRunner } from './runner/TestRunner.js';
import { TestInstructions } from './TestInstructions.js';
import { useOwnAttempt } from './testStatus.js';

/** A student's view of one test: its instructions, the runner, the queued submission or the result. */
export function TestScreen() {
  const { t } = useTranslation();
  const { testId } = useLocalSearchParams();
  const { manager, loadError } = useLocalAttempts();
  const { attemptQuery, session, submission } = useOwnAttempt(testId);
  const query = combineQueries({ test: useTest(testId), attempt: attemptQuery });
  const attempt = attemptQuery.data;

  // The phone's own state comes first, because it needs no network.
  if (session) {
    return <TestRunner key={testId} session={session} />;
  }
  if (submission && submission.status !== 'accepted') {
    return <QueuedSubmission submission={submission} />;
  }
  if (attempt?.submittedAt) {
    return <ResultView attempt={attempt} />;
  }
  if (submission) {
    // The response of `submitAttempt` can arrive before the listener's snapshot.
    return <ResultView attempt={{ ...submission.input, ...submission.result, testTitle: submission.testTitle }} />;
  }
  if (manager && query.data?.test) {
    return <TestInstructions {...query.data} />;
  }

  const error = loadError ?? query.error;
  return (
    <Screen title={t('exams.test')}>
      <QueryView
        query={{ ...query, data: null, error, isLoading: !error && (query.isLoading || !manager) }}
        skeleton={<StatsSkeleton hasChart={false} />}
      />
    </Screen>
  );
}
