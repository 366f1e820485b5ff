import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderButton, MenuSheet, OptionSheet } from '../../../../components/index.js';
import { useAction } from '../../../../hooks/useAction.js';
import { requestConfirmation } from '../../../../services/confirmation.js';
import { navigateBack } from '../../../../utils/navigation.js';
import { useMyBatches } from '../../../courses/queries.js';
import { useDraftActions } from '../queries.js';
import { RangeEditSheet } from './RangeEditSheet.js';

/** The header button with the actions on a whole test. */
export function TestMenu({ editableTest }) {
  const { t } = useTranslation();
  const { draft, test, hasDraft, isLocked } = editableTest;
  const { deleteDraft, duplicateDraft, unpublishTest } = useDraftActions();
  const batches = useMyBatches().data ?? [];
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);

  async function showDuplicate(batchId) {
    router.setParams({ testId: await duplicateDraft(draft, batchId) });
  }

  async function removeDraft() {
    await deleteDraft(draft.id);
    if (!test) {
      navigateBack();
    }
  }

  const duplicateAction = useAction(showDuplicate, { successMessage: t('authoring.menu.duplicated') });
  const deleteAction = useAction(removeDraft, { successMessage: t('authoring.menu.deleted') });
  const unpublishAction = useAction(() => unpublishTest(draft), { successMessage: t('authoring.menu.unpublished') });

  function buildDestructiveItem(name, icon, action) {
    const title = t(`authoring.menu.${name}`);
    const confirmation = {
      title: t(`authoring.menu.${name}Title`),
      message: t(`authoring.menu.${name}Message`),
      confirmLabel: title,
      isDestructive: true,
    };
    return {
      icon,
      title,
      isDestructive: true,
      onPress: async () => (await requestConfirmation(confirmation)) && action.run(),
    };
  }

  const items = [
    !isLocked &&
      draft.questions.length > 0 && {
        icon: 'playlist-edit',
        title: t('authoring.range.title'),
        subtitle: t('authoring.range.menuHint'),
        onPress: () => setOpenSheetName('range'),
      },
    { icon: 'content-copy', title: t('authoring.menu.duplicate'), onPress: () => setOpenSheetName('batches') },
    test &&
      !test.hasAttempts && {
        ...buildDestructiveItem('unpublish', 'eye-off-outline', unpublishAction),
        requiresNetwork: true,
      },
    hasDraft && buildDestructiveItem(test ? 'discard' : 'delete', 'trash-can-outline', deleteAction),
  ];

  return (
    <>
      <HeaderButton
        icon="dots-vertical"
        label={t('common.moreOptions')}
        isLoading={[duplicateAction, deleteAction, unpublishAction].some(({ isPending }) => isPending)}
        onPress={() => setOpenSheetName('menu')}
      />
      <MenuSheet isOpen={openSheetName === 'menu'} onClose={closeSheet} title={draft.title} items={items} />
      <OptionSheet
        isOpen={openSheetName === 'batches'}
        onClose={closeSheet}
        title={t('authoring.menu.duplicate')}
        options={batches.map(({ id, name, courseTitle }) => ({ value: id, label: name, subtitle: courseTitle }))}
        onChange={duplicateAction.run}
      />
      {openSheetName === 'range' ? <RangeEditSheet draft={draft} onClose={closeSheet} /> : null}
    </>
  );
}
