import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction.js';
import { useIsOffline } from '../../services/connectivity.js';
import { Button } from '../Button.js';
import { Notice } from '../Notice.js';
import { Sheet } from '../Sheet.js';
import { Text } from '../Text.js';

/** A short form in a sheet. It closes after `onSubmit(values)` succeeds, and keeps its input after a failure. */
export function FormSheet({
  title,
  message,
  form,
  submitLabel,
  isDestructive = false,
  successMessage,
  onSubmit,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const submitAction = useAction(onSubmit, { successMessage, hasInlineError: true });

  async function submitValues(values) {
    if (await submitAction.run(values)) {
      onClose();
    }
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      <FormProvider {...form}>{children}</FormProvider>
      {submitAction.errorMessage ? <Notice tone="danger" message={submitAction.errorMessage} /> : null}
      <Button
        label={submitLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={form.handleSubmit(submitValues)}
        isLoading={submitAction.isPending}
        disabledReason={isOffline ? t('forms.offline') : undefined}
      />
    </Sheet>
  );
}
