import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../constants/theme.js';
import { useTheme } from '../contexts/ThemeContext.js';
import { Column, Divider } from './Layout.js';
import { useContentPadding, useRefreshControl } from './ScrollBody.js';
import { CardsSkeleton, RowsSkeleton } from './Skeleton.js';
import { ErrorState } from './StateView.js';
import { Text } from './Text.js';

// A row that arrives at the top must be visible, so the scroll offset is not anchored to the earlier rows.
const CONTENT_POSITION = { disabled: true };

function buildCells(items, getSectionTitle) {
  const sectionTitles = items.map((item) => getSectionTitle?.(item) ?? null);
  return items.map((item, itemIndex) => ({
    item,
    sectionTitle: sectionTitles[itemIndex],
    isFirst: sectionTitles[itemIndex] !== sectionTitles[itemIndex - 1],
    isLast: sectionTitles[itemIndex] !== sectionTitles[itemIndex + 1],
  }));
}

function RowFrame({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <View style={[styles.row, surfaceStyle, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {isFirst ? null : <Divider />}
      {children}
    </View>
  );
}

/**
 * A paged, refreshable list of `query.data` with its loading, empty and error states. Each item needs an `id`.
 * `variant` 'rows' joins the items of a section in one card, and 'cards' spaces them apart.
 * Consecutive items with the same `getSectionTitle(item)` form a section. FlashList recycles what `renderItem` returns.
 */
export function QueryList({
  query,
  renderItem,
  variant = 'rows',
  getSectionTitle,
  header,
  footer,
  skeleton = variant === 'rows' ? <RowsSkeleton /> : <CardsSkeleton />,
  emptyState,
}) {
  const contentPadding = useContentPadding();
  const refreshControl = useRefreshControl(query.retry);

  function renderCell({ item: { item, sectionTitle, isFirst, isLast }, index }) {
    return (
      <>
        {isFirst && sectionTitle ? (
          <Text variant="heading" role="heading" style={styles.sectionTitle}>
            {sectionTitle}
          </Text>
        ) : null}
        {variant === 'rows' ? (
          <RowFrame isFirst={isFirst} isLast={isLast}>
            {renderItem(item, index)}
          </RowFrame>
        ) : (
          <View style={styles.spaced}>{renderItem(item, index)}</View>
        )}
      </>
    );
  }

  function renderPlaceholder() {
    if (query.isLoading) {
      return skeleton;
    }
    return query.error ? <ErrorState error={query.error} onRetry={query.retry} /> : emptyState;
  }

  return (
    <FlashList
      data={buildCells(query.data ?? [], getSectionTitle)}
      keyExtractor={({ item }) => item.id}
      renderItem={renderCell}
      ListHeaderComponent={
        header ? (
          <Column gap="md" style={styles.spaced}>
            {header}
          </Column>
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={footer}
      onEndReached={query.loadMore}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={CONTENT_POSITION}
      contentContainerStyle={contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
  sectionTitle: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingHorizontal: spacing.lg, borderLeftWidth: 1, borderRightWidth: 1 },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
