import { useNavigation } from '@react-navigation/native';

import { AuthStatusLayout } from '@/app/auth/AuthStatusLayout';
import { ResendButton } from '@/app/auth/ResendButton';
import { useOpenSignIn } from '@/app/auth/useOpenSignIn';
import { Button } from '@/components/ui/Button';
import { useSessionState } from '@/context/SessionContext';
import { type ApiError, hasErrorCode } from '@/lib/api/ApiError';

const REFUSAL_TEXTS = {
  token_expired: {
    icon: 'time-outline',
    title: 'This link has expired',
    message: 'We can send a new one to the same address.',
  },
  token_used: {
    icon: 'checkmark-done-outline',
    title: 'This link was already used',
    message: 'Each link works once. If you can’t sign in, we can send a new one.',
  },
  token_invalid: {
    icon: 'unlink-outline',
    title: 'This link doesn’t work',
    message: 'Open the link in our latest e-mail, or ask for a new one when you sign in.',
  },
} as const;

type TokenError = ApiError & { code: keyof typeof REFUSAL_TEXTS };

export function isTokenError(error: unknown): error is TokenError {
  return hasErrorCode(error, 'token_expired', 'token_used', 'token_invalid');
}

/** The screen for an activation or reset link whose `token` the server refused. */
export function RefusedLink({ error, token }: { error: TokenError; token: string }) {
  const navigation = useNavigation();
  const openSignIn = useOpenSignIn();
  const isSignedIn = useSessionState().status === 'signedIn';
  const isExpired = error.code === 'token_expired';

  return (
    <AuthStatusLayout {...REFUSAL_TEXTS[error.code]}>
      {/* The server knows no address for an invalid token. */}
      {error.code !== 'token_invalid' && (
        <ResendButton request={{ token }} variant={isExpired ? 'primary' : 'outline'} />
      )}
      <Button
        label={isSignedIn ? 'Close' : 'Go to sign in'}
        variant={isExpired ? 'ghost' : 'primary'}
        onPress={isSignedIn ? navigation.goBack : openSignIn}
      />
    </AuthStatusLayout>
  );
}
