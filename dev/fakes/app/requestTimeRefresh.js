import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { getOutcome } from '../outcomes.js';

async function restartListenStream(db) {
  await disableNetwork(db);
  if (getOutcome('network') === 'online') {
    await enableNetwork(db);
  }
}

/**
 * The emulator evaluates `request.time` as the time at which the listen stream opened. It therefore denies an answer
 * key that was released while the app was open. The returned reader repeats that subscription once on a new stream.
 */
export function addRequestTimeRefresh({ db, reader }) {
  function subscribe(source, onResult, onError) {
    let isActive = true;
    let unsubscribe = reader.subscribe(source, onResult, (error) => {
      if (error.code !== 'permission-denied' || !source.path.startsWith('answerKeys/')) {
        onError(error);
        return;
      }
      restartListenStream(db).then(
        () => {
          if (isActive) {
            unsubscribe = reader.subscribe(source, onResult, onError);
          }
        },
        () => onError(error),
      );
    });

    return () => {
      isActive = false;
      unsubscribe();
    };
  }

  return { ...reader, subscribe };
}
