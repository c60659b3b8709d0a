import { useNotificationStore } from '@/context/NotificationContext';
import type { PromptReason } from '@/services/NotificationStore';

/** Call the result after an action that leads to notifications. It asks at most once. */
export function useNotificationPrompt(): (reason: PromptReason) => void {
  return useNotificationStore().requestPrompt;
}
