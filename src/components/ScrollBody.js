import { useCallback, useEffect, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useBottomInset } from '../contexts/BottomInsetContext.js';
import { ScrollContext } from '../contexts/ScrollContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { useFocusedInputScroll } from '../hooks/useFocusedInputScroll.js';

const REFRESH_INDICATOR_MS = 600;

/** `topInset` moves the indicator below a status bar that overlaps the scroll view. */
export function useRefreshControl(onRefresh, topInset = 0) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => {
    const timer = isRefreshing ? setTimeout(() => setIsRefreshing(false), REFRESH_INDICATOR_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isRefreshing]);

  function handleRefresh() {
    setIsRefreshing(true);
    onRefresh();
  }

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.text}
        progressViewOffset={topInset}
      />
    )
  );
}

/** The padding of scrolling content: the screen gutter, plus whatever floats over the bottom edge. */
export function useContentPadding() {
  return { paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: useBottomInset() + spacing.lg };
}

export function ScrollBody({ onRefresh, gap = 'md', children, ...scrollViewProps }) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const inputScrollProps = useFocusedInputScroll();
  const { ref: scrollViewRef, innerViewRef: contentRef } = inputScrollProps;

  const scrollToView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - spacing.lg) }),
      ),
    [contentRef, scrollViewRef],
  );

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentPadding, { gap: spacing[gap] }]}
      {...inputScrollProps}
      {...scrollViewProps}
    >
      <ScrollContext value={scrollToView}>{children}</ScrollContext>
    </ScrollView>
  );
}
