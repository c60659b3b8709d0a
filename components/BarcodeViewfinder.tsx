import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { radii, spacing } from '@/constants/theme';

const PROMPT = {
  title: 'Scan the barcode',
  message: 'It’s on the back cover, and its number starts with 978 or 979.',
};
const REJECTION = {
  title: 'Not a book barcode',
  message: 'Look for the one that starts with 978 or 979. It may be under a sticker.',
};

interface BarcodeViewfinderProps {
  /** True once a barcode that is not an ISBN was read. */
  isRejected: boolean;
  onClose(): void;
  /** The camera preview. */
  children: ReactNode;
}

export function BarcodeViewfinder({ isRejected, onClose, children }: BarcodeViewfinderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, message } = isRejected ? REJECTION : PROMPT;
  const textColor = isRejected ? 'onAccent' : 'onBrand';
  useAnnouncement(title);

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.screen,
        { paddingTop: insets.top + spacing.sm, paddingBottom: insets.bottom + spacing.screen },
      ]}
    >
      <StatusBar style="light" />
      <View style={StyleSheet.absoluteFill}>{children}</View>
      <View style={styles.frameLayer}>
        <View style={[styles.frame, isRejected && styles.rejectedFrame]} />
      </View>
      <IconButton
        variant="photo"
        icon="close"
        label="Close scanner"
        onPress={onClose}
        style={styles.close}
      />
      <View style={[styles.caption, isRejected && styles.rejectedCaption]}>
        <Text role="heading" variant="subheading" color={textColor} align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color={textColor} align="center">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.photoBackdrop,
  },
  frameLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    width: '80%',
    aspectRatio: 1.7,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.photoControl,
  },
  rejectedFrame: { borderColor: colors.accent },
  close: { alignSelf: 'flex-start' },
  caption: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brand,
  },
  rejectedCaption: { backgroundColor: colors.accent },
}));
