import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import type { ScreenProps } from '@/app/navigation/routes';
import { BlockedUserRow } from '@/app/profile/BlockedUserRow';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useBlocks } from '@/hooks/useBlocks';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>) {
  const query = useBlocks();
  const blocks = query.data;

  return (
    <Screen>
      <ScreenHeader title="Blocked users" onBack={navigation.goBack} />
      {blocks && <OfflineBanner />}
      {blocks?.length ? (
        <FlashList
          data={blocks}
          keyExtractor={(block) => block.id}
          renderItem={({ item }) => <BlockedUserRow key={item.id} block={item} />}
          onEndReached={() => query.hasNextPage && query.fetchNextPage({ cancelRefetch: false })}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <Text variant="bodySmall" color="textSecondary" style={styles.introduction}>
              You and these people can’t see each other’s books or messages.
            </Text>
          }
        />
      ) : (
        <FullHeightScrollView>
          {blocks ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title="No one is blocked"
              message="You can block someone from the menu on their listing or in your conversation."
              action={{ label: 'Back to profile', variant: 'outline', onPress: navigation.goBack }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<BlockedUsersSkeleton />} />
          )}
        </FullHeightScrollView>
      )}
    </Screen>
  );
}

function BlockedUsersSkeleton() {
  return (
    <SkeletonGroup label="Loading blocked users" style={[styles.list, styles.skeleton]}>
      <Skeleton width="80%" height={19} />
      {[0, 1, 2].map((index) => (
        <Skeleton key={index} height={74} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
  introduction: { marginBottom: spacing.lg },
  skeleton: { gap: spacing.md },
});
