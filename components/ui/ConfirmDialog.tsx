import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Notice } from '@/components/ui/Notice';
import { ScreenModal } from '@/components/ui/ScreenModal';
import { Text } from '@/components/ui/Text';
import { durations, radii, shadows, spacing } from '@/constants/theme';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Blocks both buttons and Android Back while the confirmed action runs. */
  isLoading?: boolean;
  /** Why the confirmed action failed. A toast would be covered by the dialog. */
  error?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isOpen) {
    return null;
  }

  function requestCancel() {
    if (!isLoading) {
      onCancel();
    }
  }

  // The modal itself is not animated: iOS cannot present anything during a dismissal animation.
  return (
    <ScreenModal transparent label={title} onClose={requestCancel}>
      <Animated.View
        entering={FadeIn.duration(durations.fast)}
        style={[styles.backdrop, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          <View onAccessibilityEscape={requestCancel} style={styles.dialog}>
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            <Text color="textSecondary" align="center" style={styles.message}>
              {message}
            </Text>
            {error ? <Notice tone="error" message={error} /> : null}
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button variant="ghost" label={cancelLabel} isDisabled={isLoading} onPress={onCancel} />
          </View>
        </ScrollView>
      </Animated.View>
    </ScreenModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  scrollContent: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
  message: { marginBottom: spacing.md },
}));
