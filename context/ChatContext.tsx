import { createContext, type PropsWithChildren, useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useSocket } from '@/context/SocketContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { ComposerDrafts } from '@/services/chat/ComposerDrafts';
import { SendQueue } from '@/services/chat/SendQueue';

interface Chat {
  sendQueue: SendQueue;
  composerDrafts: ComposerDrafts;
}

const ChatContext = createContext<Chat | null>(null);

export function ChatProvider({ children }: PropsWithChildren) {
  const { storage } = useAccount();
  const socket = useSocket();
  const [chat] = useState(() => ({
    sendQueue: new SendQueue(socket, storage),
    composerDrafts: new ComposerDrafts(storage),
  }));
  useEffect(() => chat.sendQueue.start(), [chat]);

  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChat(): Chat {
  return useRequiredContext(ChatContext, 'ChatContext');
}
