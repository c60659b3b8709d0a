import { StyleSheet } from 'react-native';

import { CompactText } from '@/components/ui/CompactText';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/constants/theme';

interface BannerProps {
  message: string;
  icon?: IconName;
}

/** A full-width warning strip below a header, by default for the offline state. */
export function Banner({ message, icon = 'cloud-offline-outline' }: BannerProps) {
  useAnnouncement(message);
  return (
    <CompactText>
      <Notice tone="warning" icon={icon} message={message} style={styles.banner} />
    </CompactText>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: 0, paddingHorizontal: spacing.screen, paddingVertical: 10 },
});
