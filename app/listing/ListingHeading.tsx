import { StyleSheet, View } from 'react-native';

import { useBrowseCourse } from '@/app/listing/useBrowseCourse';
import { ListingPrice } from '@/components/ListingPrice';
import { Badge } from '@/components/ui/Badge';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { Listing } from '@/lib/api/types';
import { formatTimeAgo } from '@/lib/dateFormat';

export function ListingHeading({ listing, isOwner }: { listing: Listing; isOwner: boolean }) {
  const browseCourse = useBrowseCourse();
  const age = formatTimeAgo(listing.createdAt);

  return (
    <View style={styles.heading}>
      <View style={[styles.row, styles.priceRow]}>
        <ListingPrice listing={listing} size="large" />
        <View style={[styles.row, styles.badges]}>
          {isOwner && <Badge tone="brand" label="Yours" />}
          {listing.courseCodes.map((course) => (
            <PressableScale
              key={course}
              aria-label={`Browse ${course} books`}
              onPress={() => browseCourse(course)}
              style={styles.course}
            >
              <Badge label={course} />
            </PressableScale>
          ))}
        </View>
      </View>
      <Text selectable role="heading" variant="heading">
        {listing.title}
      </Text>
      <Text variant="footnote" color="textSecondary">
        {listing.authors ? `${listing.authors} · listed ${age}` : `Listed ${age}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2, marginTop: -spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  priceRow: { justifyContent: 'space-between' },
  badges: { flexShrink: 1 },
  course: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
