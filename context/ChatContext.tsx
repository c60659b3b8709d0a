import { useInfiniteQuery } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useSocket } from '@/context/SocketContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { getConversationListOptions } from '@/services/chat/chatQueries';
import { ComposerDrafts } from '@/services/chat/ComposerDrafts';
import { SendQueue } from '@/services/chat/SendQueue';
import { startChatSync } from '@/services/chat/startChatSync';

interface Chat {
  sendQueue: SendQueue;
  composerDrafts: ComposerDrafts;
}

const ChatContext = createContext<Chat | null>(null);

export function ChatProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const socket = useSocket();
  const [chat] = useState(() => ({
    sendQueue: new SendQueue(socket, account.storage),
    composerDrafts: new ComposerDrafts(account.storage),
  }));
  useEffect(() => chat.sendQueue.start(), [chat]);
  useEffect(() => startChatSync(account, socket), [account, socket]);
  // Keeps the Messages list loaded on every screen, so that it is there when offline.
  useInfiniteQuery({ ...getConversationListOptions(account.api), notifyOnChangeProps: [] });

  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChat(): Chat {
  return useRequiredContext(ChatContext, 'ChatContext');
}
