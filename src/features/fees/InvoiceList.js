import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { groupByKey } from '../../../functions/domain/arrays.js';
import { isOpenInvoice, listDueInvoices, sortInvoices } from '../../../functions/domain/fees.js';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Notice,
  QueryView,
  RowGroup,
  ScrollBody,
  Text,
  TextLink,
} from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useIsOffline } from '../../services/connectivity.js';
import { FeeProgress } from './FeeProgress.js';
import { InvoicesSkeleton } from './FeeSkeletons.js';
import { InvoiceRow } from './InvoiceRow.js';
import { formatRecordAmount } from './invoiceText.js';
import { openPaymentSheet } from './payment/PaymentHost.js';
import { useInvoices } from './queries.js';
import { useCancelEnrolment } from './useCancelEnrolment.js';

function openInvoice(invoice) {
  if (isOpenInvoice(invoice)) {
    openPaymentSheet(invoice.id);
  } else {
    router.push(`/receipts/${invoice.id}`);
  }
}

function BatchInvoices({ invoices }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cancelEnrolment = useCancelEnrolment();
  const [{ batchId, batchName, studentId, isEnrolmentPending }] = invoices;
  const [nextDueInvoice] = listDueInvoices(invoices);
  const hasClaim = invoices.some(({ status }) => status === 'processing');
  const canCancel = isEnrolmentPending && invoices.every(({ status }) => status === 'due');

  return (
    <Column gap="md">
      <Card gap="xs">
        <Text variant="bodyStrong" color="textSecondary" role="heading">
          {batchName}
        </Text>
        <FeeProgress invoices={invoices} />
      </Card>
      {isEnrolmentPending ? <Notice icon="lock-outline" message={t('fees.unlocksAfterPayment')} /> : null}
      <RowGroup>
        {sortInvoices(invoices)
          .reverse()
          .map((invoice) => (
            <InvoiceRow key={invoice.id} invoice={invoice} onPress={() => openInvoice(invoice)} />
          ))}
      </RowGroup>
      {nextDueInvoice && !hasClaim ? (
        <Button
          label={t('fees.pay.amountNow', { amount: formatRecordAmount(nextDueInvoice) })}
          onPress={() => openPaymentSheet(nextDueInvoice.id)}
          disabledReason={isOffline ? t('fees.pay.offline') : undefined}
        />
      ) : null}
      {canCancel ? (
        <TextLink
          label={t('fees.cancel.action')}
          color="danger"
          isDisabled={isOffline}
          onPress={() => cancelEnrolment({ batchId, batchName, studentId })}
        />
      ) : null}
    </Column>
  );
}

function NoInvoicesState() {
  const { t } = useTranslation();
  const isStudent = useUser().role === 'student';
  return (
    <EmptyState
      icon="wallet-outline"
      title={t('fees.emptyTitle')}
      message={t(isStudent ? 'fees.emptyMessage' : 'fees.emptyWardMessage')}
      action={isStudent ? { label: t('fees.browseCourses'), onPress: () => router.dismissTo('/courses') } : null}
    />
  );
}

/** A screen body with the invoices of `studentId` by batch, for the student or a linked parent. */
export function InvoiceList({ studentId }) {
  const invoicesQuery = useInvoices(studentId);

  return (
    <QueryView query={invoicesQuery} skeleton={<InvoicesSkeleton />}>
      {(invoices) => (
        <ScrollBody gap="xl" onRefresh={invoicesQuery.retry}>
          {invoices.length === 0 ? <NoInvoicesState /> : null}
          {[...groupByKey(invoices, ({ batchId }) => batchId)].map(([batchId, batchInvoices]) => (
            <BatchInvoices key={batchId} invoices={batchInvoices} />
          ))}
        </ScrollBody>
      )}
    </QueryView>
  );
}
