import { useTranslation } from 'react-i18next';
import { userPhoneSchema } from '../../../../functions/domain/accounts.js';
import { FormSheet, useSchemaForm } from '../../../components/form/index.js';
import { PhoneField } from '../PhoneField.js';
import { usePersonActions } from '../queries.js';

export function PhoneSheet({ person, onClose }) {
  const { t } = useTranslation();
  const { updatePhone } = usePersonActions();
  const form = useSchemaForm(userPhoneSchema, { userId: person.id, phone: '' });

  return (
    <FormSheet
      title={t('people.correctPhone')}
      message={t('people.correctPhoneMessage', { name: person.name })}
      form={form}
      submitLabel={t('people.savePhone')}
      successMessage={t('people.phoneSaved')}
      onSubmit={updatePhone}
      onClose={onClose}
    >
      <PhoneField name="phone" label={t('people.newPhone')} />
    </FormSheet>
  );
}
