import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/components/ui/useToast';
import { spacing } from '@/constants/theme';
import { useUnblockUser } from '@/hooks/useBlocks';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { Block } from '@/lib/api/types';
import { formatShortDate } from '@/lib/dateFormat';

export function BlockedUserRow({ block: { user, createdAt } }: { block: Block }) {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const isTextLarge = useIsTextLarge();
  const { mutateAsync: unblockUser, isPending } = useUnblockUser();

  return (
    <Card style={styles.row}>
      <Avatar name={user.displayName} />
      <View style={styles.texts}>
        <Text weight="bold" numberOfLines={2}>
          {user.displayName}
        </Text>
        <Text variant="footnote" color="textMuted">
          Blocked {formatShortDate(createdAt)}
        </Text>
      </View>
      <Button
        variant="outline"
        size="small"
        label="Unblock"
        aria-label={`Unblock ${user.displayName}`}
        isLoading={isPending}
        style={isTextLarge && styles.fullWidth}
        onPress={() =>
          unblockUser(user.id).then(
            () => showToast(`Unblocked ${user.displayName}`),
            showErrorToast,
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  texts: { flex: 1 },
  fullWidth: { width: '100%' },
});
