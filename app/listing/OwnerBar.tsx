import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { OwnerActions } from '@/hooks/useOwnerActions';
import type { Listing } from '@/lib/api/types';
import { isOpenStatus } from '@/lib/listingFormat';

export function OwnerBar({ listing, actions }: { listing: Listing; actions: OwnerActions }) {
  const { edit, reserve, sell, delete: remove } = actions.getActions(listing);
  const isOpen = isOpenStatus(listing.status);

  return (
    <BottomBar style={styles.bar}>
      {isOpen && (
        <View style={styles.row}>
          <Button
            variant="outline"
            label={reserve.label}
            isLoading={actions.isTogglingReserved}
            onPress={reserve.onPress}
            style={styles.action}
          />
          <Button label={sell.label} onPress={sell.onPress} style={styles.action} />
        </View>
      )}
      <View style={styles.row}>
        {isOpen && <Button {...edit} variant="ghost" style={styles.action} />}
        <Button {...remove} variant="danger-ghost" style={styles.action} />
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1, paddingHorizontal: spacing.sm },
});
