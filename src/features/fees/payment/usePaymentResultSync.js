import { useEffect } from 'react';
import { MINUTE_MS } from '../../../../functions/domain/durations.js';
import { useBackend } from '../../../contexts/ServicesContext.js';
import { useUser } from '../../../contexts/UserContext.js';
import { useIsOffline } from '../../../services/connectivity.js';
import { i18n } from '../../../services/i18n.js';
import { showToast } from '../../../services/toast.js';
import { resendPaymentResults } from './paymentResults.js';

/** Sends stored checkout results at start-up, on reconnect, and every minute while online. */
export function usePaymentResultSync() {
  const backend = useBackend();
  const userId = useUser().id;
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      return undefined;
    }
    function resendResults() {
      resendPaymentResults(backend, userId)
        .then((outcomes) => outcomes.includes('paid') && showToast(i18n.t('fees.pay.received')))
        .catch(console.warn);
    }
    resendResults();
    const timer = setInterval(resendResults, MINUTE_MS);
    return () => clearInterval(timer);
  }, [backend, userId, isOffline]);
}
