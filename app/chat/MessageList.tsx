import { type RefObject, useCallback, useState } from 'react';
import { FlatList, type ListRenderItem, StyleSheet } from 'react-native';

import { HistoryStatus } from '@/app/chat/HistoryStatus';
import { MessageRow } from '@/app/chat/MessageRow';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import type { useMessages } from '@/hooks/useMessages';
import { usePaging } from '@/hooks/usePaging';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Conversation } from '@/lib/api/types';
import type { TimelineItem } from '@/lib/chat/timeline';

/** Within this distance of the latest message, the list follows new ones. */
const FOLLOW_DISTANCE = 120;
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE };

const getItemKey = ({ key }: TimelineItem) => key;

interface MessageListProps {
  ref: RefObject<FlatList<TimelineItem> | null>;
  /** Newest first. */
  items: TimelineItem[];
  query: ReturnType<typeof useMessages>;
  conversation: Conversation;
  isClosed: boolean;
}

/**
 * Inverted, which FlashList 2.0 cannot be: offset 0 is the latest message, so neither the keyboard
 * nor a page of older history moves what the user is reading.
 */
export function MessageList({ ref, items, query, conversation, isClosed }: MessageListProps) {
  const { loadNextPage } = usePaging(query, queryKeys.messages(conversation.id));
  const otherName = conversation.otherUser.displayName;
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const renderItem: ListRenderItem<TimelineItem> = useCallback(
    ({ item }) => <MessageRow item={item} otherName={otherName} isClosed={isClosed} />,
    [otherName, isClosed],
  );

  return (
    <>
      <FlatList
        ref={ref}
        testID="message-list"
        tabIndex={0}
        inverted
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={15}
        maintainVisibleContentPosition={SCROLL_ANCHOR}
        // Android's default clips rows wrongly in an inverted list, and breaks text selection.
        removeClippedSubviews={false}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > FOLLOW_DISTANCE)
        }
        onEndReached={loadNextPage}
        ListFooterComponent={<HistoryStatus query={query} />}
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <IconButton
          variant="photo"
          icon="chevron-down"
          label="Go to latest message"
          size={40}
          onPress={() => ref.current?.scrollToOffset({ offset: 0 })}
          style={styles.latestButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  latestButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
});
