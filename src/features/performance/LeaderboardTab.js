import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, FilterPills, QueryList, Text } from '../../components/index.js';
import { BottomInsetContext, useBottomInset } from '../../contexts/BottomInsetContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { mapQuery } from '../../hooks/queries.js';
import { LeaderboardRow, OwnStanding, Podium, PODIUM_SIZE } from './leaderboardParts.js';
import { useLeaderboard, useStudentSummary, useTestRanking } from './queries.js';

const OVERALL = null;

export function LeaderboardTab({ batch }) {
  const { t } = useTranslation();
  const user = useUser();
  const bottomInset = useBottomInset();
  const leaderboardQuery = useLeaderboard(batch.id);
  const summary = useStudentSummary(batch.id, user.role === 'student' && user.id).data;
  const tests = leaderboardQuery.data?.tests ?? [];
  const [testId = tests[0]?.id, setTestId] = useState();
  const testRankingQuery = useTestRanking(testId);
  const rankingQuery = testId ? testRankingQuery : leaderboardQuery;
  const ranking = rankingQuery.data;
  const entries = (ranking?.topEntries ?? []).map((entry, entryIndex) => ({ ...entry, id: String(entryIndex) }));
  const hasOwnStanding = summary !== undefined && entries.length > 0;

  const header = tests.length > 0 && (
    <>
      <FilterPills
        options={[
          { value: OVERALL, label: t('performance.leaderboard.overall') },
          ...tests.map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={testId}
        onChange={setTestId}
      />
      {entries.length > 0 ? <Podium entries={entries.slice(0, PODIUM_SIZE)} maxScore={ranking.maxScore} /> : null}
    </>
  );
  const notes = [
    entries.length < ranking?.participantCount &&
      t('performance.leaderboard.topOnly', { shownCount: entries.length, totalCount: ranking.participantCount }),
    testId === OVERALL && t('performance.leaderboard.overallNote', { count: tests.length }),
  ].filter(Boolean);
  const footer = (
    <Text variant="caption" color="textSecondary" align="center">
      {notes.join(' ')}
    </Text>
  );
  const createAction = user.role === 'teacher' && {
    icon: 'plus',
    label: t('exams.list.create'),
    onPress: () => router.push(`/test-editor?batchId=${batch.id}`),
  };
  const emptyState = (
    <EmptyState
      icon="trophy-outline"
      title={t('performance.leaderboard.emptyTitle')}
      message={t('performance.leaderboard.emptyMessage')}
      action={createAction}
    />
  );

  return (
    <Column isFlexible>
      <BottomInsetContext value={hasOwnStanding ? 0 : bottomInset}>
        <QueryList
          query={mapQuery(rankingQuery, () => entries.slice(PODIUM_SIZE))}
          header={header}
          renderItem={(entry) => <LeaderboardRow entry={entry} />}
          footer={notes.length > 0 ? footer : null}
          emptyState={entries.length === 0 ? emptyState : null}
        />
      </BottomInsetContext>
      {hasOwnStanding ? (
        <OwnStanding summary={summary} testId={testId} participantCount={ranking.participantCount} />
      ) : null}
    </Column>
  );
}
