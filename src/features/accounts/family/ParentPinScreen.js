import { useTranslation } from 'react-i18next';
import { createNewPinFormSchema, pinSchema } from '../../../../functions/domain/family.js';
import { FormScreen, useSchemaForm } from '../../../components/form/index.js';
import { FormSkeleton, Notice, QueryView, Screen } from '../../../components/index.js';
import { useUser } from '../../../contexts/UserContext.js';
import { NewPinFields, PinField } from './PinFields.js';
import { useFamilyActions, useFamilyProfiles } from './queries.js';

function ParentPinForm({ hasPin }) {
  const { t } = useTranslation();
  const { changePin } = useFamilyActions();
  const schema = createNewPinFormSchema(hasPin ? { currentPin: pinSchema } : {});
  const form = useSchemaForm(schema, { currentPin: '', pin: '', repeatedPin: '' });

  return (
    <FormScreen
      title={t('family.pin')}
      form={form}
      onSubmit={changePin}
      submitLabel={t('family.savePin')}
      successMessage={t('family.pinSaved')}
    >
      {hasPin ? (
        <PinField name="currentPin" label={t('family.currentPin')} hint={t('family.forgotPin')} nextName="pin" />
      ) : null}
      <NewPinFields />
      <Notice icon="lock-outline" message={t('family.pinSignIn')} />
    </FormScreen>
  );
}

export function ParentPinScreen() {
  const { t } = useTranslation();
  const userId = useUser().id;
  const profilesQuery = useFamilyProfiles();

  if (!profilesQuery.data) {
    return (
      <Screen title={t('family.pin')}>
        <QueryView query={profilesQuery} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }
  return <ParentPinForm hasPin={profilesQuery.data.some(({ id, hasPin }) => id === userId && hasPin)} />;
}
