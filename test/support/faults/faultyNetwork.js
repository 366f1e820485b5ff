import { HttpsError } from 'firebase-functions/v2/https';

const FAULT_PROBABILITY = 0.4;
const LOSS_FAULTS = ['lostRequest', 'lostResponse'];
const ALL_FAULTS = [...LOSS_FAULTS, 'delayedRequest', 'duplicateRequest'];

class NetworkError extends Error {}

/** Discards a network fault or a handler's refusal. Any other error is a defect, and is thrown again. */
export function ignoreExpectedError(error) {
  if (!(error instanceof NetworkError || error instanceof HttpsError)) {
    throw error;
  }
}

/** A request is a function that runs on the server. Delayed requests and duplicates arrive later, in random order. */
export function createFaultyNetwork(random) {
  const delayedRequests = [];
  let isOnline = true;
  let isRepaired = false;

  /** `isOrdered` models the Firestore SDK, which commits the writes of one client in order. */
  async function sendRequest(request, { isOrdered = false } = {}) {
    if (!isOnline) {
      throw new NetworkError('The network is offline');
    }
    const possibleFaults = isOrdered ? LOSS_FAULTS : ALL_FAULTS;
    const fault = !isRepaired && random.drawBoolean(FAULT_PROBABILITY) ? random.drawItem(possibleFaults) : null;

    if (fault === 'delayedRequest' || fault === 'duplicateRequest') {
      delayedRequests.push(request);
    }
    if (fault === 'delayedRequest' || fault === 'lostRequest') {
      throw new NetworkError(`Injected fault: ${fault}`);
    }
    const response = await request();
    if (fault === 'lostResponse') {
      throw new NetworkError(`Injected fault: ${fault}`);
    }
    return response;
  }

  async function deliverDelayedRequest() {
    const [request] = delayedRequests.splice(random.drawIndex(delayedRequests.length), 1);
    await request?.().catch(ignoreExpectedError);
  }

  return {
    sendRequest,
    deliverDelayedRequest,

    /** Returns whether the network is now online. */
    toggleConnection() {
      isOnline = !isOnline;
      return isOnline;
    },

    /** Ends the fault injection and delivers every delayed request. */
    async repairNetwork() {
      isOnline = true;
      isRepaired = true;
      while (delayedRequests.length > 0) {
        await deliverDelayedRequest();
      }
    },
  };
}

/** Repeats `action` after each network fault, as a user does with the Retry button. */
export async function retryUntilAnswered(action) {
  try {
    return await action();
  } catch (error) {
    if (!(error instanceof NetworkError)) {
      throw error;
    }
    return retryUntilAnswered(action);
  }
}

/** Returns the app's `callFunction`, connected to `handlers` through `network`. `getContext()` runs on each delivery. */
export function connectCallables(network, handlers, getContext) {
  return (name, input) => {
    const requestBody = JSON.stringify(input);
    return network.sendRequest(() => handlers[name](getContext(), JSON.parse(requestBody)));
  };
}
