import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { CheckInboxScreen } from '@/app/auth/CheckInboxScreen';
import { ForgotPasswordScreen } from '@/app/auth/ForgotPasswordScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { SignUpScreen } from '@/app/auth/SignUpScreen';
import { WelcomeScreen } from '@/app/auth/WelcomeScreen';
import { NavigationRoot, RootStack } from '@/app/navigation/NavigationRoot';
import { useSignInPrompt } from '@/app/navigation/useSignInPrompt';
import { useToast } from '@/components/ui/useToast';
import { createQueryClient } from '@/services/queryClient';
import type { SignedOutState } from '@/services/SessionStore';

export function SignedOutApp({ session }: { session: SignedOutState }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot effects={<SignedOutEffects session={session} />}>
        <RootStack.Screen name="Welcome" component={WelcomeScreen} />
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="SignUp" component={SignUpScreen} />
        <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <RootStack.Screen name="CheckInbox" component={CheckInboxScreen} />
      </NavigationRoot>
    </QueryClientProvider>
  );
}

function SignedOutEffects({ session }: { session: SignedOutState }) {
  const { showToast } = useToast();
  const { reason } = session;
  useSignInPrompt(session);
  useEffect(() => {
    if (reason === 'deleted') {
      showToast('Your account was deleted.');
    }
  }, [reason, showToast]);
  return null;
}
