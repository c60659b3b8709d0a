import { useRef } from 'react';
import { type FlatList, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { ConversationFooter } from '@/app/chat/ConversationFooter';
import { ConversationIntro } from '@/app/chat/ConversationIntro';
import { ListingSummary } from '@/app/chat/ListingSummary';
import { MessageList } from '@/app/chat/MessageList';
import { MessageListSkeleton } from '@/app/chat/MessageListSkeleton';
import { SoldPrompt } from '@/app/chat/SoldPrompt';
import { useReadMarker } from '@/app/chat/useReadMarker';
import { useTimeline } from '@/app/chat/useTimeline';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { useAccount } from '@/context/AccountContext';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useMessages, useSendMessage } from '@/hooks/useMessages';
import type { Conversation, Message } from '@/lib/api/types';
import { getUnaskedQuestions } from '@/lib/chat/firstQuestions';
import type { MessageContent } from '@/lib/chat/queuedMessage';
import type { TimelineItem } from '@/lib/chat/timeline';

const NO_MESSAGES: Message[] = [];

/** The window height, divided by the font scale, that fits the listing above an open keyboard. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

export function ConversationBody({ conversation }: { conversation: Conversation }) {
  const styles = useStyles();
  const { userId } = useAccount();
  const query = useMessages(conversation.id);
  const messages = query.data ?? NO_MESSAGES;
  const items = useTimeline(conversation, messages);
  const queueMessage = useSendMessage(conversation.id);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const hasClosed = useHasPassed(conversation.closesAt);
  const restriction =
    conversation.sendRestriction ?? (hasClosed ? 'conversation_closed' : undefined);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const isListingHidden = isKeyboardVisible && height / fontScale < MIN_FULL_LAYOUT_HEIGHT;
  useReadMarker(conversation.id, messages);

  function sendMessage(content: MessageContent) {
    queueMessage(content);
    listRef.current?.scrollToOffset({ offset: 0 });
  }

  function renderHistory() {
    if (items.length > 0) {
      return (
        <MessageList
          ref={listRef}
          items={items}
          query={query}
          conversation={conversation}
          isClosed={restriction !== undefined}
        />
      );
    }
    if (conversation.lastSequence > 0) {
      return (
        <FullHeightScrollView>
          <QueryFallback query={query} skeleton={<MessageListSkeleton />} />
        </FullHeightScrollView>
      );
    }
    return (
      restriction === undefined && (
        <ConversationIntro conversation={conversation} onSend={sendMessage} />
      )
    );
  }

  return (
    <>
      <View style={isListingHidden && styles.hidden}>
        <ListingSummary conversation={conversation} />
        <OfflineBanner message="Offline – messages will send later" />
        <SoldPrompt conversation={conversation} />
      </View>
      <View style={styles.history}>{renderHistory()}</View>
      <ConversationFooter
        conversation={conversation}
        restriction={restriction}
        questions={items.length > 0 ? getUnaskedQuestions(conversation, userId, items) : []}
        onSend={sendMessage}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  hidden: { display: 'none' },
  history: { flex: 1, overflow: 'hidden', backgroundColor: colors.chatBackground },
}));
