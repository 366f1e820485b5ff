export { ChoiceField, SwitchField } from './ChoiceField.js';
export { DateField, DateTimeField, TimeField } from './DateField.js';
export { Field, PickerButton } from './Field.js';
export { FormLoader } from './FormLoader.js';
export { FormScreen } from './FormScreen.js';
export { SelectField } from './SelectField.js';
export { MoneyField, NumberField, TextField } from './TextField.js';
export { useFormDraft } from './useFormDraft.js';
export { useSchemaForm } from './useSchemaForm.js';
