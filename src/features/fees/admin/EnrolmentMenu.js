import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listDueInvoices, summarizeInvoices } from '../../../../functions/domain/fees.js';
import { IconButton, MenuSheet } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { useCancelEnrolment } from '../useCancelEnrolment.js';
import { ChargeSheet } from './ChargeSheet.js';
import { DiscountSheet } from './DiscountSheet.js';
import { useFeeAdminActions } from './queries.js';
import { TransferSheet } from './TransferSheet.js';
import { useEndEnrolment } from './useEndEnrolment.js';

/** The button and the sheets for an admin's actions on one enrolment, which includes its `batch`. */
export function EnrolmentMenu({ enrolment, invoices }) {
  const { t } = useTranslation();
  const { setEnrolmentStatus } = useFeeAdminActions();
  const statusAction = useAction(setEnrolmentStatus, { successMessage: t('fees.access.done') });
  const cancelEnrolment = useCancelEnrolment();
  const endEnrolment = useEndEnrolment();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  const { batchId, studentId, studentName, status, batch } = enrolment;
  const dueInvoices = listDueInvoices(invoices);
  const isUnpaid = status === 'pending_payment' && summarizeInvoices(invoices).paidAmount === 0;
  const nextStatus = status === 'active' ? 'suspended' : 'active';

  async function confirmStatusChange() {
    const isConfirmed = await requestConfirmation({
      title: t(`fees.access.${nextStatus}.title`, { batchName: batch.name }),
      message: t(`fees.access.${nextStatus}.message`, { name: studentName }),
      confirmLabel: t(`fees.access.${nextStatus}.confirm`),
      isDestructive: nextStatus === 'suspended',
    });
    if (isConfirmed) {
      await statusAction.run({ batchId, studentId, status: nextStatus });
    }
  }

  const items = [
    dueInvoices.length > 0 && {
      title: t('fees.discount.title'),
      icon: 'sale-outline',
      requiresNetwork: true,
      onPress: () => setOpenSheetName('discount'),
    },
    status !== 'pending_payment' && {
      title: t('fees.charge.title'),
      icon: 'receipt-text-plus-outline',
      requiresNetwork: true,
      onPress: () => setOpenSheetName('charge'),
    },
    !isUnpaid && {
      title: t('fees.transfer.title'),
      icon: 'swap-horizontal',
      requiresNetwork: true,
      onPress: () => setOpenSheetName('transfer'),
    },
    !isUnpaid && {
      title: t(`fees.access.actions.${status}`),
      icon: status === 'active' ? 'lock-outline' : 'lock-open-variant-outline',
      isDestructive: status === 'active',
      requiresNetwork: true,
      onPress: confirmStatusChange,
    },
    !isUnpaid && {
      title: t('fees.end.action'),
      icon: 'account-minus-outline',
      isDestructive: true,
      requiresNetwork: true,
      onPress: () => endEnrolment(enrolment),
    },
    isUnpaid && {
      title: t('fees.cancel.action'),
      icon: 'close',
      isDestructive: true,
      requiresNetwork: true,
      onPress: () => cancelEnrolment({ batchId, batchName: batch.name, studentId }),
    },
  ];

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        label={t('courses.manageNamed', { name: batch.name })}
        isLoading={statusAction.isPending}
        onPress={() => setOpenSheetName('menu')}
      />
      <MenuSheet isOpen={openSheetName === 'menu'} onClose={closeSheet} title={batch.name} items={items} />
      {openSheetName === 'discount' ? (
        <DiscountSheet enrolment={enrolment} dueInvoices={dueInvoices} onClose={closeSheet} />
      ) : null}
      {openSheetName === 'charge' ? <ChargeSheet enrolment={enrolment} onClose={closeSheet} /> : null}
      {openSheetName === 'transfer' ? <TransferSheet enrolment={enrolment} onClose={closeSheet} /> : null}
    </>
  );
}
