import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';
import { createGradeSchema, MAX_FEEDBACK_LENGTH, returnSchema } from '../../../../functions/domain/assignments.js';
import { Field, NumberField, useFormDraft, useSchemaForm } from '../../../components/form/index.js';
import { Button, Row, Text, TextInput } from '../../../components/index.js';
import { useGrowingInputStyle } from '../../../components/thread/index.js';
import { useAction } from '../../../hooks/useAction.js';
import { showToast } from '../../../services/toast.js';
import { getFirstName } from '../../../utils/names.js';
import { useAssignmentActions } from '../queries.js';

/** Starts at one line, unlike a multiline `TextField`, to leave the height to the page. */
function FeedbackField() {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'feedback' });
  return (
    <Field label={t('assignments.feedback')} errorMessage={fieldState.error?.message} style={styles.wideItem}>
      <TextInput
        ref={field.ref}
        label={t('assignments.feedback')}
        placeholder={t('assignments.feedbackPlaceholder')}
        value={field.value}
        onChangeText={field.onChange}
        hasError={fieldState.invalid}
        maxLength={MAX_FEEDBACK_LENGTH}
        multiline
        style={useGrowingInputStyle(field.value)}
      />
    </Field>
  );
}

/** Grades or returns `submission`, whose `version` must be the one on screen. Typed marks and feedback are stored as a draft. */
export function GradeForm({ submission, hasNext, disabledReason, onSaved }) {
  const { t } = useTranslation();
  const { gradeSubmission, returnSubmission } = useAssignmentActions();
  const { id: submissionId, version, marks, maxMarks, studentName } = submission;
  const form = useSchemaForm(createGradeSchema(maxMarks), {
    submissionId,
    version,
    marks,
    feedback: submission.feedback ?? '',
  });
  const clearDraft = useFormDraft(form, `grade:${submissionId}`);

  async function saveReview(sendReview, review, successKey) {
    // A restored draft can contain an earlier `version`.
    await sendReview({ ...review, version });
    await clearDraft();
    showToast(t(successKey, { name: getFirstName(studentName) }));
    onSaved();
  }

  const gradeAction = useAction((review) => saveReview(gradeSubmission, review, 'assignments.wasGraded'));
  const returnAction = useAction((review) => saveReview(returnSubmission, review, 'assignments.wasReturned'));

  function handleReturn() {
    const result = v.safeParse(returnSchema, form.getValues());
    form.clearErrors();
    if (result.success) {
      returnAction.run(result.output);
    } else {
      form.setError('feedback', { message: 'assignments.returnNeedsFeedback' }, { shouldFocus: true });
    }
  }

  return (
    <FormProvider {...form}>
      <Row align="flex-start">
        <NumberField
          name="marks"
          label={t('assignments.marks')}
          nextName="feedback"
          trailing={<Text color="textSecondary" maxFontSizeMultiplier={1.2}>{`/ ${maxMarks}`}</Text>}
          style={styles.narrowItem}
        />
        <FeedbackField />
      </Row>
      <Row>
        <Button
          label={t('assignments.return')}
          accessibilityLabel={t('assignments.returnForRedoing')}
          variant="secondary"
          onPress={handleReturn}
          isLoading={returnAction.isPending}
          isDisabled={Boolean(disabledReason) || gradeAction.isPending}
          style={styles.narrowItem}
        />
        <Button
          label={t(hasNext ? 'assignments.saveAndNext' : 'assignments.saveGrade')}
          trailingIcon={hasNext ? 'arrow-right' : undefined}
          onPress={form.handleSubmit((review) => gradeAction.run(review))}
          isLoading={gradeAction.isPending}
          isDisabled={Boolean(disabledReason) || returnAction.isPending}
          style={styles.wideItem}
        />
      </Row>
      {disabledReason ? (
        <Text variant="caption" color="textSecondary" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  narrowItem: { flex: 3 },
  wideItem: { flex: 5 },
});
