import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import type { Seller } from '@/lib/api/types';
import { formatJoinDate } from '@/lib/dateFormat';
import { formatCount } from '@/lib/listingFormat';

const AVATAR_SIZE = 56;

export function SellerSummary({ seller }: { seller: Seller }) {
  return (
    <Card style={styles.card}>
      <Avatar name={seller.displayName} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {seller.displayName}
        </Text>
        <Text variant="footnote" color="textMuted">
          {formatJoinDate(seller.createdAt)}
        </Text>
        <Text variant="label" color="onTint">
          {seller.soldCount === 0
            ? 'No books sold yet'
            : `${formatCount(seller.soldCount, 'book')} sold`}
        </Text>
      </View>
    </Card>
  );
}

export function SellerSummarySkeleton() {
  return (
    <SkeletonGroup label="Loading seller">
      <Card style={styles.card}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} radius={radii.pill} />
        <View style={[styles.texts, styles.skeletonTexts]}>
          <Skeleton width="55%" height={20} />
          <Skeleton width="40%" height={14} />
          <Skeleton width="35%" height={14} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.sm },
  texts: { flex: 1, gap: 2 },
  skeletonTexts: { gap: spacing.sm },
});
