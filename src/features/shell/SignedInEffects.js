import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useBackend } from '../../contexts/ServicesContext.js';
import { useIsOffline } from '../../services/connectivity.js';
import { synchronizeServerClock } from '../../services/serverClock.js';
import { useLanguageSync } from '../accounts/queries.js';
import { useInstituteSync } from '../institute/queries.js';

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
  useInstituteSync();
  useServerClockSync();
  useLanguageSync();
  return null;
}
