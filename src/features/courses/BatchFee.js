import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../functions/domain/money.js';
import { Column, Row, Text } from '../../components/index.js';

/** The batch's fee with an action (`children`) beside it. */
export function BatchFee({ batch, children }) {
  const { t } = useTranslation();
  const instalmentCount = (batch.instalmentDueDates?.length ?? 0) + 1;
  return (
    <Row justify="space-between" canWrap>
      <Column>
        <Text variant="title">{formatAmount(batch.feeAmount, batch.currency)}</Text>
        <Text variant="caption" color="textSecondary">
          {instalmentCount > 1 ? t('courses.inInstalments', { instalmentCount }) : t('courses.totalFee')}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
