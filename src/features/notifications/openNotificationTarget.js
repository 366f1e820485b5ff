import { router } from 'expo-router';
import { ROLE_TABS } from '../../constants/navigation.js';

const TAB_PATHS = Object.values(ROLE_TABS).flatMap((tabs) => tabs.map(({ routeName }) => `/${routeName}`));

/** A tab is reached by closing the screens above it. Pushing it would mount a second set of tabs. */
export function openNotificationTarget(href) {
  if (!TAB_PATHS.includes(href.split('?')[0])) {
    router.push(href);
  } else if (router.canDismiss()) {
    router.dismissTo(href);
  } else {
    router.navigate(href);
  }
}
