import { CommonActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { addLocalDays, getInstant } from '../../../../functions/domain/calendar.js';
import { MINUTE_MS } from '../../../../functions/domain/durations.js';
import { DEFAULT_SOLUTIONS_DELAY_MIN, testScheduleSchema } from '../../../../functions/domain/testAuthoring.js';
import {
  ChoiceField,
  DateTimeField,
  FormScreen,
  NumberField,
  TextField,
  useFormDraft,
  useSchemaForm,
} from '../../../components/form/index.js';
import { getTimeZone } from '../../../services/institute.js';
import { getServerNow } from '../../../services/serverClock.js';
import { formatDuration, getInstituteDate } from '../../../utils/formatDate.js';
import { navigateBack } from '../../../utils/navigation.js';
import { EditableTestLoader } from './EditableTestLoader.js';
import { DraftFacts } from './editor/EditorSummary.js';
import { useDraftActions } from './queries.js';

const SOLUTIONS_DELAYS_MIN = [0, DEFAULT_SOLUTIONS_DELAY_MIN, 120, 24 * 60];
const DEFAULT_CLOSING_TIME = '21:00';
// The pace of JEE Main: 75 questions in 180 minutes.
const MINUTES_PER_QUESTION = 2.4;
const MAX_SUGGESTED_DURATION_MIN = 180;

function suggestSchedule(questionCount) {
  const now = getServerNow();
  return {
    startAt: new Date(now - (now % MINUTE_MS)),
    endAt: getInstant(addLocalDays(getInstituteDate(), 1), DEFAULT_CLOSING_TIME, getTimeZone()),
    durationMin: Math.min(MAX_SUGGESTED_DURATION_MIN, 5 * Math.ceil((questionCount * MINUTES_PER_QUESTION) / 5)),
    solutionsDelayMin: DEFAULT_SOLUTIONS_DELAY_MIN,
  };
}

function getSchedule({ startAt, endAt, durationMin, solutionsReleaseAt }) {
  return { startAt, endAt, durationMin, solutionsDelayMin: (solutionsReleaseAt - endAt) / MINUTE_MS };
}

/** Without the editor in the stack, going back leads to the screen that opened it. */
function removeEditorRoute(stackState) {
  const routes = stackState.routes.filter(({ name }) => name !== 'test-editor');
  return CommonActions.reset({ ...stackState, routes, index: routes.length - 1 });
}

function ScheduleForm({ editableTest: { draft, test, isLocked } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { publishDraft, extendTest } = useDraftActions();
  const schedule = test ? getSchedule(test) : suggestSchedule(draft.questions.length);
  const form = useSchemaForm(testScheduleSchema, { testId: draft.id, title: draft.title, ...schedule });
  const clearFormDraft = useFormDraft(form, `testSchedule:${draft.id}`);
  const delayOptions = SOLUTIONS_DELAYS_MIN.map((value) => ({
    value,
    label: value === 0 ? t('authoring.schedule.atOnce') : formatDuration(value * MINUTE_MS),
  }));

  function leaveEditor() {
    clearFormDraft();
    navigation.dispatch(removeEditorRoute);
    navigateBack();
  }

  return (
    <FormScreen
      title={t('authoring.schedule.title')}
      form={form}
      submitLabel={t(test ? 'authoring.schedule.update' : 'authoring.schedule.publish')}
      onSubmit={(values) => (isLocked ? extendTest(values) : publishDraft(draft, values))}
      onSuccess={leaveEditor}
      successMessage={t(test ? 'authoring.schedule.updated' : 'authoring.schedule.published')}
      isDraftSaved
    >
      <DraftFacts draft={draft} />
      <TextField name="title" label={t('authoring.testTitle')} autoCapitalize="words" />
      {isLocked ? null : <DateTimeField name="startAt" label={t('authoring.schedule.opens')} />}
      <DateTimeField
        name="endAt"
        label={t('authoring.schedule.closes')}
        hint={t(isLocked ? 'authoring.schedule.extendHint' : 'authoring.schedule.closesHint')}
        minimumDate={getInstituteDate()}
      />
      {isLocked ? null : (
        <NumberField name="durationMin" label={t('authoring.schedule.duration')} keyboardType="number-pad" />
      )}
      <ChoiceField
        name="solutionsDelayMin"
        label={t('authoring.schedule.solutions')}
        hint={t('authoring.schedule.solutionsHint')}
        options={delayOptions}
      />
    </FormScreen>
  );
}

export function TestScheduleScreen() {
  const { t } = useTranslation();
  return (
    <EditableTestLoader title={t('authoring.schedule.title')}>
      {(editableTest) => <ScheduleForm editableTest={editableTest} />}
    </EditableTestLoader>
  );
}
