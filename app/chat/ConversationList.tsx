import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';

import { ConversationListSkeleton } from '@/app/chat/ConversationListSkeleton';
import { ConversationRow } from '@/app/chat/ConversationRow';
import { NextMeetupCard } from '@/app/chat/NextMeetupCard';
import { NextPageFooter } from '@/components/NextPageFooter';
import { EmptyState } from '@/components/ui/EmptyState';
import { useTheme } from '@/components/ui/useTheme';
import { spacing } from '@/constants/theme';
import type { useConversations } from '@/hooks/useConversations';
import { useInbox } from '@/hooks/useInbox';
import { usePaging } from '@/hooks/usePaging';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Conversation } from '@/lib/api/types';

/** FlashList would keep the first row in view, and hide a conversation that moves above it. */
const FIXED_SCROLL_OFFSET = { disabled: true };

interface ConversationListProps {
  conversations: Conversation[];
  query: ReturnType<typeof useConversations>;
}

export function ConversationList({ conversations, query }: ConversationListProps) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const inboxQuery = useInbox();
  const { isRefreshing, refresh, loadNextPage } = usePaging(query, queryKeys.conversations);
  const listRef = useRef<FlashListRef<Conversation>>(null);
  useScrollToTop(listRef);

  function refreshList() {
    void inboxQuery.refetch();
    void refresh();
  }

  return (
    <FlashList
      ref={listRef}
      testID="conversation-list"
      data={conversations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ConversationRow conversation={item} />}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      onEndReached={loadNextPage}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <NextMeetupCard conversation={inboxQuery.data?.nextMeetupConversation} />
      }
      ListEmptyComponent={
        <EmptyState
          icon="chatbubbles-outline"
          title="No conversations yet"
          message="Message a seller about a book, or list one and hear from buyers here."
          action={{
            label: 'Browse books',
            onPress: () => navigation.navigate('Tabs', { screen: 'Browse' }),
          }}
        />
      }
      ListFooterComponent={
        <NextPageFooter
          query={query}
          itemsLabel="conversations"
          skeleton={<ConversationListSkeleton rowCount={1} />}
          noticeStyle={styles.notice}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.cardBackground}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  notice: { margin: spacing.screen },
});
