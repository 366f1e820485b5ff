import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  ProgressBar,
  QueryView,
  QuestionSkeleton,
  Screen,
  ScrollBody,
} from '../../../components/index.js';
import { buildQueryResult } from '../../../hooks/useSubscriptions.js';
import { navigateBack } from '../../../utils/navigation.js';
import { PracticeCard } from './PracticeCard.js';
import { useNotebook, useQuestionDownloader } from './queries.js';
import { filterCardsByTopic } from './reviewCards.js';

/** Loads a round from the first value of `cards`. Reviews reorder the notebook, which must not change the round. */
function useRoundCards(cards) {
  const downloader = useQuestionDownloader();
  const [requestedCards, setRequestedCards] = useState(cards);
  const [result, setResult] = useState({});

  useEffect(() => {
    downloader.loadPracticeCards(requestedCards).then(
      (data) => setResult({ data }),
      (error) => setResult({ error }),
    );
  }, [downloader, requestedCards]);

  function reloadRound() {
    setResult({});
    setRequestedCards([...cards]);
  }
  return buildQueryResult({ ...result, retry: reloadRound });
}

function RoundSummary({ headerProps, outcomes, remainingCount, onContinue }) {
  const { t } = useTranslation();
  const counts = {
    correctCount: outcomes.filter((outcome) => outcome === 'correct').length,
    questionCount: outcomes.length,
  };
  const footer = (
    <>
      {remainingCount > 0 ? (
        <Button label={t('performance.practice.continue', { remainingCount })} onPress={onContinue} />
      ) : null}
      <Button variant={remainingCount > 0 ? 'plain' : 'primary'} label={t('common.done')} onPress={navigateBack} />
    </>
  );

  return (
    <Screen {...headerProps} footer={footer}>
      <ScrollBody>
        <EmptyState
          icon="check-decagram-outline"
          title={outcomes.length > 0 ? t('performance.weakTopic', counts) : t('performance.practice.nothingTitle')}
          message={t('performance.practice.summaryMessage')}
        />
      </ScrollBody>
    </Screen>
  );
}

function PracticeRound({ headerProps, cards, onCardDone, onContinue }) {
  const { t } = useTranslation();
  const roundQuery = useRoundCards(cards);
  const [outcomes, setOutcomes] = useState([]);

  if (!roundQuery.data) {
    return (
      <Screen {...headerProps}>
        <QueryView query={roundQuery} skeleton={<QuestionSkeleton />} />
      </Screen>
    );
  }
  const card = roundQuery.data[outcomes.length];
  if (!card) {
    return (
      <RoundSummary
        headerProps={headerProps}
        outcomes={outcomes}
        remainingCount={cards.length}
        onContinue={onContinue}
      />
    );
  }

  function handleDone(outcome) {
    setOutcomes([...outcomes, outcome]);
    onCardDone(card.id);
  }

  const position = t('performance.practice.position', {
    cardNumber: outcomes.length + 1,
    cardCount: roundQuery.data.length,
  });
  const headerContent = <ProgressBar progress={outcomes.length / roundQuery.data.length} label={position} />;
  return (
    <PracticeCard
      key={card.id}
      card={card}
      headerProps={{ ...headerProps, subtitle: position, headerContent }}
      onDone={handleDone}
    />
  );
}

/** Practises the cards due today, or with the route parameter `scope=topic`, every card of `topic`. */
export function PracticeScreen() {
  const { t } = useTranslation();
  const { scope, topic = '' } = useLocalSearchParams();
  const notebookQuery = useNotebook();
  const [doneCardIds, setDoneCardIds] = useState([]);
  const [roundIndex, setRoundIndex] = useState(0);
  const topicTitle = topic || t('performance.notebook.noTopic');
  const headerProps = {
    isPlain: true,
    hasOfflineBanner: false,
    title: scope === 'topic' ? topicTitle : t('performance.practice.title'),
  };

  if (!notebookQuery.data) {
    return (
      <Screen {...headerProps}>
        <QueryView query={notebookQuery} skeleton={<QuestionSkeleton />} />
      </Screen>
    );
  }
  const { cards, dueCards } = notebookQuery.data;
  const scopeCards = scope === 'topic' ? filterCardsByTopic(cards, topic) : dueCards;
  return (
    <PracticeRound
      key={roundIndex}
      headerProps={headerProps}
      cards={scopeCards.filter(({ id }) => !doneCardIds.includes(id))}
      onCardDone={(cardId) => setDoneCardIds([...doneCardIds, cardId])}
      onContinue={() => setRoundIndex(roundIndex + 1)}
    />
  );
}
