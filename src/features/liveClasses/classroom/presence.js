import { doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { AppState } from 'react-native';
import { getAttendedMs, HEARTBEAT_INTERVAL_MS } from '../../../../functions/domain/attendance.js';
import { SECOND_MS } from '../../../../functions/domain/durations.js';
import { commitWrite } from '../../../services/backend.js';
import { subscribeToReconnect } from '../../../services/connectivity.js';
import { getErrorReason } from '../../../services/errors.js';

const RETRY_DELAY_MS = 10 * SECOND_MS;

/** Reports `student` as connected to the class until the returned function is called. */
export function startPresence({ db, reader }, sessionId, student) {
  const reference = doc(db, `liveSessions/${sessionId}/participants/${student.id}`);
  let hasVisit = false;
  let isStopped = false;
  let timer;

  async function startVisit() {
    const participant = await reader.fetchData({ path: reference.path });
    if (isStopped) {
      return;
    }
    const visit = {
      studentId: student.id,
      studentName: student.name,
      connectedAt: serverTimestamp(),
      lastSeenAt: serverTimestamp(),
      isConnected: true,
      earlierVisitsMs: participant ? getAttendedMs(participant) : 0,
      ...(!participant && { joinedAt: serverTimestamp() }),
    };
    hasVisit = true;
    await commitWrite(() => setDoc(reference, visit, { merge: true }));
  }

  async function extendVisit() {
    try {
      await commitWrite(() => updateDoc(reference, { lastSeenAt: serverTimestamp() }));
    } catch (error) {
      // The rules deny a heartbeat once the visit has timed out.
      if (getErrorReason(error) !== 'permission-denied') {
        throw error;
      }
      await startVisit();
    }
  }

  async function sendHeartbeat() {
    const delayMs = await (hasVisit ? extendVisit() : startVisit()).then(
      () => HEARTBEAT_INTERVAL_MS,
      () => RETRY_DELAY_MS,
    );
    clearTimeout(timer);
    if (!isStopped) {
      timer = setTimeout(sendHeartbeat, delayMs);
    }
  }

  sendHeartbeat();
  const unsubscribeFromReconnect = subscribeToReconnect(sendHeartbeat);
  const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && sendHeartbeat());

  return function stopPresence() {
    isStopped = true;
    clearTimeout(timer);
    unsubscribeFromReconnect();
    appStateSubscription.remove();
    if (hasVisit) {
      // If this write fails, the server expires the visit.
      updateDoc(reference, { lastSeenAt: serverTimestamp(), isConnected: false }).catch(() => {});
    }
  };
}
