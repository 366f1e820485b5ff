import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { OTP_LENGTH, otpSchema } from '../../../../functions/domain/accounts.js';
import { createNewPinFormSchema, pinSchema } from '../../../../functions/domain/family.js';
import { TextField, useSchemaForm } from '../../../components/form/index.js';
import { NetworkButton, Notice, Sheet, Text, TextLink } from '../../../components/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { NewPinFields, PinField } from './PinFields.js';

const EXISTING_PIN_SCHEMA = v.object({ pin: pinSchema });
const NEW_PIN_SCHEMA = createNewPinFormSchema();
const NEW_PIN_WITH_CODE_SCHEMA = createNewPinFormSchema({ code: otpSchema });

function PinForm({ schema, onSubmit, children }) {
  const { t } = useTranslation();
  const form = useSchemaForm(schema, { code: '', pin: '', repeatedPin: '' });
  const submitAction = useAction(onSubmit, { hasInlineError: true });

  return (
    <FormProvider {...form}>
      {children}
      {submitAction.errorMessage ? <Notice tone="danger" message={submitAction.errorMessage} /> : null}
      <NetworkButton
        label={t('family.openProfile')}
        onPress={form.handleSubmit((values) => submitAction.run(values))}
        isLoading={submitAction.isPending}
      />
    </FormProvider>
  );
}

function NewPinWithCodeForm({ onRequestCode, onSubmit }) {
  const { t } = useTranslation();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sendAction = useAction(() => onRequestCode().then(() => setIsCodeSent(true)), { hasInlineError: true });
  const errorNotice = sendAction.errorMessage ? <Notice tone="danger" message={sendAction.errorMessage} /> : null;

  if (!isCodeSent) {
    return (
      <>
        <Notice icon="message-lock-outline" message={t('family.codeNeeded')} />
        {errorNotice}
        <NetworkButton label={t('accounts.getCode')} onPress={sendAction.run} isLoading={sendAction.isPending} />
      </>
    );
  }
  return (
    <PinForm schema={NEW_PIN_WITH_CODE_SCHEMA} onSubmit={onSubmit}>
      <TextField
        name="code"
        label={t('accounts.code')}
        hint={t('accounts.codeSent')}
        keyboardType="number-pad"
        autoComplete="one-time-code"
        maxLength={OTP_LENGTH}
        nextName="pin"
      />
      <TextLink label={t('accounts.resend')} onPress={sendAction.run} isDisabled={sendAction.isPending} />
      {errorNotice}
      <NewPinFields />
    </PinForm>
  );
}

/**
 * Asks for a parent's PIN, or for a first one, and calls `onSubmit({ pin, code })`.
 * With `onRequestCode`, a first PIN also needs an OTP.
 */
export function PinSheet({ profile, onRequestCode, onSubmit, onClose }) {
  const { t } = useTranslation();

  if (profile.hasPin) {
    return (
      <Sheet title={profile.name} onClose={onClose}>
        <PinForm schema={EXISTING_PIN_SCHEMA} onSubmit={onSubmit}>
          <PinField name="pin" label={t('family.pin')} hint={t('family.forgotPin')} />
        </PinForm>
      </Sheet>
    );
  }
  return (
    <Sheet title={t('family.choosePinFor', { name: profile.name })} onClose={onClose}>
      <Text color="textSecondary">{t('family.pinPurpose')}</Text>
      {onRequestCode ? (
        <NewPinWithCodeForm onRequestCode={onRequestCode} onSubmit={onSubmit} />
      ) : (
        <PinForm schema={NEW_PIN_SCHEMA} onSubmit={onSubmit}>
          <NewPinFields />
        </PinForm>
      )}
    </Sheet>
  );
}
