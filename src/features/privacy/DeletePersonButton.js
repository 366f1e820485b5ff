import { useTranslation } from 'react-i18next';
import { NetworkButton } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { usePrivacyActions } from './queries.js';

/** Lets an admin start the deletion of another person's account. Renders nothing once that has started. */
export function DeletePersonButton({ person }) {
  const { t } = useTranslation();
  const isOwnAccount = useUser().id === person.id;
  const deleteAction = useAction(usePrivacyActions().requestUserDeletion, {
    successMessage: t('deletion.byAdmin.success'),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle', { name: person.name }),
      message: t('deletion.byAdmin.message'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAction.run(person.id);
    }
  }

  if (isOwnAccount || person.deletionRequestedAt) {
    return null;
  }
  return (
    <NetworkButton
      label={t('deletion.byAdmin.label')}
      icon="account-remove-outline"
      variant="danger"
      isLoading={deleteAction.isPending}
      onPress={confirmDeletion}
    />
  );
}
