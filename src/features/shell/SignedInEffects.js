import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useMessageOutboxSync } from '../../components/thread/index.js';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useIsOffline } from '../../services/connectivity.js';
import { synchronizeServerClock } from '../../services/serverClock.js';
import { trackSignedInScreens } from '../../services/session.js';
import { useLanguageSync } from '../accounts/queries.js';
import { useTestDraftUploads } from '../exams/authoring/queries.js';
import { SubmissionQueueSync } from '../exams/SubmissionQueueSync.js';
import { PaymentHost } from '../fees/payment/PaymentHost.js';
import { useInstituteSync } from '../institute/queries.js';
import { SavedFilesSync } from '../media/SavedFilesSync.js';
import { PushSync } from '../notifications/PushSync.js';
import { useReviewUploads } from '../performance/notebook/queries.js';
import { usePlaybackPositionSync } from '../recordings/playbackPositions.js';
import { useDeferredLink } from './systemLinks.js';

function useServerClockSync() {
  const backend = useBackend();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    // After a failure, the previous offset stays in use.
    const synchronizeClock = () => synchronizeServerClock(backend).catch(() => {});
    synchronizeClock();
    const subscription = AppState.addEventListener('change', (appState) => appState === 'active' && synchronizeClock());
    return () => subscription.remove();
  }, [backend, isOffline]);
}

/** The background work that runs on every screen while a user is signed in. */
export function SignedInEffects() {
  useEffect(() => trackSignedInScreens(), []);
  useInstituteSync();
  useServerClockSync();
  useLanguageSync();
  useMessageOutboxSync();
  useTestDraftUploads();
  useReviewUploads();
  usePlaybackPositionSync();
  useDeferredLink();
  return (
    <>
      <SubmissionQueueSync />
      <PaymentHost />
      <SavedFilesSync />
      <PushSync />
    </>
  );
}
