import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_SUBJECT_LENGTH } from '../../../functions/domain/institute.js';
import { Field } from '../../components/form/index.js';
import { FilterPill, Row, TextInput, TextLink } from '../../components/index.js';

export function SubjectsField({ name }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name });
  const [newSubject, setNewSubject] = useState('');

  function addSubject() {
    const subject = newSubject.trim();
    if (subject && !field.value.some((listedSubject) => listedSubject.toLowerCase() === subject.toLowerCase())) {
      field.onChange([...field.value, subject]);
    }
    setNewSubject('');
  }

  return (
    <Field label={t('institute.subjects')} errorMessage={fieldState.error?.message}>
      <Row canWrap style={{ rowGap: 0 }}>
        {field.value.map((subject) => (
          <FilterPill
            key={subject}
            role="button"
            label={subject}
            accessibilityLabel={t('institute.removeSubject', { subject })}
            trailingIcon="close"
            onPress={() => field.onChange(field.value.filter((listedSubject) => listedSubject !== subject))}
          />
        ))}
      </Row>
      <TextInput
        label={t('institute.newSubject')}
        placeholder={t('institute.newSubject')}
        value={newSubject}
        maxLength={MAX_SUBJECT_LENGTH}
        autoCapitalize="words"
        submitBehavior="submit"
        onChangeText={setNewSubject}
        onSubmitEditing={addSubject}
        onBlur={addSubject}
        trailing={<TextLink label={t('common.add')} onPress={addSubject} />}
      />
    </Field>
  );
}
