import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { usePhotoUploader } from '@/hooks/usePhotoUploader';
import type { Listing } from '@/lib/api/types';
import type { ListingFormValues } from '@/lib/listingForm';
import { toListingRequest } from '@/lib/listingRequest';
import { storeOwnListing } from '@/services/listingCache';
import { publishListing } from '@/services/publishListing';

/** The returned `clientId` must be stored with the draft. */
export function usePublishDraft(initialClientId: string) {
  const { api, queryClient } = useAccount();
  const uploader = usePhotoUploader();
  const [clientId, setClientId] = useState(initialClientId);

  function sendDraft(values: ListingFormValues, attemptClientId: string) {
    return uploader.sendWithPhotos(values.photos, (photoKeys) =>
      publishListing(api, toListingRequest(values, photoKeys), attemptClientId),
    );
  }

  async function publishDraft(values: ListingFormValues): Promise<Listing> {
    let listing = await sendDraft(values, clientId);
    if (listing === null) {
      const nextClientId = randomUUID();
      setClientId(nextClientId);
      listing = await sendDraft(values, nextClientId);
    }
    if (listing === null) {
      throw new Error('POST /listings returned no open listing for an unused clientId');
    }
    storeOwnListing(queryClient, listing);
    return listing;
  }

  return { clientId, uploader, publishDraft };
}
