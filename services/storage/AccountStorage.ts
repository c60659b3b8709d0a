import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * Each key ends in its format version. A new format takes a new key and migrates the old value,
 * except for the query cache, which the server can refill. storedFormats.test.ts pins each format.
 */
export const STORAGE_KEYS = [
  'queryCache.v1',
  'sendQueue.v1',
  'composerDrafts.v1',
  'draft.v1',
  'editPhotos.v1',
  'recentSearches.v1',
  'notificationPrompt.v1',
  'dismissedSoldPrompts.v1',
  'unconfirmedDeletion.v1',
] as const;

type StorageKey = (typeof STORAGE_KEYS)[number];

/** One account's values in AsyncStorage. */
export class AccountStorage {
  private isCleared = false;

  constructor(private readonly userId: string) {}

  async read<Value>(key: StorageKey): Promise<Value | undefined> {
    const json = await this.readText(key);
    return json === null ? undefined : (JSON.parse(json) as Value);
  }

  write(key: StorageKey, value: unknown): Promise<void> {
    return this.writeText(key, JSON.stringify(value));
  }

  readText(key: StorageKey): Promise<string | null> {
    return AsyncStorage.getItem(this.qualifyKey(key));
  }

  async writeText(key: StorageKey, text: string): Promise<void> {
    if (!this.isCleared) {
      await AsyncStorage.setItem(this.qualifyKey(key), text);
    }
  }

  remove(key: StorageKey): Promise<void> {
    return AsyncStorage.removeItem(this.qualifyKey(key));
  }

  /** Removes every value. Later writes, such as a debounced save, are dropped. */
  clear(): Promise<void> {
    this.isCleared = true;
    return AsyncStorage.multiRemove(STORAGE_KEYS.map((key) => this.qualifyKey(key)));
  }

  private qualifyKey(key: StorageKey): string {
    return `account.${this.userId}.${key}`;
  }
}
