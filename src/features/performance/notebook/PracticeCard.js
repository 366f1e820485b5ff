import { useContext, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isAnswered, scoreQuestion } from '../../../../functions/domain/scoring.js';
import { Button, Column, Notice, Row, Screen, ScrollBody, Text } from '../../../components/index.js';
import { ScrollContext } from '../../../contexts/ScrollContext.js';
import { getErrorMessage } from '../../../services/errors.js';
import { getServerNow } from '../../../services/serverClock.js';
import { showToast } from '../../../services/toast.js';
import { countDaysUntil } from '../../../utils/formatDate.js';
import { playResultHaptic } from '../../../utils/haptics.js';
import { QuestionView } from '../../exams/QuestionView.js';
import { Solution } from '../../exams/Solution.js';
import { FileViewer } from '../../media/index.js';
import { useSaveReview } from './queries.js';
import { getNextSchedule } from './reviewCards.js';

const CORRECT_RATINGS = ['hard', 'good', 'easy'];

function countDaysUntilReturn(card, rating) {
  return countDaysUntil(getNextSchedule(card.schedule, rating, getServerNow()).dueAt);
}

function RatingButtons({ card, onRate }) {
  const { t } = useTranslation();
  return (
    <Row align="flex-start">
      {CORRECT_RATINGS.map((rating) => (
        <Column key={rating} gap="xs" isFlexible>
          <Button
            variant={rating === 'good' ? 'primary' : 'secondary'}
            label={t(`performance.ratings.${rating}`)}
            isCompact
            onPress={() => onRate(rating)}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('performance.practice.backIn', { count: countDaysUntilReturn(card, rating) })}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** Scrolls itself into view, because the options fill a small screen. */
function RevealedSolution({ question }) {
  const scrollToView = useContext(ScrollContext);
  const viewRef = useRef(null);
  return (
    <Column ref={viewRef} onLayout={() => viewRef.current && scrollToView(viewRef.current)}>
      <Solution text={question.solution} formulas={question.formulas} />
    </Column>
  );
}

/** Shows one card with its `question`. The review is saved when the answer is checked, and a rating refines it. */
export function PracticeCard({ card, headerProps, onDone }) {
  const { t } = useTranslation();
  const saveReview = useSaveReview();
  const [answer, setAnswer] = useState('');
  const [outcome, setOutcome] = useState(null);
  const { question } = card;

  function saveRating(rating) {
    saveReview(card, getNextSchedule(card.schedule, rating, getServerNow())).catch((error) =>
      showToast(getErrorMessage(error), 'danger'),
    );
  }

  function checkAnswer() {
    const result = scoreQuestion(question, answer);
    setOutcome(result.outcome);
    playResultHaptic(result.outcome === 'correct');
    saveRating(result.outcome === 'correct' ? 'good' : 'again');
  }

  function handleRating(rating) {
    saveRating(rating);
    onDone(outcome);
  }

  function renderFooter() {
    if (!outcome) {
      return isAnswered(answer) ? (
        <Button label={t('performance.practice.check')} onPress={checkAnswer} />
      ) : (
        <Button variant="secondary" label={t('performance.practice.reveal')} onPress={checkAnswer} />
      );
    }
    if (outcome === 'correct') {
      return (
        <>
          <Notice tone="success" title={t('performance.practice.correct')} />
          <RatingButtons card={card} onRate={handleRating} />
        </>
      );
    }
    return (
      <>
        <Notice
          tone="warning"
          icon="refresh"
          title={t('performance.practice.missed', { count: countDaysUntilReturn(card, 'again') })}
        />
        <Button label={t('exams.runner.next')} trailingIcon="arrow-right" onPress={() => onDone(outcome)} />
      </>
    );
  }

  return (
    <Screen {...headerProps} footer={renderFooter()}>
      {question.paperPath ? (
        <Column isFlexible>
          <FileViewer path={question.paperPath} />
        </Column>
      ) : null}
      <Column isFlexible>
        <ScrollBody>
          <Text variant="captionStrong" color="textSecondary">
            {card.testTitle} · {t('exams.questionNumber', { number: question.questionNumber })}
          </Text>
          <QuestionView
            question={question}
            formulas={question.formulas}
            answer={answer}
            onChangeAnswer={setAnswer}
            correct={outcome ? question.correct : undefined}
          />
          {outcome && question.solution ? <RevealedSolution question={question} /> : null}
        </ScrollBody>
      </Column>
    </Screen>
  );
}
