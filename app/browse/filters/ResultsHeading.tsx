import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FilterSheet, SORT_LABELS } from '@/app/browse/filters/FilterSheet';
import {
  type BrowseActions,
  type BrowseFilter,
  countActiveFilters,
} from '@/app/browse/useBrowseFilter';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { InlineAction } from '@/components/ui/InlineAction';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { CONDITION_LABELS, formatCount, formatPrice } from '@/lib/listingFormat';

interface ResultsHeadingProps {
  filter: BrowseFilter;
  actions: BrowseActions;
  isApproximate: boolean;
}

/** The grid's title, the button of the filter sheet, and a removable chip per active filter. */
export function ResultsHeading({ filter, actions, isApproximate }: ResultsHeadingProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { q, book, refinements } = filter;
  const { sort = 'newest', condition, maxPrice } = refinements;
  const filterCount = countActiveFilters(refinements);
  const summary = [
    SORT_LABELS[sort],
    ...(filterCount > 0 ? [formatCount(filterCount, 'filter')] : []),
  ];

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <Text role="heading" variant="heading">
          {isApproximate ? 'Close matches' : getTitle(filter)}
        </Text>
        <InlineAction
          icon="options-outline"
          label={summary.join(' · ')}
          aria-label={`Sort and filter: ${summary.join(', ')}`}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {isApproximate && (
        <Text variant="footnote" color="textMuted" style={styles.note}>
          Nothing matches “{q}” exactly.
        </Text>
      )}
      {(book !== undefined || filterCount > 0) && (
        <View style={styles.note}>
          <ChipGroup label="Active filters">
            {book && <Chip label={book.title} isRemovable onPress={() => actions.selectBook()} />}
            {condition && (
              <Chip
                label={condition.map((value) => CONDITION_LABELS[value]).join(', ')}
                isRemovable
                onPress={() => actions.refine({ ...refinements, condition: undefined })}
              />
            )}
            {maxPrice !== undefined && (
              <Chip
                label={maxPrice === 0 ? 'Free only' : `Up to ${formatPrice(maxPrice)}`}
                isRemovable
                onPress={() => actions.refine({ ...refinements, maxPrice: undefined })}
              />
            )}
          </ChipGroup>
        </View>
      )}
      <FilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        refinements={refinements}
        onApply={actions.refine}
      />
    </View>
  );
}

function getTitle({ q, course, book, refinements }: BrowseFilter): string {
  if (q !== undefined) {
    return 'Results';
  }
  if (book !== undefined) {
    return 'Copies for sale';
  }
  return course === undefined && refinements.sort === undefined ? 'Just listed' : 'For sale';
}

const styles = StyleSheet.create({
  container: { paddingBottom: 2 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  note: { marginTop: -spacing.xs, marginBottom: spacing.sm },
});
