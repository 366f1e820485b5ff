import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.js';
import { useIsOffline } from '../../services/connectivity.js';
import { announceInlineError } from '../../utils/inlineError.js';
import { navigateBack } from '../../utils/navigation.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { Screen } from '../Screen.js';
import { ScrollBody } from '../ScrollBody.js';

/**
 * A screen of fields with a submit button above the keyboard. A failure keeps the input and shows the cause.
 * After `onSubmit(values)` succeeds, it calls `onSuccess(result)`, by default going back.
 * Leaving with unsaved input asks first, unless `isDraftSaved` says that the input is stored.
 * `hasUnsavedFiles` reports changed attachments, which are not fields of `form`.
 */
export function FormScreen({
  form,
  submitLabel,
  onSubmit,
  onSuccess = navigateBack,
  successMessage,
  disabledReason,
  isDraftSaved = false,
  hasUnsavedFiles = false,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { isDirty, errors } = useFormState({ control: form.control });
  const allowLeave = useLeaveGuard((isDirty || hasUnsavedFiles) && !isDraftSaved, {
    title: t('forms.discardTitle'),
    message: t('forms.discardMessage'),
    confirmLabel: t('forms.discard'),
    cancelLabel: t('forms.keepEditing'),
    isDestructive: true,
  });

  async function submitValues(values) {
    const result = await onSubmit(values);
    allowLeave();
    onSuccess(result);
  }

  const submitAction = useAction(submitValues, { successMessage, hasInlineError: true });
  const submitForm = form.handleSubmit(
    (values) => submitAction.run(values),
    () => announceInlineError(t('forms.fixErrors')),
  );
  const errorMessage = Object.keys(errors).length > 0 ? t('forms.fixErrors') : submitAction.errorMessage;
  const footer = (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button
        label={submitLabel ?? t('common.save')}
        onPress={submitForm}
        isLoading={submitAction.isPending}
        disabledReason={disabledReason ?? (isOffline ? t('forms.offline') : undefined)}
      />
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen {...screenProps} hasOfflineBanner={false} footer={footer}>
        <ScrollBody gap="lg">{children}</ScrollBody>
      </Screen>
    </FormProvider>
  );
}
