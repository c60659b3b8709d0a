import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';

import { useRequiredContext } from '@/context/useRequiredContext';
import type { Account } from '@/services/SessionStore';

const AccountContext = createContext<Account | null>(null);

/** Renders its children once the account's device cache is loaded. */
export function AccountProvider({ account, children }: PropsWithChildren<{ account: Account }>) {
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={account.queryClient}
        persistOptions={account.persistOptions}
      >
        <RestoreGate>{children}</RestoreGate>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}

function RestoreGate({ children }: PropsWithChildren): ReactNode {
  return useIsRestoring() ? null : children;
}

/** For screens that exist only while signed in. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
