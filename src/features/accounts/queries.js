import { GoogleAuthProvider, signInWithCredential, signInWithCustomToken } from 'firebase/auth';
import { doc, updateDoc } from 'firebase/firestore';
import { useCallback, useEffect } from 'react';
import { normalizeSearchTerm } from '../../../functions/domain/accounts.js';
import { MAX_PROFILES_PER_PHONE } from '../../../functions/domain/family.js';
import { useBackend, useServices } from '../../contexts/ServicesContext.js';
import { useUser } from '../../contexts/UserContext.js';
import { useCollection, useDocument, usePagedCollection } from '../../hooks/queries.js';
import { commitWrite } from '../../services/backend.js';
import { assertNetwork, useIsOffline } from '../../services/connectivity.js';
import { getErrorReason } from '../../services/errors.js';
import { usePreferences } from '../../services/preferences.js';
import { useSession } from '../../services/session.js';

const VISIBLE_USER_FILTER = ['deletionRequestedAt', '==', null];

export function useSignInActions() {
  const { backend, googleSignIn } = useServices();
  const { auth, callFunction } = backend;

  return {
    /** Resolves to the seconds until a resend. A code that was sent moments ago counts as sent. */
    async requestCode(phone) {
      try {
        return (await callFunction('requestOtp', { phone })).resendAfterSeconds;
      } catch (error) {
        if (getErrorReason(error) !== 'otp-already-sent') {
          throw error;
        }
        return error.details.retryAfterSeconds;
      }
    },

    /** Signs in and resolves to null. For a shared number, it resolves to `{ profiles, ticket }` instead. */
    async verifyCode(phone, code) {
      const { token, profiles, ticket } = await callFunction('verifyOtp', { phone, code });
      if (!token) {
        return { profiles, ticket };
      }
      await signInWithCustomToken(auth, token);
      return null;
    },

    async chooseProfile(choice) {
      const { token, isGoogleLinkRefused } = await callFunction('chooseProfile', choice);
      await signInWithCustomToken(auth, token);
      return { isGoogleLinkRefused };
    },

    async signInWithGoogle() {
      assertNetwork();
      const idToken = await googleSignIn.getIdToken();
      if (idToken) {
        await signInWithCredential(auth, GoogleAuthProvider.credential(idToken));
      }
    },

    createProfile: (profile) => callFunction('createProfile', profile),
  };
}

/** Returns a function that writes owner-writable fields of the signed-in user's document. */
export function useUpdateProfile() {
  const { db } = useBackend();
  const userId = useUser().id;
  return useCallback((changes) => commitWrite(() => updateDoc(doc(db, 'users', userId), changes)), [db, userId]);
}

/** Copies this phone's language to the user document, where the server reads it for notifications. */
export function useLanguageSync() {
  const updateProfile = useUpdateProfile();
  const language = usePreferences((preferences) => preferences.language);
  const isOffline = useIsOffline();

  // The stored language is not a dependency, because two phones would then overwrite each other in a loop.
  useEffect(() => {
    if (!isOffline && useSession.getState().user?.language !== language) {
      updateProfile({ language }).catch(console.warn);
    }
  }, [updateProfile, language, isOffline]);
}

export function usePerson(userId) {
  return useDocument(`users/${userId}`);
}

export function usePeople({ role, searchText }) {
  const searchTerm = normalizeSearchTerm(searchText);
  const filters = [
    VISIBLE_USER_FILTER,
    role && ['role', '==', role],
    searchTerm && ['searchTerms', 'array-contains', searchTerm],
  ];
  return usePagedCollection({ path: 'users', where: filters.filter(Boolean), orderBy: [['name', 'asc']] });
}

export function useTeachers() {
  return usePagedCollection({
    path: 'users',
    where: [VISIBLE_USER_FILTER, ['role', '==', 'teacher']],
    orderBy: [['name', 'asc']],
  });
}

export function usePeopleWithPhone(phone) {
  return useCollection({ path: 'users', where: [['phone', '==', phone]], limit: MAX_PROFILES_PER_PHONE });
}

export function usePersonActions() {
  const { callFunction } = useBackend();
  return {
    setRole: ({ userId, role }) => callFunction('setUserRole', { userId, role }),
    updateName: ({ userId, name }) => callFunction('updateUserName', { userId, name }),
    updatePhone: ({ userId, phone }) => callFunction('updateUserPhone', { userId, phone }),
    /** Resolves to the new PIN. */
    resetPin: async (userId) => (await callFunction('resetParentPin', { userId })).pin,
  };
}

export function useAuditLog(category) {
  return usePagedCollection({
    path: 'auditLog',
    where: category ? [['category', '==', category]] : [],
    orderBy: [['createdAt', 'desc']],
  });
}
