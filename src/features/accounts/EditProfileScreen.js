import { useTranslation } from 'react-i18next';
import { profileSchema } from '../../../functions/domain/accounts.js';
import { formatPhoneNumber } from '../../../functions/domain/phone.js';
import { Field, FormScreen, PickerButton, TextField, useSchemaForm } from '../../components/form/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useUpdateProfile } from './queries.js';

export function EditProfileScreen() {
  const { t } = useTranslation();
  const { name, email, phone } = useUser();
  const updateProfile = useUpdateProfile();
  const form = useSchemaForm(profileSchema, { name, email: email ?? '' });

  return (
    <FormScreen
      title={t('accounts.editProfile')}
      form={form}
      onSubmit={updateProfile}
      successMessage={t('accounts.profileSaved')}
    >
      <TextField
        name="name"
        label={t('accounts.fullName')}
        autoCapitalize="words"
        autoComplete="name"
        nextName="email"
      />
      <TextField
        name="email"
        label={t('accounts.email')}
        hint={t('accounts.emailHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
      />
      <Field label={t('accounts.mobileNumber')} hint={t('accounts.phoneHint')}>
        <PickerButton label={t('accounts.mobileNumber')} valueText={formatPhoneNumber(phone)} isDisabled />
      </Field>
    </FormScreen>
  );
}
