import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { addLocalDays } from '../../../functions/domain/calendar.js';
import { EXPORT_KINDS, exportSchema } from '../../../functions/domain/exports.js';
import { DateField, Field, FormScreen, SelectField, useSchemaForm } from '../../components/form/index.js';
import { Notice, OptionCard } from '../../components/index.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { AppError } from '../../services/errors.js';
import { showToast } from '../../services/toast.js';
import { getInstituteDate } from '../../utils/formatDate.js';
import { useMyBatches } from '../courses/queries.js';
import { useFetchCsv } from './queries.js';

const DEFAULT_PERIOD_DAY_COUNT = 30;
const KIND_APPEARANCES = {
  fees: { icon: 'receipt-text-outline', tone: 'warning' },
  payments: { icon: 'cash-check', tone: 'success' },
  attendance: { icon: 'calendar-check-outline', tone: 'info' },
  scores: { icon: 'chart-box-outline', tone: 'highlight' },
};

function buildFileName({ kind, firstDate, lastDate }) {
  return kind === 'fees' ? `fees-${getInstituteDate()}.csv` : `${kind}-${firstDate}-to-${lastDate}.csv`;
}

export function ExportsScreen() {
  const { t } = useTranslation();
  const { documents } = useServices();
  const fetchCsv = useFetchCsv();
  const batchesQuery = useMyBatches();
  const batches = batchesQuery.data ?? [];
  const [fetchedRowCount, setFetchedRowCount] = useState(0);
  const today = getInstituteDate();
  const form = useSchemaForm(exportSchema, {
    kind: 'fees',
    batchId: null,
    firstDate: addLocalDays(today, -DEFAULT_PERIOD_DAY_COUNT),
    lastDate: today,
  });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const batchOptions = [
    { value: null, label: t('exports.allBatches') },
    ...batches.map(({ id, name, courseTitle }) => ({ value: id, label: name, subtitle: courseTitle })),
  ];

  async function shareCsv(request) {
    const { text, rowCount } = await fetchCsv(request, setFetchedRowCount).finally(() => setFetchedRowCount(0));
    if (rowCount === 0) {
      throw new AppError('export-empty', `The ${request.kind} export has no rows`);
    }
    await documents.shareText({ fileName: buildFileName(request), text, contentType: 'text/csv' });
    return rowCount;
  }

  return (
    <FormScreen
      title={t('exports.title')}
      subtitle={t('exports.subtitle')}
      form={form}
      submitLabel={fetchedRowCount > 0 ? t('exports.progress', { rowCount: fetchedRowCount }) : t('exports.submit')}
      onSubmit={shareCsv}
      onSuccess={(rowCount) => showToast(t('exports.done', { count: rowCount }))}
      isDraftSaved
    >
      <Field label={t('exports.kind')}>
        {EXPORT_KINDS.map((optionKind) => (
          <OptionCard
            key={optionKind}
            {...KIND_APPEARANCES[optionKind]}
            title={t(`exports.kinds.${optionKind}`)}
            subtitle={t(`exports.hints.${optionKind}`)}
            isSelected={optionKind === kind}
            onPress={() => form.setValue('kind', optionKind)}
          />
        ))}
      </Field>
      <SelectField name="batchId" label={t('common.batch')} options={batchOptions} pagedQuery={batchesQuery} />
      {kind === 'fees' ? null : (
        <>
          <DateField name="firstDate" label={t('exports.firstDate')} />
          <DateField name="lastDate" label={t('exports.lastDate')} />
        </>
      )}
      <Notice icon="shield-lock-outline" message={t('exports.privacy')} />
    </FormScreen>
  );
}
