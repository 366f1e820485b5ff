import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { assignmentSchema, MAX_ASSIGNMENT_FILE_COUNT } from '../../../../functions/domain/assignments.js';
import { addLocalDays, getInstant } from '../../../../functions/domain/calendar.js';
import {
  DateTimeField,
  FormLoader,
  FormScreen,
  NumberField,
  TextField,
  useFormDraft,
  useSchemaForm,
} from '../../../components/form/index.js';
import { useNewId } from '../../../hooks/useNewId.js';
import { useNow } from '../../../hooks/useNow.js';
import { getTimeZone } from '../../../services/institute.js';
import { getInstituteDate } from '../../../utils/formatDate.js';
import { replaceScreen } from '../../../utils/navigation.js';
import { BatchField } from '../../courses/BatchField.js';
import { SubjectField } from '../../courses/SubjectField.js';
import { AttachmentPicker, useAttachments } from '../../media/index.js';
import { useAssignment, useAssignmentActions } from '../queries.js';

const ATTACHMENT_OPTIONS = { scope: 'assignment', kinds: ['image', 'pdf'], maxCount: MAX_ASSIGNMENT_FILE_COUNT };
const DEFAULT_DAYS_UNTIL_DUE = 7;
const DEFAULT_DUE_TIME = '21:00';

function AssignmentFields({ attachments, isEditing = false }) {
  const { t } = useTranslation();
  const isPastDue = useWatch({ name: 'dueAt' }) < useNow();

  return (
    <>
      <BatchField isDisabled={isEditing} />
      <TextField
        name="title"
        label={t('assignments.title')}
        placeholder={t('assignments.titleExample')}
        nextName="instructions"
      />
      <SubjectField />
      <TextField
        name="instructions"
        label={t('assignments.instructions')}
        placeholder={t('assignments.instructionsExample')}
        multiline
      />
      <DateTimeField
        name="dueAt"
        label={t('assignments.due')}
        hint={t(isPastDue ? 'assignments.pastDueHint' : 'assignments.dueHint')}
      />
      <NumberField name="maxMarks" label={t('assignments.maxMarks')} keyboardType="number-pad" />
      <AttachmentPicker attachments={attachments} label={t('assignments.attachments')} />
    </>
  );
}

function NewAssignmentForm({ batchId = '' }) {
  const { t } = useTranslation();
  const { createAssignment } = useAssignmentActions();
  const draftKey = `newAssignment:${batchId}`;
  const attachments = useAttachments({ ...ATTACHMENT_OPTIONS, draftKey });
  const form = useSchemaForm(assignmentSchema, {
    assignmentId: useNewId(),
    batchId,
    title: '',
    subject: '',
    instructions: '',
    dueAt: getInstant(addLocalDays(getInstituteDate(), DEFAULT_DAYS_UNTIL_DUE), DEFAULT_DUE_TIME, getTimeZone()),
    maxMarks: null,
  });
  const clearDraft = useFormDraft(form, draftKey);

  async function postAssignment(values) {
    await createAssignment({ ...values, attachments: await attachments.uploadAll(values.batchId) });
    await Promise.all([clearDraft(), attachments.clear()]);
    return values.assignmentId;
  }

  return (
    <FormScreen
      title={t('assignments.newAssignment')}
      form={form}
      submitLabel={t('assignments.post')}
      onSubmit={postAssignment}
      onSuccess={(assignmentId) => replaceScreen(`/assignment/${assignmentId}`)}
      successMessage={t('assignments.wasPosted')}
      isDraftSaved
    >
      <AssignmentFields attachments={attachments} />
    </FormScreen>
  );
}

function EditAssignmentForm({ assignment }) {
  const { t } = useTranslation();
  const { updateAssignment } = useAssignmentActions();
  const attachments = useAttachments({ ...ATTACHMENT_OPTIONS, draftKey: null, initialPaths: assignment.attachments });
  const form = useSchemaForm(assignmentSchema, { ...assignment, assignmentId: assignment.id });

  async function saveAssignment(values) {
    await updateAssignment({ ...values, attachments: await attachments.uploadAll(values.batchId) });
    await attachments.clear();
  }

  return (
    <FormScreen
      title={t('assignments.editAssignment')}
      form={form}
      onSubmit={saveAssignment}
      successMessage={t('assignments.wasSaved')}
      hasUnsavedFiles={attachments.isDirty}
    >
      <AssignmentFields attachments={attachments} isEditing />
    </FormScreen>
  );
}

export function AssignmentFormScreen() {
  const { t } = useTranslation();
  const { assignmentId, batchId } = useLocalSearchParams();
  const assignmentQuery = useAssignment(assignmentId);

  if (!assignmentId) {
    return <NewAssignmentForm batchId={batchId} />;
  }
  return (
    <FormLoader title={t('assignments.editAssignment')} query={assignmentQuery}>
      {(assignment) => <EditAssignmentForm assignment={assignment} />}
    </FormLoader>
  );
}
