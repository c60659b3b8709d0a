import { StyleSheet, View } from 'react-native';

import { THUMBNAIL_SIZE } from '@/app/chat/ConversationRow';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/constants/theme';

export function ConversationListSkeleton({ rowCount = 5 }) {
  return (
    <SkeletonGroup label="Loading conversations">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton {...THUMBNAIL_SIZE} radius={radii.input} />
          <View style={styles.lines}>
            <Skeleton width="40%" height={14} />
            <Skeleton width="65%" height={11} />
            <Skeleton width="85%" height={11} />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
