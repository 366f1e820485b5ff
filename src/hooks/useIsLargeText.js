import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** Returns whether the phone's text is so large that a row's title needs the whole width. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
