import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import type { StatusBarStyle } from 'expo-status-bar';
import { type ReactNode, use } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { useTheme } from '@/components/ui/useTheme';
import type { ColorToken } from '@/constants/theme';

interface ScreenProps {
  /** Edges to keep clear of system bars. Omit `top` above a `BrandHeader`, which pads itself. */
  edges?: readonly ('top' | 'bottom')[];
  background?: ColorToken;
  statusBarStyle?: StatusBarStyle;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Screen({
  edges = ['top', 'bottom'],
  background = 'background',
  statusBarStyle = 'auto',
  style,
  children,
}: ScreenProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // A tab bar already covers the bottom inset.
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;

  return (
    <View
      style={[
        {
          flex: 1,
          backgroundColor: colors[background],
          paddingTop: edges.includes('top') ? insets.top : 0,
          paddingBottom: edges.includes('bottom') && !hasTabBar ? insets.bottom : 0,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
        style,
      ]}
    >
      <FocusedStatusBar style={statusBarStyle} />
      {children}
    </View>
  );
}
