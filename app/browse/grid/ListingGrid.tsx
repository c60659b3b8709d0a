import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { CELL_PADDING, COLUMN_COUNT, LIST_PADDING } from '@/app/browse/grid/gridLayout';
import { GridSkeleton } from '@/app/browse/grid/GridSkeleton';
import { ListingCard } from '@/components/ListingCard';
import { NextPageFooter } from '@/components/NextPageFooter';
import { QueryFallback } from '@/components/QueryFallback';
import { useTheme } from '@/components/ui/useTheme';
import { spacing } from '@/constants/theme';
import { usePaging } from '@/hooks/usePaging';
import type { Listing } from '@/lib/api/types';
import type { ListingPages } from '@/lib/listingFilter';

/** An inserted item moves every later one to the other column, so no anchor item keeps its position. */
const NO_SCROLL_ANCHORING = { disabled: true };

interface ListingGridProps extends Pick<FlashListProps<Listing>, 'onScroll'> {
  ref?: Ref<FlashListRef<Listing>>;
  query: UseInfiniteQueryResult<ListingPages>;
  queryKey: QueryKey;
  /** The items of `query` to show. */
  listings: Listing[];
  header?: ReactNode;
  emptyState: ReactElement;
  preferredCourse?: string;
  /** Extra space after the last row, for a grid that extends under the home indicator. */
  bottomInset?: number;
  onUnsave?(listing: Listing): void;
  /** Called on pull to refresh, to refetch what `header` shows. */
  onRefresh?(): void;
}

export function ListingGrid({
  ref,
  query,
  queryKey,
  listings,
  header,
  emptyState,
  preferredCourse,
  bottomInset,
  onUnsave,
  onRefresh,
  onScroll,
}: ListingGridProps) {
  const { colors } = useTheme();
  const { isRefreshing, refresh, loadNextPage } = usePaging(query, queryKey);
  const isLoaded = query.data !== undefined && !query.isPlaceholderData;

  function renderEmptyContent() {
    if (isLoaded) {
      return query.hasNextPage ? null : emptyState;
    }
    const skeleton = (
      <View style={styles.skeleton}>
        <GridSkeleton />
      </View>
    );
    return <QueryFallback query={query} skeleton={skeleton} />;
  }

  return (
    <FlashList
      ref={ref}
      data={listings}
      numColumns={COLUMN_COUNT}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <ListingCard listing={item} preferredCourse={preferredCourse} onUnsave={onUnsave} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.empty}>{renderEmptyContent()}</View>}
      ListFooterComponent={
        <NextPageFooter
          query={query}
          itemsLabel="books"
          skeleton={<GridSkeleton label="Loading more books" rowCount={1} />}
          noticeStyle={styles.notice}
        />
      }
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.cardBackground}
          onRefresh={() => {
            void refresh();
            onRefresh?.();
          }}
        />
      }
      onEndReached={isLoaded ? loadNextPage : undefined}
      onEndReachedThreshold={1}
      onScroll={onScroll}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      tabIndex={0}
      testID="listing-grid"
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: LIST_PADDING },
  empty: { flexGrow: 1, marginHorizontal: -LIST_PADDING },
  skeleton: { paddingHorizontal: LIST_PADDING },
  notice: { marginHorizontal: CELL_PADDING, marginBottom: spacing.screen },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.screen },
});
