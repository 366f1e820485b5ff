import { useInstitute } from '../../../services/institute.js';

/** Returns `{ upiId, payeeName }`, or null if the institute has no UPI id or `currency` is not the rupee. */
export function useUpiPayee(currency) {
  const { upiId, name } = useInstitute();
  return upiId && currency === 'INR' ? { upiId, payeeName: name } : null;
}
