import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useUser } from '../../contexts/UserContext.js';
import { closeAllSheets } from '../../services/openSheets.js';
import { useSession } from '../../services/session.js';
import { getHomePath, openLink } from '../../utils/navigation.js';

const SCHEME_PATTERN = /^(?:[\w.]+:)?\/*/;
const BROWSER_RETURN_PATTERN = /^\/(?:oauthredirect|payment-result)\b/;

let deferredHref = null;

/** The router opens a link by itself when a stored session is restored, but drops it when it shows Sign-in. */
function deferUntilSignIn(href) {
  const unsubscribe = useSession.subscribe(({ status }, previousSession) => {
    if (status === 'signedIn') {
      unsubscribe();
      deferredHref = previousSession.status === 'loading' ? null : href;
    }
  });
}

/** Expo Router calls this with each link that the phone gives the app, and opens the result. */
export function redirectSystemPath({ path, initial }) {
  const href = path.replace(SCHEME_PATTERN, '/');

  // The browser session that opened Google or the checkout consumes its own return link.
  // If that link starts the app, the session is gone and the app opens at home.
  if (BROWSER_RETURN_PATTERN.test(href)) {
    return initial ? '/' : null;
  }
  if (href !== '/' && useSession.getState().status !== 'signedIn') {
    deferUntilSignIn(href);
  }
  closeAllSheets();
  return path;
}

/** Opens the link that arrived while signed out, once the redirect to the role's home has finished. */
export function useDeferredLink() {
  const isAtHome = usePathname() === getHomePath(useUser().role);

  useEffect(() => {
    if (isAtHome && deferredHref) {
      openLink(deferredHref);
      deferredHref = null;
    }
  }, [isAtHome]);
}
