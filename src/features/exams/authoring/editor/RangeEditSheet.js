import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { groupNameSchema, marksSchema, negativeSchema } from '../../../../../functions/domain/testAuthoring.js';
import { ChoiceField, NumberField, useSchemaForm } from '../../../../components/form/index.js';
import { Button, Sheet, Text } from '../../../../components/index.js';
import { showToast } from '../../../../services/toast.js';
import { ANSWER_FORMATS, editQuestionRange } from '../draftEdits.js';
import { FieldPair, GroupingFields, MarkingFields } from '../fieldPairs.js';
import { useDraftActions } from '../queries.js';

function createRangeSchema(questionCount) {
  const numberSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(questionCount));
  return v.pipe(
    v.object({
      firstNumber: numberSchema,
      lastNumber: numberSchema,
      answerFormat: v.nullable(v.picklist(ANSWER_FORMATS)),
      marks: v.nullable(marksSchema),
      negative: v.nullable(negativeSchema),
      section: groupNameSchema,
      topic: groupNameSchema,
    }),
    v.forward(
      v.check(({ firstNumber, lastNumber }) => firstNumber <= lastNumber, 'authoring.validation.rangeOrder'),
      ['lastNumber'],
    ),
  );
}

/** Sets the marks, section or topic of consecutive questions at once, and in paper mode their answer format. */
export function RangeEditSheet({ draft, onClose }) {
  const { t } = useTranslation();
  const { saveDraft } = useDraftActions();
  const form = useSchemaForm(createRangeSchema(draft.questions.length), {
    firstNumber: 1,
    lastNumber: draft.questions.length,
    answerFormat: null,
    marks: null,
    negative: null,
    section: '',
    topic: '',
  });

  function applyChanges(changes) {
    saveDraft({ ...draft, questions: editQuestionRange(draft.questions, changes) });
    showToast(t('authoring.range.applied', { count: changes.lastNumber - changes.firstNumber + 1 }));
    onClose();
  }

  return (
    <Sheet title={t('authoring.range.title')} onClose={onClose}>
      <FormProvider {...form}>
        <Text color="textSecondary">{t('authoring.range.hint')}</Text>
        <FieldPair>
          <NumberField name="firstNumber" label={t('authoring.range.first')} keyboardType="number-pad" />
          <NumberField name="lastNumber" label={t('authoring.range.last')} keyboardType="number-pad" />
        </FieldPair>
        {draft.mode === 'paper' ? (
          <ChoiceField
            name="answerFormat"
            label={t('authoring.question.answerFormat')}
            options={ANSWER_FORMATS.map((value) => ({ value, label: t(`authoring.answerFormats.${value}`) }))}
          />
        ) : null}
        <MarkingFields />
        <GroupingFields />
        <Button label={t('authoring.range.apply')} onPress={form.handleSubmit(applyChanges)} />
      </FormProvider>
    </Sheet>
  );
}
