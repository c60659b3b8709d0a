import { StyleSheet } from 'react-native';

import { MyListingList } from '@/app/listing/MyListingList';
import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/constants/theme';
import { useMyListings } from '@/hooks/useMyListings';

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>) {
  const query = useMyListings();
  const hasListings = Boolean(query.data?.listings.length);
  const openSellTab = () => navigation.popTo('Tabs', { screen: 'Sell' });

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        title="My listings"
        onBack={navigation.goBack}
        trailing={
          hasListings && <IconButton icon="add" label="Sell a book" onPress={openSellTab} />
        }
      />
      {query.data && <OfflineBanner />}
      {hasListings ? (
        <MyListingList query={query} />
      ) : (
        <FullHeightScrollView>
          {query.data ? (
            <EmptyState
              icon="albums-outline"
              title="Nothing listed yet"
              message="Done with a textbook? Listing it takes under a minute."
              action={{ label: 'Sell a book', icon: 'add', onPress: openSellTab }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<MyListingsSkeleton />} />
          )}
        </FullHeightScrollView>
      )}
    </Screen>
  );
}

function MyListingsSkeleton() {
  return (
    <SkeletonGroup label="Loading your listings" style={styles.skeleton}>
      <Skeleton width={80} height={21} />
      {[0, 1, 2, 3].map((index) => (
        <Skeleton key={index} height={92} radius={radii.card} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 10, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
