import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/index.js';
import { useTheme } from '../../../contexts/ThemeContext.js';
import { FileViewer } from '../../media/index.js';
import { AnswerGrid, AnswerGridRow } from '../AnswerGrid.js';
import { useResponse } from './responses.js';

export function ResponseRow({ session, question, questionIndex }) {
  const { t } = useTranslation();
  const { answer, isMarked, setAnswer, toggleMark } = useResponse(session, question.id);
  const number = questionIndex + 1;
  const markButton = (
    <IconButton
      icon={isMarked ? 'bookmark' : 'bookmark-outline'}
      variant={isMarked ? 'muted' : 'plain'}
      label={`${t('exams.questionNumber', { number })}: ${t(isMarked ? 'exams.runner.marked' : 'exams.runner.mark')}`}
      onPress={toggleMark}
    />
  );

  return (
    <AnswerGridRow
      question={question}
      questionNumber={number}
      answer={answer}
      onChangeAnswer={setAnswer}
      trailing={markButton}
    />
  );
}

/** The PDF of a paper-mode test. The answer grid covers it, so that the PDF keeps its page and zoom. */
export function PaperPage({ session, paper, isGridVisible }) {
  const { colors } = useTheme();

  function renderRow(question, questionIndex) {
    return <ResponseRow session={session} question={question} questionIndex={questionIndex} />;
  }

  return (
    <View style={styles.page}>
      <View aria-hidden={isGridVisible} style={styles.page}>
        <FileViewer path={paper.paperPath} />
      </View>
      {isGridVisible ? (
        <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
          <AnswerGrid questions={paper.questions} renderRow={renderRow} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
