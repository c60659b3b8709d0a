import { useChat } from '@/context/ChatContext';
import { useStore } from '@/context/useStore';

/** Pending and failed messages in all conversations. */
export function useUnsentMessageCount(): number {
  return useStore(useChat().sendQueue).messages.length;
}
