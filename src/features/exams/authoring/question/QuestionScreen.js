import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { FormProvider, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listLatexSources } from '../../../../../functions/domain/richText.js';
import { MAX_QUESTION_COUNT, QUESTION_SCHEMAS } from '../../../../../functions/domain/testAuthoring.js';
import { NumberField, TextField, useSchemaForm } from '../../../../components/form/index.js';
import { Button, Card, Notice, Row, Screen, ScrollBody, Text } from '../../../../components/index.js';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue.js';
import { useLatestRef } from '../../../../hooks/useLatestRef.js';
import { navigateBack } from '../../../../utils/navigation.js';
import { RichText } from '../../RichText.js';
import { buildBlankQuestion, upsertQuestion } from '../draftEdits.js';
import { DraftFileField } from '../DraftFileField.js';
import { EditableTestLoader } from '../EditableTestLoader.js';
import { GroupingFields, MarkingFields } from '../fieldPairs.js';
import { useDraftActions } from '../queries.js';
import { FormulaStatus } from '../QuestionCard.js';
import { useFormulas } from '../useFormulas.js';
import { AnswerFormatField, NumericKeyField } from './AnswerFields.js';
import { OptionsField } from './OptionsField.js';

const AUTOSAVE_DELAY_MS = 500;
const FORMULA_PREVIEW_DELAY_MS = 700;

/** Calls `onSave(values)` shortly after a change of `form`, and on unmount if a change is still unsaved. */
function useAutosave({ watch, getValues }, onSave) {
  const onSaveRef = useLatestRef(onSave);

  useEffect(() => {
    let timer = null;
    function saveValues() {
      clearTimeout(timer);
      timer = null;
      onSaveRef.current(getValues());
    }
    const subscription = watch(() => {
      timer ??= setTimeout(saveValues, AUTOSAVE_DELAY_MS);
    });
    return () => {
      subscription.unsubscribe();
      if (timer) {
        saveValues();
      }
    };
  }, [watch, getValues, onSaveRef]);
}

/** Shows the text or texts of the field `name` as students will see them, if they contain a formula. */
function FormulaPreview({ name }) {
  const { t } = useTranslation();
  const textWithFormulas = [useWatch({ name })]
    .flat()
    .filter((fieldText) => listLatexSources([fieldText]).length > 0)
    .join('\n');
  const text = useDebouncedValue(textWithFormulas, FORMULA_PREVIEW_DELAY_MS);
  const { formulas, ...formulaStatus } = useFormulas([text]);

  if (!text) {
    return null;
  }
  return (
    <Card gap="sm">
      <Text variant="captionStrong" color="textSecondary">
        {t('authoring.question.studentView')}
      </Text>
      <RichText text={text} formulas={formulas} />
      <FormulaStatus {...formulaStatus} />
    </Card>
  );
}

function ImageField(fileFieldProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'imageUrl' });
  return (
    <DraftFileField
      {...fileFieldProps}
      kind="image"
      label={t('authoring.question.image')}
      path={field.value}
      errorMessage={fieldState.invalid ? 'authoring.invalidFields.imageUrl' : undefined}
      onChange={field.onChange}
    />
  );
}

function QuestionFields({ draft, questionId, onUploadingChange }) {
  const { t } = useTranslation();
  const [type, allowMultiple] = useWatch({ name: ['type', 'allowMultiple'] });
  const hasTexts = draft.mode === 'questions';

  return (
    <ScrollBody gap="lg">
      <AnswerFormatField />
      {hasTexts ? (
        <TextField
          name="text"
          label={t('authoring.question.text')}
          hint={t('authoring.question.formulaHint')}
          multiline
        />
      ) : null}
      <FormulaPreview name="text" />
      {type === 'mcq' ? <OptionsField hasTexts={hasTexts} /> : <NumericKeyField />}
      <FormulaPreview name="options" />
      <MarkingFields />
      {allowMultiple ? (
        <NumberField
          name="marksPerCorrectOption"
          label={t('authoring.question.partialMarks')}
          hint={t('authoring.question.partialMarksHint')}
        />
      ) : null}
      <GroupingFields />
      {hasTexts ? <ImageField testId={draft.id} ownerId={questionId} onUploadingChange={onUploadingChange} /> : null}
      <TextField name="solution" label={t('authoring.question.solution')} multiline />
      <FormulaPreview name="solution" />
    </ScrollBody>
  );
}

/** Edits the question `questionId`. A new id joins the draft with the first change. */
function QuestionForm({ editableTest: { draft, saveState }, questionId }) {
  const { t } = useTranslation();
  const { saveDraft, generateQuestionId } = useDraftActions();
  const { questions } = draft;
  const storedIndex = questions.findIndex(({ id }) => id === questionId);
  const questionIndex = storedIndex < 0 ? questions.length : storedIndex;
  const nextQuestion = questions[questionIndex + 1];
  const form = useSchemaForm(
    QUESTION_SCHEMAS[draft.mode],
    questions[questionIndex] ?? buildBlankQuestion(questionId, questions.at(-1)),
  );

  const [isUploading, setIsUploading] = useState(false);

  function saveQuestion(values) {
    // The form mutates its own options array.
    saveDraft({ ...draft, questions: upsertQuestion(questions, { ...values, options: [...values.options] }) });
  }
  useAutosave(form, saveQuestion);

  function openNextQuestion(values) {
    // The next form takes its defaults from this question before the autosave on unmount runs.
    saveQuestion(values);
    router.setParams({ questionId: nextQuestion?.id ?? generateQuestionId() });
  }

  const footer = (
    <>
      {Object.keys(form.formState.errors).length > 0 ? <Notice tone="danger" message={t('forms.fixErrors')} /> : null}
      <Row canWrap>
        {questionIndex + 1 < MAX_QUESTION_COUNT ? (
          <Button
            variant="secondary"
            isDisabled={isUploading}
            label={t(nextQuestion ? 'authoring.question.next' : 'authoring.question.addAnother')}
            onPress={form.handleSubmit(openNextQuestion)}
            style={styles.button}
          />
        ) : null}
        <Button
          label={t('common.done')}
          isLoading={isUploading}
          onPress={form.handleSubmit(navigateBack)}
          style={styles.button}
        />
      </Row>
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        isPlain
        title={t('exams.questionNumber', { number: questionIndex + 1 })}
        subtitle={t(`authoring.saveStates.${saveState}`)}
        hasOfflineBanner={false}
        footer={footer}
      >
        <QuestionFields draft={draft} questionId={questionId} onUploadingChange={setIsUploading} />
      </Screen>
    </FormProvider>
  );
}

export function QuestionScreen() {
  const { t } = useTranslation();
  const { questionId } = useLocalSearchParams();
  return (
    <EditableTestLoader isPlain title={t('authoring.question.text')}>
      {(editableTest) => <QuestionForm key={questionId} editableTest={editableTest} questionId={questionId} />}
    </EditableTestLoader>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, minWidth: '40%' },
});
