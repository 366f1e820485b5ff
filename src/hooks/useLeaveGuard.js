import { usePreventRemove } from '@react-navigation/native';
import { useNavigationContainerRef } from 'expo-router';
import { useCallback, useRef } from 'react';
import { requestConfirmation } from '../services/confirmation.js';

/**
 * While `isActive`, the back button, the back gesture and the Android back key first show `confirmation`.
 * Returns `allowLeave`, which disables the guard before a navigation that the screen itself starts.
 */
export function useLeaveGuard(isActive, confirmation) {
  // The intercepted action can target any navigator, so it is dispatched again from the container.
  const navigation = useNavigationContainerRef();
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(isActive, async ({ data }) => {
    if (isLeaveAllowedRef.current || (await requestConfirmation(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeaveAllowedRef.current = true;
  }, []);
}
