import { StyleSheet, View } from 'react-native';

import { TILE_SIZE } from '@/app/sell/PhotoTile';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/constants/theme';

const FIELD_COUNT = 4;

export function ListingFormSkeleton() {
  return (
    <SkeletonGroup label="Loading the form" style={styles.form}>
      <Skeleton height={TILE_SIZE.minHeight} radius={radii.input} />
      {Array.from({ length: FIELD_COUNT }, (_, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width={72} height={16} />
          <Skeleton height={sizes.input} radius={radii.input} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  field: { gap: spacing.sm },
});
