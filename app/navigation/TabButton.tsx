import { View } from 'react-native';

import type { TabParamList } from '@/app/navigation/routes';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';

const TAB_ICONS = {
  Browse: 'library',
  Sell: 'add-circle',
  Messages: 'chatbubbles',
  Profile: 'person',
} as const;

const MAX_BADGE_COUNT = 99;
/** Four labels at a larger scale do not fit 320 points. */
const MAX_LABEL_SCALE = 1.3;

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  unreadCount: number;
  onPress(): void;
}

export function TabButton({ name, isSelected, unreadCount, onPress }: TabButtonProps) {
  const styles = useStyles();
  const color = isSelected ? 'onTint' : 'textMuted';

  return (
    <PressableScale
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? `${name}, ${unreadCount} unread` : name}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.button}
    >
      <View style={styles.iconFrame}>
        {isSelected && <View style={styles.highlight} />}
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={23}
          color={color}
        />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="badge" color="onNotification" maxFontSizeMultiplier={1}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="badge"
        weight={isSelected ? 'bold' : 'semibold'}
        color={color}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {name}
      </Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 2 },
  iconFrame: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center' },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
  badge: {
    position: 'absolute',
    top: -4,
    left: 33,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.notification,
  },
}));
