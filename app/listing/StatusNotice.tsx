import { useNavigation } from '@react-navigation/native';

import { Notice } from '@/components/ui/Notice';
import type { Listing } from '@/lib/api/types';

interface StatusNoticeProps {
  listing: Listing;
  isOwner: boolean;
  isJustPublished: boolean;
}

export function StatusNotice({ listing, isOwner, isJustPublished }: StatusNoticeProps) {
  const navigation = useNavigation();

  if (listing.status === 'sold') {
    const message = isOwner ? 'You sold this book.' : 'This book has been sold.';
    return <Notice tone="warning" icon="checkmark-done" message={message} />;
  }
  if (listing.status === 'reserved') {
    const message = isOwner
      ? `Reserved for ${listing.ownerDetails?.reservedFor?.displayName ?? 'a buyer'}`
      : 'Reserved. You can still message the seller.';
    return <Notice tone="warning" icon="bookmark" message={message} />;
  }
  if (isJustPublished) {
    return (
      <Notice
        icon="checkmark-circle"
        message="Your book is live."
        action={{
          label: 'List another',
          onPress: () => navigation.navigate('Tabs', { screen: 'Sell' }, { pop: true }),
        }}
      />
    );
  }
  return null;
}
