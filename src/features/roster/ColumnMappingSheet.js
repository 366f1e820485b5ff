import { useTranslation } from 'react-i18next';
import { columnMappingSchema, REQUIRED_ROSTER_FIELDS, ROSTER_FIELDS } from '../../../functions/domain/roster.js';
import { FormSheet, SelectField, useSchemaForm } from '../../components/form/index.js';
import { useRosterActions } from './queries.js';

export function ColumnMappingSheet({ preview, onChangePreview, onClose }) {
  const { t } = useTranslation();
  const { previewRoster } = useRosterActions();
  const form = useSchemaForm(columnMappingSchema, preview.columnMapping);
  const columnOptions = preview.columns.map(({ header, sample }, columnIndex) => ({
    value: columnIndex,
    label: header || t('roster.columnNumber', { number: columnIndex + 1 }),
    subtitle: sample,
  }));
  const optionalColumnOptions = [{ value: null, label: t('roster.noColumn') }, ...columnOptions];

  async function applyMapping(columnMapping) {
    onChangePreview(await previewRoster({ ...preview, columnMapping }));
  }

  return (
    <FormSheet
      title={t('roster.matchColumns')}
      form={form}
      submitLabel={t('roster.applyColumns')}
      onSubmit={applyMapping}
      onClose={onClose}
    >
      {ROSTER_FIELDS.map((field) => (
        <SelectField
          key={field}
          name={field}
          label={t(`roster.fields.${field}`)}
          options={REQUIRED_ROSTER_FIELDS.includes(field) ? columnOptions : optionalColumnOptions}
        />
      ))}
    </FormSheet>
  );
}
