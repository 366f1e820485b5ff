import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { convertToMajorUnits, formatAmount, parseNonNegativeAmount } from '../../../functions/domain/money.js';
import { Text } from '../Text.js';
import { TextInput } from '../TextInput.js';
import { Field } from './Field.js';

/** A text input bound to the field `name` of the enclosing form. The return key focuses the field `nextName`. */
export function TextField({ name, label, hint, nextName, style, ...inputProps }) {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name });
  const nextFieldProps = nextName && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextName),
  };

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message} style={style}>
      <TextInput
        ref={field.ref}
        label={label}
        value={field.value ?? ''}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        hasError={fieldState.invalid}
        {...nextFieldProps}
        {...inputProps}
      />
    </Field>
  );
}

/** Shows the typed text and stores `parseText(text)`. A value that is set from outside is shown by `formatValue`. */
function ParsedField({ parseText, formatValue, ...fieldProps }) {
  const { field } = useController({ name: fieldProps.name });
  const [typedText, setTypedText] = useState('');
  const value = field.value ?? null;
  const formattedText = value === null ? '' : formatValue(value);

  function handleChangeText(text) {
    setTypedText(text);
    field.onChange(parseText(text));
  }

  return (
    <TextField
      keyboardType="decimal-pad"
      {...fieldProps}
      value={Object.is(parseText(typedText), value) ? typedText : formattedText}
      onChangeText={handleChangeText}
    />
  );
}

function parseNumber(text) {
  return text.trim() === '' ? null : Number(text);
}

/** Stores a number, or null while the input is empty. */
export function NumberField(fieldProps) {
  return <ParsedField parseText={parseNumber} formatValue={String} {...fieldProps} />;
}

/** The user types major units. Stores minor units, or null while the input is empty or invalid. */
export function MoneyField({ currency, ...fieldProps }) {
  const currencySymbol = formatAmount(0, currency).replace('0', '').trim();
  return (
    <ParsedField
      parseText={(text) => parseNonNegativeAmount(text, currency)}
      formatValue={(amount) => String(convertToMajorUnits(amount, currency))}
      leading={
        <Text variant="heading" color="textSecondary">
          {currencySymbol}
        </Text>
      }
      {...fieldProps}
    />
  );
}
