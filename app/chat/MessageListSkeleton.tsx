import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/constants/theme';

export function MessageListSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <SkeletonGroup label="Loading messages" style={styles.list}>
        <Skeleton width="60%" height={50} radius={radii.card} style={styles.outgoing} />
        <Skeleton width="72%" height={70} radius={radii.card} style={styles.incoming} />
        <Skeleton width="45%" height={50} radius={radii.card} style={styles.outgoing} />
        <Skeleton width="55%" height={50} radius={radii.card} style={styles.incoming} />
      </SkeletonGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.chatBackground },
  list: { gap: spacing.sm, padding: spacing.md },
  incoming: { backgroundColor: colors.cardBackground },
  outgoing: { alignSelf: 'flex-end', backgroundColor: colors.outgoingMessageBackground },
}));
