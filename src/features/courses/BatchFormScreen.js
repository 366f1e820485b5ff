import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { batchSchema } from '../../../functions/domain/courses.js';
import {
  DateField,
  FormLoader,
  FormScreen,
  MoneyField,
  SelectField,
  TextField,
  useSchemaForm,
} from '../../components/form/index.js';
import { Avatar } from '../../components/index.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useInstitute } from '../../services/institute.js';
import { getInstituteDate } from '../../utils/formatDate.js';
import { useTeachers } from '../accounts/queries.js';
import { useBatch, useCatalogActions, useCourse } from './queries.js';

function BatchForm({ title, batch }) {
  const { t } = useTranslation();
  const { saveBatch } = useCatalogActions();
  const instituteCurrency = useInstitute((institute) => institute.currency);
  const teachersQuery = useTeachers();
  const {
    id: batchId,
    courseId,
    name = '',
    feeAmount = null,
    teacherIds = [],
    teacherNames = {},
    startDate = getInstituteDate(),
    active = true,
  } = batch;
  const form = useSchemaForm(batchSchema, { batchId, courseId, name, feeAmount, teacherIds, startDate, active });
  // The batch's own teachers come first, because they can be on any page of the query.
  const namesById = new Map([
    ...Object.entries(teacherNames),
    ...(teachersQuery.data ?? []).map((teacher) => [teacher.id, teacher.name]),
  ]);
  const teacherOptions = [...namesById].map(([value, label]) => ({ value, label, leading: <Avatar name={label} /> }));

  return (
    <FormScreen
      title={title}
      subtitle={useCourse(courseId).data?.title}
      form={form}
      submitLabel={t('courses.saveBatch')}
      onSubmit={saveBatch}
      successMessage={t('courses.batchSaved')}
    >
      <TextField
        name="name"
        label={t('courses.batchName')}
        placeholder={t('courses.batchNameExample')}
        autoCapitalize="words"
        nextName="feeAmount"
      />
      <MoneyField
        name="feeAmount"
        label={t('courses.totalFee')}
        hint={feeAmount ? t('courses.feeChangeHint') : null}
        currency={batch.currency ?? instituteCurrency}
      />
      <SelectField
        name="teacherIds"
        label={t('courses.teachers')}
        options={teacherOptions}
        pagedQuery={teachersQuery}
        emptyMessage={t('courses.noTeachersToPick')}
        isMultiple
      />
      <DateField name="startDate" label={t('courses.startDate')} />
    </FormScreen>
  );
}

export function BatchFormScreen() {
  const { t } = useTranslation();
  const { batchId, courseId } = useLocalSearchParams();
  const newBatchId = useNewId();
  const batchQuery = useBatch(batchId);

  if (!batchId) {
    return <BatchForm title={t('courses.newBatch')} batch={{ id: newBatchId, courseId }} />;
  }
  return (
    <FormLoader title={t('courses.editBatch')} query={batchQuery}>
      {(batch) => <BatchForm title={t('courses.editBatch')} batch={batch} />}
    </FormLoader>
  );
}
