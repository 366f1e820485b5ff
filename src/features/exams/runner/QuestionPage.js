import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Pill, Row, ScrollBody, Text, TextLink } from '../../../components/index.js';
import { formatNumber } from '../../../utils/formatNumber.js';
import { QuestionView } from '../QuestionView.js';
import { useResponse } from './responses.js';

const MIN_SWIPE_DISTANCE = 60;

/** Calls `onMove(1)` after a swipe to the left and `onMove(-1)` after one to the right. A vertical drag scrolls. */
function createSwipeGesture(onMove) {
  return Gesture.Pan()
    .withTestId('question-swipe')
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onMove(-Math.sign(translationX));
      }
    });
}

function QuestionResponse({ session, question, formulas }) {
  const { t } = useTranslation();
  const { answer, isMarked, setAnswer, toggleMark } = useResponse(session, question.id);

  return (
    <>
      <QuestionView question={question} formulas={formulas} answer={answer} onChangeAnswer={setAnswer} />
      <Row justify="space-between" canWrap>
        <TextLink
          label={t(isMarked ? 'exams.runner.marked' : 'exams.runner.mark')}
          icon={isMarked ? 'bookmark' : 'bookmark-outline'}
          color="highlight"
          onPress={toggleMark}
        />
        <TextLink label={t('exams.runner.clear')} color="text" isDisabled={!answer} onPress={() => setAnswer('')} />
      </Row>
    </>
  );
}

/** The number of a question and its marking scheme. */
export function QuestionHeading({ paper, questionIndex }) {
  const { t } = useTranslation();
  const question = paper.questions[questionIndex];

  return (
    <Row justify="space-between" canWrap>
      <Text variant="heading" role="heading">
        {t('exams.questionNumber', { number: questionIndex + 1 })}{' '}
        <Text variant="bodyLarge" color="textSecondary">
          {t('exams.ofTotal', { total: paper.questions.length })}
        </Text>
      </Text>
      <Row gap="xs" canWrap>
        <Pill tone="success" label={`+${formatNumber(question.marks)}`} />
        {question.marksPerCorrectOption ? (
          <Pill
            tone="info"
            label={t('exams.runner.partialMarks', { marks: formatNumber(question.marksPerCorrectOption) })}
          />
        ) : null}
        {question.negative > 0 ? <Pill tone="danger" label={formatNumber(-question.negative)} /> : null}
      </Row>
    </Row>
  );
}

/** Only the current question is mounted, so the length of the paper does not affect rendering. */
export function QuestionPage({ session, paper, questionIndex, onMove }) {
  const question = paper.questions[questionIndex];

  return (
    <GestureDetector gesture={createSwipeGesture(onMove)} touchAction="pan-y">
      <View collapsable={false} style={styles.page}>
        <ScrollBody key={question.id}>
          <QuestionHeading paper={paper} questionIndex={questionIndex} />
          <QuestionResponse session={session} question={question} formulas={paper.formulas} />
        </ScrollBody>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
