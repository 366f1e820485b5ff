import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatAmount } from '../../../functions/domain/money.js';
import { newPersonSchema } from '../../../functions/domain/roster.js';
import { ChoiceField, FormScreen, MoneyField, TextField, useSchemaForm } from '../../components/form/index.js';
import { PhoneField } from '../accounts/PhoneField.js';
import { BatchField } from '../courses/BatchField.js';
import { useBatch } from '../courses/queries.js';
import { useRosterActions } from './queries.js';

function EnrolmentFields() {
  const { t } = useTranslation();
  const batch = useBatch(useWatch({ name: 'batchId' })).data;

  return (
    <>
      <BatchField hint={t('roster.person.batchHint')} />
      {batch ? (
        <MoneyField
          name="paidAmount"
          currency={batch.currency}
          label={t('roster.fields.paidAmount')}
          hint={t('roster.person.paidHint', { amount: formatAmount(batch.feeAmount, batch.currency) })}
          selectTextOnFocus
        />
      ) : null}
    </>
  );
}

export function AddPersonScreen() {
  const { t } = useTranslation();
  const { addPerson } = useRosterActions();
  const { role: requestedRole, batchId = null } = useLocalSearchParams();
  const initialRole = requestedRole === 'teacher' ? 'teacher' : 'student';
  const form = useSchemaForm(newPersonSchema, { role: initialRole, name: '', phone: '', batchId, paidAmount: 0 });
  const role = useWatch({ control: form.control, name: 'role' });
  const roleOptions = newPersonSchema.entries.role.options.map((value) => ({ value, label: t(`roles.${value}`) }));

  return (
    <FormScreen
      title={t('people.add')}
      subtitle={t('roster.person.subtitle')}
      form={form}
      onSubmit={addPerson}
      onSuccess={({ userId }) => router.replace(`/person/${userId}`)}
      submitLabel={t(`roster.person.submit.${role}`)}
      successMessage={t('roster.person.added')}
    >
      <ChoiceField name="role" label={t('roster.person.role')} options={roleOptions} />
      <TextField name="name" label={t('accounts.fullName')} autoCapitalize="words" nextName="phone" />
      <PhoneField name="phone" hint={t(`roster.person.phoneHint.${role}`)} />
      {role === 'student' ? <EnrolmentFields /> : null}
    </FormScreen>
  );
}
