import { useTranslation } from 'react-i18next';
import { getTestPhase } from '../../../../functions/domain/attempts.js';
import {
  ChartSkeleton,
  ListRow,
  Notice,
  QueryView,
  RowGroup,
  ScrollBody,
  Section,
  StatCard,
  StatRow,
} from '../../../components/index.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatDateTime } from '../../../utils/formatDate.js';
import { formatNumber, formatPercent } from '../../../utils/formatNumber.js';
import { useAttemptCount, useLateAttempts, useTestResult } from '../queries.js';
import { HistogramCard } from '../result/HistogramCard.js';
import { formatTestSize } from '../testFormats.js';
import { LateAttemptCard } from './LateAttemptCard.js';

const MISSING_VALUE = '–';

function LateAttempts({ test, canEdit }) {
  const { t } = useTranslation();
  const { data: attempts = [] } = useLateAttempts({ batchId: test.batchId, testId: test.id });

  return attempts.length > 0 ? (
    <Section title={t('exams.late.title', { count: attempts.length })}>
      {attempts.map((attempt) => (
        <LateAttemptCard key={attempt.id} test={test} attempt={attempt} canInclude={canEdit} />
      ))}
    </Section>
  ) : null;
}

export function OverviewPage({ test, batch, canEdit }) {
  const { t } = useTranslation();
  const phase = getTestPhase(test, useNow());
  const countQuery = useAttemptCount(test);
  const resultQuery = useTestResult(test);
  const testResult = resultQuery.data?.participantCount > 0 ? resultQuery.data : null;
  const attemptCountText =
    countQuery.data === undefined
      ? MISSING_VALUE
      : `${countQuery.data} / ${Math.max(countQuery.data, batch?.studentCount ?? 0)}`;

  return (
    <ScrollBody onRefresh={countQuery.retry}>
      <StatRow>
        <StatCard value={attemptCountText} label={t('exams.report.attempted')} />
        <StatCard
          value={testResult ? formatPercent(testResult.averageScore / test.maxScore) : MISSING_VALUE}
          label={t('exams.report.average')}
        />
        <StatCard
          value={testResult ? formatPercent(testResult.topScore / test.maxScore) : MISSING_VALUE}
          label={t('exams.report.topScore')}
        />
      </StatRow>
      <LateAttempts test={test} canEdit={canEdit} />
      {test.rankedAt ? (
        <QueryView query={resultQuery} skeleton={<ChartSkeleton />} isInline>
          {() =>
            testResult ? (
              <HistogramCard title={t('exams.report.distribution')} testResult={testResult} />
            ) : (
              <Notice message={t('exams.report.noRankedAttempts')} />
            )
          }
        </QueryView>
      ) : (
        <Notice icon="clock-outline" title={t(`exams.status.${phase}`)} message={t('exams.report.notRanked')} />
      )}
      <RowGroup>
        <ListRow
          icon="clipboard-text-outline"
          tone="highlight"
          title={formatTestSize(test)}
          subtitle={t('exams.report.totalMarks', { maxScore: formatNumber(test.maxScore) })}
        />
        <ListRow
          icon="calendar-clock-outline"
          tone="info"
          title={t('exams.report.window')}
          subtitle={`${formatDateTime(test.startAt)} – ${formatDateTime(test.endAt)}`}
        />
        <ListRow
          icon="lightbulb-on-outline"
          title={t('exams.report.solutions')}
          subtitle={formatDateTime(test.solutionsReleaseAt)}
        />
      </RowGroup>
    </ScrollBody>
  );
}
