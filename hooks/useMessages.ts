import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { playHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/useToast';
import { useAccount } from '@/context/AccountContext';
import { useChat } from '@/context/ChatContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useNotificationPrompt } from '@/hooks/useNotificationPrompt';
import { hasErrorCode } from '@/lib/api/ApiError';
import { readBody } from '@/lib/api/client';
import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Message } from '@/lib/api/types';
import type { MessageContent } from '@/lib/chat/queuedMessage';
import { getMessageListOptions } from '@/services/chat/chatQueries';
import { replaceMessage } from '@/services/chat/messageCache';
import { invalidateLiveQueries } from '@/services/liveQueries';

/** `data` is newest first. */
export function useMessages(conversationId: string) {
  const { api } = useAccount();
  return useInfiniteQuery({
    ...getMessageListOptions(api, conversationId),
    select: flattenPages<Message>,
  });
}

/** The returned function queues a message, online or not. */
export function useSendMessage(conversationId: string): (content: MessageContent) => void {
  const { sendQueue } = useChat();
  const { showToast } = useToast();
  const promptForNotifications = useNotificationPrompt();

  return (content) => {
    const createdAt = new Date().toISOString();
    playHaptic('impact');
    sendQueue.enqueue({ clientId: randomUUID(), conversationId, content, createdAt }).then(
      () => promptForNotifications('message'),
      () =>
        showToast('Couldn’t save this on your phone. Keep Dogear open until it’s sent.', {
          tone: 'error',
        }),
    );
  };
}

export function useRespondToMeetup(id: string) {
  const { api, queryClient } = useAccount();
  const showErrorToast = useErrorToast();

  return useMutation({
    mutationFn: (meetupState: 'accepted' | 'declined') =>
      readBody(
        api.POST('/messages/{id}/meetup-response', {
          params: { path: { id } },
          body: { meetupState },
        }),
      ),
    onSuccess(message) {
      playHaptic('success');
      replaceMessage(queryClient, message);
    },
    onError(error) {
      showErrorToast(error);
      if (hasErrorCode(error, 'meetup_not_open', 'not_found')) {
        invalidateLiveQueries(queryClient, queryKeys.messageLists);
      }
    },
  });
}
