import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BookListStatus } from '@/app/listing/BookListStatus';
import { BuyerBar } from '@/app/listing/BuyerBar';
import { ListingFacts } from '@/app/listing/ListingFacts';
import { HEADER_HEIGHT, ListingHeader } from '@/app/listing/ListingHeader';
import { ListingHeading } from '@/app/listing/ListingHeading';
import { ListingPanel } from '@/app/listing/ListingPanel';
import { OtherCopies } from '@/app/listing/OtherCopies';
import { OwnerBar } from '@/app/listing/OwnerBar';
import { PhotoCarousel } from '@/app/listing/PhotoCarousel';
import { PANEL_OVERLAP, usePhotoSize } from '@/app/listing/photoLayout';
import { SellerRow } from '@/app/listing/SellerRow';
import { StatusBarScrim } from '@/app/listing/StatusBarScrim';
import { StatusNotice } from '@/app/listing/StatusNotice';
import { useShareListing } from '@/app/listing/useShareListing';
import { OfflineBanner } from '@/components/OfflineBanner';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/context/AccountContext';
import type { OwnerActions } from '@/hooks/useOwnerActions';
import type { Listing } from '@/lib/api/types';

interface ListingDetailProps {
  listing: Listing;
  ownerActions: OwnerActions;
  isJustPublished: boolean;
}

export function ListingDetail({ listing, ownerActions, isJustPublished }: ListingDetailProps) {
  const navigation = useNavigation();
  const shareListing = useShareListing();
  const isOwner = listing.sellerId === useAccount().userId;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPhotoHidden, setIsPhotoHidden] = useState(false);
  const headerBottom = useSafeAreaInsets().top + HEADER_HEIGHT;
  const photoHiddenOffset = usePhotoSize().height - PANEL_OVERLAP - headerBottom;

  return (
    <Screen edges={['bottom']} statusBarStyle={isPhotoHidden ? 'auto' : 'light'}>
      <ListingHeader
        title={listing.title}
        isOpaque={isPhotoHidden}
        onShare={() => shareListing(listing)}
        onOpenMenu={isOwner ? undefined : () => setIsMenuOpen(true)}
      />
      <ScrollView
        // A bounce would put the light status bar over the light background.
        bounces={false}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsPhotoHidden(nativeEvent.contentOffset.y > photoHiddenOffset)
        }
      >
        {/* `details` arrive after the first render, so they overlay the photo or come last. */}
        <PhotoCarousel key={listing.photoKeys.join()} photoKeys={listing.photoKeys}>
          <BookListStatus matches={listing.details?.bookListMatches ?? []} />
        </PhotoCarousel>
        <ListingPanel>
          <StatusNotice listing={listing} isOwner={isOwner} isJustPublished={isJustPublished} />
          <ListingHeading listing={listing} isOwner={isOwner} />
          <ListingFacts listing={listing} />
          {listing.notes !== '' && (
            <Text selectable color="textSecondary">
              {listing.notes}
            </Text>
          )}
          <SellerRow seller={listing.seller} soldCount={listing.details?.sellerSoldCount} />
          <Notice
            icon="shield-checkmark"
            message="Meet in a public campus spot. Pay in cash on handover."
          />
          <OtherCopies copies={listing.details?.otherCopies ?? []} />
        </ListingPanel>
      </ScrollView>
      <StatusBarScrim />
      <OfflineBanner />
      {isOwner ? (
        <OwnerBar listing={listing} actions={ownerActions} />
      ) : (
        <BuyerBar listing={listing} />
      )}
      <SafetyMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        user={listing.seller}
        listingId={listing.id}
        onBlocked={() => navigation.navigate('Tabs', undefined, { pop: true })}
      />
    </Screen>
  );
}
