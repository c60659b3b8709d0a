import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useMyListings } from '@/hooks/useMyListings';

const COLUMNS = [
  { status: 'active', label: 'Active' },
  { status: 'reserved', label: 'Reserved' },
  { status: 'sold', label: 'Sold' },
] as const;

export function ListingCountBar() {
  const styles = useStyles();
  const navigation = useNavigation();
  const counts = useMyListings().data?.counts;
  const summary = counts && COLUMNS.map(({ status }) => `${counts[status]} ${status}`).join(', ');

  return (
    <PressableScale
      aria-label={summary ?? 'Active, reserved and sold books'}
      style={styles.bar}
      onPress={() => navigation.navigate('MyListings')}
    >
      {COLUMNS.map(({ status, label }) => (
        <View key={status} style={styles.column}>
          <Text variant="subheading" color="onHeader">
            {counts?.[status] ?? '–'}
          </Text>
          <Text variant="caption" color="onHeaderSecondary">
            {label}
          </Text>
        </View>
      ))}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.headerInset,
  },
  column: { flexGrow: 1, minWidth: '25%', alignItems: 'center' },
}));
