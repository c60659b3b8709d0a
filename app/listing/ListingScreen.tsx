import { ListingDetail } from '@/app/listing/ListingDetail';
import { ListingSkeleton } from '@/app/listing/ListingSkeleton';
import type { ScreenProps } from '@/app/navigation/routes';
import { QueryFallback } from '@/components/QueryFallback';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListing } from '@/hooks/useListing';
import { useOwnerActions } from '@/hooks/useOwnerActions';
import { hasErrorCode } from '@/lib/api/ApiError';

export function ListingScreen({ navigation, route }: ScreenProps<'Listing'>) {
  const { listingId, isJustPublished = false } = route.params;
  const query = useListing(listingId);
  const ownerActions = useOwnerActions({ onDeleted: navigation.goBack });
  const listing = query.data;
  const isUnavailable =
    listing?.status === 'removed' || hasErrorCode(query.error, 'not_found', 'malformed_request');

  if (listing && !isUnavailable) {
    return (
      <>
        <ListingDetail
          key={listing.id}
          listing={listing}
          ownerActions={ownerActions}
          isJustPublished={isJustPublished}
        />
        <ConfirmDialog {...ownerActions.confirmDialogProps} />
      </>
    );
  }
  if (!isUnavailable && query.isLoading && !query.isPaused) {
    return <ListingSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      <FullHeightScrollView>
        {isUnavailable ? (
          <EmptyState
            icon="book-outline"
            title="No longer available"
            message="This listing is gone, but someone else may be selling the same book."
            action={{
              label: 'Browse books',
              onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
            }}
          />
        ) : (
          <QueryFallback query={query} skeleton={null} />
        )}
      </FullHeightScrollView>
    </Screen>
  );
}
