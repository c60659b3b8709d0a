import { buildListing, createId, VIEWER } from '@/dev/testing/builders';
import { findById, getPage, type TestData } from '@/dev/testing/server/testData';
import type { TestServer } from '@/dev/testing/server/TestServer';
import type { Listing, ListingStatus } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';

export function addListingRoutes(server: TestServer, data: TestData): void {
  server.setHandler('get', '/listings', ({ query: { course, q = '', isbn, sellerId, cursor } }) => {
    const matches = data.listings.filter(
      (listing) =>
        isOpenStatus(listing.status) &&
        listing.title.toLowerCase().includes(q.toLowerCase()) &&
        (course === undefined || listing.courseCodes.includes(course)) &&
        (isbn === undefined || listing.isbn === isbn) &&
        (sellerId === undefined || listing.sellerId === sellerId),
    );
    return { ...getPage(matches, cursor), isApproximate: false };
  });
  server.setHandler('post', '/listings', ({ body }) => {
    const listing = buildListing({ ...body, seller: VIEWER });
    data.listings.unshift(listing);
    return addDetails(listing);
  });
  server.setHandler('get', '/listings/{id}', ({ path }) =>
    addDetails(findById(data.listings, path.id)),
  );
  server.setHandler('patch', '/listings/{id}', ({ path, body }) =>
    addDetails(Object.assign(findById(data.listings, path.id), body)),
  );
  server.setHandler('delete', '/listings/{id}', ({ path }) => {
    data.listings = data.listings.filter((listing) => listing.id !== path.id);
  });

  server.setHandler('get', '/me/listings', ({ query }) => {
    const ownListings = data.listings.filter((listing) => listing.sellerId === data.me.id);
    const countListings = (status: ListingStatus) =>
      ownListings.filter((listing) => listing.status === status).length;
    return {
      ...getPage(ownListings, query.cursor),
      counts: {
        active: countListings('active'),
        reserved: countListings('reserved'),
        sold: countListings('sold'),
      },
    };
  });
  server.setHandler('get', '/me/saved-listings', ({ query }) => {
    const savedListings = data.listings.filter((listing) => listing.isSaved);
    return { ...getPage(savedListings, query.cursor), isApproximate: false };
  });
  server.setHandler('put', '/me/saved-listings/{id}', ({ path }) => {
    findById(data.listings, path.id).isSaved = true;
  });
  server.setHandler('delete', '/me/saved-listings/{id}', ({ path }) => {
    findById(data.listings, path.id).isSaved = false;
  });

  server.setHandler('get', '/users/{id}', ({ path }) => {
    const sellers = data.listings.map((listing) => listing.seller);
    return { ...findById(sellers, path.id), soldCount: 0 };
  });
  server.setHandler('post', '/media', () => ({ key: createId('photo') }));
  server.setHandler('get', '/courses', () => getPage([]));
  server.setHandler('get', '/courses/{code}/books', () => getPage([]));
}

function addDetails(listing: Listing): Listing {
  return { details: { sellerSoldCount: 0, bookListMatches: [], otherCopies: [] }, ...listing };
}
