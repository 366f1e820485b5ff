import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { materialSchema } from '../../../functions/domain/materials.js';
import {
  ChoiceField,
  FormLoader,
  FormScreen,
  TextField,
  useFormDraft,
  useSchemaForm,
} from '../../components/form/index.js';
import { useNewId } from '../../hooks/useNewId.js';
import { BatchField } from '../courses/BatchField.js';
import { SubjectField } from '../courses/SubjectField.js';
import { AttachmentPicker, useAttachments } from '../media/index.js';
import { ChapterField } from './ChapterField.js';
import { useMaterial, useMaterialActions } from './queries.js';

const ATTACHMENT_OPTIONS = { scope: 'material', kinds: ['image', 'pdf', 'video'], maxCount: 1 };
const EMPTY_VALUES = { format: 'file', fileId: null, title: '', subject: '', chapter: '', text: '' };

/** Mirrors the attachment into the field `fileId`, so that the schema can require it and a change marks the form dirty. */
function FileField({ attachments }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'fileId' });
  const fileId = attachments.items[0]?.id ?? null;

  useEffect(() => {
    if (field.value !== fileId) {
      field.onChange(fileId);
    }
  }, [field, fileId]);

  return (
    <AttachmentPicker attachments={attachments} label={t('materials.file')} errorMessage={fieldState.error?.message} />
  );
}

function MaterialForm({ form, attachments, materialId, isNew, onSaved, ...screenProps }) {
  const { t } = useTranslation();
  const { saveMaterial } = useMaterialActions();
  const format = useWatch({ control: form.control, name: 'format' });

  async function submitMaterial(values) {
    const [path] = values.format === 'file' ? await attachments.uploadAll(values.batchId) : [];
    await saveMaterial({ ...values, materialId, isNew, file: path ? { ...attachments.items[0], path } : null });
    await onSaved?.();
  }

  return (
    <FormScreen
      {...screenProps}
      form={form}
      onSubmit={submitMaterial}
      disabledReason={attachments.isPreparing ? t('media.preparing') : undefined}
    >
      <ChoiceField
        name="format"
        options={['file', 'note'].map((value) => ({ value, label: t(`materials.formats.${value}`) }))}
      />
      {format === 'file' ? (
        <FileField attachments={attachments} />
      ) : (
        <TextField name="text" label={t('materials.noteText')} placeholder={t('materials.noteExample')} multiline />
      )}
      <TextField name="title" label={t('materials.titleField')} placeholder={t('materials.titleExample')} />
      <BatchField isDisabled={!isNew} />
      <SubjectField />
      <ChapterField />
    </FormScreen>
  );
}

function NewMaterialForm({ batchId }) {
  const { t } = useTranslation();
  const materialId = useNewId();
  const draftKey = `material:${batchId}`;
  const form = useSchemaForm(materialSchema, { ...EMPTY_VALUES, batchId });
  const clearDraft = useFormDraft(form, draftKey);
  const attachments = useAttachments({ ...ATTACHMENT_OPTIONS, draftKey });

  return (
    <MaterialForm
      isNew
      form={form}
      attachments={attachments}
      materialId={materialId}
      title={t('materials.add')}
      submitLabel={t('materials.share')}
      successMessage={t('materials.wasShared')}
      isDraftSaved={!attachments.isUploading}
      onSaved={() => Promise.all([clearDraft(), attachments.clear()])}
    />
  );
}

function EditMaterialForm({ material: { id, batchId, mediaUrl, title, subject, chapter, text } }) {
  const { t } = useTranslation();
  const format = mediaUrl ? 'file' : 'note';
  const form = useSchemaForm(materialSchema, { batchId, format, fileId: mediaUrl, title, subject, chapter, text });
  const attachments = useAttachments({ ...ATTACHMENT_OPTIONS, initialPaths: mediaUrl ? [mediaUrl] : [] });

  return (
    <MaterialForm
      form={form}
      attachments={attachments}
      materialId={id}
      title={t('materials.edit')}
      submitLabel={t('materials.saveChanges')}
      successMessage={t('materials.wasUpdated')}
    />
  );
}

export function MaterialFormScreen() {
  const { t } = useTranslation();
  const { materialId, batchId = '' } = useLocalSearchParams();
  const materialQuery = useMaterial(materialId);

  if (!materialId) {
    return <NewMaterialForm batchId={batchId} />;
  }
  return (
    <FormLoader title={t('materials.edit')} query={materialQuery}>
      {(material) => <EditMaterialForm material={material} />}
    </FormLoader>
  );
}
