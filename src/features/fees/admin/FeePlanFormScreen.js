import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildInstalments } from '../../../../functions/domain/fees.js';
import { feePlanSchema, MAX_INSTALMENT_COUNT } from '../../../../functions/domain/feeSchemas.js';
import { formatAmount } from '../../../../functions/domain/money.js';
import {
  DateField,
  Field,
  FormLoader,
  FormScreen,
  PickerButton,
  useSchemaForm,
} from '../../../components/form/index.js';
import { Card, Column, IconButton, Notice, Row, Text } from '../../../components/index.js';
import { getInstituteDate } from '../../../utils/formatDate.js';
import { useBatch } from '../../courses/queries.js';
import { formatInvoiceTitle } from '../invoiceText.js';
import { useFeeAdminActions } from './queries.js';

/** Returns the date one month after the latest of `localDates` and today. */
function suggestDueDate(localDates) {
  const latestDate = [...localDates, getInstituteDate()].sort().at(-1);
  return lightFormat(addMonths(parseISO(latestDate), 1), 'yyyy-MM-dd');
}

function FeePlanForm({ batch }) {
  const { t } = useTranslation();
  const { saveFeePlan } = useFeeAdminActions();
  const form = useSchemaForm(feePlanSchema, { batchId: batch.id, instalmentDueDates: batch.instalmentDueDates ?? [] });
  const dueDates = useWatch({ control: form.control, name: 'instalmentDueDates' });
  const instalmentCount = dueDates.length + 1;
  const instalments = buildInstalments({ ...batch, instalmentDueDates: dueDates }, getInstituteDate());

  function setDueDates(nextDueDates) {
    form.setValue('instalmentDueDates', nextDueDates, { shouldDirty: true, shouldValidate: true });
  }

  function formatLabel(instalmentNumber) {
    const title = formatInvoiceTitle({ kind: 'fee', instalmentNumber, instalmentCount });
    return `${title} · ${formatAmount(instalments[instalmentNumber - 1]?.amount ?? 0, batch.currency)}`;
  }

  return (
    <FormScreen
      title={t('courses.feePlan')}
      subtitle={batch.name}
      form={form}
      submitLabel={t('fees.plan.save')}
      onSubmit={saveFeePlan}
      successMessage={t('fees.plan.saved')}
    >
      <Card>
        <Row>
          <Column isFlexible accessible aria-live="polite">
            <Text variant="title" maxFontSizeMultiplier={1.4}>
              {t('fees.plan.instalmentCount', { count: instalmentCount })}
            </Text>
            <Text variant="caption" color="textSecondary">
              {`${t('courses.totalFee')} ${formatAmount(batch.feeAmount, batch.currency)}`}
            </Text>
          </Column>
          <IconButton
            icon="minus"
            label={t('fees.plan.removeInstalment')}
            isDisabled={instalmentCount === 1}
            onPress={() => setDueDates(dueDates.slice(0, -1))}
          />
          <IconButton
            icon="plus"
            label={t('fees.plan.addInstalment')}
            isDisabled={instalmentCount === MAX_INSTALMENT_COUNT}
            onPress={() => setDueDates([...dueDates, suggestDueDate([batch.startDate, ...dueDates])])}
          />
        </Row>
      </Card>
      <Field label={formatLabel(1)} hint={t('fees.plan.firstHint')}>
        <PickerButton label={formatLabel(1)} valueText={t('fees.plan.atEnrolment')} isDisabled />
      </Field>
      {dueDates.map((_, index) => (
        <DateField key={index} name={`instalmentDueDates.${index}`} label={formatLabel(index + 2)} />
      ))}
      <Notice message={t('fees.plan.scope')} />
    </FormScreen>
  );
}

export function FeePlanFormScreen() {
  const { t } = useTranslation();
  const batchQuery = useBatch(useLocalSearchParams().batchId);

  return (
    <FormLoader title={t('courses.feePlan')} query={batchQuery}>
      {(batch) => <FeePlanForm batch={batch} />}
    </FormLoader>
  );
}
