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
import type { SignOutReason } from '@/services/SessionStore';

export function SignedOutApp({ reason }: { reason?: SignOutReason }) {
  const [queryClient] = useState(createQueryClient);

  return (
    <QueryClientProvider client={queryClient}>
      <NavigationRoot effects={<SignedOutEffects reason={reason} />}>
        <RootStack.Screen name="Welcome" component={WelcomeScreen} />
        <RootStack.Screen name="SignIn" component={SignInScreen} />
        <RootStack.Screen name="SignUp" component={SignUpScreen} />
        <RootStack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
        <RootStack.Screen name="CheckInbox" component={CheckInboxScreen} />
      </NavigationRoot>
    </QueryClientProvider>
  );
}

function SignedOutEffects({ reason }: { reason?: SignOutReason }) {
  const { showToast } = useToast();
  useSignInPrompt(reason);
  useEffect(() => {
    if (reason === 'deleted') {
      showToast('Your account was deleted.');
    }
  }, [reason, showToast]);
  return null;
}
