import { onlineManager, type QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import type { ApiError } from '@/lib/api/ApiError';
import { type ApiClient, createApiClient, readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Schemas } from '@/lib/api/types';
import { Store } from '@/lib/Store';
import {
  hasUnconfirmedDeletion,
  requestDeletion,
  verifyDeletion,
} from '@/services/accountDeletion';
import { ConnectionMonitor } from '@/services/ConnectionMonitor';
import type { Services } from '@/services/device/types';
import { deleteDraft } from '@/services/draftStore';
import { LogoutQueue } from '@/services/LogoutQueue';
import { createQueryClient } from '@/services/queryClient';
import { AccountStorage } from '@/services/storage/AccountStorage';
import { createPersistOptions, type PersistOptions } from '@/services/storage/queryPersister';

export const SESSION_KEY = 'session.v1';

interface StoredSession {
  userId: string;
  token: string;
}

/** Everything that belongs to one signed-in session. Nothing in it is shared between accounts. */
export interface Account extends StoredSession {
  /** True when the session was read from the token store at launch, false after a sign-in. */
  isRestored: boolean;
  api: ApiClient;
  storage: AccountStorage;
  queryClient: QueryClient;
  persistOptions: PersistOptions;
}

export type SignOutReason = 'requested' | 'deleted' | 'expired' | 'suspended' | 'passwordReset';

export interface SignedOutState {
  status: 'signedOut';
  reason?: SignOutReason;
  /** The account's address, after a password reset. */
  email?: string;
}

export type SessionState =
  { status: 'loading' } | SignedOutState | { status: 'signedIn'; account: Account };

function getCachedEmail({ queryClient }: Account): string | undefined {
  return queryClient.getQueryData<Schemas['User']>(queryKeys.me)?.email;
}

export class SessionStore extends Store<SessionState> {
  /** Client for the operations that need no session. */
  readonly publicApi: ApiClient;
  readonly connection: ConnectionMonitor;
  private readonly logoutQueue: LogoutQueue;
  private deferringOperation?: Promise<unknown>;

  constructor(private readonly services: Services) {
    super({ status: 'loading' });
    this.connection = new ConnectionMonitor(services.config.apiUrl);
    this.publicApi = this.createClient();
    this.logoutQueue = new LogoutQueue(services.tokenStore, (token) => this.createClient(token));
  }

  /** Restores the stored session and watches the connection. Returns a function that stops. */
  start(): () => void {
    const stopMonitor = this.connection.start();
    const removeOnlineListener = onlineManager.subscribe((isOnline) => {
      if (isOnline) {
        this.resumeRequests();
      }
    });
    void this.restoreSession().then(() => this.resumeRequests());

    return () => {
      stopMonitor();
      removeOnlineListener();
    };
  }

  async signIn({ token, user }: Schemas['Session']): Promise<void> {
    const session: StoredSession = { userId: user.id, token };
    await this.services.tokenStore.setItem(SESSION_KEY, JSON.stringify(session));
    const account = this.createAccount(session, { isRestored: false });
    account.queryClient.setQueryData(queryKeys.me, user);
    this.connection.probeIfOffline();
    this.setState({ status: 'signedIn', account });
  }

  /**
   * Erases the account's data from the phone. The server learns of it when it is reachable. Never
   * rejects: a failure to erase one item must not keep the others, or the session.
   */
  async signOut(account: Account, reason: SignOutReason = 'requested'): Promise<void> {
    const { tokenStore, photoFiles, pushClient } = this.services;
    await this.logoutQueue.add(account.token);
    await Promise.allSettled([deleteDraft(account.storage, photoFiles)]);
    await Promise.allSettled([account.storage.clear(), tokenStore.removeItem(SESSION_KEY)]);
    this.setState({ status: 'signedOut', reason });
    void this.logoutQueue.flush();
    await Promise.allSettled([
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
      pushClient.dismissNotifications(),
      pushClient.setBadgeCount(0),
    ]);
  }

  deleteAccount(account: Account): Promise<void> {
    return this.deferSessionEnd(async () => {
      await requestDeletion(account);
      await this.signOut(account, 'deleted');
    });
  }

  /** Returns the account's address. If that account is signed in, its session ends. */
  resetPassword(body: Schemas['PasswordResetRequest']): Promise<string> {
    return this.deferSessionEnd(async () => {
      const { email } = await readBody(this.publicApi.POST('/auth/reset/confirm', { body }));
      const account = this.getAccount();
      if (account !== undefined && getCachedEmail(account) === email) {
        await this.discardSession(account, { reason: 'passwordReset', email });
      }
      return email;
    });
  }

  /** Handles the server's refusal of `token`. The send queue and draft wait for the next sign-in. */
  async endSession(token: string | undefined, reason: 'expired' | 'suspended'): Promise<void> {
    await this.deferringOperation;
    const account = this.getAccount();
    if (account === undefined || account.token !== token) {
      return;
    }
    await this.discardSession(account, { reason });
    if (reason === 'expired' && (await hasUnconfirmedDeletion(account.storage))) {
      // A deleted and an expired session get the same refusal, so the reason stays `expired`.
      await this.signOut(account, reason);
    }
  }

  /** Applies what an error says about the connection or about the session of `token`. */
  reportError(error: ApiError, token?: string): void {
    if (error.code === 'unreachable') {
      this.connection.reportUnreachable();
    } else if (error.code === 'unauthorized') {
      void this.endSession(token, 'expired');
    } else if (error.code === 'account_suspended') {
      void this.endSession(token, 'suspended');
    }
  }

  /**
   * Delays `endSession` until `operation` settles. The server closes the socket before it replies
   * to an operation that ends the session, which would pass for an expired session.
   */
  private deferSessionEnd<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = Promise.resolve().then(operation);
    this.deferringOperation = Promise.allSettled([result]);
    return result;
  }

  /** If a removal fails, the next launch gets the same refusal and repeats it. */
  private async discardSession(account: Account, details: Omit<SignedOutState, 'status'>) {
    this.setState({ status: 'signedOut', ...details });
    await Promise.allSettled([this.services.tokenStore.removeItem(SESSION_KEY)]);
    await Promise.allSettled([account.persistOptions.persister.removeClient()]);
  }

  private getAccount(): Account | undefined {
    const state = this.getState();
    return state.status === 'signedIn' ? state.account : undefined;
  }

  /** Completes what an unreachable server left open. The next connection retries a failure. */
  private resumeRequests(): void {
    void this.logoutQueue.flush();
    const account = this.getAccount();
    if (account !== undefined) {
      verifyDeletion(account).catch(() => undefined);
    }
  }

  private async restoreSession(): Promise<void> {
    // The keystore cannot decrypt a value that a backup brought from another phone.
    const json = await this.services.tokenStore.getItem(SESSION_KEY).catch(() => null);
    if (json === null) {
      this.setState({ status: 'signedOut' });
      return;
    }
    const account = this.createAccount(JSON.parse(json) as StoredSession, { isRestored: true });
    this.setState({ status: 'signedIn', account });
  }

  private createAccount(session: StoredSession, { isRestored }: { isRestored: boolean }): Account {
    const storage = new AccountStorage(session.userId);
    return {
      ...session,
      isRestored,
      api: this.createClient(session.token),
      storage,
      queryClient: createQueryClient(),
      persistOptions: createPersistOptions(storage),
    };
  }

  private createClient(token?: string): ApiClient {
    return createApiClient({
      baseUrl: this.services.config.apiUrl,
      token,
      onError: (error) => this.reportError(error, token),
    });
  }
}
