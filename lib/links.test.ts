import * as fc from 'fast-check';

import { getListingLink, parseLink } from '@/lib/links';

const PREFIXES = ['dogear://', 'https://books.example.edu'];

it.each([
  ['dogear://activate?token=abc', { activationToken: 'abc' }],
  ['https://books.example.edu/activate?utm=mail&token=abc#top', { activationToken: 'abc' }],
  ['dogear:///reset-password?token=a-b_c', { resetToken: 'a-b_c' }],
  ['https://books.example.edu/l/42/', { listingId: '42' }],
  ['https://books.example.edu/l/', null],
  ['https://books.example.edu/terms', null],
  ['https://other.test/activate?token=abc', null],
  ['https://books.example.edu.test/activate?token=abc', null],
])('reads %s as %j', (url, expected) => {
  expect(parseLink(url, PREFIXES)).toEqual(expected);
});

it('reads back every shared listing link', () => {
  fc.assert(
    fc.property(fc.uuid(), (listingId) => {
      expect(parseLink(getListingLink(PREFIXES[1], listingId), PREFIXES)).toEqual({ listingId });
    }),
    { seed: 1 },
  );
});
