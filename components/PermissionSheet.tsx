import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { PhotoSource } from '@/services/device/types';

const HEADINGS = {
  camera: { icon: 'camera-outline', title: 'Allow access to your camera' },
  library: { icon: 'images-outline', title: 'Allow access to your photos' },
} as const;

interface PermissionSheetProps {
  source: PhotoSource;
  /** Why the app needs the permission. */
  message: string;
  onClose(): void;
}

/** Explains a denied permission. Open while mounted. */
export function PermissionSheet({ source, message, onClose }: PermissionSheetProps) {
  const { openSettings } = useServices();
  const showError = useErrorToast();
  const { icon, title } = HEADINGS[source];

  function handleOpenSettings() {
    onClose();
    openSettings().catch(showError);
  }

  return (
    <Sheet isOpen isTitleHidden title={title} onClose={onClose}>
      <EmptyState icon={icon} title={title} message={message} style={styles.explanation} />
      <View style={styles.actions}>
        <Button label="Open Settings" onPress={handleOpenSettings} />
        <Button variant="ghost" label="Not now" onPress={onClose} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingHorizontal: 0 },
  actions: { gap: spacing.xs },
});
