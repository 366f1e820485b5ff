import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND_MS } from '../../functions/domain/durations.js';
import { useServerClock } from '../services/serverClock.js';

/** Returns the server-corrected time. The component renders every `intervalMs` and when the app resumes. */
export function useNow(intervalMs = 30 * SECOND_MS) {
  const offsetMs = useServerClock((clock) => clock.offsetMs);
  const [deviceTimeMs, setDeviceTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setDeviceTimeMs(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return useMemo(() => new Date(deviceTimeMs + offsetMs), [deviceTimeMs, offsetMs]);
}
