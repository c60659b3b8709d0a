import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';

interface PromptSheetProps {
  icon: IconName;
  title: string;
  message: string;
  action: { label: string; onPress(): void };
  onClose(): void;
}

/** Explains one optional action. Open while mounted. */
export function PromptSheet({ action, onClose, ...explanation }: PromptSheetProps) {
  return (
    <Sheet isOpen isTitleHidden title={explanation.title} onClose={onClose}>
      <EmptyState {...explanation} style={styles.explanation} />
      <View style={styles.actions}>
        <Button {...action} />
        <Button variant="ghost" label="Not now" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 0, paddingVertical: spacing.sm },
  actions: { gap: spacing.sm },
});
