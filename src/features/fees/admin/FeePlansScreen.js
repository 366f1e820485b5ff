import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { buildInstalments } from '../../../../functions/domain/fees.js';
import { formatAmount } from '../../../../functions/domain/money.js';
import { Card, Column, EmptyState, Icon, QueryList, Row, Screen, Text } from '../../../components/index.js';
import { radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatShortDate } from '../../../utils/formatDate.js';
import { useMyBatches } from '../../courses/queries.js';

function FeePlanCard({ batch }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { id, name, feeAmount, currency, startDate, instalmentDueDates = [] } = batch;
  const dueTexts = [t('fees.plan.onJoining'), ...instalmentDueDates.map((dueDate) => formatShortDate(dueDate))];

  return (
    <Card onPress={() => router.push(`/fee-plans/${id}`)}>
      <Row>
        <Column isFlexible>
          <Text variant="heading">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {`${formatAmount(feeAmount, currency)} · ${t('fees.plan.instalmentCount', { count: dueTexts.length })}`}
          </Text>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
      <Row align="stretch" canWrap>
        {buildInstalments(batch, startDate).map(({ amount }, index) => (
          <Column
            key={index}
            style={[styles.instalment, { backgroundColor: index === 0 ? colors.accentTint : colors.surfaceMuted }]}
          >
            <Text variant="bodyStrong">{formatAmount(amount, currency)}</Text>
            <Text variant="caption" color="textSecondary">
              {dueTexts[index]}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

export function FeePlansScreen() {
  const { t } = useTranslation();
  const batchesQuery = useMyBatches();
  const emptyState = (
    <EmptyState
      icon="calendar-multiple"
      title={t('courses.noBatchesTitle')}
      message={t('fees.plan.emptyMessage')}
      action={{ label: t('courses.catalog'), onPress: () => router.push('/catalog') }}
    />
  );

  return (
    <Screen title={t('fees.plan.listTitle')} subtitle={t('courses.feePlanHint')}>
      <QueryList
        query={batchesQuery}
        variant="cards"
        renderItem={(batch) => <FeePlanCard batch={batch} />}
        emptyState={emptyState}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  instalment: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
});
