// Each card takes `results`, the non-empty results of one batch, oldest first.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getAverageRatio, listWeakTopics } from '../../../functions/domain/performance.js';
import { ScoreChart, ScoreChartLegend } from '../../components/charts/ScoreChart.js';
import {
  Card,
  Gradient,
  ListRow,
  Pill,
  Row,
  RowGroup,
  Section,
  StatCard,
  StatRow,
  Text,
  Touchable,
} from '../../components/index.js';
import { radii } from '../../constants/theme.js';
import { useTheme } from '../../contexts/ThemeContext.js';
import { formatShortDate } from '../../utils/formatDate.js';
import { formatNumber, formatPercent, formatScore } from '../../utils/formatNumber.js';
import { useNotebook, useQuestionPrefetch } from './notebook/queries.js';

const RANK_HISTORY_LENGTH = 6;
const WEAK_TOPIC_COUNT = 3;
const RECENT_RESULT_COUNT = 5;

function CardTitle({ title, children }) {
  return (
    <Row justify="space-between" canWrap>
      <Text variant="heading" role="heading">
        {title}
      </Text>
      {children}
    </Row>
  );
}

export function SummaryStats({ summary: { batchId, studentId, heldClassCount, attendedClassCount = 0 }, results }) {
  const { t } = useTranslation();
  const ranks = results.flatMap(({ rank }) => rank ?? []);

  return (
    <StatRow>
      <StatCard value={formatPercent(getAverageRatio(results))} label={t('performance.averageScore')} />
      {ranks.length > 0 ? (
        <StatCard value={formatNumber(Math.min(...ranks))} label={t('performance.bestRank')} />
      ) : null}
      {heldClassCount > 0 ? (
        <StatCard
          value={formatPercent(attendedClassCount / heldClassCount)}
          label={t('performance.attendance')}
          onPress={() => router.push({ pathname: '/attendance', params: { studentId, batchId } })}
        />
      ) : null}
    </StatRow>
  );
}

export function ScoresCard({ results }) {
  const { t } = useTranslation();
  return (
    <Card gap="sm">
      <CardTitle title={t('performance.scores')}>
        <ScoreChartLegend studentLabel={t('performance.you')} />
      </CardTitle>
      <ScoreChart results={results} />
    </Card>
  );
}

function RankBadge({ result: { testId, title, rank }, isLatest }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Surface = isLatest ? Gradient : View;

  return (
    <Touchable label={t('performance.rankIn', { rank, title })} onPress={() => router.push(`/results/${testId}`)}>
      <Surface style={[styles.rankBadge, { backgroundColor: colors.surfaceMuted }]}>
        <Text variant="heading" color={isLatest ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.2}>
          {rank}
        </Text>
      </Surface>
    </Touchable>
  );
}

export function RankHistoryCard({ results }) {
  const { t } = useTranslation();
  const rankedResults = results.filter(({ rank }) => rank !== null).slice(-RANK_HISTORY_LENGTH);

  if (rankedResults.length === 0) {
    return null;
  }
  const gain = rankedResults[0].rank - rankedResults.at(-1).rank;
  return (
    <Card>
      <CardTitle title={t('performance.rankHistory')}>
        {gain > 0 ? <Pill tone="success" icon="arrow-up" label={t('performance.placesUp', { count: gain })} /> : null}
        {gain < 0 ? <Pill icon="arrow-down" label={t('performance.placesDown', { count: -gain })} /> : null}
      </CardTitle>
      <Row gap="xs" justify={rankedResults.length === RANK_HISTORY_LENGTH ? 'space-between' : 'flex-start'} canWrap>
        {rankedResults.map((result) => (
          <RankBadge key={result.testId} result={result} isLatest={result === rankedResults.at(-1)} />
        ))}
      </Row>
    </Card>
  );
}

export function RevisionRows({ results }) {
  const { t } = useTranslation();
  const notebook = useNotebook().data;
  const weakTopics = listWeakTopics(results).slice(0, WEAK_TOPIC_COUNT);
  const dueCount = notebook?.dueCards.length;
  useQuestionPrefetch(notebook?.cards);

  return (
    <RowGroup>
      <ListRow
        icon="notebook-outline"
        tone="highlight"
        title={t('performance.notebook.title')}
        subtitle={
          dueCount ? t('performance.notebook.dueCount', { count: dueCount }) : t('performance.notebook.purpose')
        }
        onPress={() => router.push('/notebook')}
      />
      {weakTopics.map(({ name, ...counts }, topicIndex) => (
        <ListRow
          key={name}
          icon="target"
          tone={topicIndex === 0 ? 'danger' : 'warning'}
          title={name}
          subtitle={t(topicIndex === 0 ? 'performance.weakestTopic' : 'performance.weakTopic', counts)}
          trailing={
            <Text variant="bodyStrong" color="accent">
              {t('performance.practise')}
            </Text>
          }
          onPress={() => router.push({ pathname: '/notebook-practice', params: { topic: name, scope: 'topic' } })}
        />
      ))}
    </RowGroup>
  );
}

export function RecentResults({ batchId, results }) {
  const { t } = useTranslation();

  function renderResult({ testId, title, endAt, score, maxScore, rank, participantCount }) {
    const rankText = rank
      ? t('performance.rankOf', { rank, participantCount })
      : t('performance.leaderboard.notRanked');
    return (
      <ListRow
        key={testId}
        title={title}
        subtitle={`${formatShortDate(endAt)} · ${rankText}`}
        trailing={<Pill label={formatScore({ score, maxScore })} />}
        onPress={() => router.push(`/results/${testId}`)}
      />
    );
  }

  return (
    <Section
      title={t('performance.recentTests')}
      action={{ label: t('common.seeAll'), onPress: () => router.push(`/batches/${batchId}?tab=tests`) }}
    >
      <RowGroup>{results.slice(-RECENT_RESULT_COUNT).reverse().map(renderResult)}</RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  rankBadge: {
    minWidth: 45,
    height: 45,
    paddingHorizontal: 4,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
