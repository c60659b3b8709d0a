import { hasErrorCode } from '@/lib/api/ApiError';
import type { ApiClient } from '@/lib/api/client';
import type { AccountStorage } from '@/services/storage/AccountStorage';

/** Set while the outcome of `DELETE /me` is unknown, so that a lost reply still erases the phone. */
const UNCONFIRMED_KEY = 'unconfirmedDeletion.v1';

interface DeletionContext {
  api: ApiClient;
  storage: AccountStorage;
}

export async function requestDeletion({ api, storage }: DeletionContext): Promise<void> {
  // A device without free space must not prevent the deletion.
  await storage.write(UNCONFIRMED_KEY, true).catch(() => undefined);
  try {
    await api.DELETE('/me');
  } catch (error) {
    // `unauthorized` is the reply to a retry after a lost reply.
    if (!hasErrorCode(error, 'unreachable', 'unauthorized')) {
      await storage.remove(UNCONFIRMED_KEY);
    }
    throw error;
  }
}

export async function hasUnconfirmedDeletion(storage: AccountStorage): Promise<boolean> {
  return (await storage.read<boolean>(UNCONFIRMED_KEY).catch(() => false)) === true;
}

/** Forgets a deletion that never reached the server, which a live session proves. */
export async function verifyDeletion({ api, storage }: DeletionContext): Promise<void> {
  if (await hasUnconfirmedDeletion(storage)) {
    await api.GET('/me');
    await storage.remove(UNCONFIRMED_KEY);
  }
}
