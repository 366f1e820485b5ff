import { useTranslation } from 'react-i18next';
import { userNameSchema } from '../../../../functions/domain/accounts.js';
import { FormSheet, TextField, useSchemaForm } from '../../../components/form/index.js';
import { usePersonActions } from '../queries.js';

export function NameSheet({ person, onClose }) {
  const { t } = useTranslation();
  const { updateName } = usePersonActions();
  const form = useSchemaForm(userNameSchema, { userId: person.id, name: person.name });

  return (
    <FormSheet
      title={t('people.correctName')}
      message={t('people.correctNameMessage')}
      form={form}
      submitLabel={t('people.saveName')}
      successMessage={t('people.nameSaved')}
      onSubmit={updateName}
      onClose={onClose}
    >
      <TextField name="name" label={t('accounts.fullName')} autoCapitalize="words" />
    </FormSheet>
  );
}
