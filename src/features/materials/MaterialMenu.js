import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';
import { useSavedFiles } from '../media/index.js';
import { useMaterialActions } from './queries.js';

export function MaterialMenu({ material, onClose }) {
  const { t } = useTranslation();
  const isAuthor = useUser().id === material.authorId;
  const { deleteMaterial } = useMaterialActions();
  const { removeFile } = useSavedFiles();
  const deleteAction = useAction(
    async () => {
      await deleteMaterial(material.id);
      await removeFile(material.mediaUrl);
    },
    { successMessage: t('materials.wasDeleted') },
  );

  async function confirmDelete() {
    const confirmation = {
      title: t('materials.deleteTitle', { title: material.title }),
      message: t('materials.deleteMessage'),
      confirmLabel: t('materials.deleteConfirm'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await deleteAction.run();
    }
  }

  const items = [
    isAuthor && {
      icon: 'pencil-outline',
      title: t(material.kind === 'note' ? 'common.edit' : 'materials.editOrReplace'),
      subtitle: t('materials.version', { version: material.version }),
      requiresNetwork: true,
      onPress: () => router.push(`/material-form?materialId=${material.id}`),
    },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onPress: confirmDelete,
    },
  ];
  return <MenuSheet title={material.title} items={items} onClose={onClose} />;
}
