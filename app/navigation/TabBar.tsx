import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { Platform, View } from 'react-native';

import type { TabParamList } from '@/app/navigation/routes';
import { TabButton } from '@/app/navigation/TabButton';
import { createThemedStyles } from '@/components/ui/createThemedStyles';
import { spacing } from '@/constants/theme';
import { useInbox } from '@/hooks/useInbox';

/** iOS has no trait for `tablist`, and Android rejects `tabbar`. */
const BAR_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';
/** The home indicator leaves the top of its inset empty; Android's three buttons do not. */
const INSET_OVERLAP = Platform.OS === 'android' ? 0 : spacing.sm;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const unreadCount = useInbox().data?.unreadCount ?? 0;

  function selectTab(key: string, name: string) {
    // Lists listen for `tabPress` to scroll back to the top.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      accessibilityRole={BAR_ROLE}
      collapsable={false}
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - INSET_OVERLAP, spacing.xs) }]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          name={name as keyof TabParamList}
          isSelected={index === state.index}
          unreadCount={name === 'Messages' ? unreadCount : 0}
          onPress={() => selectTab(key, name)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
