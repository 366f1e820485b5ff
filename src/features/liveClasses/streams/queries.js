import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { useDocument } from '../../../hooks/queries.js';

export function fetchLiveAccess({ callFunction }, sessionId) {
  return callFunction('getLiveAccess', { sessionId });
}

/** The state that a teacher or speaker reports for `streamName`, or null. Each publication has a new `connectionId`. */
export function usePublisher(sessionId, userId, streamName) {
  const { data, isStale } = useDocument(userId && `liveSessions/${sessionId}/publishers/${userId}`);
  return data && !isStale && data.streamName === streamName ? data : null;
}

/** The SDK queues the write while offline. The rules reject it after the class or the grant ends, which is harmless. */
export function reportPublisherState({ db }, sessionId, userId, state) {
  const reference = doc(db, `liveSessions/${sessionId}/publishers/${userId}`);
  setDoc(reference, { ...state, lastSeenAt: serverTimestamp() }).catch(() => {});
}
