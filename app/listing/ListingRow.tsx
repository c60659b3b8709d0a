import { StackActions, useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { ListingPhoto } from '@/components/ListingPhoto';
import { ListingPrice } from '@/components/ListingPrice';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { Listing } from '@/lib/api/types';
import { formatPrice } from '@/lib/listingFormat';

interface ListingRowProps {
  listing: Listing;
  subtitle: string;
  onOpenMenu?(): void;
}

export function ListingRow({ listing, subtitle, onOpenMenu }: ListingRowProps) {
  const navigation = useNavigation();
  const isTextLarge = useIsTextLarge();

  return (
    <Card style={styles.card}>
      <PressableScale
        aria-label={`${listing.title}, ${subtitle}, ${formatPrice(listing.priceDollars)}`}
        onPress={() => navigation.dispatch(StackActions.push('Listing', { listingId: listing.id }))}
        style={[styles.summary, onOpenMenu && styles.summaryBesideMenu]}
      >
        <ListingPhoto photoKey={listing.photoKeys[0]} style={styles.photo} />
        <View style={styles.texts}>
          <Text weight="bold" numberOfLines={isTextLarge ? 3 : 1}>
            {listing.title}
          </Text>
          <Text variant="footnote" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
          <ListingPrice listing={listing} />
        </View>
      </PressableScale>
      {onOpenMenu && (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label={`Manage ${listing.title}`}
          onPress={onOpenMenu}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  summaryBesideMenu: { paddingRight: 0 },
  photo: { width: 58, height: 70, borderRadius: radii.badge },
  texts: { flex: 1, gap: 1 },
});
