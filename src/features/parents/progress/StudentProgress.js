import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScoreChart, ScoreChartLegend } from '../../../components/charts/ScoreChart.js';
import {
  Card,
  Divider,
  ListRow,
  Notice,
  Pill,
  QueryView,
  RowGroup,
  Section,
  StatCard,
  StatRow,
  StatsSkeleton,
  Text,
} from '../../../components/index.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { formatShortDate } from '../../../utils/formatDate.js';
import { formatNumber, formatPercent, formatScore } from '../../../utils/formatNumber.js';
import { getFirstName } from '../../../utils/names.js';
import { useStudentProgress } from './queries.js';
import { buildReportCard } from './reportCard.js';

const LISTED_ASSIGNMENT_COUNT = 5;

function RecentScores({ student, progress: { results, latestResult, batches } }) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const shareAction = useAction(() =>
    documents.sharePdf({
      fileName: `${t('parents.reportCard')} ${student.name}.pdf`,
      html: buildReportCard({ studentName: student.name, batches }),
    }),
  );

  return (
    <Card gap={null} style={latestResult && { paddingBottom: 2 }}>
      <Section title={t('parents.recentScores')} action={{ label: t('parents.reportCard'), onPress: shareAction.run }}>
        {latestResult ? <ScoreChart results={results} /> : <Text color="textSecondary">{t('parents.noScores')}</Text>}
        {latestResult ? <ScoreChartLegend studentLabel={getFirstName(student.name)} /> : null}
        {latestResult ? <Divider /> : null}
      </Section>
      {latestResult ? (
        <ListRow
          title={latestResult.title}
          subtitle={t('parents.batchAverage', { score: formatNumber(Math.round(latestResult.averageScore)) })}
          trailing={<Text variant="heading">{formatScore(latestResult)}</Text>}
          onPress={() => router.push(`/results/${latestResult.id}?studentId=${student.id}`)}
        />
      ) : null}
    </Card>
  );
}

function MissingAssignments({ assignments }) {
  const { t } = useTranslation();
  return (
    <Section title={t('parents.missingAssignments', { count: assignments.length })}>
      <RowGroup>
        {assignments.slice(0, LISTED_ASSIGNMENT_COUNT).map(({ id, title, dueAt }) => (
          <ListRow
            key={id}
            icon="file-alert-outline"
            tone="danger"
            title={title}
            subtitle={t('parents.wasDue', { date: formatShortDate(dueAt) })}
            trailing={<Pill label={t('parents.missing')} tone="danger" />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** A student's attendance, rank, scores and missing work, for a parent or an admin. `thirdStat` is a `StatCard`. */
export function StudentProgress({ student, thirdStat }) {
  const { t } = useTranslation();

  function renderProgress(progress) {
    const { attendanceRatio, latestRank, missingAssignments, batches } = progress;
    return (
      <>
        <StatRow>
          <StatCard
            value={attendanceRatio === null ? '–' : formatPercent(attendanceRatio)}
            label={t('parents.attendance')}
            onPress={() => router.push(`/attendance?studentId=${student.id}`)}
          />
          <StatCard value={latestRank ? formatNumber(latestRank) : '–'} label={t('parents.latestRank')} />
          {thirdStat}
        </StatRow>
        {batches.length > 0 ? (
          <RecentScores student={student} progress={progress} />
        ) : (
          <Notice message={t('parents.notEnrolled', { name: student.name })} />
        )}
        {missingAssignments.length > 0 ? <MissingAssignments assignments={missingAssignments} /> : null}
      </>
    );
  }

  return (
    <QueryView query={useStudentProgress(student.id)} skeleton={<StatsSkeleton />} isInline>
      {renderProgress}
    </QueryView>
  );
}
