import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FAMILY_ROLES, newProfileSchema } from '../../../functions/domain/accounts.js';
import { TextField, useSchemaForm } from '../../components/form/index.js';
import { Button, HeaderButton, Notice, Screen, ScrollBody } from '../../components/index.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { signOutUser } from '../../services/session.js';
import { useSignInActions } from './queries.js';
import { RoleField } from './RoleField.js';

export function CreateProfileScreen() {
  const { t } = useTranslation();
  const backend = useBackend();
  const form = useSchemaForm(newProfileSchema, { name: backend.auth.currentUser?.displayName ?? '', role: 'student' });
  const createAction = useAction(useSignInActions().createProfile, { hasInlineError: true });
  const [isCreated, setIsCreated] = useState(false);
  const submitForm = form.handleSubmit(async (profile) => setIsCreated(await createAction.run(profile)));

  return (
    <Screen
      title={t('accounts.welcome')}
      subtitle={t('accounts.welcomeHint')}
      leading={<HeaderButton icon="arrow-left" label={t('common.back')} onPress={() => signOutUser(backend)} />}
      hasOfflineBanner={false}
      footer={
        <Button label={t('common.continue')} onPress={submitForm} isLoading={createAction.isPending || isCreated} />
      }
    >
      <ScrollBody gap="lg">
        {createAction.errorMessage ? <Notice tone="danger" message={createAction.errorMessage} /> : null}
        <FormProvider {...form}>
          <TextField name="name" label={t('accounts.fullName')} autoCapitalize="words" autoComplete="name" />
          <RoleField label={t('accounts.iAm')} hint={t('accounts.staffHint')} roles={FAMILY_ROLES} />
        </FormProvider>
      </ScrollBody>
    </Screen>
  );
}
