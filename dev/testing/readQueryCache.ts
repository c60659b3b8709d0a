import { VIEWER } from '@/dev/testing/builders';
import { AccountStorage } from '@/services/storage/AccountStorage';

/** The JSON of the query cache that the phone has stored for `VIEWER`. */
export async function readQueryCache(): Promise<string> {
  return (await new AccountStorage(VIEWER.id).readText('queryCache.v1')) ?? '';
}
