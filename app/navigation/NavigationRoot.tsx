import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useState } from 'react';

import { ActivateScreen } from '@/app/auth/ActivateScreen';
import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import type { RootParamList } from '@/app/navigation/routes';
import { useMailLink } from '@/app/navigation/useMailLink';
import { UiProvider } from '@/components/ui/UiProvider';
import { useTheme } from '@/components/ui/useTheme';
import { themes } from '@/constants/theme';

export const RootStack = createNativeStackNavigator<RootParamList>();

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.background },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: themes.dark.colors.background },
  },
};
const DOCUMENT_TITLE = { formatter: () => 'Dogear' };

interface NavigationRootProps {
  /** Mounted once navigation is ready, so that its hooks may navigate. */
  effects: ReactNode;
  /** `RootStack.Screen` elements; the first is the initial screen. */
  children: ReactNode;
}

/** The stack of either session state. E-mailed links open in both. */
export function NavigationRoot({ effects, children }: NavigationRootProps) {
  const { scheme } = useTheme();
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    SplashScreen.hide();
  }

  return (
    <NavigationContainer
      theme={NAVIGATION_THEMES[scheme]}
      documentTitle={DOCUMENT_TITLE}
      onReady={handleReady}
    >
      <UiProvider>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          {children}
          <RootStack.Screen name="Activate" component={ActivateScreen} />
          <RootStack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </RootStack.Navigator>
        {isReady && effects}
        {isReady && <MailLinkEffect />}
      </UiProvider>
    </NavigationContainer>
  );
}

function MailLinkEffect() {
  useMailLink();
  return null;
}
