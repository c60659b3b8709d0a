import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: ReactNode;
  action?: ComponentProps<typeof Button>;
  style?: StyleProp<ViewStyle>;
}

/** Centres itself in the free space of its parent. It does not scroll. */
export function EmptyState({ icon, title, message, action, style }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, style]}>
      <View style={styles.circle}>
        <View style={styles.tile}>
          <Icon name={icon} size={38} color="onTint" />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.screen,
  },
  circle: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  tile: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.tint,
    transform: [{ rotate: '-6deg' }],
  },
  message: { maxWidth: 320 },
  action: { marginTop: 10, paddingHorizontal: spacing.screen },
}));
