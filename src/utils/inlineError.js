import { AccessibilityInfo, Platform } from 'react-native';
import { playResultHaptic } from './haptics.js';

/** Signals an error that is shown without a toast. TalkBack reads its live region, which VoiceOver does not support. */
export function announceInlineError(message) {
  playResultHaptic(false);
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
