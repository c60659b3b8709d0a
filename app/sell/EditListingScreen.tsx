import type { ScreenProps } from '@/app/navigation/routes';
import { EditListingForm } from '@/app/sell/EditListingForm';
import { ListingFormSkeleton } from '@/app/sell/ListingFormSkeleton';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryFallback } from '@/components/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useListing } from '@/hooks/useListing';
import { isOpenStatus } from '@/lib/listingFormat';

export function EditListingScreen({ navigation, route }: ScreenProps<'EditListing'>) {
  const query = useListing(route.params.listingId);
  const listing = query.data;

  return (
    <Screen>
      <ScreenHeader title="Edit listing" onBack={navigation.goBack} />
      {listing === undefined && <QueryFallback query={query} skeleton={<ListingFormSkeleton />} />}
      {listing !== undefined && isOpenStatus(listing.status) && (
        <>
          <OfflineBanner message="Offline – you can save once you’re back online" />
          <EditListingForm listing={listing} />
        </>
      )}
      {listing !== undefined && !isOpenStatus(listing.status) && (
        <EmptyState
          icon="lock-closed-outline"
          title="This listing has ended"
          message="A sold or removed book can’t be edited."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
