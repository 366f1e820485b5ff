import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { parseOptionIndexes } from '../../../../functions/domain/scoring.js';
import { listQuestionTexts } from '../../../../functions/domain/testAuthoring.js';
import { Card, Column, Icon, Notice, Pill, Row, Text } from '../../../components/index.js';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../constants/theme.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { formatNumber } from '../../../utils/formatNumber.js';
import { formatAnswer, getOptionLetter } from '../answerInput.js';
import { RichText } from '../RichText.js';
import { findInvalidField } from './draftEdits.js';
import { useFormulas } from './useFormulas.js';

export function FormulaStatus({ invalidSources, isPending }) {
  const { t } = useTranslation();

  if (isPending) {
    return (
      <Text variant="caption" color="textSecondary" aria-busy>
        {t('authoring.question.drawingFormulas')}
      </Text>
    );
  }
  return invalidSources.length > 0 ? (
    <Notice tone="danger" title={t('authoring.question.invalidFormula')} message={invalidSources.join('\n')} />
  ) : null;
}

export function QuestionTitle({ question: { marks, negative }, questionNumber, style }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" canWrap style={style}>
      <Text variant="heading" style={styles.title}>
        {t('exams.questionNumber', { number: questionNumber })}
      </Text>
      {marks > 0 ? <Pill tone="success" label={`+${formatNumber(marks)}`} /> : null}
      {negative > 0 ? <Pill tone="danger" label={formatNumber(-negative)} /> : null}
    </Row>
  );
}

function AnswerLine({ label, text, formulas, isCorrect }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Row style={[styles.answerLine, isCorrect && { backgroundColor: colors.successTint }]}>
      <Text variant="bodyStrong" color={isCorrect ? 'success' : 'textSecondary'} style={styles.answerLabel}>
        {label}
      </Text>
      <Column isFlexible>
        <RichText text={text} formulas={formulas} variant="body" />
      </Column>
      {isCorrect ? (
        <View accessible role="img" aria-label={t('exams.review.correctAnswer')}>
          <Icon name="check" size={18} color="success" />
        </View>
      ) : null}
    </Row>
  );
}

/** A compact view of a question with its key, for a teacher. `action` is a control in its top corner. */
export function QuestionCard({ question, questionNumber, hasSolutionText = false, action, onPress }) {
  const { t } = useTranslation();
  const { text, options, correct, topic, solution } = question;
  const { formulas, ...formulaStatus } = useFormulas([...listQuestionTexts(question), hasSolutionText ? solution : '']);
  const invalidField = findInvalidField(question, 'questions');
  const details = [
    topic,
    question.imageUrl && t('authoring.question.hasImage'),
    solution && !hasSolutionText && t('authoring.question.hasSolution'),
  ].filter(Boolean);

  return (
    <View>
      <Card gap="sm" onPress={onPress}>
        <QuestionTitle
          question={question}
          questionNumber={questionNumber}
          style={action ? styles.titleBesideAction : null}
        />
        {text ? <RichText text={text} formulas={formulas} variant="bodyLarge" /> : null}
        <View style={styles.answers}>
          {options.map((option, optionIndex) => (
            <AnswerLine
              key={optionIndex}
              label={getOptionLetter(optionIndex)}
              text={option}
              formulas={formulas}
              isCorrect={parseOptionIndexes(correct).includes(optionIndex)}
            />
          ))}
          {question.type === 'numeric' && correct ? (
            <AnswerLine label={t('authoring.question.answer')} text={formatAnswer(question, correct)} isCorrect />
          ) : null}
        </View>
        {hasSolutionText && solution ? (
          <RichText
            text={t('authoring.question.solutionText', { solution })}
            formulas={formulas}
            variant="body"
            color="textSecondary"
          />
        ) : null}
        {details.length > 0 ? (
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        ) : null}
        {invalidField ? (
          <Notice
            tone="warning"
            message={t([`authoring.invalidFields.${invalidField}`, 'authoring.invalidFields.other'])}
          />
        ) : null}
        <FormulaStatus {...formulaStatus} />
      </Card>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
  titleBesideAction: { paddingRight: MIN_TOUCH_SIZE - spacing.md },
  action: { position: 'absolute', top: spacing.sm, right: spacing.xs },
  answers: { gap: 2 },
  answerLine: { paddingHorizontal: 10, paddingVertical: 5, borderRadius: radii.input },
  answerLabel: { minWidth: 14 },
});
