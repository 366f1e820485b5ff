import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAmount } from '../../../functions/domain/money.js';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import { Button, Column, Pill, Row, Text } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { useInstitute } from '../../services/institute.js';
import { isUndecided } from './rowGroups.js';

const OUTCOME_TONES = { new: 'success', existing: 'info', enrolled: 'neutral' };

function RowFrame({ row, trailing, children }) {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.row}>
      <Column isFlexible>
        <Text variant="bodyStrong">
          {row.name || t('roster.noName')}
          <Text variant="caption" color="textSecondary">{`  ${t('roster.rowNumber', { number: row.rowNumber })}`}</Text>
        </Text>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

export function ErrorRow({ row }) {
  const { t } = useTranslation();
  const { reason, field, value, firstRowNumber } = row;
  const cause = t([`roster.rowErrors.${reason}`, `errors.${reason}`], { value, firstRowNumber });

  return (
    <RowFrame row={row}>
      <Text variant="caption" color="danger">
        {field ? `${t(`roster.fields.${field}`)}: ${cause}` : cause}
      </Text>
    </RowFrame>
  );
}

export function StudentRow({ row, onDecide }) {
  const { t } = useTranslation();
  const currency = useInstitute((institute) => institute.currency);
  const payment = t(row.paidAmount > 0 ? 'roster.paid' : 'roster.unpaid', {
    amount: formatAmount(row.paidAmount, currency),
  });
  const decisionLabel = t(isUndecided(row) ? 'roster.decide' : 'roster.changeDecision');
  const trailing = row.nearMatches ? (
    <Button
      label={decisionLabel}
      accessibilityLabel={`${decisionLabel}: ${row.name}`}
      variant="secondary"
      isCompact
      onPress={onDecide}
    />
  ) : (
    <Pill label={t(`roster.outcomes.${row.outcome}`)} tone={OUTCOME_TONES[row.outcome]} />
  );

  return (
    <RowFrame row={row} trailing={trailing}>
      <Text variant="caption" color="textSecondary">
        {`${formatPhoneNumber(row.phone)} · ${row.outcome === 'enrolled' ? t('roster.feesUnchanged') : payment}`}
      </Text>
      {row.parentPhone || row.parentName ? (
        <Text variant="caption" color="textSecondary">
          {t(row.parentPhone ? 'roster.parent' : 'roster.parentWithoutPhone', {
            name: row.parentName ?? formatPhoneNumber(row.parentPhone),
          })}
        </Text>
      ) : null}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
