import { hasErrorCode } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { TokenStore } from '@/services/device/types';

const STORE_KEY = 'pendingLogouts.v1';

/** Tokens of sessions that were signed out on this phone and are still live on the server. */
export class LogoutQueue {
  constructor(
    private readonly tokenStore: TokenStore,
    private readonly createClient: (token: string) => ApiClient,
  ) {}

  async add(token: string): Promise<void> {
    await this.writeTokens([...(await this.readTokens()), token]);
  }

  /** Ends each queued session, and keeps those that the server did not answer for. */
  async flush(): Promise<void> {
    for (const token of await this.readTokens()) {
      if (await this.endSession(token)) {
        await this.writeTokens((await this.readTokens()).filter((queued) => queued !== token));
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

  private async readTokens(): Promise<string[]> {
    return JSON.parse((await this.tokenStore.getItem(STORE_KEY)) ?? '[]') as string[];
  }

  private writeTokens(tokens: string[]): Promise<void> {
    return this.tokenStore.setItem(STORE_KEY, JSON.stringify(tokens));
  }
}
