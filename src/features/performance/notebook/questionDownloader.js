import { groupByKey, sumValues } from '../../../../functions/domain/arrays.js';

const PRACTICE_CARD_COUNT = 20;

// Android's AsyncStorage holds 6 MB, and most of it must stay free for a running test.
const MAX_STORED_LENGTH = 800_000;

/** Returns the question of `card` from `entries`, unless its key has been corrected since the download. */
export function getStoredQuestion(entries, card) {
  const question = entries[card.id]?.question;
  return question?.keyVersion >= card.keyVersion ? question : null;
}

/** Copies the questions of review cards to `questionStore`, as `{ question, length }` by card id. */
export function createQuestionDownloader({ questionStore, callFunction, saveFile }) {
  const findQuestion = (card) => getStoredQuestion(questionStore.getEntries(), card);
  const getStoredLength = (card) => questionStore.getEntries()[card.id]?.length ?? 0;

  async function storeQuestion(card, question) {
    // If storage is full, the question is still in memory for this session.
    await questionStore.setEntry(card.id, { question, length: JSON.stringify(question).length }).catch(console.warn);
    for (const path of [question.imageUrl, question.paperPath].filter(Boolean)) {
      // A failed download is repeated when the file is shown.
      saveFile({ path }).catch(() => {});
    }
  }

  async function downloadTestQuestions([testId, cards]) {
    const cardsByQuestionId = new Map(cards.map((card) => [card.questionId, card]));
    const { questions } = await callFunction('getReviewQuestions', {
      testId,
      questionIds: [...cardsByQuestionId.keys()],
    });
    await Promise.all(questions.map((question) => storeQuestion(cardsByQuestionId.get(question.id), question)));
  }

  function downloadMissingQuestions(cards) {
    const missingCards = cards.filter((card) => !findQuestion(card));
    return Promise.all([...groupByKey(missingCards, ({ testId }) => testId)].map(downloadTestQuestions));
  }

  return {
    /** Stores the questions of the first `cards` that fit in the storage limit, and removes all others. */
    async prefetchQuestions(cards, abortSignal) {
      await questionStore.waitForLoad();
      let retainedCards = [];
      while (retainedCards.length < cards.length && sumValues(retainedCards.map(getStoredLength)) < MAX_STORED_LENGTH) {
        retainedCards = cards.slice(0, retainedCards.length + PRACTICE_CARD_COUNT);
        await downloadMissingQuestions(retainedCards);
        if (abortSignal.aborted) {
          return;
        }
      }
      const retainedIds = new Set(retainedCards.map(({ id }) => id));
      const evictedIds = Object.keys(questionStore.getEntries()).filter((cardId) => !retainedIds.has(cardId));
      await Promise.all(evictedIds.map((cardId) => questionStore.removeEntry(cardId)));
    },

    /** Resolves to the first `cards`, each with its `question`. Without a network, it takes those on the phone. */
    async loadPracticeCards(cards) {
      await questionStore.waitForLoad();
      try {
        await downloadMissingQuestions(cards.slice(0, PRACTICE_CARD_COUNT));
      } catch (error) {
        if (!cards.some(findQuestion)) {
          throw error;
        }
      }
      return cards
        .filter(findQuestion)
        .slice(0, PRACTICE_CARD_COUNT)
        .map((card) => ({ ...card, question: findQuestion(card) }));
    },
  };
}
