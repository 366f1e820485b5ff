import { useIsFocused } from '@react-navigation/native';
import { doc, FieldPath, updateDoc } from 'firebase/firestore';
import { useCallback, useEffect, useMemo } from 'react';
import { addLocalDays, getInstant } from '../../../../functions/domain/calendar.js';
import { MINUTE_MS, SECOND_MS } from '../../../../functions/domain/durations.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { combineQueries, useCollection } from '../../../hooks/queries.js';
import { useNow } from '../../../hooks/useNow.js';
import { useEntryStore, useEntryUploads, useStoredEntries } from '../../../hooks/useStoredEntries.js';
import { commitWrite } from '../../../services/backend.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { warnUnlessNetworkError } from '../../../services/errors.js';
import { getTimeZone } from '../../../services/institute.js';
import { getDurableStorage, getSessionStorage } from '../../../services/storage.js';
import { getInstituteDate } from '../../../utils/formatDate.js';
import { useMyBatches } from '../../courses/queries.js';
import { useSavedFiles } from '../../media/index.js';
import { createQuestionDownloader, getStoredQuestion } from './questionDownloader.js';
import { buildNotebook } from './reviewCards.js';

const MAX_TEST_COUNT = 50;
const UPLOAD_DELAY_MS = SECOND_MS;

function useCardsPath() {
  return `users/${useUser().id}/reviewCards`;
}

/** The reviews that the server does not have yet, by card id. */
function useReviewQueue() {
  return useEntryStore(getDurableStorage, 'queuedReview:');
}

function useQuestionStore() {
  return useEntryStore(getSessionStorage, 'reviewQuestion:');
}

/** `data` is the `{ cards, dueCards }` of the student's active batches. A card is due for the whole of its due day. */
export function useNotebook() {
  const today = getInstituteDate(useNow(MINUTE_MS));
  const queuedReviews = useStoredEntries(useReviewQueue());
  const query = combineQueries({
    batches: useMyBatches(),
    cardDocuments: useCollection({ path: useCardsPath(), orderBy: [['releasedAt', 'desc']], limit: MAX_TEST_COUNT }),
  });
  const cardDocuments = query.data?.cardDocuments;
  const batchIdsKey = query.data?.batches.map(({ id }) => id).join();

  const data = useMemo(() => {
    if (!cardDocuments || !queuedReviews) {
      return undefined;
    }
    const activeDocuments = cardDocuments.filter(({ batchId }) => batchIdsKey.split(',').includes(batchId));
    return buildNotebook(activeDocuments, queuedReviews, getInstant(addLocalDays(today, 1), '00:00', getTimeZone()));
  }, [cardDocuments, batchIdsKey, queuedReviews, today]);

  return { ...query, data, isLoading: !data && !query.error };
}

/** Returns `saveReview(card, schedule)`, which stores the review on the phone for `useReviewUploads`. */
export function useSaveReview() {
  const reviewQueue = useReviewQueue();
  return ({ id, testId, questionId }, schedule) => reviewQueue.setEntry(id, { testId, questionId, schedule });
}

/** Uploads the queued reviews in the background. Mount it once. */
export function useReviewUploads() {
  const { db } = useBackend();
  const reviewQueue = useReviewQueue();
  const cardsPath = useCardsPath();

  const uploadReview = useCallback(
    async (cardId, review) => {
      const { testId, questionId, schedule } = review;
      await commitWrite(() =>
        updateDoc(
          doc(db, cardsPath, testId),
          new FieldPath('schedules', questionId),
          schedule,
          'lastQuestionId',
          questionId,
        ),
      );
      if (reviewQueue.getEntries()[cardId] === review) {
        await reviewQueue.removeEntry(cardId);
      }
    },
    [db, reviewQueue, cardsPath],
  );
  useEntryUploads(reviewQueue, uploadReview, UPLOAD_DELAY_MS);
}

export function useQuestionDownloader() {
  const { callFunction } = useBackend();
  const { saveFile } = useSavedFiles();
  const questionStore = useQuestionStore();
  return useMemo(
    () => createQuestionDownloader({ questionStore, callFunction, saveFile }),
    [questionStore, callFunction, saveFile],
  );
}

/** While the screen is focused and online, keeps the questions of the first `cards` on the phone. */
export function useQuestionPrefetch(cards) {
  const downloader = useQuestionDownloader();
  const isOffline = useIsOffline();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!cards || isOffline || !isFocused) {
      return undefined;
    }
    const controller = new AbortController();
    downloader.prefetchQuestions(cards, controller.signal).catch(warnUnlessNetworkError);
    return () => controller.abort();
  }, [downloader, cards, isOffline, isFocused]);
}

/** Returns how many of `cards` can be practised without a network. */
export function useStoredCardCount(cards) {
  const entries = useStoredEntries(useQuestionStore()) ?? {};
  return cards.filter((card) => getStoredQuestion(entries, card)).length;
}
