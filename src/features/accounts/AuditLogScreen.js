import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatAmount } from '../../../functions/domain/money.js';
import { Column, EmptyState, FilterPills, IconTile, QueryList, Row, Screen, Text } from '../../components/index.js';
import { spacing } from '../../constants/theme.js';
import { formatDay, formatTime } from '../../utils/formatDate.js';
import { formatAuthorName } from '../../utils/names.js';
import { useAuditLog } from './queries.js';

const CATEGORY_APPEARANCE = {
  role: { icon: 'account-key-outline', tone: 'highlight' },
  money: { icon: 'cash-multiple', tone: 'success' },
  access: { icon: 'lock-outline', tone: 'info' },
};

function AuditEntryRow({ entry: { category, action, actorName, targetName, details, createdAt } }) {
  const { t } = useTranslation();
  const values = {
    ...details,
    targetName: formatAuthorName(targetName),
    amount: details.currency && formatAmount(details.amount, details.currency),
    role: details.role && t(`roles.${details.role}`),
    previousRole: details.previousRole && t(`roles.${details.previousRole}`),
  };

  return (
    <Row gap="md" accessible style={styles.row}>
      <IconTile {...CATEGORY_APPEARANCE[category]} />
      <Column isFlexible>
        <Text variant="bodyStrong">{t(`audit.actions.${action}`, values)}</Text>
        <Text variant="caption" color="textSecondary">
          {`${formatAuthorName(actorName) ?? t('audit.automatic')} · ${formatTime(createdAt)}`}
        </Text>
      </Column>
    </Row>
  );
}

export function AuditLogScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState(null);
  const entriesQuery = useAuditLog(category);
  const categoryOptions = [
    { value: null, label: t('common.all') },
    ...Object.keys(CATEGORY_APPEARANCE).map((value) => ({ value, label: t(`audit.categories.${value}`) })),
  ];

  return (
    <Screen title={t('audit.title')} subtitle={t('audit.subtitle')}>
      <QueryList
        query={entriesQuery}
        renderItem={(entry) => <AuditEntryRow entry={entry} />}
        getSectionTitle={({ createdAt }) => formatDay(createdAt)}
        header={<FilterPills options={categoryOptions} value={category} onChange={setCategory} />}
        emptyState={<EmptyState icon="history" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
});
