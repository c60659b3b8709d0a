import { StyleSheet, View } from 'react-native';

import { ListingRow } from '@/app/listing/ListingRow';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Listing } from '@/lib/api/types';
import { CONDITION_LABELS, STATUS_LABELS } from '@/lib/listingFormat';

function describeCopy({ condition, seller, status }: Listing): string {
  const availability = status === 'reserved' ? STATUS_LABELS.reserved : seller.displayName;
  return `${CONDITION_LABELS[condition]} · ${availability}`;
}

/** The server orders `copies` cheapest first. */
export function OtherCopies({ copies }: { copies: Listing[] }) {
  if (copies.length === 0) {
    return null;
  }

  return (
    <View style={styles.section}>
      <Text role="heading" variant="subheading">
        Other copies
      </Text>
      {copies.map((copy) => (
        <ListingRow key={copy.id} listing={copy} subtitle={describeCopy(copy)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, marginTop: spacing.sm } });
