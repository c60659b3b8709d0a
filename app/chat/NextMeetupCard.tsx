import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Conversation } from '@/lib/api/types';
import { formatMeetupTime } from '@/lib/chat/chatFormat';
import { formatPrice } from '@/lib/listingFormat';
import { invalidateLiveQueries } from '@/services/liveQueries';

export function NextMeetupCard({ conversation }: { conversation?: Conversation }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId, queryClient } = useAccount();
  const meetup = conversation?.acceptedMeetup;
  const nowMs = useCurrentTime();
  const hasPassed = meetup !== undefined && Date.parse(meetup.meetupAt) <= nowMs;

  useEffect(() => {
    if (hasPassed) {
      invalidateLiveQueries(queryClient, queryKeys.inbox);
    }
  }, [hasPassed, queryClient]);

  if (conversation === undefined || meetup === undefined || hasPassed) {
    return null;
  }
  const title = `${formatMeetupTime(meetup.meetupAt, nowMs)} · ${meetup.meetupSpot}`;
  const subtitle = `Meet ${conversation.otherUser.displayName} · ${getReminder(conversation, userId)}`;

  return (
    <PressableScale
      aria-label={`Next meetup: ${title}. ${subtitle}`}
      onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
      style={styles.card}
    >
      <Icon name="calendar" size={24} color="onTint" />
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="bold" color="onTint" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="footnote" color="onTint" numberOfLines={2}>
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="onTint" />
    </PressableScale>
  );
}

function getReminder({ sellerId, listing }: Conversation, userId: string): string {
  if (sellerId === userId) {
    return `bring ${listing.title}`;
  }
  return listing.priceDollars === 0 ? 'it’s free' : `bring ${formatPrice(listing.priceDollars)}`;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.screen,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  texts: { flex: 1 },
}));
