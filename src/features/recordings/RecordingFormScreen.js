import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { recordingDetailsSchema, recordingFormSchema } from '../../../functions/domain/recordings.js';
import { FormLoader, FormScreen, TextField, useFormDraft, useSchemaForm } from '../../components/form/index.js';
import { ListRow, RowGroup } from '../../components/index.js';
import { useNewId } from '../../hooks/useNewId.js';
import { formatDateTime } from '../../utils/formatDate.js';
import { BatchField } from '../courses/BatchField.js';
import { SubjectField } from '../courses/SubjectField.js';
import { AttachmentPicker, useAttachments } from '../media/index.js';
import { useRecording, useRecordingActions } from './queries.js';
import { RecordingThumbnail } from './RecordingThumbnail.js';

function DetailFields() {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="title" label={t('recordings.form.title')} placeholder={t('recordings.form.titleExample')} />
      <SubjectField />
    </>
  );
}

function UploadForm({ batchId = '' }) {
  const { t } = useTranslation();
  const { publishRecording } = useRecordingActions();
  const draftKey = `recording:${batchId}`;
  const form = useSchemaForm(recordingFormSchema, { recordingId: useNewId(), batchId, title: '', subject: '' });
  const clearDraft = useFormDraft(form, draftKey);
  const attachments = useAttachments({ draftKey, scope: 'recording', kinds: ['video'], maxCount: 1 });

  async function uploadRecording(values) {
    const [mediaUrl] = await attachments.uploadAll(values.batchId);
    await publishRecording({ ...values, mediaUrl });
    await Promise.all([clearDraft(), attachments.clear()]);
  }

  return (
    <FormScreen
      title={t('recordings.upload')}
      form={form}
      submitLabel={t('recordings.form.publish')}
      disabledReason={attachments.items.length === 0 ? t('recordings.form.videoRequired') : undefined}
      onSubmit={uploadRecording}
      successMessage={t('recordings.form.published')}
      isDraftSaved
    >
      <AttachmentPicker attachments={attachments} label={t('recordings.form.video')} />
      <BatchField />
      <DetailFields />
    </FormScreen>
  );
}

function EditForm({ recording }) {
  const { t } = useTranslation();
  const { id, title, subject, recordedAt } = recording;
  const { updateRecording } = useRecordingActions();
  const form = useSchemaForm(recordingDetailsSchema, { recordingId: id, title, subject });

  return (
    <FormScreen
      title={t('recordings.form.edit')}
      form={form}
      onSubmit={updateRecording}
      successMessage={t('recordings.form.saved')}
    >
      <RowGroup>
        <ListRow
          leading={<RecordingThumbnail recording={recording} />}
          title={title}
          subtitle={formatDateTime(recordedAt)}
        />
      </RowGroup>
      <DetailFields />
    </FormScreen>
  );
}

export function RecordingFormScreen() {
  const { t } = useTranslation();
  const { batchId, recordingId } = useLocalSearchParams();
  const recordingQuery = useRecording(recordingId);

  if (!recordingId) {
    return <UploadForm batchId={batchId} />;
  }
  return (
    <FormLoader title={t('recordings.form.edit')} query={recordingQuery}>
      {(recording) => <EditForm recording={recording} />}
    </FormLoader>
  );
}
