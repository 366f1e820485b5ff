import { useRef, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Field } from '../../../../components/form/index.js';
import { FilterPills, TextInput } from '../../../../components/index.js';
import { ANSWER_FORMATS, changeAnswerFormat, getAnswerFormat } from '../draftEdits.js';
import { FieldPair } from '../fieldPairs.js';

// Only these keyboards have a minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export function AnswerFormatField() {
  const { t } = useTranslation();
  const { getValues, reset } = useFormContext();
  const [type, allowMultiple] = useWatch({ name: ['type', 'allowMultiple'] });
  // A numeric question has no options, so the typed ones are kept here for a switch back.
  const typedOptionsRef = useRef([]);

  function handleChange(answerFormat) {
    const question = getValues();
    if (question.type === 'mcq') {
      typedOptionsRef.current = [...question.options];
    }
    reset(changeAnswerFormat({ ...question, options: typedOptionsRef.current }, answerFormat));
  }

  return (
    <FilterPills
      options={ANSWER_FORMATS.map((value) => ({ value, label: t(`authoring.answerFormats.${value}`) }))}
      value={getAnswerFormat({ type, allowMultiple })}
      onChange={handleChange}
    />
  );
}

/** Edits the key `'2.5'` or `'2.4..2.6'` as a value and an optional upper bound. */
export function NumericKeyField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'correct' });
  const [bounds, setBounds] = useState(() => {
    const [lower, upper = ''] = field.value.split('..');
    return { lower, upper };
  });

  function updateBound(boundName, text) {
    const { lower, upper } = { ...bounds, [boundName]: text.trim() };
    setBounds({ lower, upper });
    // A trailing decimal point would merge with the separator.
    field.onChange(upper ? `${lower.replace(/\.+$/, '')}..${upper}` : lower);
  }

  function renderBound(boundName, label) {
    return (
      <Field label={label}>
        <TextInput
          label={label}
          value={bounds[boundName]}
          onChangeText={(text) => updateBound(boundName, text)}
          keyboardType={SIGNED_KEYBOARD_TYPE}
          hasError={fieldState.invalid}
        />
      </Field>
    );
  }

  return (
    <Field hint={t('authoring.question.rangeHint')} errorMessage={fieldState.error?.message}>
      <FieldPair>
        {renderBound('lower', t('authoring.question.answer'))}
        {renderBound('upper', t('authoring.question.upperBound'))}
      </FieldPair>
    </Field>
  );
}
