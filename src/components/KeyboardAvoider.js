import { KeyboardAvoidingView, Platform } from 'react-native';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible.js';

/** A view that starts at the top of the window and pads its bottom edge by the height of the keyboard. */
export function KeyboardAvoider(viewProps) {
  const isKeyboardVisible = useIsKeyboardVisible();
  // Android's hide event excludes the system bars from `screenY`, so an edge-to-edge window would keep them as padding.
  const isEnabled = Platform.OS !== 'android' || isKeyboardVisible;

  return <KeyboardAvoidingView behavior="padding" enabled={isEnabled} {...viewProps} />;
}
