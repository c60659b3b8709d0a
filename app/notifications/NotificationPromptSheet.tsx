import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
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

  const texts = PROMPT_TEXTS[promptReason];
  return (
    <Sheet isOpen isTitleHidden title={texts.title} onClose={store.closePrompt}>
      <EmptyState icon="notifications-outline" {...texts} style={styles.explanation} />
      <View style={styles.actions}>
        <Button label="Turn on notifications" onPress={store.requestPermission} />
        <Button label="Not now" variant="ghost" onPress={store.closePrompt} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  actions: { gap: spacing.sm },
});
