import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SignedInApp } from '@/app/SignedInApp';
import { SignedOutApp } from '@/app/SignedOutApp';
import { useAppFonts } from '@/components/ui/useAppFonts';
import { useTheme } from '@/components/ui/useTheme';
import { PendingTargetContext } from '@/context/PendingTargetContext';
import { ServicesContext } from '@/context/ServicesContext';
import { SessionContext } from '@/context/SessionContext';
import { useStore } from '@/context/useStore';
import type { Services } from '@/services/device/types';
import { PendingTargetStore } from '@/services/PendingTargetStore';
import { SessionStore } from '@/services/SessionStore';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const { config, pushClient } = services;
  const [sessionStore] = useState(() => new SessionStore(services));
  const [targetStore] = useState(() => new PendingTargetStore(pushClient, config.linkPrefixes));
  useEffect(() => sessionStore.start(), [sessionStore]);
  useEffect(() => targetStore.start(), [targetStore]);

  const session = useStore(sessionStore);
  const hasFonts = useAppFonts();
  const { colors } = useTheme();

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <SessionContext value={sessionStore}>
              <PendingTargetContext value={targetStore}>
                {hasFonts && session.status === 'signedOut' && <SignedOutApp session={session} />}
                {hasFonts && session.status === 'signedIn' && (
                  <SignedInApp key={session.account.token} account={session.account} />
                )}
              </PendingTargetContext>
            </SessionContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
