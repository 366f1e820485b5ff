import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  createNewDoubtSchema,
  MAX_DOUBT_IMAGE_COUNT,
  MAX_DOUBT_TEXT_LENGTH,
} from '../../../functions/domain/doubts.js';
import { FormScreen, TextField, useFormDraft, useSchemaForm } from '../../components/form/index.js';
import { EmptyState, FormSkeleton, QueryView, Screen, ScrollBody } from '../../components/index.js';
import { useNewId } from '../../hooks/useNewId.js';
import { useInstitute } from '../../services/institute.js';
import { replaceScreen } from '../../utils/navigation.js';
import { BatchField } from '../courses/BatchField.js';
import { useMyBatches } from '../courses/queries.js';
import { SubjectField } from '../courses/SubjectField.js';
import { AttachmentPicker, useAttachments } from '../media/index.js';
import { useDoubtActions } from './queries.js';

function NewDoubtForm({ batches }) {
  const { t } = useTranslation();
  const { createDoubt } = useDoubtActions();
  const { batchId, subject, text = '' } = useLocalSearchParams();
  const subjects = useInstitute((institute) => institute.subjects);
  const onlyBatch = batches.length === 1 ? batches[0] : null;
  // A link that supplies the question has its own draft, so it does not replace a doubt in progress.
  const draftKey = `newDoubt:${text.slice(0, 200)}`;
  const attachments = useAttachments({ draftKey, scope: 'doubt', kinds: ['image'], maxCount: MAX_DOUBT_IMAGE_COUNT });
  const imageCount = attachments.items.length;

  const form = useSchemaForm(createNewDoubtSchema(imageCount), {
    doubtId: useNewId(),
    batchId: batches.find(({ id }) => id === batchId)?.id ?? onlyBatch?.id ?? '',
    subject: subjects.includes(subject) ? subject : '',
    text: text.slice(0, MAX_DOUBT_TEXT_LENGTH),
  });
  const clearDraft = useFormDraft(form, draftKey);

  const { clearErrors } = form;
  useEffect(() => clearErrors('text'), [clearErrors, imageCount]);

  async function sendDoubt(values) {
    const images = await attachments.uploadAll(values.doubtId);
    // A restored draft can name a batch that the student has left since.
    await createDoubt({ ...values, batchId: onlyBatch?.id ?? values.batchId, images });
    await Promise.all([clearDraft(), attachments.clear()]);
    return values.doubtId;
  }

  return (
    <FormScreen
      title={t('doubts.newDoubt')}
      subtitle={onlyBatch?.name}
      form={form}
      submitLabel={t('doubts.send')}
      onSubmit={sendDoubt}
      onSuccess={(doubtId) => replaceScreen(`/doubt/${doubtId}`)}
      successMessage={t('doubts.sent')}
      isDraftSaved
    >
      {onlyBatch ? null : <BatchField />}
      <SubjectField />
      <AttachmentPicker attachments={attachments} label={t('doubts.photos')} />
      <TextField
        name="text"
        label={t('doubts.question')}
        placeholder={t('doubts.questionPlaceholder')}
        hint={t('doubts.questionHint')}
        maxLength={MAX_DOUBT_TEXT_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

export function NewDoubtScreen() {
  const { t } = useTranslation();
  const batchesQuery = useMyBatches();

  if (batchesQuery.data?.length > 0) {
    return <NewDoubtForm batches={batchesQuery.data} />;
  }
  return (
    <Screen title={t('doubts.newDoubt')}>
      <QueryView query={batchesQuery} skeleton={<FormSkeleton />}>
        {() => (
          <ScrollBody>
            <EmptyState
              icon="school-outline"
              title={t('doubts.enrolTitle')}
              message={t('doubts.enrolMessage')}
              action={{ label: t('doubts.seeCourses'), onPress: () => router.dismissTo('/courses') }}
            />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
