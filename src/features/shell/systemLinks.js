const BROWSER_RETURN_PATTERN = /^(?:[\w.]+:)?\/*(?:oauthredirect|payment-result)\b/;

/**
 * The browser session that opened Google or the checkout consumes its own return link, so the router ignores it.
 * If that link starts the app, the session is gone and the app opens at home.
 */
export function redirectSystemPath({ path, initial }) {
  if (!BROWSER_RETURN_PATTERN.test(path)) {
    return path;
  }
  return initial ? '/' : null;
}
