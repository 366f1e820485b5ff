import { create } from 'zustand';
import { AppError } from './errors.js';

/** A phone can have a network and no route to the server, so the two are tracked separately. */
export const useConnectivity = create(() => ({ hasNetwork: true, isServerReachable: true, failedListenerCount: 0 }));

export function selectIsOffline({ hasNetwork, isServerReachable }) {
  return !hasNetwork || !isServerReachable;
}

export function useIsOffline() {
  return useConnectivity(selectIsOffline);
}

/** Calls `listener` on each transition from offline to online. Returns the unsubscribe function. */
export function subscribeToReconnect(listener) {
  return useConnectivity.subscribe((state, previousState) => {
    if (selectIsOffline(previousState) && !selectIsOffline(state)) {
      listener();
    }
  });
}

export function addFailedListeners(count) {
  useConnectivity.setState(({ failedListenerCount }) => ({ failedListenerCount: failedListenerCount + count }));
}

export function assertNetwork() {
  if (!useConnectivity.getState().hasNetwork) {
    throw new AppError('offline', 'The device has no network');
  }
}
