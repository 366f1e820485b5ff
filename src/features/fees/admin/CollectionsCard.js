import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatAmount } from '../../../../functions/domain/money.js';
import {
  Button,
  Column,
  Divider,
  HeroCard,
  Row,
  Skeleton,
  SkeletonBlock,
  Text,
  TextLink,
} from '../../../components/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { combineQueries } from '../../../hooks/queries.js';
import { getErrorMessage } from '../../../services/errors.js';
import { useInstitute } from '../../../services/institute.js';
import { formatPattern } from '../../../utils/formatDate.js';
import { useMonthlyCollections, useOverdueTotals } from './queries.js';

const MAX_BAR_HEIGHT = 52;
const MIN_BAR_HEIGHT = 4;

function MonthBars({ months, currency }) {
  const { colors } = useTheme();
  const maxAmount = Math.max(1, ...months.map(({ amount }) => amount));
  const description = months
    .map(({ firstDate, amount }) => `${formatPattern(firstDate, 'MMMM')} ${formatAmount(amount, currency)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.bars}>
      {months.map((month) => {
        const height = Math.max(MIN_BAR_HEIGHT, (month.amount / maxAmount) * MAX_BAR_HEIGHT);
        const backgroundColor = month === months.at(-1) ? colors.primary : colors.heroDivider;
        return <View key={month.firstDate} style={[styles.bar, { height, backgroundColor }]} />;
      })}
    </View>
  );
}

function CollectionTotals({ months, overdue }) {
  const { t } = useTranslation();
  const currency = useInstitute((institute) => institute.currency);
  const currentMonth = months.at(-1);
  const overdueText = t('fees.overdue.summary', {
    amount: formatAmount(overdue.amount, currency),
    count: overdue.studentCount,
  });

  return (
    <>
      <Row justify="space-between">
        <Column isFlexible accessible>
          <Text variant="caption" color="onHeroSecondary">
            {t('fees.collectedIn', { month: formatPattern(currentMonth.firstDate, 'MMMM') })}
          </Text>
          <Text variant="display" color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {formatAmount(currentMonth.amount, currency)}
          </Text>
        </Column>
        <MonthBars months={months} currency={currency} />
      </Row>
      <Divider color="heroDivider" />
      <Row justify="space-between">
        <Text color="onHeroSecondary">{overdue.amount > 0 ? overdueText : t('fees.overdue.emptyTitle')}</Text>
        <TextLink
          label={t('fees.view')}
          accessibilityLabel={t('fees.overdue.view')}
          color="primary"
          onPress={() => router.push('/overdue-fees')}
          style={styles.link}
        />
      </Row>
    </>
  );
}

/** The hero card of the admin's home. It uses eight aggregate queries and downloads no invoice. */
export function CollectionsCard() {
  const { t } = useTranslation();
  const query = combineQueries({ months: useMonthlyCollections(), overdue: useOverdueTotals() });

  return (
    <HeroCard>
      {query.data ? <CollectionTotals {...query.data} /> : null}
      {query.isLoading ? (
        <Skeleton>
          <SkeletonBlock width="35%" color="heroDivider" />
          <SkeletonBlock width="55%" height={40} color="heroDivider" />
          <SkeletonBlock height={22} color="heroDivider" />
        </Skeleton>
      ) : null}
      {query.error ? (
        <>
          <Column gap="xs">
            <Text variant="title" color="onHero">
              {t('navigation.fees')}
            </Text>
            <Text color="onHeroSecondary">{getErrorMessage(query.error)}</Text>
          </Column>
          <Button label={t('common.tryAgain')} icon="refresh" isCompact onPress={query.retry} />
        </>
      ) : null}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 6, height: MAX_BAR_HEIGHT },
  bar: { width: 14, borderRadius: 5 },
  // The touch target keeps its height without making the row taller.
  link: { marginVertical: -11 },
});
