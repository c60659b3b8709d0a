import { ConversationBody } from '@/app/chat/ConversationBody';
import { ConversationHeader } from '@/app/chat/ConversationHeader';
import { ConversationUnavailable } from '@/app/chat/ConversationUnavailable';
import { KeyboardInsetView } from '@/app/chat/KeyboardInsetView';
import { MessageListSkeleton } from '@/app/chat/MessageListSkeleton';
import type { ScreenProps } from '@/app/navigation/routes';
import { QueryFallback } from '@/components/QueryFallback';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { Screen } from '@/components/ui/Screen';
import { useConversation } from '@/hooks/useConversations';
import { hasErrorCode } from '@/lib/api/ApiError';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>) {
  const { conversationId } = route.params;
  const query = useConversation(conversationId);
  const conversation = query.data;

  function renderContent() {
    if (conversation !== undefined) {
      return <ConversationBody key={conversationId} conversation={conversation} />;
    }
    return (
      <FullHeightScrollView>
        {hasErrorCode(query.error, 'not_found') ? (
          <ConversationUnavailable conversationId={conversationId} />
        ) : (
          <QueryFallback query={query} skeleton={<MessageListSkeleton />} />
        )}
      </FullHeightScrollView>
    );
  }

  return (
    <Screen edges={[]} statusBarStyle="light">
      <ConversationHeader conversation={conversation} />
      <KeyboardInsetView>{renderContent()}</KeyboardInsetView>
    </Screen>
  );
}
