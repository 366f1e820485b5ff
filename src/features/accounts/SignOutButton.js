import { useTranslation } from 'react-i18next';
import { Button } from '../../components/index.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { signOutUser } from '../../services/session.js';

export function SignOutButton() {
  const { t } = useTranslation();
  const backend = useBackend();
  const { role } = useUser();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('accounts.signOutTitle'),
      message: t('accounts.signOutMessage', { context: role }),
      confirmLabel: t('accounts.signOutConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOutUser(backend);
    }
  }

  const signOutAction = useAction(confirmSignOut);
  return (
    <Button
      label={t('accounts.signOut')}
      icon="logout"
      variant="secondary"
      onPress={signOutAction.run}
      isLoading={signOutAction.isPending}
    />
  );
}
