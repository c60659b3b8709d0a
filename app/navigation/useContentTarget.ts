import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui/useToast';
import { useAccount } from '@/context/AccountContext';
import { usePendingTargetStore } from '@/context/PendingTargetContext';
import { useStore } from '@/context/useStore';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getConversationOptions } from '@/services/chat/chatQueries';
import type { NotificationTarget } from '@/services/device/types';

/** Opens the conversation or listing that a notification or a shared link asked for. */
export function useContentTarget(): void {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { api, queryClient } = useAccount();
  const targetStore = usePendingTargetStore();
  const { content } = useStore(targetStore);

  /** Without a reply the conversation opens anyway, and its screen shows the offline state. */
  async function loadConversation(id: string) {
    await queryClient.ensureQueryData({
      ...getConversationOptions(api, id),
      networkMode: 'always',
      retry: false,
    });
  }

  const openTarget = useEffectEvent(async (target: NotificationTarget) => {
    if ('listingId' in target) {
      targetStore.clearContent();
      navigation.dispatch(StackActions.push('Listing', target));
      return;
    }

    const error: unknown = await loadConversation(target.conversationId).catch((cause) => cause);
    const isSessionEnded = hasErrorCode(error, 'unauthorized', 'account_suspended');
    if (isSessionEnded || targetStore.getState().content !== target) {
      return;
    }
    targetStore.clearContent();
    if (hasErrorCode(error, 'not_found', 'malformed_request')) {
      showToast('That conversation isn’t available on this account.', { tone: 'info' });
      return;
    }
    navigation.navigate('Tabs', { screen: 'Messages' }, { pop: true });
    navigation.navigate('Conversation', target);
  });

  useEffect(() => {
    if (content !== null) {
      void openTarget(content);
    }
  }, [content]);
}
