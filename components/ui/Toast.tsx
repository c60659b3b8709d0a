import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { InlineAction } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { ToastOptions } from '@/components/ui/useToast';
import { durations, radii, shadows, sizes, spacing } from '@/constants/theme';

const TIMEOUT_MS = 4000;
const EXTENDED_TIMEOUT_MS = 8000;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'primary' },
  info: { name: 'information-circle', color: 'primary' },
  error: { name: 'alert-circle', color: 'danger' },
} as const;

interface ToastProps extends ToastOptions {
  message: string;
  onDismiss(): void;
}

/** Shown at the top, where no keyboard, tab bar or sheet covers it, and below a header's buttons. */
export function Toast({ message, tone = 'success', action, onDismiss }: ToastProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const timeoutMs = action || tone === 'error' ? EXTENDED_TIMEOUT_MS : TIMEOUT_MS;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onDismiss, timeoutMs);
    return () => clearTimeout(timer);
  }, [onDismiss, timeoutMs]);

  return (
    <Animated.View
      entering={FadeInUp.duration(durations.normal)}
      exiting={FadeOut.duration(durations.fast)}
      style={[
        styles.position,
        {
          top: insets.top + sizes.touchTarget + spacing.screen,
          pointerEvents: action ? 'auto' : 'none',
        },
      ]}
    >
      <View style={styles.toast}>
        <Icon {...TONE_ICONS[tone]} />
        <Text role="alert" variant="bodySmall" weight="semibold" style={styles.message}>
          {message}
        </Text>
        {action && (
          <InlineAction
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
