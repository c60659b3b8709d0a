import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import { StatusBadge } from '@/components/StatusBadge';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useChat } from '@/context/ChatContext';
import { useStore } from '@/context/useStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { Conversation } from '@/lib/api/types';
import { formatLastMessageTime, formatPreview, formatQueuedPreview } from '@/lib/chat/chatFormat';
import { getUnreadCount } from '@/lib/chat/conversation';
import { STATUS_LABELS } from '@/lib/listingFormat';

export const THUMBNAIL_SIZE = { width: 54, height: 64 };

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();
  const { userId } = useAccount();
  const { id, listing, otherUser, lastMessageAt } = conversation;
  const unreadCount = getUnreadCount(conversation, userId);
  const isUnread = unreadCount > 0;
  const lastQueued = useStore(useChat().sendQueue).messages.findLast(
    ({ conversationId }) => conversationId === id,
  );
  const unsent = isUnread ? undefined : lastQueued;
  const preview = unsent ? formatQueuedPreview(unsent) : formatPreview(conversation, userId);
  const readColor = unsent?.errorCode === undefined ? 'textMuted' : 'danger';
  const time = formatLastMessageTime(lastMessageAt, useCurrentTime());
  const hasBadge = listing.status !== 'active';
  const labelParts = [
    otherUser.displayName,
    listing.title,
    hasBadge && STATUS_LABELS[listing.status],
    isUnread && `${unreadCount} unread`,
    preview,
    time,
  ];

  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      style={styles.row}
    >
      <ListingPhoto photoKey={listing.photoKey} style={styles.thumbnail} />
      <View style={styles.lines}>
        <View style={[styles.line, isTextLarge && styles.wrapped]}>
          <Text weight="bold" numberOfLines={1} style={styles.name}>
            {otherUser.displayName}
          </Text>
          {hasBadge && <StatusBadge status={listing.status} />}
          <Text
            variant="caption"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'primary' : 'textMuted'}
            style={styles.time}
          >
            {time}
          </Text>
        </View>
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          {listing.title}
        </Text>
        <View style={styles.line}>
          <Text
            variant="bodySmall"
            weight={isUnread ? 'bold' : 'regular'}
            color={isUnread ? 'text' : readColor}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
      </View>
    </PressableScale>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    marginHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  thumbnail: { ...THUMBNAIL_SIZE, borderRadius: radii.input },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrapped: { flexWrap: 'wrap', rowGap: 0 },
  name: { flexShrink: 1 },
  time: { flexShrink: 0, marginLeft: 'auto' },
  preview: { flex: 1 },
  unreadDot: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
