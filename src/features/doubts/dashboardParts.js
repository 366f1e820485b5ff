import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActionTile } from '../../components/index.js';
import { useNow } from '../../hooks/useNow.js';
import { formatWaitingTime } from './DoubtPills.js';
import { useInboxSummary } from './queries.js';

export function DoubtInboxTile({ batches }) {
  const { t } = useTranslation();
  const now = useNow();
  const summary = useInboxSummary(batches).data;
  const subtitle = summary?.oldestItem
    ? t('doubts.longestWait', { duration: formatWaitingTime(summary.oldestItem, now) })
    : t(summary ? 'doubts.allAnswered' : 'doubts.oldestFirst');

  return (
    <ActionTile
      icon="chat-question-outline"
      gradient="yellow"
      title={t('doubts.inbox')}
      subtitle={subtitle}
      count={summary?.itemCount}
      onPress={() => router.navigate('/doubt-inbox')}
    />
  );
}
