import { router } from 'expo-router';
import { ROLE_TABS } from '../constants/navigation.js';

const TAB_PATHS = Object.values(ROLE_TABS).flatMap((tabs) => tabs.map(({ routeName }) => `/${routeName}`));

export function getHomePath(role) {
  return `/${ROLE_TABS[role][0].routeName}`;
}

/** Returns to the previous screen, or to the role's home when a deep link opened this one. */
export function navigateBack() {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

/** Avoids `router.push`, which would mount a second set of tabs or a second copy of an open live class. */
export function openLink(href) {
  if (TAB_PATHS.includes(href.split('?')[0]) && router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}

/** Closes this screen and opens `href`. Across route groups, `router.replace` would remove the role's tabs too. */
export function replaceScreen(href) {
  if (router.canGoBack()) {
    router.back();
    router.push(href);
  } else {
    router.replace(href);
  }
}
