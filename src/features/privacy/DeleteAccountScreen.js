import { useTranslation } from 'react-i18next';
import { FAMILY_ROLES } from '../../../functions/domain/accounts.js';
import { NetworkButton, Notice, Screen, ScrollBody } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { showToast } from '../../services/toast.js';
import { usePrivacyActions } from './queries.js';
import { TopicCard } from './TopicCard.js';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const { name, role } = useUser();
  const { requestDeletion } = usePrivacyActions();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle', { name }),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      cancelLabel: t('deletion.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await requestDeletion();
      showToast(t('deletion.requested'), 'info');
    }
  }

  const deleteAction = useAction(confirmDeletion, { hasInlineError: true });
  const footer = (
    <>
      {deleteAction.errorMessage ? <Notice tone="danger" message={deleteAction.errorMessage} /> : null}
      <NetworkButton
        label={t('deletion.submit')}
        variant="danger"
        onPress={deleteAction.run}
        isLoading={deleteAction.isPending}
      />
    </>
  );

  return (
    <Screen title={t('privacy.requestDeletion')} subtitle={name} hasOfflineBanner={false} footer={footer}>
      <ScrollBody>
        <TopicCard icon="eye-off-outline" tone="warning" title={t('deletion.nowTitle')} message={t('deletion.now')} />
        <TopicCard
          icon="delete-outline"
          tone="danger"
          title={t('deletion.removedTitle')}
          message={t(`deletion.removed.${role}`)}
        />
        <TopicCard
          icon="archive-outline"
          tone="info"
          title={t('deletion.keptTitle')}
          message={t(`deletion.kept.${role}`)}
        />
        {FAMILY_ROLES.includes(role) ? <Notice icon="account-multiple-outline" message={t('deletion.family')} /> : null}
      </ScrollBody>
    </Screen>
  );
}
