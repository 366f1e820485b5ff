import { useTranslation } from 'react-i18next';
import { instituteSettingsSchema, TIME_ZONES } from '../../../functions/domain/institute.js';
import { CURRENCIES } from '../../../functions/domain/money.js';
import { FormLoader, FormScreen, SelectField, TextField, useSchemaForm } from '../../components/form/index.js';
import { useInstituteSettings, useSaveInstituteSettings } from './queries.js';
import { SubjectsField } from './SubjectsField.js';

function InstituteSettingsForm({ title, settings }) {
  const { t } = useTranslation();
  const saveSettings = useSaveInstituteSettings();
  const form = useSchemaForm(instituteSettingsSchema, settings);
  const timeZoneOptions = TIME_ZONES.map((value) => ({ value, label: t(`institute.timeZones.${value}`) }));
  const currencyOptions = CURRENCIES.map((value) => ({ value, label: t(`institute.currencies.${value}`) }));

  return (
    <FormScreen title={title} form={form} onSubmit={saveSettings} successMessage={t('institute.saved')}>
      <TextField name="name" label={t('institute.name')} autoCapitalize="words" nextName="address" />
      <TextField name="address" label={t('institute.address')} hint={t('institute.addressHint')} multiline />
      <TextField name="phone" label={t('institute.phone')} hint={t('institute.phoneHint')} keyboardType="phone-pad" />
      <SelectField name="timeZone" label={t('institute.timeZone')} options={timeZoneOptions} />
      <SelectField
        name="currency"
        label={t('institute.currency')}
        hint={t('institute.currencyHint')}
        options={currencyOptions}
      />
      <TextField
        name="upiId"
        label={t('institute.upiId')}
        hint={t('institute.upiIdHint')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SubjectsField name="subjects" />
    </FormScreen>
  );
}

export function InstituteSettingsScreen() {
  const { t } = useTranslation();
  const title = t('navigation.instituteSettings');
  return (
    <FormLoader title={title} query={useInstituteSettings()}>
      {(settings) => <InstituteSettingsForm title={title} settings={settings} />}
    </FormLoader>
  );
}
