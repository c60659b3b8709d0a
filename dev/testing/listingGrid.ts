import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildListing } from '@/dev/testing/builders';
import type { Listing } from '@/lib/api/types';

const CARD_LABEL = /, listed /;
const VIEWPORT = { width: 400, height: 900 };

/** "Book 1" is the newest. */
export function buildNumberedListings(count: number): Listing[] {
  return Array.from({ length: count }, (_, index) =>
    buildListing({
      title: `Book ${index + 1}`,
      createdAt: new Date(Date.now() - (index + 1) * 60_000).toISOString(),
    }),
  );
}

export function findCard(title: string) {
  return screen.findByRole('button', { name: new RegExp(`^${title},`) });
}

/** The titles of the rendered cards; in list order until FlashList recycles a cell. */
export function getCardTitles(): string[] {
  return screen
    .queryAllByRole('button', { name: CARD_LABEL })
    .map((card) => (card.props.accessibilityLabel as string).replace(/,.*/, ''));
}

export async function scrollGrid(offsetY: number): Promise<void> {
  await act(async () =>
    fireEvent.scroll(screen.getByTestId('listing-grid'), {
      nativeEvent: {
        contentOffset: { x: 0, y: offsetY },
        contentSize: { width: VIEWPORT.width, height: 10 * VIEWPORT.height },
        layoutMeasurement: VIEWPORT,
      },
    }),
  );
}

export async function pullToRefresh(): Promise<void> {
  await act(async () => screen.getByTestId('listing-grid').props.refreshControl.props.onRefresh());
}
