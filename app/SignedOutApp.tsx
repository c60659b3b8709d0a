import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';

import { SignInScreen } from '@/app/auth/SignInScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { NavigationRoot, RootStack } from '@/app/navigation/NavigationRoot';
import { useSignInPrompt } from '@/app/navigation/useSignInPrompt';
import { createQueryClient } from '@/services/queryClient';
import type { SignOutReason } from '@/services/SessionStore';

export function SignedOutApp({ reason }: { reason?: SignOutReason }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot effects={<SignedOutEffects reason={reason} />}>
        <RootStack.Screen name="Welcome" component={WelcomeScreen} />
        <RootStack.Screen name="SignIn" component={SignInScreen} />
      </NavigationRoot>
    </QueryClientProvider>
  );
}

function SignedOutEffects({ reason }: { reason?: SignOutReason }) {
  useSignInPrompt(reason);
  return null;
}
