import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useServices } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import { hasErrorCode } from '@/lib/api/ApiError';
import type { Message } from '@/lib/api/types';
import { getContiguousSequence } from '@/lib/chat/conversation';

const MAX_RETRY_COUNT = 2;

const subscribeToAppState = (listener: () => void) => focusManager.subscribe(listener);
const getIsAppActive = () => focusManager.isFocused();

/**
 * Marks `messages` read while the user views them. There is no debounce, because the server
 * skips the push only for a message that is read within 1.5 seconds.
 */
export function useReadMarker(conversationId: string, messages: Message[]): void {
  const { api, userId } = useAccount();
  const { pushClient } = useServices();
  const isOnline = useIsOnline();
  const isAppActive = useSyncExternalStore(subscribeToAppState, getIsAppActive);
  const isViewing = useIsFocused() && isAppActive;

  const contiguousSequence = getContiguousSequence(messages);
  const lastIncomingSequence = messages.find(
    ({ senderId, sequence }) => senderId !== userId && sequence <= contiguousSequence,
  )?.sequence;

  const { mutate: markRead } = useMutation({
    mutationFn: (lastReadSequence: number) =>
      api.POST('/conversations/{id}/read', {
        params: { path: { id: conversationId } },
        body: { lastReadSequence },
      }),
    retry: (failureCount, error) =>
      failureCount < MAX_RETRY_COUNT && hasErrorCode(error, 'unavailable', 'internal'),
  });

  useEffect(() => {
    if (isViewing && isOnline && lastIncomingSequence !== undefined) {
      markRead(lastIncomingSequence);
    }
  }, [isViewing, isOnline, lastIncomingSequence, markRead]);

  useEffect(() => {
    if (isViewing) {
      void pushClient.dismissNotifications({ conversationId });
    }
  }, [isViewing, lastIncomingSequence, conversationId, pushClient]);
}
