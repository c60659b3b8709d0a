import { type ApiClient, readBody, readOptionalBody } from '@/lib/api/client';
import type { Listing, Schemas } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';
import { createListingPatch } from '@/lib/listingRequest';

/**
 * Publishes `request` once per `clientId`. After a lost reply the server returns the first
 * listing, so edits made since are sent as a patch. Resolves to null when that listing has been
 * sold or deleted, in which case only a new `clientId` can publish `request`.
 */
export async function publishListing(
  api: ApiClient,
  request: Schemas['ListingRequest'],
  clientId: string,
): Promise<Listing | null> {
  const listing = await readOptionalBody(api.POST('/listings', { body: { ...request, clientId } }));
  if (listing === null || !isOpenStatus(listing.status)) {
    return null;
  }
  const patch = createListingPatch(listing, request);
  return patch === null
    ? listing
    : readBody(api.PATCH('/listings/{id}', { params: { path: { id: listing.id } }, body: patch }));
}
