import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { formatWeekdayDate } from '../../../utils/formatDate.js';
import { useScheduleActions } from '../queries.js';

/** The teacher's actions for a scheduled `session`. The sheet is closed while `session` is null. */
export function ClassMenu({ session, onClose }) {
  const { t } = useTranslation();
  const { cancelClasses } = useScheduleActions();
  const cancelAction = useAction(cancelClasses, { successMessage: t('liveClasses.cancel.done') });

  async function confirmCancellation(scope) {
    const isConfirmed = await requestConfirmation({
      title: t(`liveClasses.cancel.title.${scope}`),
      message: t(`liveClasses.cancel.message.${scope}`, { date: formatWeekdayDate(session.startAt) }),
      confirmLabel: t('liveClasses.cancel.confirm'),
      cancelLabel: t('common.goBack'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await cancelAction.run(session.id, scope);
    }
  }

  const items = [
    {
      title: t('common.edit'),
      icon: 'pencil-outline',
      requiresNetwork: true,
      onPress: () => router.push(`/class-form?sessionId=${session.id}`),
    },
    ...(session?.seriesId ? ['one', 'following'] : ['one']).map((scope) => ({
      title: t(`liveClasses.cancel.action.${scope}`),
      icon: scope === 'one' ? 'calendar-remove-outline' : 'repeat-off',
      isDestructive: true,
      requiresNetwork: true,
      onPress: () => confirmCancellation(scope),
    })),
  ];
  return <MenuSheet isOpen={Boolean(session)} onClose={onClose} title={session?.title} items={items} />;
}
