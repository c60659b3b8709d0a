import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListingGrid } from '@/app/browse/grid/ListingGrid';
import { SellerSummary, SellerSummarySkeleton } from '@/app/browse/SellerSummary';
import type { ScreenProps } from '@/app/navigation/routes';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { EmptyState } from '@/components/ui/EmptyState';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAccount } from '@/context/AccountContext';
import { useListingSearch } from '@/hooks/useListingSearch';
import { useSeller } from '@/hooks/useSeller';
import { hasErrorCode } from '@/lib/api/ApiError';
import { flattenPages } from '@/lib/api/pagination';
import { queryKeys } from '@/lib/api/queryKeys';

export function SellerScreen({ navigation, route }: ScreenProps<'Seller'>) {
  const { userId } = route.params;
  const isOwnPage = userId === useAccount().userId;
  const sellerQuery = useSeller(userId);
  const listingsQuery = useListingSearch({ sellerId: userId });
  const insets = useSafeAreaInsets();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isUnavailable = hasErrorCode(sellerQuery.error, 'not_found');
  const seller = isUnavailable ? undefined : sellerQuery.data;
  const listings = flattenPages(listingsQuery.data);
  const browseAction = {
    label: 'Browse books',
    onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
  };

  function refetchPage() {
    void sellerQuery.refetch();
    void listingsQuery.refetch();
  }

  function renderContent() {
    if (isUnavailable) {
      return (
        <FullHeightScrollView>
          <EmptyState
            icon="person-outline"
            title="This seller isn’t available"
            message="Another student may have the book you need."
            action={browseAction}
          />
        </FullHeightScrollView>
      );
    }
    if (seller === undefined && sellerQuery.fetchStatus !== 'fetching') {
      return (
        <FullHeightScrollView>
          <QueryFallback query={{ ...sellerQuery, refetch: refetchPage }} skeleton={null} />
        </FullHeightScrollView>
      );
    }
    return (
      <ListingGrid
        query={listingsQuery}
        queryKey={queryKeys.listingSearch({ sellerId: userId })}
        listings={listings}
        bottomInset={insets.bottom}
        header={
          <>
            {seller ? <SellerSummary seller={seller} /> : <SellerSummarySkeleton />}
            {(listingsQuery.isPending || listings.length > 0) && (
              <Text role="heading" variant="heading" style={styles.heading}>
                For sale
              </Text>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="library-outline"
            title="Nothing for sale right now"
            message="New books will show up here as soon as they’re listed."
            action={{ ...browseAction, variant: 'outline' }}
          />
        }
        onRefresh={sellerQuery.refetch}
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <ScreenHeader
        title="Seller"
        onBack={navigation.goBack}
        trailing={
          seller &&
          !isOwnPage && (
            <IconButton
              icon="ellipsis-horizontal"
              label="Report or block"
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      <OfflineBanner />
      {renderContent()}
      {seller && (
        <SafetyMenu
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          user={seller}
          onBlocked={navigation.popToTop}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.screen, marginBottom: spacing.md },
});
