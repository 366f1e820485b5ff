import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ROLES } from '../../../functions/domain/accounts.js';
import { Button, Notice, OptionCard, Sheet } from '../../components/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useSetUserRole } from './queries.js';
import { ROLE_APPEARANCE } from './roleAppearance.js';

export function RoleSheet({ person, onClose }) {
  const { t } = useTranslation();
  const setUserRole = useSetUserRole();
  const [selectedRole, setSelectedRole] = useState(person.role);

  async function saveRole() {
    await setUserRole(person.id, selectedRole);
    onClose();
  }

  const saveAction = useAction(saveRole, { successMessage: t('people.roleSaved'), hasInlineError: true });

  return (
    <Sheet title={t('people.roleOf', { name: person.name })} onClose={onClose}>
      {ROLES.map((role) => (
        <OptionCard
          key={role}
          {...ROLE_APPEARANCE[role]}
          title={t(`roles.${role}`)}
          subtitle={t(`accounts.roleSummary.${role}`)}
          isSelected={role === selectedRole}
          onPress={() => setSelectedRole(role)}
        />
      ))}
      {saveAction.errorMessage ? <Notice tone="danger" message={saveAction.errorMessage} /> : null}
      <Button label={t('people.saveRole')} onPress={saveAction.run} isLoading={saveAction.isPending} />
    </Sheet>
  );
}
