import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface BrandHeaderProps {
  title?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The dark green header. It extends under the status bar and makes that light. */
export function BrandHeader({ title, children, style }: BrandHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.md }, style]}>
      <FocusedStatusBar style="light" />
      {title ? (
        <Text role="heading" variant="title" color="onHeader">
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    gap: 14,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.lg,
    backgroundColor: colors.headerBackground,
  },
}));
