import type { ScreenProps } from '@/app/navigation/routes';
import { EditListingForm } from '@/app/sell/EditListingForm';
import { ListingFormSkeleton } from '@/app/sell/ListingFormSkeleton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { FullHeightScrollView } from '@/components/ui/FullHeightScrollView';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListing } from '@/hooks/useListing';
import { hasErrorCode } from '@/lib/api/ApiError';
import { isOpenStatus } from '@/lib/listingFormat';

export function EditListingScreen({ navigation, route }: ScreenProps<'EditListing'>) {
  const query = useListing(route.params.listingId);
  const listing = query.data;

  return (
    <Screen>
      <ScreenHeader title="Edit listing" onBack={navigation.goBack} />
      {listing && isOpenStatus(listing.status) ? (
        <>
          <OfflineBanner message="Offline – you can save once you’re back online" />
          <EditListingForm listing={listing} />
        </>
      ) : (
        <FullHeightScrollView>
          {listing || hasErrorCode(query.error, 'not_found') ? (
            <EmptyState
              icon="lock-closed-outline"
              title="This listing has ended"
              message="A sold or removed book can’t be edited."
              action={{ label: 'Go back', onPress: navigation.goBack }}
            />
          ) : (
            <QueryFallback query={query} skeleton={<ListingFormSkeleton />} />
          )}
        </FullHeightScrollView>
      )}
    </Screen>
  );
}
