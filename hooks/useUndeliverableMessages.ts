import { useQueries } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useChat } from '@/context/ChatContext';
import { useStore } from '@/context/useStore';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { QueuedMessage } from '@/lib/chat/queuedMessage';
import { getConversationOptions } from '@/services/chat/chatQueries';

/** Failed messages whose conversation is hidden, as by a block, and so cannot show them. */
export function useUndeliverableMessages(): QueuedMessage[] {
  const { api } = useAccount();
  const failedMessages = useStore(useChat().sendQueue).messages.filter(
    ({ errorCode }) => errorCode !== undefined,
  );
  const conversationIds = [...new Set(failedMessages.map(({ conversationId }) => conversationId))];
  const queries = useQueries({
    queries: conversationIds.map((id) => getConversationOptions(api, id)),
  });
  const hiddenIds = conversationIds.filter((_, index) =>
    hasErrorCode(queries[index]?.error, 'not_found'),
  );
  return failedMessages.filter(({ conversationId }) => hiddenIds.includes(conversationId));
}
