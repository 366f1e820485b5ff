import { router } from 'expo-router';
import { ROLE_TABS } from '../../constants/navigation.js';

const TAB_PATHS = Object.values(ROLE_TABS).flatMap((tabs) => tabs.map(({ routeName }) => `/${routeName}`));

/** Avoids `router.push`, which would mount a second set of tabs or a second copy of an open live class. */
export function openNotificationTarget(href) {
  if (TAB_PATHS.includes(href.split('?')[0]) && router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
