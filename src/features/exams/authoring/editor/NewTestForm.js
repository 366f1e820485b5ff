import { router } from 'expo-router';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { idSchema } from '../../../../../functions/domain/schemas.js';
import { MAX_QUESTION_COUNT, testTitleSchema } from '../../../../../functions/domain/testAuthoring.js';
import { Field, NumberField, TextField, useSchemaForm } from '../../../../components/form/index.js';
import { Button, OptionCard, Screen, ScrollBody } from '../../../../components/index.js';
import { useNewId } from '../../../../hooks/useNewId.js';
import { BatchField } from '../../../courses/BatchField.js';
import { buildBlankQuestion } from '../draftEdits.js';
import { useDraftActions } from '../queries.js';
import { TestDraftList } from '../TestDraftList.js';

const MODE_ICONS = { questions: 'format-list-numbered', paper: 'file-pdf-box' };

const commonEntries = { title: testTitleSchema, batchId: idSchema };
const newTestSchema = v.variant('mode', [
  v.object({ ...commonEntries, mode: v.literal('questions') }),
  v.object({
    ...commonEntries,
    mode: v.literal('paper'),
    questionCount: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_QUESTION_COUNT)),
  }),
]);

function showDraft(testId) {
  router.setParams({ testId });
}

function ModeFields() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'mode' });

  return (
    <>
      <Field label={t('authoring.newTest.mode')}>
        {Object.entries(MODE_ICONS).map(([mode, icon]) => (
          <OptionCard
            key={mode}
            icon={icon}
            tone="highlight"
            title={t(`authoring.newTest.${mode}Title`)}
            subtitle={t(`authoring.newTest.${mode}Hint`)}
            isSelected={field.value === mode}
            onPress={() => field.onChange(mode)}
          />
        ))}
      </Field>
      {field.value === 'paper' ? (
        <NumberField name="questionCount" label={t('authoring.newTest.questionCount')} keyboardType="number-pad" />
      ) : null}
    </>
  );
}

/** Creates a draft on the phone, so it works offline. */
export function NewTestForm({ batchId = '' }) {
  const { t } = useTranslation();
  const { saveDraft, generateQuestionId } = useDraftActions();
  const testId = useNewId();
  const form = useSchemaForm(newTestSchema, { title: '', batchId, mode: 'questions', questionCount: null });

  async function createDraft({ questionCount = 0, ...fields }) {
    const questions = Array.from({ length: questionCount }, () => buildBlankQuestion(generateQuestionId()));
    await saveDraft({ id: testId, ...fields, paperPath: null, questions });
    showDraft(testId);
  }

  return (
    <FormProvider {...form}>
      <Screen
        title={t('authoring.newTest.title')}
        offlineHint={t('authoring.offlineHint')}
        footer={
          <Button label={t('common.continue')} trailingIcon="arrow-right" onPress={form.handleSubmit(createDraft)} />
        }
      >
        <ScrollBody gap="lg">
          <TextField
            name="title"
            label={t('authoring.testTitle')}
            placeholder={t('authoring.newTest.titleExample')}
            autoCapitalize="words"
          />
          <BatchField />
          <ModeFields />
          <TestDraftList batchId={batchId} onOpen={showDraft} />
        </ScrollBody>
      </Screen>
    </FormProvider>
  );
}
