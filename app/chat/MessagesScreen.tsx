import { ConversationList } from '@/app/chat/ConversationList';
import { ConversationListSkeleton } from '@/app/chat/ConversationListSkeleton';
import { UndeliverableNotice } from '@/app/chat/UndeliverableNotice';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { Screen } from '@/components/ui/Screen';
import { useConversations } from '@/hooks/useConversations';

export function MessagesScreen() {
  const query = useConversations();

  return (
    <Screen edges={[]} statusBarStyle="light">
      <BrandHeader title="Messages" />
      {query.data === undefined ? (
        <FullHeightScrollView>
          <QueryFallback query={query} skeleton={<ConversationListSkeleton />} />
        </FullHeightScrollView>
      ) : (
        <>
          <OfflineBanner />
          <UndeliverableNotice />
          <ConversationList conversations={query.data} query={query} />
        </>
      )}
    </Screen>
  );
}
