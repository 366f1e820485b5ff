import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { userPhoneSchema } from '../../../../functions/domain/accounts.js';
import { useSchemaForm } from '../../../components/form/index.js';
import { Button, Notice, Sheet, Text } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { PhoneField } from '../PhoneField.js';
import { usePersonActions } from '../queries.js';

export function PhoneSheet({ person, onClose }) {
  const { t } = useTranslation();
  const { updatePhone } = usePersonActions();
  const form = useSchemaForm(userPhoneSchema, { userId: person.id, phone: '' });
  const saveAction = useAction((values) => updatePhone(values).then(onClose), {
    successMessage: t('people.phoneSaved'),
    hasInlineError: true,
  });

  return (
    <Sheet title={t('people.correctPhone')} onClose={onClose}>
      <Text color="textSecondary">{t('people.correctPhoneMessage', { name: person.name })}</Text>
      <FormProvider {...form}>
        <PhoneField name="phone" label={t('people.newPhone')} />
      </FormProvider>
      {saveAction.errorMessage ? <Notice tone="danger" message={saveAction.errorMessage} /> : null}
      <Button
        label={t('people.savePhone')}
        onPress={form.handleSubmit((values) => saveAction.run(values))}
        isLoading={saveAction.isPending}
      />
    </Sheet>
  );
}
