import { create } from 'zustand';

export const UNLOADED_STATE = { manager: null, loadError: null, sessions: {}, submissions: {} };

/** The signed-in student's attempt manager and its state. `SubmissionQueueSync` keeps it current. */
export const useLocalAttempts = create(() => UNLOADED_STATE);
