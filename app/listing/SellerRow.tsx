import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { PublicUser } from '@/lib/api/types';
import { formatJoinDate } from '@/lib/dateFormat';
import { formatCount } from '@/lib/listingFormat';

export function SellerRow({ seller, soldCount }: { seller: PublicUser; soldCount?: number }) {
  const navigation = useNavigation();
  const joinDate = formatJoinDate(seller.createdAt);
  const summary = soldCount ? `${joinDate} · ${formatCount(soldCount, 'book')} sold` : joinDate;

  return (
    <PressableScale
      aria-label={`Seller ${seller.displayName}, ${summary}`}
      onPress={() => navigation.navigate('Seller', { userId: seller.id })}
      style={styles.row}
    >
      <Avatar name={seller.displayName} />
      <View style={styles.texts}>
        <Text weight="bold">{seller.displayName}</Text>
        <Text variant="footnote" color="textMuted" numberOfLines={1}>
          {summary}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
