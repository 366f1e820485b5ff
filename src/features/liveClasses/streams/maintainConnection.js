import { SECOND_MS } from '../../../../functions/domain/durations.js';

const MAX_RETRY_DELAY_MS = 20 * SECOND_MS;

// The jitter spreads out the retries of a class whose students all lost the stream at once.
function getRetryDelayMs(failureCount) {
  return Math.min(MAX_RETRY_DELAY_MS, SECOND_MS * 2 ** failureCount) * (0.5 + Math.random() / 2);
}

/**
 * Keeps one media connection open, with exponential backoff after a failure or a disconnection.
 * `connect(onStateChange)` makes one attempt. `onChange` receives `{ connection, error }`, of which either can be null.
 */
export function maintainConnection(connect, onChange) {
  let isStopped = false;
  let failureCount = 0;
  let retryTimer = null;
  let endConnection = () => {};

  /** Resolves when the connection has opened and ended. */
  async function runConnection() {
    let resolveEnd;
    const endPromise = new Promise((resolve) => {
      resolveEnd = resolve;
    });
    endConnection = resolveEnd;

    const connection = await connect((state) => state === 'disconnected' && resolveEnd());
    if (!isStopped) {
      failureCount = 0;
      onChange({ connection, error: null });
    }
    await endPromise;
    connection.closeConnection();
  }

  async function attemptConnection() {
    clearTimeout(retryTimer);
    retryTimer = null;
    let error = null;
    try {
      await runConnection();
    } catch (connectionError) {
      error = connectionError;
    }
    if (!isStopped) {
      retryTimer = setTimeout(attemptConnection, getRetryDelayMs(failureCount));
      failureCount += 1;
      onChange({ connection: null, error });
    }
  }

  attemptConnection();
  return {
    /** Skips the current backoff delay. It has no effect on an open or opening connection. */
    retryNow() {
      if (retryTimer !== null && !isStopped) {
        onChange({ connection: null, error: null });
        attemptConnection();
      }
    },
    stopConnection() {
      isStopped = true;
      clearTimeout(retryTimer);
      endConnection();
    },
  };
}
