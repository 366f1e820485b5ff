import { router } from 'expo-router';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, onSnapshot, serverTimestamp, setDoc } from 'firebase/firestore';
import { updatePreferences } from '../../src/services/preferences.js';
import { useSession } from '../../src/services/session.js';
import { removeListeners } from '../fakes/app/emulatorBackend.js';
import { signInAsTestUser } from '../fakes/app/testLogins.js';
import { setOutcome } from '../fakes/outcomes.js';

/** Gives Playwright the functions of the dev panel as `window.marigold`, and signs `userId` in on the first load. */
export async function exposeAutomationApi(services, { outcomes = {}, userId }) {
  Object.entries(outcomes).forEach(([name, outcome]) => setOutcome(name, outcome));

  window.marigold = {
    services,
    router,
    firebase: { doc, onSnapshot, serverTimestamp, setDoc, signInWithCustomToken },
    setOutcome,
    updatePreferences,
    signInAs: (userId) => signInAsTestUser(services, userId),
    removeListeners: () => removeListeners(services.backend),
    getSessionStatus: () => useSession.getState().status,
  };

  if (userId && !window.sessionStorage.getItem('hasAutomatedSignIn')) {
    window.sessionStorage.setItem('hasAutomatedSignIn', 'true');
    await signInAsTestUser(services, userId);
  }
}
