import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionTile, CountBadge, ListRow } from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import { formatWaitingTime } from './DoubtPills.js';
import { useInboxSummary, useOverdueDoubtCount } from './queries.js';

export function DoubtInboxTile({ batches }) {
  const { t } = useTranslation();
  const now = useNow();
  const summary = useInboxSummary(batches).data;
  const subtitle = summary?.oldestDoubt
    ? t('doubts.longestWait', { duration: formatWaitingTime(summary.oldestDoubt, now) })
    : t(summary ? 'doubts.allAnswered' : 'doubts.oldestFirst');

  return (
    <ActionTile
      icon="chat-question-outline"
      gradient="yellow"
      title={t('doubts.inbox')}
      subtitle={subtitle}
      count={summary?.openCount}
      onPress={() => router.navigate('/doubt-inbox')}
    />
  );
}

export function OverdueDoubtsRow() {
  const { t } = useTranslation();
  const overdueCount = useOverdueDoubtCount().data;
  return (
    <ListRow
      icon="clock-alert-outline"
      tone="danger"
      title={t('doubts.overdue')}
      subtitle={t(overdueCount === 0 ? 'doubts.noOverdueTitle' : 'doubts.overdueHint')}
      trailing={overdueCount > 0 ? <CountBadge count={overdueCount} tone="danger" /> : undefined}
      onPress={() => router.push('/overdue-doubts')}
    />
  );
}
