import { useMemo } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useChat } from '@/context/ChatContext';
import { useSocket } from '@/context/SocketContext';
import { useStore } from '@/context/useStore';
import type { Conversation, Message } from '@/lib/api/types';
import { buildTimeline, type TimelineItem } from '@/lib/chat/timeline';

/** Joins the stored `messages` with the conversation's part of the send queue. */
export function useTimeline(conversation: Conversation, messages: Message[]): TimelineItem[] {
  const { userId } = useAccount();
  const queue = useStore(useChat().sendQueue);
  const isConnected = useStore(useSocket()) === 'connected';
  const { id, otherLastReadSequence } = conversation;

  return useMemo(
    () =>
      buildTimeline({
        userId,
        messages,
        queuedMessages: queue.messages.filter(({ conversationId }) => conversationId === id),
        otherLastReadSequence,
        isSending: isConnected && !queue.isRateLimited,
      }),
    [userId, messages, queue, id, otherLastReadSequence, isConnected],
  );
}
