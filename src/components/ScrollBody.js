import { useEffect, useState } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useBottomInset } from '../contexts/BottomInsetContext.js';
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

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[contentPadding, { gap: spacing[gap] }]}
      {...inputScrollProps}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}
