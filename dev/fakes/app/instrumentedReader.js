import { AppError } from '../../../src/services/errors.js';
import { isDocumentSource } from '../../../src/services/firestoreReader.js';
import { assertQueryIndexed } from '../../indexCheck.js';
import { getOutcome } from '../outcomes.js';

function getForcedResult(outcome, emptyData) {
  if (outcome === 'error') {
    return Promise.reject(new AppError('unreachable', 'The reads outcome is "error"'));
  }
  return outcome === 'empty' ? Promise.resolve(emptyData) : new Promise(() => {});
}

/** A document and its formulas are never emptied. 'emptyBatch' also keeps enrolments, which unlock a batch's tabs. */
function isEmptied(source, outcome) {
  if (isDocumentSource(source) || source.path.endsWith('/formulas')) {
    return false;
  }
  return outcome === 'empty' || source.path !== 'enrolments';
}

/** Wraps the reader to check each query's index, apply the `reads` outcome, and track the open subscriptions. */
export function instrumentReader({ auth, reader }) {
  const openSubscriptions = new Set();

  function getReadOutcome(source) {
    const outcome = getOutcome('reads');
    if (!isDocumentSource(source)) {
      assertQueryIndexed(source);
    }
    if (outcome === 'empty' || outcome === 'emptyBatch') {
      return isEmptied(source, outcome) ? 'empty' : 'normal';
    }
    const isSessionRead = source.path === `users/${auth.currentUser?.uid}`;
    return isSessionRead ? 'normal' : outcome;
  }

  function subscribeAndTrack(source, onResult, onError) {
    const subscription = { source, data: undefined };
    openSubscriptions.add(subscription);

    function handleResult(result) {
      subscription.data = result.data;
      onResult(result);
    }

    subscription.unsubscribe = reader.subscribe(source, handleResult, onError);
    return () => {
      openSubscriptions.delete(subscription);
      subscription.unsubscribe();
    };
  }

  return {
    openSubscriptions,

    subscribe(source, onResult, onError) {
      const outcome = getReadOutcome(source);
      if (outcome === 'normal') {
        return subscribeAndTrack(source, onResult, onError);
      }
      getForcedResult(outcome, []).then((data) => onResult({ data, isFromCache: false }), onError);
      return () => {};
    },

    fetchData(source) {
      const outcome = getReadOutcome(source);
      return outcome === 'normal' ? reader.fetchData(source) : getForcedResult(outcome, []);
    },

    fetchAggregate(source) {
      const outcome = getReadOutcome(source);
      return outcome === 'normal' ? reader.fetchAggregate(source) : getForcedResult(outcome, 0);
    },
  };
}
