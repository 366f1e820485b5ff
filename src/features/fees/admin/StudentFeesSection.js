import { router } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isOpenInvoice, listDueInvoices, sortInvoices } from '../../../../functions/domain/fees.js';
import {
  Card,
  CardsSkeleton,
  Column,
  Divider,
  ListRow,
  NetworkButton,
  OptionSheet,
  Pill,
  QueryView,
  Row,
  RowGroup,
  Section,
  Text,
} from '../../../components/index.js';
import { combineQueries } from '../../../hooks/queries.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { ENROLMENT_TONES } from '../../courses/enrolmentTones.js';
import { useEnrolments } from '../../courses/queries.js';
import { FeeProgress } from '../FeeProgress.js';
import { InvoiceRow } from '../InvoiceRow.js';
import { useInvoices, usePayerActions } from '../queries.js';
import { EnrolmentMenu } from './EnrolmentMenu.js';
import { RecordPaymentSheet } from './RecordPaymentSheet.js';
import { useJoinableBatchOptions } from './useJoinableBatchOptions.js';

/** `enrolment` is undefined for invoices that remain after their enrolment was removed. */
function BatchFeesCard({ enrolment, invoices }) {
  const { t } = useTranslation();
  const [invoiceToPay, setInvoiceToPay] = useState(null);
  const [nextDueInvoice] = listDueInvoices(invoices);
  const status = enrolment?.status ?? 'ended';

  function renderInvoice(invoice) {
    const openReceipt = () => router.push(`/receipts/${invoice.id}`);
    return (
      <Fragment key={invoice.id}>
        <Divider />
        <InvoiceRow invoice={invoice} onPress={isOpenInvoice(invoice) ? () => setInvoiceToPay(invoice) : openReceipt} />
      </Fragment>
    );
  }

  return (
    <Card>
      <Row>
        <Row isFlexible canWrap>
          <Text variant="heading">{enrolment?.batch.name ?? invoices[0].batchName}</Text>
          <Pill label={t(`fees.enrolmentStatuses.${status}`)} tone={ENROLMENT_TONES[status]} />
        </Row>
        {enrolment ? <EnrolmentMenu enrolment={enrolment} invoices={invoices} /> : null}
      </Row>
      {invoices.length > 0 ? (
        <>
          <FeeProgress invoices={invoices} />
          <Column>
            {sortInvoices(invoices).reverse().map(renderInvoice)}
            {nextDueInvoice ? (
              <NetworkButton
                label={t('fees.record.title')}
                icon="cash-plus"
                isCompact
                onPress={() => setInvoiceToPay(nextDueInvoice)}
              />
            ) : null}
          </Column>
        </>
      ) : null}
      {invoiceToPay ? <RecordPaymentSheet invoice={invoiceToPay} onClose={() => setInvoiceToPay(null)} /> : null}
    </Card>
  );
}

function BatchPickerSheet({ studentId, ...sheetProps }) {
  const { t } = useTranslation();
  const batchPickerProps = useJoinableBatchOptions(studentId);
  return <OptionSheet title={t('fees.student.enrolTitle')} {...batchPickerProps} {...sheetProps} />;
}

/** The enrolments and invoices on the admin's page of `student`, with every action on them. */
export function StudentFeesSection({ student }) {
  const { t } = useTranslation();
  const query = combineQueries({ enrolments: useEnrolments(student.id), invoices: useInvoices(student.id) });
  const enrolAction = useAction(usePayerActions().enrolStudent, { successMessage: t('fees.student.enrolled') });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isOffline = useIsOffline();
  const sectionAction = { label: t('fees.student.enrol'), isDisabled: isOffline, onPress: () => setIsPickerOpen(true) };

  function renderBatches({ enrolments, invoices }) {
    const batchIds = [...new Set([...enrolments, ...invoices].map(({ batchId }) => batchId))];
    if (batchIds.length === 0) {
      return (
        <RowGroup>
          <ListRow
            icon="school-outline"
            title={t('fees.student.emptyTitle')}
            subtitle={t('fees.student.emptyMessage')}
          />
        </RowGroup>
      );
    }
    return batchIds.map((batchId) => (
      <BatchFeesCard
        key={batchId}
        enrolment={enrolments.find((enrolment) => enrolment.batchId === batchId)}
        invoices={invoices.filter((invoice) => invoice.batchId === batchId)}
      />
    ));
  }

  return (
    <Section title={t('fees.student.title')} action={student.deletionRequestedAt ? null : sectionAction}>
      <QueryView query={query} skeleton={<CardsSkeleton count={1} />} isInline>
        {renderBatches}
      </QueryView>
      {isPickerOpen ? (
        <BatchPickerSheet
          studentId={student.id}
          onChange={(batchId) => enrolAction.run(batchId, student.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : null}
    </Section>
  );
}
