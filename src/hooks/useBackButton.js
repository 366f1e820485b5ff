import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext.js';
import { useLatestRef } from './useLatestRef.js';

/** While `isActive`, the Android back key calls `onPress` instead of navigating. The last activated caller has priority. */
export function useBackButton(onPress, isActive = true) {
  const { backButton } = useServices();
  // Subscribing again for a new `onPress` would take the priority from a sheet that opened later.
  const onPressRef = useLatestRef(onPress);

  useEffect(
    () => (isActive ? backButton.interceptPress(() => onPressRef.current()) : undefined),
    [backButton, isActive, onPressRef],
  );
}
