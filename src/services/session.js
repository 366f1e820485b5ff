import { onIdTokenChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { create } from 'zustand';
import { SECOND_MS } from '../../functions/domain/durations.js';
import { useConnectivity } from './connectivity.js';
import { loadDocumentCache } from './documentCache.js';
import { getErrorReason } from './errors.js';
import { deviceStorage, getCacheStorage, getSessionStorage } from './storage.js';

const UNREACHABLE_DELAY_MS = 4 * SECOND_MS;
const RETRY_DELAY_MS = 2 * SECOND_MS;
const LOADING_SESSION = { status: 'loading', user: null, documentCache: null };

/** `status` is 'loading', 'signedOut', 'needsPhone', 'needsProfile' or 'signedIn'. */
export const useSession = create(() => LOADING_SESSION);

const signOutListeners = new Set();
let lastTransition = Promise.resolve();
let screensUnmountPromise = Promise.resolve();

/** Runs changes of the session one at a time. */
function enqueueTransition(transition, onError = console.warn) {
  lastTransition = lastTransition.then(transition).catch(onError);
}

/** An effect for the root of the signed-in screens. `switchUser` waits for its cleanup. */
export function trackSignedInScreens() {
  let reportUnmount;
  screensUnmountPromise = new Promise((resolve) => {
    reportUnmount = resolve;
  });
  return reportUnmount;
}

/** The family profiles that were left by a switch. Their local data is preserved until the next sign-out. */
async function listSuspendedUserIds() {
  return (await deviceStorage.getItem('suspendedUserIds')) ?? [];
}

/** `listener(userId)` runs before an explicit sign-out, while requests are still authenticated. */
export function addSignOutListener(listener) {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

export async function signOutUser({ auth }) {
  if (auth.currentUser) {
    await Promise.allSettled([...signOutListeners].map(async (listener) => listener(auth.currentUser.uid)));
    await signOut(auth);
  }
}

async function openSession(user) {
  const session = useSession.getState();
  const isSameUser = session.user?.id === user.id;
  if (!isSameUser) {
    await session.documentCache?.closeCache();
  }
  const documentCache = isSameUser ? session.documentCache : await loadDocumentCache(user.id);
  useSession.setState({ status: 'signedIn', user, documentCache });
}

async function closeSession(status) {
  const { user, documentCache } = useSession.getState();
  useSession.setState({ ...LOADING_SESSION, status });
  if (user) {
    await documentCache.closeCache();
    await deviceStorage.removeItem('user');
    for (const userId of [user.id, ...(await listSuspendedUserIds())]) {
      await Promise.all([getCacheStorage(userId).clearItems(), getSessionStorage(userId).clearItems()]);
    }
    await deviceStorage.removeItem('suspendedUserIds');
  }
}

/** Unmounts the screens of the current user and preserves that user's local data. */
async function suspendSession() {
  const { user, documentCache } = useSession.getState();
  useSession.setState(LOADING_SESSION);
  await Promise.all([documentCache.closeCache(), deviceStorage.removeItem('user')]);
  await deviceStorage.setItem('suspendedUserIds', [...new Set([user.id, ...(await listSuspendedUserIds())])]);
}

/**
 * Signs in with `customToken` after every screen and listener of the current user has ended, so that none of them
 * sends a request as the next user. After a failure, the current user's session is reopened.
 */
export function switchUser({ auth }, customToken) {
  async function replaceUser() {
    const { user } = useSession.getState();
    try {
      await suspendSession();
      await screensUnmountPromise;
      await signInWithCustomToken(auth, customToken);
    } catch (error) {
      await openSession(user);
      await deviceStorage.setItem('user', user);
      throw error;
    }
  }

  return new Promise((resolve, reject) => enqueueTransition(() => replaceUser().then(resolve), reject));
}

/** Applies a server snapshot of the user document. Throws while the role claim lags behind it. */
async function applyProfile(authUser, profile) {
  const { claims } = await authUser.getIdTokenResult();
  if (!profile) {
    await closeSession(claims.verifiedPhone ? 'needsProfile' : 'needsPhone');
    return;
  }
  if (claims.role !== profile.role) {
    const refreshedToken = await authUser.getIdTokenResult(true);
    if (refreshedToken.claims.role !== profile.role) {
      throw new Error(`Role claim (${refreshedToken.claims.role}) differs from profile.role (${profile.role})`);
    }
  }
  await openSession(profile);
  // Without this copy, the next start waits for the network.
  await deviceStorage.setItem('user', profile).catch(() => {});
}

/** Restores the stored user without a network request, then follows Auth and the user document. */
export function startSession({ auth, reader }) {
  let stopProfileWatch = () => {};
  let watchedUserId = null;
  lastTransition = Promise.resolve();

  function watchProfile(authUser) {
    let isActive = true;
    let unreachableTimer;
    let retryTimer;

    function handleError(error) {
      if (!isActive) {
        return;
      }
      // The rules deny a hidden account and a revoked session the user document.
      if (getErrorReason(error) === 'permission-denied') {
        signOutUser({ auth });
      } else {
        retryTimer ??= setTimeout(() => handleAuthChange(authUser), RETRY_DELAY_MS);
      }
    }

    function handleResult({ data: profile, isFromCache }) {
      clearTimeout(unreachableTimer);
      if (isFromCache) {
        unreachableTimer = setTimeout(
          () => useConnectivity.setState({ isServerReachable: false }),
          UNREACHABLE_DELAY_MS,
        );
        return;
      }
      useConnectivity.setState({ isServerReachable: true });
      enqueueTransition(
        () => isActive && auth.currentUser?.uid === authUser.uid && applyProfile(auth.currentUser, profile),
        handleError,
      );
    }

    const unsubscribe = reader.subscribe({ path: `users/${authUser.uid}` }, handleResult, handleError);
    return () => {
      isActive = false;
      clearTimeout(unreachableTimer);
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }

  async function suspendOtherUser(userId) {
    const { user } = useSession.getState();
    if (user && user.id !== userId) {
      await suspendSession();
    }
  }

  function handleAuthChange(authUser) {
    stopProfileWatch();
    watchedUserId = authUser?.uid;
    if (authUser) {
      enqueueTransition(() => suspendOtherUser(authUser.uid));
      stopProfileWatch = watchProfile(authUser);
    } else {
      useConnectivity.setState({ isServerReachable: true });
      enqueueTransition(() => closeSession('signedOut'));
    }
  }

  enqueueTransition(async () => {
    const storedUser = await deviceStorage.getItem('user');
    if (storedUser) {
      await openSession(storedUser);
    }
  });
  const unsubscribeFromAuth = onIdTokenChanged(auth, (authUser) => {
    // A Google user who verifies a phone keeps the user id and gains a claim.
    if (authUser?.uid !== watchedUserId || useSession.getState().status === 'needsPhone') {
      handleAuthChange(authUser);
    }
  });

  return function stopSession() {
    unsubscribeFromAuth();
    stopProfileWatch();
    useSession.getState().documentCache?.closeCache();
    useSession.setState(LOADING_SESSION);
  };
}
