import { Store } from '@/lib/Store';
import type { AccountStorage } from '@/services/storage/AccountStorage';

const STORAGE_KEY = 'composerDrafts.v1';

type DraftsByConversationId = Record<string, string>;

/** Text that was typed and not sent, kept across navigation and restarts. */
export class ComposerDrafts extends Store<DraftsByConversationId> {
  constructor(private readonly storage: AccountStorage) {
    super({});
    this.restoreDrafts().catch(() => undefined);
  }

  setDraft(conversationId: string, text: string): void {
    const entries = Object.entries({ ...this.getState(), [conversationId]: text });
    this.setState(Object.fromEntries(entries.filter(([, draft]) => draft !== '')));
    // A device without free space must not interrupt typing; the text stays in memory.
    this.storage.write(STORAGE_KEY, this.getState()).catch(() => undefined);
  }

  private async restoreDrafts(): Promise<void> {
    const stored = await this.storage.read<DraftsByConversationId>(STORAGE_KEY);
    if (stored !== undefined) {
      this.setState({ ...stored, ...this.getState() });
    }
  }
}
