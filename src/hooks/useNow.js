import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../functions/domain/durations.js';
import { useServerClock } from '../services/serverClock.js';

function subscribeToClock(listener, intervalMs = SECOND_MS) {
  const timer = setInterval(listener, intervalMs);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns the server-corrected time. The component renders every `intervalMs` and when the app resumes. */
export function useNow(intervalMs = 30 * SECOND_MS) {
  const offsetMs = useServerClock((clock) => clock.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => subscribeToClock(() => setDeviceTimeMs(Date.now()), intervalMs), [intervalMs]);

  return useMemo(() => new Date(deviceTimeMs + offsetMs), [deviceTimeMs, offsetMs]);
}

/** Returns `selectValue(now)`, which must be a primitive. The component renders only when that value changes. */
export function useClockValue(selectValue) {
  const offsetMs = useServerClock((clock) => clock.offsetMs);
  return useSyncExternalStore(subscribeToClock, () => selectValue(new Date(Date.now() + offsetMs)));
}
