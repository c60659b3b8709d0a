import { StyleSheet } from 'react-native';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/constants/theme';

export function MessageListSkeleton() {
  return (
    <SkeletonGroup label="Loading messages" style={styles.list}>
      <Skeleton width="60%" height={50} radius={radii.card} style={styles.outgoing} />
      <Skeleton width="72%" height={70} radius={radii.card} />
      <Skeleton width="45%" height={50} radius={radii.card} style={styles.outgoing} />
      <Skeleton width="55%" height={50} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, justifyContent: 'flex-end', gap: spacing.sm, padding: spacing.md },
  outgoing: { alignSelf: 'flex-end' },
});
