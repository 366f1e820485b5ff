import { create } from 'zustand';

/** `offsetMs` is the server's time minus the device's. */
export const useServerClock = create(() => ({ offsetMs: 0 }));

/** Returns the current time, corrected for a wrong device clock once the app has reached the server. */
export function getServerNow() {
  return new Date(Date.now() + useServerClock.getState().offsetMs);
}

export async function synchronizeServerClock({ callFunction }) {
  const { serverTimeMs } = await callFunction('getServerTime');
  useServerClock.setState({ offsetMs: serverTimeMs - Date.now() });
}
