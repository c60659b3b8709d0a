import { hasErrorCode } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { TokenStore } from '@/services/device/types';

const STORE_KEY = 'pendingLogouts.v1';

/**
 * Tokens of sessions that were signed out on this phone and are still live on the server. No
 * method rejects: after a token store failure, the queue lasts as long as the app runs.
 */
export class LogoutQueue {
  private readonly tokensPromise: Promise<Set<string>>;

  constructor(
    private readonly tokenStore: TokenStore,
    private readonly createClient: (token: string) => ApiClient,
  ) {
    this.tokensPromise = this.readTokens().catch(() => new Set());
  }

  async add(token: string): Promise<void> {
    const tokens = await this.tokensPromise;
    await this.writeTokens(tokens.add(token));
  }

  /** Ends each queued session, and keeps those that the server did not answer for. */
  async flush(): Promise<void> {
    const tokens = await this.tokensPromise;
    for (const token of [...tokens]) {
      if (await this.endSession(token)) {
        tokens.delete(token);
        await this.writeTokens(tokens);
      }
    }
  }

  private async endSession(token: string): Promise<boolean> {
    try {
      await this.createClient(token).POST('/auth/logout');
      return true;
    } catch (error) {
      return hasErrorCode(error, 'unauthorized', 'account_suspended');
    }
  }

  private async readTokens(): Promise<Set<string>> {
    return new Set(JSON.parse((await this.tokenStore.getItem(STORE_KEY)) ?? '[]') as string[]);
  }

  private writeTokens(tokens: Set<string>): Promise<void> {
    return this.tokenStore.setItem(STORE_KEY, JSON.stringify([...tokens])).catch(() => undefined);
  }
}
