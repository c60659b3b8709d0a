import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

/** `mutate(listingId)` navigates to the conversation about that listing, or shows a toast. */
export function useOpenConversation() {
  const { api, queryClient } = useAccount();
  const navigation = useNavigation();

  return useMutation({
    mutationFn: (listingId: string) =>
      readBody(api.POST('/conversations', { body: { listingId } })),
    onSuccess(conversation) {
      queryClient.setQueryData(queryKeys.conversation(conversation.id), conversation);
      navigation.navigate('Conversation', { conversationId: conversation.id });
    },
    onError: useErrorToast(),
  });
}
