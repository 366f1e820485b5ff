import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { requestConfirmation } from '../../services/confirmation.js';

/** The Edit, Archive and Delete menu of a course or a batch. */
export function CatalogMenu({ name, isActive, extraItems = [], onClose, onEdit, onSetActive, onDelete }) {
  const { t } = useTranslation();
  const archiveAction = useAction(() => onSetActive(!isActive), {
    successMessage: t(isActive ? 'courses.wasArchived' : 'courses.wasRestored', { name }),
  });
  const deleteAction = useAction(onDelete, { successMessage: t('courses.wasDeleted', { name }) });

  async function confirmDelete() {
    const confirmation = {
      title: t('courses.deleteTitle', { name }),
      message: t('courses.deleteMessage'),
      confirmLabel: t('courses.deleteConfirm'),
      isDestructive: true,
    };
    if (await requestConfirmation(confirmation)) {
      await deleteAction.run();
    }
  }

  const archiveItem = isActive
    ? { icon: 'archive-outline', title: t('courses.archive'), subtitle: t('courses.archiveHint') }
    : { icon: 'archive-arrow-up-outline', title: t('courses.restore'), subtitle: t('courses.restoreHint') };
  const items = [
    { icon: 'pencil-outline', title: t('common.edit'), requiresNetwork: true, onPress: onEdit },
    ...extraItems,
    { ...archiveItem, requiresNetwork: true, onPress: archiveAction.run },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      requiresNetwork: true,
      onPress: confirmDelete,
    },
  ];

  return <MenuSheet title={name} items={items} onClose={onClose} />;
}
