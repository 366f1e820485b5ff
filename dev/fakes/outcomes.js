import { create } from 'zustand';

/** The outcomes that the dev panel and the tests can choose for each stand-in. The first is the default. */
export const OUTCOME_OPTIONS = {
  network: ['online', 'offline'],
  reads: ['normal', 'loading', 'empty', 'emptyBatch', 'error'],
  google: ['success', 'cancel', 'failure'],
  payment: ['success', 'cancel', 'failure'],
  upload: ['success', 'failure'],
  camera: ['granted', 'denied'],
  photos: ['granted', 'denied'],
  microphone: ['granted', 'denied'],
  liveRoom: ['reachable', 'unreachable'],
  pushPermission: ['granted', 'undetermined', 'denied'],
};

const DEFAULT_OUTCOMES = Object.fromEntries(
  Object.entries(OUTCOME_OPTIONS).map(([name, [outcome]]) => [name, outcome]),
);

export const useOutcomes = create(() => DEFAULT_OUTCOMES);

export function getOutcome(name) {
  return useOutcomes.getState()[name];
}

export function setOutcome(name, outcome) {
  if (!OUTCOME_OPTIONS[name]?.includes(outcome)) {
    throw new Error(`outcome (${outcome}) is not in OUTCOME_OPTIONS.${name}`);
  }
  useOutcomes.setState({ [name]: outcome });
}

export function resetOutcomes() {
  useOutcomes.setState(DEFAULT_OUTCOMES);
}

/** Calls `listener(outcome)` now and after each change of `name`. Returns the unsubscribe function. */
export function subscribeToOutcome(name, listener) {
  listener(getOutcome(name));
  return useOutcomes.subscribe((outcomes, previousOutcomes) => {
    if (outcomes[name] !== previousOutcomes[name]) {
      listener(outcomes[name]);
    }
  });
}
