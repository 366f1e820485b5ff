import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { addLocalDays, getLocalTime } from '../../../../functions/domain/calendar.js';
import { classUpdateSchema, newClassesSchema } from '../../../../functions/domain/classSchedule.js';
import { MINUTE_MS } from '../../../../functions/domain/durations.js';
import { ChoiceField, FormLoader, FormScreen, useSchemaForm } from '../../../components/form/index.js';
import { useNewId } from '../../../hooks/useNewId.js';
import { requestConfirmation } from '../../../services/confirmation.js';
import { AppError } from '../../../services/errors.js';
import { i18n } from '../../../services/i18n.js';
import { getTimeZone } from '../../../services/institute.js';
import { getServerNow } from '../../../services/serverClock.js';
import { formatDateTime, getInstituteDate } from '../../../utils/formatDate.js';
import { BatchField } from '../../courses/BatchField.js';
import { useLiveSession, useScheduleActions } from '../queries.js';
import { ClassFields, RecurrenceFields } from './ClassFields.js';

const HALF_HOUR_MS = 30 * MINUTE_MS;
const DEFAULT_SERIES_DAY_COUNT = 12 * 7;

function getStartFields(startAt) {
  return { date: getInstituteDate(startAt), localTime: getLocalTime(startAt, getTimeZone()) };
}

/** Calls `saveClasses(values)`. If the server reports a clash, saves only after the teacher confirms it. */
async function saveWithClashCheck(saveClasses, values) {
  const { clash } = await saveClasses(values);
  if (!clash) {
    return;
  }
  const details = { ...clash, time: formatDateTime(new Date(clash.startAtMs)) };
  const isConfirmed = await requestConfirmation({
    title: i18n.t('liveClasses.clash.title', details),
    message: i18n.t('liveClasses.clash.message', details),
    confirmLabel: i18n.t('liveClasses.clash.saveAnyway'),
    cancelLabel: i18n.t('liveClasses.clash.changeTime'),
  });
  if (!isConfirmed) {
    throw new AppError('class-clash', `The schedule overlaps ${clash.count} other sessions`, details);
  }
  await saveClasses({ ...values, isClashAllowed: true });
}

function NewClassForm({ batchId }) {
  const { t } = useTranslation();
  const { scheduleClasses } = useScheduleActions();
  const startFields = getStartFields(new Date(Math.ceil(getServerNow() / HALF_HOUR_MS) * HALF_HOUR_MS));
  const form = useSchemaForm(newClassesSchema, {
    scheduleId: useNewId(),
    batchId: batchId ?? '',
    title: '',
    subject: '',
    ...startFields,
    durationMin: 60,
    isWeekly: false,
    weekdays: [],
    lastDate: addLocalDays(startFields.date, DEFAULT_SERIES_DAY_COUNT - 1),
  });

  return (
    <FormScreen
      title={t('liveClasses.form.newTitle')}
      form={form}
      submitLabel={t('liveClasses.form.submit')}
      onSubmit={(values) => saveWithClashCheck(scheduleClasses, values)}
      successMessage={t('liveClasses.form.scheduled')}
    >
      <BatchField />
      <ClassFields />
      <RecurrenceFields />
    </FormScreen>
  );
}

function EditClassForm({ session }) {
  const { t } = useTranslation();
  const { updateClasses } = useScheduleActions();
  const { id: sessionId, title, subject, startAt, durationMin } = session;
  const form = useSchemaForm(classUpdateSchema, {
    sessionId,
    scope: 'one',
    title,
    subject,
    ...getStartFields(startAt),
    durationMin,
  });

  return (
    <FormScreen
      title={t('liveClasses.form.editTitle')}
      subtitle={session.batchName}
      form={form}
      onSubmit={(values) => saveWithClashCheck(updateClasses, values)}
      successMessage={t('liveClasses.form.updated')}
    >
      {session.seriesId ? (
        <ChoiceField
          name="scope"
          label={t('liveClasses.form.scope')}
          hint={t('liveClasses.form.scopeHint')}
          options={['one', 'following'].map((value) => ({ value, label: t(`liveClasses.form.scopes.${value}`) }))}
        />
      ) : null}
      <ClassFields />
    </FormScreen>
  );
}

export function ClassFormScreen() {
  const { t } = useTranslation();
  const { batchId, sessionId } = useLocalSearchParams();
  const sessionQuery = useLiveSession(sessionId);

  if (!sessionId) {
    return <NewClassForm batchId={batchId} />;
  }
  return (
    <FormLoader title={t('liveClasses.form.editTitle')} query={sessionQuery}>
      {(session) => <EditClassForm session={session} />}
    </FormLoader>
  );
}
