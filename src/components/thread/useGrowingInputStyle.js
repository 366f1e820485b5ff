import { useWindowDimensions } from 'react-native';

const LINE_HEIGHT = 22;
const MAX_HEIGHT = 132;
const VERTICAL_PADDING = 11;

/** Returns the style of a multiline input that has one line while `text` is empty, and grows with it. */
export function useGrowingInputStyle(text) {
  const { fontScale } = useWindowDimensions();
  const minHeight = LINE_HEIGHT * Math.min(fontScale, 2) + 2 * VERTICAL_PADDING;
  return {
    minHeight,
    maxHeight: text ? MAX_HEIGHT : minHeight,
    alignSelf: 'center',
    paddingVertical: VERTICAL_PADDING,
    textAlignVertical: 'center',
  };
}
