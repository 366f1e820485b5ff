import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Icon } from './Icon.js';
import { CountBadge } from './Pill.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const TAB_SCROLL_MARGIN = 96;

/**
 * Swipeable pages under a tab strip. `tabs` is `[{ key, label, icon, count, content }]`. A page mounts on its first visit.
 * It opens at `requestedKey`, follows later changes of it, and calls `onChange(key)` when the page changes.
 */
export function PagerTabs({ tabs, requestedKey, onChange }) {
  const { PagerView } = useServices();
  const { colors } = useTheme();
  const pagerRef = useRef(null);
  const stripRef = useRef(null);
  const requestedIndex = Math.max(
    0,
    tabs.findIndex(({ key }) => key === requestedKey),
  );
  const [initialIndex] = useState(requestedIndex);
  const appliedIndexRef = useRef(requestedIndex);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [visitedIndexes, setVisitedIndexes] = useState([initialIndex]);
  const [tabOffsets, setTabOffsets] = useState({});

  const activeTabOffset = tabOffsets[activeIndex] ?? 0;
  useEffect(() => {
    stripRef.current.scrollTo({ x: Math.max(0, activeTabOffset - TAB_SCROLL_MARGIN) });
  }, [activeTabOffset]);

  useEffect(() => {
    if (appliedIndexRef.current !== requestedIndex) {
      appliedIndexRef.current = requestedIndex;
      pagerRef.current.setPage(requestedIndex);
    }
  }, [requestedIndex]);

  function activateTab(tabIndex) {
    if (tabIndex !== activeIndex) {
      onChange?.(tabs[tabIndex].key);
    }
    setActiveIndex(tabIndex);
    setVisitedIndexes((indexes) => (indexes.includes(tabIndex) ? indexes : [...indexes, tabIndex]));
  }

  function renderTab({ key, label, icon, count }, tabIndex) {
    const isActive = tabIndex === activeIndex;
    const color = isActive ? 'text' : 'textSecondary';

    function handlePress() {
      activateTab(tabIndex);
      pagerRef.current.setPage(tabIndex);
    }

    function handleLayout({ nativeEvent: { layout } }) {
      setTabOffsets((offsets) => ({ ...offsets, [tabIndex]: layout.x }));
    }

    return (
      <Touchable
        key={key}
        role="tab"
        label={label}
        aria-selected={isActive}
        onPress={handlePress}
        onLayout={handleLayout}
        style={[styles.tab, { borderColor: isActive ? colors.text : colors.transparent }]}
      >
        {icon ? <Icon name={icon} size={14} color={color} /> : null}
        <Text variant="bodyStrong" color={color}>
          {label}
        </Text>
        <CountBadge count={count} tone="primary" />
      </Touchable>
    );
  }

  return (
    <>
      <ScrollView
        ref={stripRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        style={[styles.strip, { borderColor: colors.border }]}
        contentContainerStyle={styles.stripContent}
      >
        {tabs.map(renderTab)}
      </ScrollView>
      <PagerView
        ref={pagerRef}
        initialPage={initialIndex}
        onPageSelected={({ nativeEvent }) => activateTab(nativeEvent.position)}
        style={styles.pager}
      >
        {tabs.map(({ key, content }, tabIndex) => (
          <View key={key} collapsable={false} style={styles.page}>
            {visitedIndexes.includes(tabIndex) ? content : null}
          </View>
        ))}
      </PagerView>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, borderBottomWidth: 1 },
  stripContent: { gap: 22, paddingHorizontal: spacing.lg },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    minWidth: 44,
    paddingTop: 3,
    borderBottomWidth: 3,
  },
  pager: { flex: 1 },
  page: { width: '100%', height: '100%' },
});
