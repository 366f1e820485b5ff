import { useRef, useState } from 'react';
import { getErrorMessage, getErrorReason } from '../services/errors.js';
import { showToast } from '../services/toast.js';
import { announceInlineError } from '../utils/inlineError.js';

/**
 * Wraps an async user action. `run` ignores a second call while one is pending, never rejects, and resolves to
 * whether the action succeeded. A failure shows a toast, unless `hasInlineError` leaves `errorMessage` to the caller.
 */
export function useAction(action, { successMessage, hasInlineError = false } = {}) {
  const isPendingRef = useRef(false);
  const [{ isPending, error }, setState] = useState({ isPending: false, error: null });

  async function run(...args) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setState({ isPending: true, error: null });
    try {
      await action(...args);
      setState({ isPending: false, error: null });
      if (successMessage) {
        showToast(successMessage);
      }
      return true;
    } catch (actionError) {
      setState({ isPending: false, error: actionError });
      if (getErrorReason(actionError) === 'unknown') {
        console.error(actionError);
      }
      if (hasInlineError) {
        announceInlineError(getErrorMessage(actionError));
      } else {
        showToast(getErrorMessage(actionError), 'danger');
      }
      return false;
    } finally {
      isPendingRef.current = false;
    }
  }

  function clearError() {
    setState((state) => (state.error ? { ...state, error: null } : state));
  }

  return { run, isPending, error, errorMessage: error ? getErrorMessage(error) : null, clearError };
}
