import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Listing } from '@/lib/api/types';
import { formatPrice } from '@/lib/listingFormat';

interface ListingPriceProps {
  listing: Pick<Listing, 'priceDollars' | 'previousPriceDollars'>;
  size?: 'regular' | 'large';
}

/** The price, followed by the struck earlier price after a drop. */
export function ListingPrice({ listing, size = 'regular' }: ListingPriceProps) {
  const { priceDollars, previousPriceDollars } = listing;
  const isLarge = size === 'large';

  return (
    <View style={styles.row}>
      <Text
        variant={isLarge ? 'title' : 'subheading'}
        weight="extrabold"
        color={priceDollars === 0 ? 'primary' : 'text'}
      >
        {formatPrice(priceDollars)}
      </Text>
      {previousPriceDollars !== undefined && (
        <Text
          accessibilityLabel={`was ${formatPrice(previousPriceDollars)}`}
          variant={isLarge ? 'body' : 'caption'}
          color="textMuted"
          style={styles.previous}
        >
          {formatPrice(previousPriceDollars)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 5 },
  previous: { textDecorationLine: 'line-through' },
});
