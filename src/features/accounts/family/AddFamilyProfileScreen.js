import { useTranslation } from 'react-i18next';
import { FAMILY_ROLES, newProfileSchema } from '../../../../functions/domain/accounts.js';
import { formatPhoneNumber } from '../../../../functions/domain/phone.js';
import { FormScreen, TextField, useSchemaForm } from '../../../components/form/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { RoleField } from '../RoleField.js';
import { useFamilyActions } from './queries.js';

export function AddFamilyProfileScreen() {
  const { t } = useTranslation();
  const { phone } = useUser();
  const { addProfile } = useFamilyActions();
  const form = useSchemaForm(newProfileSchema, { name: '', role: 'student' });

  return (
    <FormScreen
      title={t('family.add')}
      subtitle={formatPhoneNumber(phone)}
      form={form}
      onSubmit={addProfile}
      submitLabel={t('family.addProfile')}
      successMessage={t('family.profileAdded')}
    >
      <TextField name="name" label={t('accounts.fullName')} autoCapitalize="words" />
      <RoleField label={t('family.theyAre')} hint={t('family.roleHint')} roles={FAMILY_ROLES} />
    </FormScreen>
  );
}
