/**
 * Estimates the server's time from a `checkpoint`, `{ serverTimeMs, wallTimeMs }`, and a `deviceClock`,
 * `{ getWallTimeMs, getMonotonicTimeMs }`.
 *
 * In the foreground only the monotonic clock counts, so changing the device's time has no effect. That clock stops
 * while a phone sleeps and restarts with the process, so the wall clock measures those intervals, never backwards.
 */
export function createAttemptClock({ deviceClock, checkpoint }) {
  let anchor;
  let isInBackground = false;

  function setServerTime(serverTimeMs) {
    anchor = {
      serverTimeMs,
      wallTimeMs: deviceClock.getWallTimeMs(),
      monotonicTimeMs: deviceClock.getMonotonicTimeMs(),
    };
  }

  function getServerTimeMs() {
    const monotonicElapsedMs = deviceClock.getMonotonicTimeMs() - anchor.monotonicTimeMs;
    const wallElapsedMs = isInBackground ? deviceClock.getWallTimeMs() - anchor.wallTimeMs : 0;
    return Math.round(anchor.serverTimeMs + Math.max(monotonicElapsedMs, wallElapsedMs));
  }

  setServerTime(checkpoint.serverTimeMs + Math.max(0, deviceClock.getWallTimeMs() - checkpoint.wallTimeMs));

  return {
    getServerTimeMs,
    setServerTime,
    getCheckpoint: () => ({ serverTimeMs: getServerTimeMs(), wallTimeMs: deviceClock.getWallTimeMs() }),
    setIsInBackground(value) {
      setServerTime(getServerTimeMs());
      isInBackground = value;
    },
  };
}
