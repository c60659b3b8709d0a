import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrowseEmptyState } from '@/app/browse/BrowseEmptyState';
import { CourseBookList } from '@/app/browse/filters/CourseBookList';
import { CourseChips } from '@/app/browse/filters/CourseChips';
import { ResultsHeading } from '@/app/browse/filters/ResultsHeading';
import { ListingGrid } from '@/app/browse/grid/ListingGrid';
import { NewBooksPill } from '@/app/browse/NewBooksPill';
import {
  type BrowseActions,
  type BrowseFilter,
  countActiveFilters,
  toListingFilter,
} from '@/app/browse/useBrowseFilter';
import { useWithheldListings } from '@/app/browse/useWithheldListings';
import { useAccount } from '@/context/AccountContext';
import { useListingSearch } from '@/hooks/useListingSearch';
import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Listing } from '@/lib/api/types';

interface BrowseResultsProps {
  filter: BrowseFilter;
  actions: BrowseActions;
}

/** Memoized, so that a keystroke in the search field renders nothing here. */
export const BrowseResults = memo(function BrowseResults({ filter, actions }: BrowseResultsProps) {
  const { queryClient } = useAccount();
  const { course, book, refinements } = filter;
  const listingFilter = toListingFilter(filter);
  const query = useListingSearch(listingFilter);
  const { visibleListings, hasWithheldListings, releaseListings, trackScroll } =
    useWithheldListings(flattenPages(query.data));
  const listRef = useRef<FlashListRef<Listing>>(null);
  useScrollToTop(listRef);

  useEffect(() => listRef.current?.scrollToTop(), [filter]);

  function showNewListings() {
    releaseListings();
    listRef.current?.scrollToTop({ animated: true });
  }

  const isCurrent = !query.isPlaceholderData;
  const isEmpty = query.isSuccess && isCurrent && visibleListings.length === 0;
  const isNarrowed = book !== undefined || countActiveFilters(refinements) > 0;
  const isApproximate =
    filter.q !== undefined && !isEmpty && query.data?.pages[0]?.isApproximate === true;

  return (
    <>
      <CourseChips selectedCourse={course} onSelect={actions.selectCourse} />
      <View style={styles.list}>
        <ListingGrid
          ref={listRef}
          query={query}
          queryKey={queryKeys.listingSearch(listingFilter)}
          listings={visibleListings}
          preferredCourse={course}
          header={
            <>
              {course !== undefined && (book !== undefined || filter.q === undefined) && (
                <CourseBookList
                  key={course}
                  course={course}
                  selectedIsbn={book?.isbn}
                  onSelect={actions.selectBook}
                />
              )}
              {(!isEmpty || isNarrowed) && (
                <ResultsHeading filter={filter} actions={actions} isApproximate={isApproximate} />
              )}
            </>
          }
          emptyState={<BrowseEmptyState filter={filter} actions={actions} />}
          onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.courseBookLists })}
          onScroll={trackScroll}
        />
        {hasWithheldListings && <NewBooksPill onPress={showNewListings} />}
      </View>
    </>
  );
});

const styles = StyleSheet.create({ list: { flex: 1 } });
