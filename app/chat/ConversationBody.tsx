import { useRef } from 'react';
import { type FlatList, View } from 'react-native';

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
import { useAccount } from '@/context/AccountContext';
import { useHasPassed } from '@/hooks/useHasPassed';
import { useMessages, useSendMessage } from '@/hooks/useMessages';
import type { Conversation, Message } from '@/lib/api/types';
import { getUnaskedQuestions } from '@/lib/chat/firstQuestions';
import type { MessageContent } from '@/lib/chat/queuedMessage';
import type { TimelineItem } from '@/lib/chat/timeline';

const NO_MESSAGES: Message[] = [];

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
      return <QueryFallback query={query} skeleton={<MessageListSkeleton />} />;
    }
    return (
      restriction === undefined && (
        <ConversationIntro conversation={conversation} onSend={sendMessage} />
      )
    );
  }

  return (
    <>
      <ListingSummary conversation={conversation} />
      <OfflineBanner message="Offline – messages send when you’re back" />
      <SoldPrompt conversation={conversation} />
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
  history: { flex: 1, overflow: 'hidden', backgroundColor: colors.chatBackground },
}));
