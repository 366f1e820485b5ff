import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../constants/theme.js';
import { formatDay, getInstituteDate } from '../../utils/formatDate.js';
import { Column } from '../Layout.js';
import { QueryView } from '../QueryView.js';
import { ScrollBody, useContentPadding } from '../ScrollBody.js';
import { Skeleton, SkeletonBlock } from '../Skeleton.js';
import { Text } from '../Text.js';

const AUTOSCROLL_THRESHOLD = 0.2;

export function MessagesSkeleton() {
  return (
    <Skeleton>
      <Column align="flex-end">
        <SkeletonBlock width="78%" height={140} radius={radii.card} />
      </Column>
      <SkeletonBlock width="70%" height={96} radius={radii.card} />
      <Column align="flex-end">
        <SkeletonBlock width="50%" height={56} radius={radii.card} />
      </Column>
    </Skeleton>
  );
}

function buildCells(newestFirstMessages) {
  const messages = [...newestFirstMessages].reverse();
  const dates = messages.map(({ createdAt }) => getInstituteDate(createdAt));
  return messages.map((message, index) => ({ message, isFirstOfDay: dates[index] !== dates[index - 1] }));
}

function LoadedMessages({ query: { data: messages, hasMore, loadMore }, renderMessage, footer }) {
  const listRef = useRef(null);
  const contentPadding = useContentPadding();
  const cells = useMemo(() => buildCells(messages), [messages]);
  // A full page renders from the bottom, because a start at the top would request the next page at once.
  const [contentPosition] = useState({
    startRenderingFromBottom: Boolean(hasMore),
    autoscrollToBottomThreshold: AUTOSCROLL_THRESHOLD,
  });

  // The user's own message scrolls into view from any position. Other messages do so only near the end.
  const unsentMessageId = messages[0].hasPendingWrites ? messages[0].id : null;
  useEffect(() => {
    if (unsentMessageId) {
      listRef.current.scrollToEnd({ animated: true });
    }
  }, [unsentMessageId]);

  function renderCell({ item: { message, isFirstOfDay } }) {
    return (
      <Column gap="md" style={styles.spaced}>
        {isFirstOfDay ? (
          <Text variant="caption" color="textSecondary" align="center">
            {formatDay(message.createdAt)}
          </Text>
        ) : null}
        {renderMessage(message)}
      </Column>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={cells}
      keyExtractor={({ message }) => message.id}
      renderItem={renderCell}
      ListFooterComponent={footer}
      onLoad={() => listRef.current?.scrollToEnd({ animated: false })}
      onStartReached={loadMore}
      maintainVisibleContentPosition={contentPosition}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentPadding}
    />
  );
}

/**
 * A conversation with day separators, oldest at the top. `query` is paged and newest first.
 * Each message needs an `id` and a `createdAt`.
 */
export function MessageList({ query, renderMessage, footer, emptyState }) {
  return (
    <QueryView query={query} skeleton={<MessagesSkeleton />}>
      {(messages) =>
        messages.length > 0 ? (
          <LoadedMessages query={query} renderMessage={renderMessage} footer={footer} />
        ) : (
          <ScrollBody>
            {emptyState}
            {footer}
          </ScrollBody>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  spaced: { paddingBottom: spacing.md },
});
