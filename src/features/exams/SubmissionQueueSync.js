import { useEffect } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../../functions/domain/durations.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { generateId } from '../../services/backend.js';
import { subscribeToReconnect } from '../../services/connectivity.js';
import { getDurableStorage } from '../../services/storage.js';
import { UNLOADED_STATE, useLocalAttempts } from './localAttempts.js';
import { loadAttemptManager } from './offline/attemptManager.js';
import { writeAttemptDraft } from './queries.js';

const LOAD_RETRY_DELAY_MS = 5 * SECOND_MS;
const deviceClock = { getWallTimeMs: () => Date.now(), getMonotonicTimeMs: () => performance.now() };

function selectHasPendingWork({ sessions, submissions }) {
  return Object.keys(sessions).length > 0 || Object.values(submissions).some(({ status }) => status === 'queued');
}

function useAttemptManagerLoader(studentId) {
  const backend = useBackend();

  useEffect(() => {
    let isActive = true;
    let retryTimer;

    function publishState(state) {
      if (isActive) {
        useLocalAttempts.setState(state);
      }
    }

    async function loadManager() {
      try {
        const manager = await loadAttemptManager({
          studentId,
          deviceClock,
          storage: getDurableStorage(studentId),
          generateId: () => generateId(backend.db),
          callFunction: backend.callFunction,
          fetchData: backend.reader.fetchData,
          writeDraft: (testId, draft) => writeAttemptDraft(backend.db, { testId, studentId, draft }),
          onChange: publishState,
        });
        publishState({ manager, loadError: null, ...manager.getState() });
      } catch (loadError) {
        publishState({ loadError });
        retryTimer = isActive ? setTimeout(loadManager, LOAD_RETRY_DELAY_MS) : undefined;
      }
    }

    loadManager();
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
      useLocalAttempts.setState(UNLOADED_STATE);
    };
  }, [backend, studentId]);
}

function StudentAttemptSync({ studentId }) {
  const manager = useLocalAttempts((state) => state.manager);
  const hasPendingWork = useLocalAttempts(selectHasPendingWork);
  useAttemptManagerLoader(studentId);

  useEffect(() => {
    if (!manager || !hasPendingWork) {
      return undefined;
    }
    // The response to a start request can arrive after the student has locked the phone.
    if (AppState.currentState === 'background') {
      manager.setIsInBackground(true);
    }
    manager.runPeriodicWork();
    const timer = setInterval(manager.runPeriodicWork, SECOND_MS);
    const unsubscribeFromReconnect = subscribeToReconnect(manager.handleReconnect);
    const subscription = AppState.addEventListener('change', (appState) =>
      manager.setIsInBackground(appState !== 'active'),
    );
    return () => {
      clearInterval(timer);
      unsubscribeFromReconnect();
      subscription.remove();
    };
  }, [manager, hasPendingWork]);

  return null;
}

/** Runs the clocks, drafts, automatic submission and upload queue of a student's attempts, on every screen. */
export function SubmissionQueueSync() {
  const user = useUser();
  return user.role === 'student' ? <StudentAttemptSync studentId={user.id} /> : null;
}
