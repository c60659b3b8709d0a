import { PromptSheet } from '@/components/ui/PromptSheet';
import { useNotificationStore } from '@/context/NotificationContext';
import { useStore } from '@/context/useStore';
import type { PromptReason } from '@/services/NotificationStore';

const PROMPT_TEXTS: Record<PromptReason, { title: string; message: string }> = {
  publish: {
    title: 'Know when a buyer writes',
    message: 'Get a notification when someone asks about your book, so you can answer first.',
  },
  message: {
    title: 'Don’t miss the reply',
    message: 'Get a notification for new messages, and a reminder before you meet.',
  },
  course: {
    title: 'Hear about new books first',
    message: 'Get a notification when someone lists a book for one of your courses.',
  },
  signIn: {
    title: 'Stay up to date on this phone',
    message: 'Get a notification for new messages, and for new books in your courses.',
  },
};

/** Explains the permission first, because iOS shows its own prompt only once. */
export function NotificationPromptSheet() {
  const store = useNotificationStore();
  const { promptReason } = useStore(store);
  if (promptReason === undefined) {
    return null;
  }

  return (
    <PromptSheet
      {...PROMPT_TEXTS[promptReason]}
      icon="notifications-outline"
      action={{ label: 'Turn on notifications', onPress: store.requestPermission }}
      onClose={store.closePrompt}
    />
  );
}
