import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  IconTile,
  NetworkButton,
  QueryView,
  Row,
  Screen,
  ScrollBody,
  Text,
} from '../../../components/index.js';
import { useServices } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useAction } from '../../../hooks/useAction.js';
import { useInstitute } from '../../../services/institute.js';
import { navigateBack } from '../../../utils/navigation.js';
import { RefundSheet } from '../admin/RefundSheet.js';
import { ReceiptSkeleton } from '../FeeSkeletons.js';
import { INVOICE_APPEARANCES } from '../InvoiceRow.js';
import { formatRecordAmount, getInvoiceState } from '../invoiceText.js';
import { useInvoice } from '../queries.js';
import { buildReceiptDocument, formatReceiptHeadline, listReceiptLines } from './receiptContent.js';

function ReceiptCard({ invoice }) {
  const { name, address } = useInstitute();
  return (
    <Card gap="lg">
      <Column gap="sm" align="center">
        <IconTile {...INVOICE_APPEARANCES[getInvoiceState(invoice)]} size={56} />
        <Column align="center" accessible>
          <Text variant="display">{formatRecordAmount(invoice)}</Text>
          <Text color="textSecondary">{formatReceiptHeadline(invoice)}</Text>
        </Column>
      </Column>
      <Divider />
      <Column gap="md">
        {listReceiptLines(invoice).map(({ label, value }) => (
          <Row key={label} gap="lg" align="flex-start" accessible>
            <Text color="textSecondary">{label}</Text>
            <Text variant="bodyStrong" align="right" selectable style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </Column>
      <Divider />
      <Text variant="caption" color="textSecondary" align="center">
        {[name, address].filter(Boolean).join('\n')}
      </Text>
    </Card>
  );
}

function ReceiptActions({ invoice, isJustPaid }) {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { role } = useUser();
  const shareAction = useAction(() => documents.sharePdf(buildReceiptDocument(invoice)));
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const canOpenBatch = role === 'student' && isJustPaid && invoice.hasActivatedEnrolment;
  const canRefund = role === 'admin' && invoice.status === 'paid' && invoice.amount > 0;

  return (
    <>
      {canOpenBatch ? (
        <Button
          label={t('fees.receipt.startLearning')}
          onPress={() => router.dismissTo(`/batches/${invoice.batchId}`)}
        />
      ) : null}
      <Button
        label={t('fees.receipt.share')}
        icon="share-variant-outline"
        variant={canOpenBatch ? 'secondary' : 'primary'}
        onPress={shareAction.run}
        isLoading={shareAction.isPending}
      />
      {canRefund ? (
        <NetworkButton label={t('fees.refund.title')} variant="secondary" onPress={() => setIsRefundOpen(true)} />
      ) : null}
      {isRefundOpen ? <RefundSheet invoice={invoice} onClose={() => setIsRefundOpen(false)} /> : null}
    </>
  );
}

export function ReceiptScreen() {
  const { t } = useTranslation();
  const { invoiceId, isJustPaid } = useLocalSearchParams();
  const invoiceQuery = useInvoice(invoiceId);
  const hasReceipt = Boolean(invoiceQuery.data?.paidAt);
  // The server's confirmation can arrive before the snapshot of the paid invoice.
  const isLoading = invoiceQuery.isLoading || Boolean(isJustPaid && invoiceQuery.data && !hasReceipt);

  return (
    <Screen
      title={t('fees.receipt.title')}
      subtitle={invoiceQuery.data?.receiptBatchName}
      footer={hasReceipt ? <ReceiptActions invoice={invoiceQuery.data} isJustPaid={Boolean(isJustPaid)} /> : null}
    >
      <QueryView query={{ ...invoiceQuery, isLoading }} skeleton={<ReceiptSkeleton />}>
        {(invoice) => (
          <ScrollBody>
            {hasReceipt ? (
              <ReceiptCard invoice={invoice} />
            ) : (
              <EmptyState
                icon="receipt-text-outline"
                title={t('fees.receipt.noneTitle')}
                message={t('fees.receipt.noneMessage')}
                action={{ label: t('common.goBack'), onPress: navigateBack }}
              />
            )}
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, minWidth: '40%' },
});
