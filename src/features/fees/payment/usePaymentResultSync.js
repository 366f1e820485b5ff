import { useEffect, useMemo } from 'react';
import { MINUTE_MS } from '../../../../functions/domain/durations.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { i18n } from '../../../services/i18n.js';
import { getDurableStorage } from '../../../services/storage.js';
import { showToast } from '../../../services/toast.js';
import { createPaymentResultQueue } from './paymentResults.js';

/** Returns the user's queue of checkout results, and sends it at start-up, on reconnect, and every minute while online. */
export function usePaymentResultSync() {
  const { callFunction } = useBackend();
  const userId = useUser().id;
  const isOffline = useIsOffline();
  const resultQueue = useMemo(
    () => createPaymentResultQueue({ callFunction, storage: getDurableStorage(userId) }),
    [callFunction, userId],
  );

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    function resendResults() {
      resultQueue
        .resendResults()
        .then((outcomes) => outcomes.includes('paid') && showToast(i18n.t('fees.pay.received')))
        .catch(console.warn);
    }
    resendResults();
    const timer = setInterval(resendResults, MINUTE_MS);
    return () => clearInterval(timer);
  }, [resultQueue, isOffline]);

  return resultQueue;
}
