import { lockAsync, OrientationLock } from 'expo-screen-orientation';

// The system refuses a lock in split-screen mode and on some large screens. The layout then follows the window.
function ignoreRefusal() {}

export function lockPortrait() {
  lockAsync(OrientationLock.PORTRAIT_UP).catch(ignoreRefusal);
}

export function lockLandscape() {
  lockAsync(OrientationLock.LANDSCAPE).catch(ignoreRefusal);
}
