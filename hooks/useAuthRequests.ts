import { useMutation } from '@tanstack/react-query';

import { useSessionStore } from '@/context/SessionContext';
import { readBody } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';

/** Where a new link goes: an address, or the owner of an expired or used `token`. */
export type LinkRequest =
  { email: string; purpose: 'activation' | 'passwordReset' } | { token: string };

export function useSignUp() {
  const { publicApi } = useSessionStore();
  return useMutation({
    mutationFn: (body: Schemas['SignUpRequest']) => publicApi.POST('/auth/signup', { body }),
  });
}

export function useSignIn() {
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: async (body: Schemas['SignInRequest']) =>
      sessionStore.signIn(await readBody(sessionStore.publicApi.POST('/auth/login', { body }))),
  });
}

export function useActivateAccount() {
  const { publicApi } = useSessionStore();
  return useMutation({
    mutationFn: (token: string) => readBody(publicApi.POST('/auth/activate', { body: { token } })),
  });
}

export function useRequestLink() {
  const { publicApi } = useSessionStore();
  return useMutation({
    mutationFn(request: LinkRequest) {
      if ('token' in request) {
        return publicApi.POST('/auth/resend', { body: request });
      }
      const path = request.purpose === 'activation' ? '/auth/resend' : '/auth/reset';
      return publicApi.POST(path, { body: { email: request.email } });
    },
  });
}

export function useConfirmPasswordReset() {
  const sessionStore = useSessionStore();
  return useMutation({
    mutationFn: (body: Schemas['PasswordResetRequest']) => sessionStore.resetPassword(body),
  });
}
