import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { StatusBar, type StatusBarStyle } from 'expo-status-bar';
import { use } from 'react';

interface FocusedStatusBarProps {
  style: StatusBarStyle;
}

function NavigatorStatusBar({ style }: FocusedStatusBarProps) {
  return useIsFocused() ? <StatusBar style={style} /> : null;
}

/** Navigators keep unfocused screens mounted, so only the focused one may set the style. */
export function FocusedStatusBar({ style }: FocusedStatusBarProps) {
  const isInNavigator = use(NavigationContext) !== undefined;
  return isInNavigator ? <NavigatorStatusBar style={style} /> : <StatusBar style={style} />;
}
