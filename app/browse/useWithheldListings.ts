import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { useServerEvent } from '@/hooks/useServerEvent';
import type { Listing } from '@/lib/api/types';

const TOP_THRESHOLD_POINTS = 40;

/**
 * Hides listings that are published while the list is scrolled down, so that no card moves under
 * the user's finger. Scrolling to the top shows them.
 */
export function useWithheldListings(listings: Listing[]) {
  const [withheldIds, setWithheldIds] = useState<string[]>([]);
  const isAtTop = useRef(true);

  useServerEvent('listing.new', ({ listing }) => {
    const isListed = listings.some(({ id }) => id === listing.id);
    if (!isAtTop.current && !isListed) {
      setWithheldIds((ids) => [...ids, listing.id]);
    }
  });

  function releaseListings() {
    setWithheldIds((ids) => (ids.length === 0 ? ids : []));
  }

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    isAtTop.current = nativeEvent.contentOffset.y <= TOP_THRESHOLD_POINTS;
    if (isAtTop.current) {
      releaseListings();
    }
  }

  const visibleListings = listings.filter(({ id }) => !withheldIds.includes(id));
  const hasWithheldListings = visibleListings.length < listings.length;
  return { visibleListings, hasWithheldListings, releaseListings, trackScroll };
}
