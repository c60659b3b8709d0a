import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListingRow } from '@/app/listing/ListingRow';
import { buildRows, formatSubtitle, type MyListingRow } from '@/app/listing/myListingRows';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { useMyListings } from '@/hooks/useMyListings';
import { useOwnerActions } from '@/hooks/useOwnerActions';
import type { Listing } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';

export function MyListingList({ query }: { query: ReturnType<typeof useMyListings> }) {
  const { getActions, confirmDialogProps } = useOwnerActions();
  const insets = useSafeAreaInsets();
  const [menuListingId, setMenuListingId] = useState<string | null>(null);
  const listings = query.data?.listings ?? [];
  const menuListing = listings.find((listing) => listing.id === menuListingId);

  function getMenuActions(listing: Listing) {
    const actions = getActions(listing);
    return isOpenStatus(listing.status) ? Object.values(actions) : [actions.delete];
  }

  function renderRow({ item }: { item: MyListingRow }) {
    return item.type === 'header' ? (
      <Text role="heading" weight="bold" style={styles.header}>
        {item.title}{' '}
        <Text weight="bold" color="textMuted">
          {item.count}
        </Text>
      </Text>
    ) : (
      <View style={styles.row}>
        <ListingRow
          listing={item.listing}
          subtitle={formatSubtitle(item.listing)}
          onOpenMenu={() => setMenuListingId(item.listing.id)}
        />
      </View>
    );
  }

  return (
    <>
      <FlashList
        data={buildRows(listings, query.data?.counts)}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        // A row that changes status moves to another section, and the viewport must not follow it.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + spacing.sm }]}
      />
      {menuListing && (
        <ActionSheet
          isOpen
          title={menuListing.title}
          actions={getMenuActions(menuListing)}
          onClose={() => setMenuListingId(null)}
        />
      )}
      <ConfirmDialog {...confirmDialogProps} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen },
  header: { paddingTop: spacing.md, paddingBottom: 10 },
  row: { paddingBottom: 10 },
});
