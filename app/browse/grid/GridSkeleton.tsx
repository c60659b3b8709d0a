import { StyleSheet, View } from 'react-native';

import { CELL_PADDING, COLUMN_COUNT } from '@/app/browse/grid/gridLayout';
import { CARD_PHOTO_ASPECT_RATIO } from '@/components/ListingCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/constants/theme';

export function GridSkeleton({ label = 'Loading books', rowCount = 3 }) {
  return (
    <SkeletonGroup label={label} style={styles.grid}>
      {Array.from({ length: rowCount * COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <Skeleton radius={radii.card} style={styles.photo} />
          <Skeleton width="35%" height={18} />
          <Skeleton width="85%" height={14} />
          <Skeleton width="60%" height={12} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / COLUMN_COUNT}%`,
    gap: spacing.sm,
    paddingHorizontal: CELL_PADDING,
    paddingBottom: spacing.screen,
  },
  photo: { aspectRatio: CARD_PHOTO_ASPECT_RATIO },
});
