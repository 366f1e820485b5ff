import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES } from '../../../../functions/domain/accounts.js';
import { NetworkButton, Notice, Sheet } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { usePersonActions } from '../queries.js';
import { RoleOptions } from '../RoleField.js';

export function RoleSheet({ person, onClose }) {
  const { t } = useTranslation();
  const { setRole } = usePersonActions();
  const [selectedRole, setSelectedRole] = useState(person.role);
  const saveAction = useAction(() => setRole({ userId: person.id, role: selectedRole }).then(onClose), {
    successMessage: t('people.roleSaved'),
    hasInlineError: true,
  });

  return (
    <Sheet title={t('people.roleOf', { name: person.name })} onClose={onClose}>
      <RoleOptions roles={ROLES} value={selectedRole} onChange={setSelectedRole} />
      {saveAction.errorMessage ? <Notice tone="danger" message={saveAction.errorMessage} /> : null}
      <NetworkButton label={t('people.saveRole')} onPress={saveAction.run} isLoading={saveAction.isPending} />
    </Sheet>
  );
}
