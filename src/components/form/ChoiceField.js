import { useController } from 'react-hook-form';
import { FilterPill } from '../FilterPills.js';
import { Row } from '../Layout.js';
import { RowGroup, SwitchRow } from '../ListRow.js';
import { toggleValue } from '../OptionSheet.js';
import { Field } from './Field.js';

/** Picks one of a few `options`, or several with `isMultiple`, from pills. */
export function ChoiceField({ name, label, hint, options, isMultiple = false }) {
  const { field, fieldState } = useController({ name });
  return (
    <Field ref={field.ref} label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Row canWrap style={{ rowGap: 0 }}>
        {options.map(({ value, ...pillProps }) => (
          <FilterPill
            key={String(value)}
            {...pillProps}
            role={isMultiple ? 'checkbox' : 'radio'}
            isSelected={isMultiple ? field.value.includes(value) : field.value === value}
            onPress={() => field.onChange(isMultiple ? toggleValue(field.value, value) : value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function SwitchField({ name, label }) {
  const { field } = useController({ name });
  return (
    <RowGroup>
      <SwitchRow title={label} value={field.value} onChange={field.onChange} />
    </RowGroup>
  );
}
