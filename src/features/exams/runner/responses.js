import { useSyncExternalStore } from 'react';
import { isAnswered } from '../../../../functions/domain/scoring.js';

export const PALETTE_STATES = ['answered', 'notAnswered', 'marked', 'answeredMarked', 'notVisited'];

export function getPaletteState({ answer, isMarked, isVisited }) {
  if (isAnswered(answer)) {
    return isMarked ? 'answeredMarked' : 'answered';
  }
  if (isMarked) {
    return 'marked';
  }
  return isVisited ? 'notAnswered' : 'notVisited';
}

/** Returns `selectValue(answerStore)`. The component renders only when that primitive value changes. */
export function useAnswerStore({ answerStore }, selectValue) {
  return useSyncExternalStore(answerStore.subscribe, () => selectValue(answerStore));
}

export function useResponse(session, questionId) {
  const answer = useAnswerStore(session, (store) => store.getResponse(questionId).answer);
  const isMarked = useAnswerStore(session, (store) => store.getResponse(questionId).isMarked);
  return {
    answer,
    isMarked,
    setAnswer: (value) => session.setAnswer(questionId, value),
    toggleMark: () => session.setIsMarked(questionId, !isMarked),
  };
}
