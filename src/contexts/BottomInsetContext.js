import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const BottomInsetContext = createContext(null);

/** Returns the height covered by the home indicator, the floating tab bar and a floating button. */
export function useBottomInset() {
  const safeAreaInsets = useSafeAreaInsets();
  return useContext(BottomInsetContext) ?? safeAreaInsets.bottom;
}
