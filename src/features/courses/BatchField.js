import { useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/index.js';
import { useUser } from '../../contexts/UserContext.js';
import { useMyBatches } from './queries.js';

/** Picks one of the user's batches. A user's only batch is preselected. */
export function BatchField({ name = 'batchId', ...fieldProps }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const { getValues, setValue } = useFormContext();
  const batchesQuery = useMyBatches();
  const batches = batchesQuery.data ?? [];
  const onlyBatchId = batches.length === 1 ? batches[0].id : null;

  useEffect(() => {
    if (onlyBatchId && !getValues(name)) {
      setValue(name, onlyBatchId);
    }
  }, [onlyBatchId, name, getValues, setValue]);

  const options = batches.map((batch) => ({ value: batch.id, label: batch.name, subtitle: batch.courseTitle }));
  return (
    <SelectField
      name={name}
      label={t('common.batch')}
      options={options}
      pagedQuery={batchesQuery}
      emptyMessage={t(`courses.noBatches.${role}`)}
      {...fieldProps}
    />
  );
}
