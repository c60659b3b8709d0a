import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';

export interface ListRowContentProps {
  label: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

/** The layout of a row, without press handling. */
export function ListRowContent({
  label,
  description,
  icon,
  isDestructive,
  trailing,
}: ListRowContentProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {icon && (
        <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
          <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'onTint'} />
        </View>
      )}
      <View style={styles.texts}>
        <Text weight="semibold" color={isDestructive ? 'danger' : 'text'}>
          {label}
        </Text>
        {description ? (
          <Text variant="footnote" color="textMuted">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  iconTile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.surface,
  },
  destructiveTile: { backgroundColor: colors.dangerTint },
  texts: { flex: 1 },
}));
