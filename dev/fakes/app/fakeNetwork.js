import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { getOutcome, subscribeToOutcome } from '../outcomes.js';

/** Adds an airplane mode, the `network` outcome, to the device's own network state. */
export function createFakeNetwork({ db, deviceNetwork }) {
  return {
    subscribe(onChange) {
      let hasDeviceNetwork = true;
      let hadNetwork = true;

      function publishState() {
        const hasNetwork = hasDeviceNetwork && getOutcome('network') === 'online';
        if (hasNetwork !== hadNetwork) {
          (hasNetwork ? enableNetwork : disableNetwork)(db);
          hadNetwork = hasNetwork;
        }
        onChange(hasNetwork);
      }

      const unsubscribeFromOutcome = subscribeToOutcome('network', publishState);
      const unsubscribeFromDevice = deviceNetwork?.subscribe((isConnected) => {
        hasDeviceNetwork = isConnected;
        publishState();
      });
      return () => {
        unsubscribeFromOutcome();
        unsubscribeFromDevice?.();
      };
    },
  };
}
