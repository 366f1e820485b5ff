import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../OptionSheet.js';
import { Field, PickerButton } from './Field.js';

/** Picks one of `options`, or several with `isMultiple`, in a sheet. */
export function SelectField({
  name,
  label,
  hint,
  placeholder,
  options,
  pagedQuery,
  isMultiple,
  isDisabled,
  emptyMessage,
  style,
}) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const selectedValues = isMultiple ? field.value : [field.value];
  const selectedLabels = options.filter(({ value }) => selectedValues.includes(value)).map((option) => option.label);
  const isLabelOnLaterPage = pagedQuery?.hasMore && selectedLabels.length < selectedValues.filter(Boolean).length;

  useEffect(() => {
    if (isLabelOnLaterPage) {
      pagedQuery.loadMore();
    }
  }, [isLabelOnLaterPage, pagedQuery]);

  return (
    <Field ref={field.ref} label={label} hint={hint} errorMessage={fieldState.error?.message} style={style}>
      <PickerButton
        label={label}
        valueText={selectedLabels.join(', ')}
        placeholder={pagedQuery?.isLoading ? t('common.loading') : placeholder}
        hasError={fieldState.invalid}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        pagedQuery={pagedQuery}
        value={field.value}
        onChange={field.onChange}
        isMultiple={isMultiple}
        emptyMessage={emptyMessage}
      />
    </Field>
  );
}
