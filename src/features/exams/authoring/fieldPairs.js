import { Children } from 'react';
import { useTranslation } from 'react-i18next';
import { NumberField, TextField } from '../../../components/form/index.js';
import { Column, Icon, Row } from '../../../components/index.js';

/** Lays out fields side by side at equal widths. */
export function FieldPair({ children }) {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <Column isFlexible>{field}</Column>
      ))}
    </Row>
  );
}

export function MarkingFields() {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <NumberField
        name="marks"
        label={t('authoring.question.marks')}
        leading={<Icon name="plus" size={16} color="success" />}
      />
      <NumberField
        name="negative"
        label={t('authoring.question.negative')}
        leading={<Icon name="minus" size={16} color="danger" />}
      />
    </FieldPair>
  );
}

export function GroupingFields() {
  const { t } = useTranslation();
  return (
    <FieldPair>
      <TextField name="section" label={t('authoring.question.section')} />
      <TextField name="topic" label={t('authoring.question.topic')} />
    </FieldPair>
  );
}
