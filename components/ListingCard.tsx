import { StackActions, useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import { ListingPrice } from '@/components/ListingPrice';
import { StatusBadge } from '@/components/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import { useToggleSaved } from '@/hooks/useSavedListings';
import type { Listing } from '@/lib/api/types';
import { formatAge, formatTimeAgo } from '@/lib/dateFormat';
import { CONDITION_LABELS, formatEdition, formatPrice, STATUS_LABELS } from '@/lib/listingFormat';

export const CARD_PHOTO_ASPECT_RATIO = 8 / 9;

/** Extends the course badge to a 44-point touch target. */
const BADGE_TARGET_PADDING = 11;

interface ListingCardProps {
  listing: Listing;
  /** Shown in place of the first course code when the listing has it. */
  preferredCourse?: string;
  onUnsave?(listing: Listing): void;
}

/** Fills its parent's width. The photo is the card's one element for screen readers. */
export const ListingCard = memo(function ListingCard({
  listing,
  preferredCourse,
  onUnsave,
}: ListingCardProps) {
  const navigation = useNavigation();
  const toggleSaved = useToggleSaved();
  const nowMs = useCurrentTime();
  const maxLineCount = useIsTextLarge() ? 4 : 2;
  const isOwn = listing.sellerId === useAccount().userId;
  const { id, title, status, isSaved, courseCodes, edition, createdAt } = listing;
  const course = courseCodes.find((code) => code === preferredCourse) ?? courseCodes[0];
  const facts = [CONDITION_LABELS[listing.condition], ...(edition ? [formatEdition(edition)] : [])];

  const label = [
    title,
    formatPrice(listing.priceDollars),
    listing.previousPriceDollars !== undefined &&
      `was ${formatPrice(listing.previousPriceDollars)}`,
    status !== 'active' && STATUS_LABELS[status],
    isOwn && 'Yours',
    ...facts,
    `listed ${formatTimeAgo(createdAt, nowMs)}`,
  ];

  // `navigate` would replace the parameters of an open Listing screen.
  const openListing = () => navigation.dispatch(StackActions.push('Listing', { listingId: id }));
  const openCourse = () =>
    navigation.navigate('Tabs', { screen: 'Browse', params: { course } }, { pop: true });

  function handleHeartPress() {
    toggleSaved(listing);
    if (isSaved) {
      onUnsave?.(listing);
    }
  }

  return (
    <View>
      <PressableScale aria-label={label.filter(Boolean).join(', ')} onPress={openListing}>
        <ListingPhoto
          photoKey={listing.photoKeys[0]}
          style={[styles.photo, status === 'sold' && styles.soldPhoto]}
        />
        <View style={styles.photoBadges}>
          {isOwn && <Badge label="Yours" tone="brand" />}
          {status !== 'active' && <StatusBadge status={status} />}
        </View>
      </PressableScale>
      {!isOwn && (
        <IconButton
          variant="photo"
          size={32}
          icon={isSaved ? 'heart' : 'heart-outline'}
          color={isSaved ? 'notification' : undefined}
          label={`${isSaved ? 'Unsave' : 'Save'} ${title}`}
          onPress={handleHeartPress}
          style={styles.heart}
        />
      )}
      <Pressable accessible={false} tabIndex={-1} onPress={openListing} style={styles.details}>
        <View style={styles.priceRow}>
          <View aria-hidden>
            <ListingPrice listing={listing} />
          </View>
          {course !== undefined && (
            <PressableScale
              aria-label={`Show ${course} books`}
              onPress={openCourse}
              style={styles.badgeTarget}
            >
              <Badge label={course} />
            </PressableScale>
          )}
        </View>
        <View aria-hidden style={styles.texts}>
          <Text variant="bodySmall" weight="semibold" numberOfLines={maxLineCount}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={maxLineCount}>
            {[...facts, formatAge(createdAt, nowMs)].join(' · ')}
          </Text>
        </View>
      </Pressable>
    </View>
  );
});

const styles = StyleSheet.create({
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO, borderRadius: radii.card },
  soldPhoto: { opacity: 0.45 },
  photoBadges: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  heart: { position: 'absolute', top: 2, right: 2 },
  details: { gap: 3, paddingTop: spacing.sm },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    rowGap: 2,
  },
  badgeTarget: { paddingVertical: BADGE_TARGET_PADDING, marginVertical: -BADGE_TARGET_PADDING },
  texts: { gap: 2 },
});
