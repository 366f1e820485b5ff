import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { listQuestionTexts } from '../../../../functions/domain/testAuthoring.js';
import {
  Button,
  EmptyState,
  ProgressBar,
  QuestionSkeleton,
  Row,
  Screen,
  ScrollBody,
  TextLink,
} from '../../../components/index.js';
import { navigateBack } from '../../../utils/navigation.js';
import { FileViewer } from '../../media/index.js';
import { QuestionView } from '../QuestionView.js';
import { Solution } from '../Solution.js';
import { EditableTestLoader } from './EditableTestLoader.js';
import { FormulaStatus, QuestionTitle } from './QuestionCard.js';
import { useFormulas } from './useFormulas.js';

function PreviewedQuestion({ question, questionNumber }) {
  const { t } = useTranslation();
  const { formulas, ...formulaStatus } = useFormulas([...listQuestionTexts(question), question.solution]);
  const [answer, setAnswer] = useState('');
  const [isKeyVisible, setIsKeyVisible] = useState(false);

  return (
    <ScrollBody>
      <QuestionTitle question={question} questionNumber={questionNumber} />
      <QuestionView
        question={question}
        formulas={formulas}
        answer={answer}
        onChangeAnswer={setAnswer}
        correct={isKeyVisible ? question.correct : undefined}
      />
      {isKeyVisible && question.solution ? <Solution text={question.solution} formulas={formulas} /> : null}
      <FormulaStatus {...formulaStatus} />
      <TextLink
        icon={isKeyVisible ? 'eye-off-outline' : 'eye-outline'}
        label={t(isKeyVisible ? 'authoring.preview.hideAnswer' : 'authoring.preview.showAnswer')}
        onPress={() => setIsKeyVisible(!isKeyVisible)}
      />
    </ScrollBody>
  );
}

function TestPreview({ draft: { title, questions, paperPath }, initialQuestionId }) {
  const { t } = useTranslation();
  const [questionIndex, setQuestionIndex] = useState(() =>
    Math.max(
      0,
      questions.findIndex(({ id }) => id === initialQuestionId),
    ),
  );
  const question = questions[questionIndex];
  const isLast = questionIndex === questions.length - 1;
  const headerProps = { isPlain: true, hasOfflineBanner: false, title, subtitle: t('authoring.preview.subtitle') };

  if (paperPath || !question) {
    return (
      <Screen {...headerProps}>
        {paperPath ? (
          <FileViewer path={paperPath} />
        ) : (
          <EmptyState icon="eye-outline" title={t('authoring.editor.needsQuestions')} />
        )}
      </Screen>
    );
  }

  const footer = (
    <Row gap="md" canWrap>
      <Button
        variant="secondary"
        icon="arrow-left"
        label={t('exams.runner.previous')}
        isDisabled={questionIndex === 0}
        onPress={() => setQuestionIndex(questionIndex - 1)}
      />
      <Button
        label={t(isLast ? 'common.done' : 'exams.runner.next')}
        trailingIcon={isLast ? undefined : 'arrow-right'}
        onPress={isLast ? navigateBack : () => setQuestionIndex(questionIndex + 1)}
        style={styles.nextButton}
      />
    </Row>
  );
  const progressBar = (
    <ProgressBar progress={(questionIndex + 1) / questions.length} label={t('authoring.preview.title')} />
  );

  return (
    <Screen {...headerProps} headerContent={progressBar} footer={footer}>
      <PreviewedQuestion key={question.id} question={question} questionNumber={questionIndex + 1} />
    </Screen>
  );
}

export function TestPreviewScreen() {
  const { t } = useTranslation();
  const { questionId } = useLocalSearchParams();
  return (
    <EditableTestLoader isPlain title={t('authoring.preview.title')} skeleton={<QuestionSkeleton />}>
      {({ draft }) => <TestPreview draft={draft} initialQuestionId={questionId} />}
    </EditableTestLoader>
  );
}

const styles = StyleSheet.create({
  nextButton: { flexGrow: 1 },
});
