import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import {
  Button,
  ChartSkeleton,
  HeaderButton,
  HeroScreen,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  Section,
  StatCard,
  StatRow,
} from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateTime, formatLongDate } from '../../../utils/formatDate.js';
import { formatNumber } from '../../../utils/formatNumber.js';
import { getInitials } from '../../../utils/names.js';
import { useTest, useTestResult } from '../queries.js';
import { formatInlineDateTime } from '../testFormats.js';
import { HistogramCard } from './HistogramCard.js';
import { AverageComparison, RevisionLinks, SectionBreakdown } from './ResultDetails.js';
import { ScoreSummary } from './ScoreSummary.js';

function ShareButton({ attempt: { testTitle, score, maxScore, rank, participantCount } }) {
  const { t } = useTranslation();
  const values = { testTitle, score: formatNumber(score), maxScore, rank, participantCount };
  const shareAction = useAction(() =>
    Share.share({ message: t(rank ? 'exams.result.shareRank' : 'exams.result.shareScore', values) }),
  );
  return <HeaderButton icon="share-variant-outline" label={t('common.share')} onPress={shareAction.run} />;
}

function OutcomeCounts({ attempt }) {
  const { t } = useTranslation();
  const correctLabel =
    attempt.partialCount > 0
      ? t('exams.result.correctWithPartial', { partialCount: attempt.partialCount })
      : t('exams.outcomes.correct');
  return (
    <StatRow>
      <StatCard value={attempt.correctCount} label={correctLabel} color="success" />
      <StatCard value={attempt.wrongCount} label={t('exams.outcomes.wrong')} color="danger" />
      <StatCard value={attempt.skippedCount} label={t('exams.outcomes.skipped')} />
    </StatRow>
  );
}

function PeerChart({ test, attempt, isOwn }) {
  const { t } = useTranslation();
  const marker = { score: attempt.score, label: isOwn ? t('exams.result.you') : getInitials(attempt.studentName) };
  const title = t(isOwn ? 'exams.result.peerTitle' : 'exams.report.distribution');
  return (
    <QueryView query={useTestResult(test)} skeleton={<ChartSkeleton />} isInline>
      {(testResult) =>
        testResult.participantCount > 0 ? <HistogramCard title={title} testResult={testResult} marker={marker} /> : null
      }
    </QueryView>
  );
}

function UpcomingSteps({ test }) {
  const { t } = useTranslation();
  return (
    <Section title={t('exams.result.nextTitle')}>
      <RowGroup>
        {test.rankedAt ? null : (
          <ListRow icon="podium" title={t('exams.result.nextRanks')} subtitle={formatDateTime(test.endAt)} />
        )}
        <ListRow
          icon="lightbulb-on-outline"
          tone="highlight"
          title={t('exams.result.nextSolutions')}
          subtitle={formatDateTime(test.solutionsReleaseAt)}
        />
      </RowGroup>
    </Section>
  );
}

function ReviewButton({ test, attempt, areSolutionsReleased }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('exams.review.title')}
      disabledReason={
        !areSolutionsReleased &&
        t('exams.review.lockedMessage', { time: formatInlineDateTime(test.solutionsReleaseAt) })
      }
      onPress={() => router.push({ pathname: `/answer-review/${test.id}`, params: { studentId: attempt.studentId } })}
    />
  );
}

/** The result of a submitted attempt. A parent can read only the attempt, so every other part is optional. */
export function ResultView({ attempt }) {
  const { t } = useTranslation();
  const user = useUser();
  const now = useNow();
  const { data: test } = useTest(user.role === 'parent' ? null : attempt.testId);
  const isOwn = user.id === attempt.studentId;
  const areSolutionsReleased = Boolean(test) && now >= test.solutionsReleaseAt;
  const scheduledRankKey = test && now >= test.endAt ? 'exams.result.rankSoon' : 'exams.result.rankAfterClose';

  return (
    <HeroScreen
      title={isOwn ? t('exams.result.ownTitle') : attempt.studentName}
      subtitle={`${attempt.testTitle} · ${formatLongDate(new Date(attempt.submittedAt))}`}
      actions={isOwn ? <ShareButton attempt={attempt} /> : null}
      headerContent={
        <ScoreSummary
          attempt={attempt}
          pendingRankText={t(attempt.isAwaitingTeacher ? 'exams.result.rankAfterTeacher' : scheduledRankKey)}
        />
      }
      footer={
        test ? (
          <ReviewButton test={test} attempt={attempt} areSolutionsReleased={areSolutionsReleased || !isOwn} />
        ) : null
      }
    >
      {attempt.isAwaitingTeacher ? (
        <Notice tone="warning" title={t('exams.result.lateTitle')} message={t('exams.result.lateMessage')} />
      ) : null}
      {attempt.isFromDraft ? (
        <Notice title={t('exams.status.fromDraft')} message={t('exams.result.fromDraftMessage')} />
      ) : null}
      <OutcomeCounts attempt={attempt} />
      {test?.rankedAt ? <PeerChart test={test} attempt={attempt} isOwn={isOwn} /> : null}
      {user.role === 'parent' ? <AverageComparison attempt={attempt} /> : null}
      {attempt.sections?.length > 1 ? <SectionBreakdown sections={attempt.sections} /> : null}
      {test && !areSolutionsReleased ? <UpcomingSteps test={test} /> : null}
      {isOwn && areSolutionsReleased ? <RevisionLinks attempt={attempt} /> : null}
    </HeroScreen>
  );
}
