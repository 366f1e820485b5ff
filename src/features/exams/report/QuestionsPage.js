import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseOptionIndexes } from '../../../../functions/domain/scoring.js';
import { Card, Divider, Pill, QueryList, Row, Text, TextLink } from '../../../components/index.js';
import { mapQuery } from '../../../hooks/queries.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatPercent } from '../../../utils/formatNumber.js';
import { AttachmentList } from '../../media/index.js';
import { formatAnswer, getOptionLetter } from '../answerInput.js';
import { useSolvedPaper } from '../queries.js';
import { QuestionStem } from '../QuestionView.js';
import { KeyCorrectionSheet } from './KeyCorrectionSheet.js';
import { ResponseBar } from './ResponseBar.js';

const LOW_CORRECT_RATIO = 0.4;

function ResponseSplit({ question, paper }) {
  const { t } = useTranslation();
  const { statistics } = question;
  const correctIndexes = parseOptionIndexes(question.correct);
  const isNumeric = question.type === 'numeric';
  const outcomes = isNumeric ? ['correct', 'wrong', 'skipped'] : ['skipped'];

  return (
    <>
      {(isNumeric ? [] : question.options).map((text, optionIndex) => (
        <ResponseBar
          key={optionIndex}
          letter={getOptionLetter(optionIndex)}
          text={text}
          count={statistics && (statistics.optionCounts[optionIndex] ?? 0)}
          isCorrect={correctIndexes.includes(optionIndex)}
          paper={paper}
        />
      ))}
      {(statistics && !question.isBonus ? outcomes : []).map((outcome) => (
        <ResponseBar
          key={outcome}
          text={t(`exams.outcomes.${outcome}`)}
          count={statistics.outcomeCounts[outcome]}
          isCorrect={outcome === 'correct'}
          paper={paper}
        />
      ))}
    </>
  );
}

function CorrectSharePill({ question: { isBonus, statistics }, participantCount }) {
  const { t } = useTranslation();

  if (isBonus) {
    return <Pill tone="accent" icon="gift-outline" label={t('exams.bonus')} />;
  }
  if (!statistics) {
    return null;
  }
  const ratio = statistics.outcomeCounts.correct / participantCount;
  return (
    <Pill
      tone={ratio < LOW_CORRECT_RATIO ? 'danger' : 'success'}
      label={t('exams.review.correctShare', { percent: formatPercent(ratio) })}
    />
  );
}

export function QuestionsPage({ test, canEdit }) {
  const { t } = useTranslation();
  const paperQuery = useSolvedPaper(test.id);
  const [editedQuestion, setEditedQuestion] = useState(null);
  const hasEnded = useNow() >= test.endAt;
  const paper = paperQuery.data;

  function renderQuestion(question) {
    return (
      <Card>
        <Row justify="space-between" canWrap>
          <Text variant="heading" role="heading">
            {t('exams.questionNumber', { number: question.number })}
          </Text>
          <CorrectSharePill question={question} participantCount={paper.participantCount} />
        </Row>
        <QuestionStem question={question} formulas={paper.formulas} variant="body" />
        <ResponseSplit question={question} paper={paper} />
        <Divider />
        <Row justify="space-between" canWrap>
          <Text variant="bodyStrong">{t('exams.key.value', { value: formatAnswer(question, question.correct) })}</Text>
          {canEdit && hasEnded ? (
            <TextLink
              label={t('exams.key.action')}
              accessibilityLabel={`${t('exams.key.action')}: ${t('exams.questionNumber', { number: question.number })}`}
              icon="pencil-outline"
              onPress={() => setEditedQuestion(question)}
            />
          ) : null}
        </Row>
      </Card>
    );
  }

  return (
    <>
      <QueryList
        query={mapQuery(paperQuery, ({ questions }) => questions)}
        variant="cards"
        header={paper?.paperPath ? <AttachmentList paths={[paper.paperPath]} /> : null}
        getSectionTitle={({ section }) => section}
        renderItem={renderQuestion}
      />
      {editedQuestion ? (
        <KeyCorrectionSheet testId={test.id} question={editedQuestion} onClose={() => setEditedQuestion(null)} />
      ) : null}
    </>
  );
}
