import { PromptSheet } from '@/components/ui/PromptSheet';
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

  function handleOpenSettings() {
    onClose();
    openSettings().catch(showError);
  }

  return (
    <PromptSheet
      {...HEADINGS[source]}
      message={message}
      action={{ label: 'Open Settings', onPress: handleOpenSettings }}
      onClose={onClose}
    />
  );
}
