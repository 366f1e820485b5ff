import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, MenuSheet } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { navigateBack } from '../../../utils/navigation.js';
import { useAssignmentActions } from '../queries.js';

export function AssignmentMenu({ assignment }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const deleteAction = useAction(useAssignmentActions().deleteAssignment, {
    successMessage: t('assignments.wasDeleted'),
  });

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('courses.deleteTitle', { name: assignment.title }),
      message: t('assignments.deleteMessage'),
      confirmLabel: t('courses.deleteConfirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteAction.run(assignment.id))) {
      navigateBack();
    }
  }

  const items = [
    {
      title: t('common.edit'),
      icon: 'pencil-outline',
      requiresNetwork: true,
      onPress: () => router.push(`/assignment-form?assignmentId=${assignment.id}`),
    },
    {
      title: t('common.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      requiresNetwork: true,
      onPress: confirmDeletion,
    },
  ];
  return (
    <>
      <HeaderButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        isLoading={deleteAction.isPending}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={assignment.title} items={items} />
    </>
  );
}
