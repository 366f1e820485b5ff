import { create } from 'zustand';

export const useConfirmation = create(() => ({ request: null }));

/**
 * Opens the confirmation sheet for `{ title, message, confirmLabel, cancelLabel, isDestructive, scheme }`.
 * `scheme` overrides the user's theme. Resolves to a boolean.
 */
export function requestConfirmation(options) {
  useConfirmation.getState().request?.resolve(false);
  return new Promise((resolve) => useConfirmation.setState({ request: { ...options, resolve } }));
}

export function resolveConfirmation(isConfirmed) {
  useConfirmation.getState().request?.resolve(isConfirmed);
  useConfirmation.setState({ request: null });
}
