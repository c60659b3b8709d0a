import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import { StatusBadge } from '@/components/StatusBadge';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { Conversation } from '@/lib/api/types';
import { formatPrice, STATUS_LABELS } from '@/lib/listingFormat';

export function ListingSummary({ conversation }: { conversation: Conversation }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const isTextLarge = useIsTextLarge();
  const { listing, listingId, buyerId, otherUser } = conversation;
  const detail =
    listing.status === 'reserved' && listing.isReservedForBuyer
      ? `Reserved for ${buyerId === userId ? 'you' : otherUser.displayName}`
      : listing.courseCodes.join(', ');
  const subtitle = [formatPrice(listing.priceDollars), detail].filter(Boolean).join(' · ');

  const badge = <StatusBadge status={listing.status} />;
  const content = (
    <>
      {!isTextLarge && <ListingPhoto photoKey={listing.photoKey} style={styles.thumbnail} />}
      <View style={styles.texts}>
        <Text variant="bodySmall" weight="bold" numberOfLines={1}>
          {listing.title}
        </Text>
        <View style={styles.subtitleRow}>
          <Text variant="footnote" color="textMuted" numberOfLines={1} style={styles.texts}>
            {subtitle}
          </Text>
          {isTextLarge && badge}
        </View>
      </View>
      {!isTextLarge && badge}
    </>
  );

  return (
    <View style={styles.bar}>
      {listing.status === 'removed' ? (
        <View style={styles.row}>{content}</View>
      ) : (
        <PressableScale
          aria-label={`View listing: ${listing.title}, ${subtitle}, ${STATUS_LABELS[listing.status]}`}
          onPress={() => navigation.navigate('Listing', { listingId })}
          style={styles.row}
        >
          {content}
        </PressableScale>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  thumbnail: { width: 42, height: 50, borderRadius: radii.badge },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
}));
