import { StyleSheet, View } from 'react-native';

import { CompactText } from '@/components/ui/CompactText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export type DraftStatus = 'empty' | 'saved' | 'failed';

export function SellHeader({ draftStatus }: { draftStatus: DraftStatus }) {
  const isSaved = draftStatus === 'saved';
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title">
        Sell a book
      </Text>
      {draftStatus !== 'empty' && (
        <View style={styles.status}>
          <Icon
            name={isSaved ? 'checkmark-circle' : 'alert-circle'}
            size={16}
            color={isSaved ? 'primary' : 'danger'}
          />
          <CompactText>
            <Text variant="footnote" color={isSaved ? 'textMuted' : 'danger'}>
              {isSaved ? 'Draft saved' : 'Draft not saved'}
            </Text>
          </CompactText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
