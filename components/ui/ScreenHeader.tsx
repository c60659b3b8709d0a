import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CompactText } from '@/components/ui/CompactText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';

interface ScreenHeaderProps {
  title?: string;
  onBack?(): void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, onBack, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && <IconButton icon="chevron-back" label="Back" onPress={onBack} />}
      </View>
      {title ? (
        <CompactText>
          <Text
            role="heading"
            variant="subheading"
            align="center"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
        </CompactText>
      ) : null}
      <View style={styles.side}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  title: { flex: 1 },
});
