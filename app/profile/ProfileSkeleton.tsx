import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, sizes, spacing } from '@/constants/theme';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup label="Loading your profile" style={styles.group}>
      <Skeleton width={100} height={16} />
      <Skeleton width="70%" height={sizes.chip} radius={radii.pill} />
      <Skeleton height={sizes.button * 3} radius={radii.card} />
      <Skeleton height={sizes.button * 3} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
