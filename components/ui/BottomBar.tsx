import { View, type ViewProps } from 'react-native';

import { CompactText } from '@/components/ui/CompactText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { spacing } from '@/constants/theme';

interface BottomBarProps extends ViewProps {
  hasDivider?: boolean;
}

/** Holds a screen's main actions. The enclosing `Screen` keeps it above the home indicator. */
export function BottomBar({ hasDivider = true, style, ...viewProps }: BottomBarProps) {
  const styles = useStyles();
  return (
    <CompactText>
      <View {...viewProps} style={[styles.bar, hasDivider && styles.divider, style]} />
    </CompactText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
    backgroundColor: colors.background,
  },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
