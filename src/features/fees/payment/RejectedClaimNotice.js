import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/index.js';
import { formatReference } from '../invoiceText.js';

export function RejectedClaimNotice({ claim }) {
  const { t } = useTranslation();
  if (!claim?.isRejected) {
    return null;
  }
  const defaultMessage = t('fees.upi.rejectedMessage', { reference: formatReference(claim.reference) });
  return <Notice tone="warning" title={t('fees.upi.rejectedTitle')} message={claim.note || defaultMessage} />;
}
