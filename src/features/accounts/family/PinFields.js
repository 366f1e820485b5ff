import { useTranslation } from 'react-i18next';
import { PIN_LENGTH } from '../../../../functions/domain/family.js';
import { TextField } from '../../../components/form/index.js';
import { Icon } from '../../../components/index.js';

export function PinField(fieldProps) {
  return (
    <TextField
      keyboardType="number-pad"
      maxLength={PIN_LENGTH}
      secureTextEntry
      autoComplete="off"
      placeholder={'– '.repeat(PIN_LENGTH)}
      leading={<Icon name="lock-outline" size={20} color="textSecondary" />}
      {...fieldProps}
    />
  );
}

/** The fields of `createNewPinFormSchema`. */
export function NewPinFields() {
  const { t } = useTranslation();
  return (
    <>
      <PinField name="pin" label={t('family.newPin')} hint={t('family.newPinHint')} nextName="repeatedPin" />
      <PinField name="repeatedPin" label={t('family.repeatPin')} />
    </>
  );
}
