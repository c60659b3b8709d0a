import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Listing } from '@/lib/api/types';
import { ACCESS_CODE_LABELS, CONDITION_LABELS } from '@/lib/listingFormat';

const MAX_ROW_LENGTH = 3;

export function ListingFacts({ listing }: { listing: Listing }) {
  const facts = [
    { label: 'Condition', value: CONDITION_LABELS[listing.condition] },
    { label: 'Edition', value: listing.edition },
    { label: 'Access code', value: listing.accessCode && ACCESS_CODE_LABELS[listing.accessCode] },
    { label: 'ISBN', value: listing.isbn },
  ].filter(({ value }) => value);

  return (
    <Card style={styles.facts}>
      {facts.map(({ label, value }) => (
        <View
          key={label}
          accessible
          style={[styles.fact, facts.length > MAX_ROW_LENGTH && styles.gridCell]}
        >
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <Text selectable variant="bodySmall" weight="bold">
            {value}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.md,
    paddingVertical: spacing.md,
  },
  fact: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  gridCell: { minWidth: '45%' },
});
