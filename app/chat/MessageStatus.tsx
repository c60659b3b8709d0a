import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { type ColorToken, spacing } from '@/constants/theme';
import { formatTime } from '@/lib/chat/chatFormat';
import type { DeliveryStatus, TimelineItem } from '@/lib/chat/timeline';

const STATUS_STYLES: Record<DeliveryStatus, { label: string; icon: IconName; color: ColorToken }> =
  {
    pending: { label: 'Pending', icon: 'time-outline', color: 'textSecondary' },
    sending: { label: 'Sending', icon: 'time-outline', color: 'textSecondary' },
    sent: { label: 'Sent', icon: 'checkmark', color: 'textSecondary' },
    read: { label: 'Read', icon: 'checkmark-done', color: 'textSecondary' },
    failed: { label: 'Not sent', icon: 'alert-circle', color: 'danger' },
  };

/** The time of a stored message, and the delivery status of the viewer's own. */
export function MessageStatus({ item }: { item: TimelineItem }) {
  const status = item.status && STATUS_STYLES[item.status];
  const isStored = item.messageId !== undefined;
  const isSpelledOut = !isStored || item.isLatest;
  const parts = [isStored && formatTime(item.createdAt), isSpelledOut && status?.label];

  return (
    <View style={styles.row}>
      <Text variant="badge" weight="regular" color={status?.color ?? 'textMuted'}>
        {parts.filter(Boolean).join(' · ')}
      </Text>
      {status && (
        <View accessible role="img" aria-label={status.label} aria-hidden={isSpelledOut}>
          <Icon name={status.icon} size={14} color={status.color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', alignSelf: 'flex-end', gap: spacing.xs },
});
