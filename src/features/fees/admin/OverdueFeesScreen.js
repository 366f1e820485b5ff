import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../../functions/domain/money.js';
import { EmptyState, QueryList, Screen, StatCard, StatRow, Text, TrailingValues } from '../../../components/index.js';
import { useInstitute } from '../../../services/institute.js';
import { countDaysUntil } from '../../../utils/formatDate.js';
import { formatNumber } from '../../../utils/formatNumber.js';
import { formatInvoiceTitle, formatRecordAmount } from '../invoiceText.js';
import { useOverdueInvoices, useOverdueTotals } from './queries.js';
import { StudentRow } from './StudentRow.js';

function OverdueRow({ invoice }) {
  const { t } = useTranslation();
  return (
    <StudentRow
      record={invoice}
      subtitle={`${invoice.batchName} · ${formatInvoiceTitle(invoice)}`}
      trailing={
        <TrailingValues>
          <Text variant="bodyStrong">{formatRecordAmount(invoice)}</Text>
          <Text variant="caption" color="danger">
            {t('fees.overdue.daysLate', { count: -countDaysUntil(invoice.dueDate) })}
          </Text>
        </TrailingValues>
      }
    />
  );
}

export function OverdueFeesScreen() {
  const { t } = useTranslation();
  const currency = useInstitute((institute) => institute.currency);
  const invoicesQuery = useOverdueInvoices();
  const totals = useOverdueTotals().data;

  const header = totals?.amount > 0 && (
    <StatRow>
      <StatCard value={formatAmount(totals.amount, currency)} label={t('fees.states.overdue')} color="danger" />
      <StatCard value={formatNumber(totals.studentCount)} label={t('courses.students')} />
    </StatRow>
  );

  return (
    <Screen title={t('fees.overdue.title')} subtitle={t('fees.overdue.subtitle')}>
      <QueryList
        query={invoicesQuery}
        header={header}
        renderItem={(invoice) => <OverdueRow invoice={invoice} />}
        emptyState={
          <EmptyState icon="check-all" title={t('fees.overdue.emptyTitle')} message={t('fees.overdue.emptyMessage')} />
        }
      />
    </Screen>
  );
}
