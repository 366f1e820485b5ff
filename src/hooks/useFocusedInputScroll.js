import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

// Leaves space for the label above an input, and for its hint or error below.
const INPUT_MARGIN = 40;

/**
 * Returns the props of a `ScrollView` that keeps its focused input above the keyboard.
 * The platforms reveal at most the caret, and iOS does not scroll to a multiline input.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToFocusedInput = useCallback(() => {
    const input = Keyboard.isVisible() ? TextInput.State.currentlyFocusedInput() : null;

    // The callback does not run for an input outside this scroll view.
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const offset = Math.min(top - INPUT_MARGIN, top + height + INPUT_MARGIN - viewport.height);
      if (offset > viewport.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  // The scroll view shrinks before this event on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  return {
    ref: scrollViewRef,
    innerViewRef: contentRef,
    scrollEventThrottle: 100,
    onScroll({ nativeEvent }) {
      viewportRef.current.offset = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent }) {
      viewportRef.current.height = nativeEvent.layout.height;
      scrollToFocusedInput();
    },
    // An input's focus event bubbles, which covers a move to the next field while the keyboard stays open.
    onFocus: scrollToFocusedInput,
  };
}
