import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactText } from '@/components/ui/CompactText';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { durations, sizes, spacing } from '@/constants/theme';

/** Excludes the status bar. */
export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

interface ListingHeaderProps {
  title?: string;
  /** Shows `title` on a solid background. Otherwise only the controls float over the photo. */
  isOpaque?: boolean;
  onShare?(): void;
  onOpenMenu?(): void;
}

export function ListingHeader({ title, isOpaque, onShare, onOpenMenu }: ListingHeaderProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const variant = isOpaque ? 'surface' : 'photo';

  return (
    <View style={[styles.header, { paddingTop: insets.top, height: insets.top + HEADER_HEIGHT }]}>
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(durations.fast)}
          exiting={FadeOut.duration(durations.fast)}
          style={styles.background}
        />
      )}
      <IconButton variant={variant} icon="chevron-back" label="Back" onPress={navigation.goBack} />
      <View aria-hidden style={styles.title}>
        {isOpaque && (
          <CompactText>
            <Text variant="subheading" numberOfLines={1}>
              {title}
            </Text>
          </CompactText>
        )}
      </View>
      {onShare && (
        <IconButton variant={variant} icon="share-outline" label="Share" onPress={onShare} />
      )}
      {onOpenMenu && (
        <IconButton
          variant={variant}
          icon="ellipsis-horizontal"
          label="Report or block"
          onPress={onOpenMenu}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    position: 'absolute',
    top: 0,
    right: 0,
    left: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  background: {
    ...StyleSheet.absoluteFill,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1, paddingLeft: spacing.xs, pointerEvents: 'none' },
}));
