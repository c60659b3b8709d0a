import { useEffect, useState } from 'react';

import { useAccount } from '@/context/AccountContext';

const STORAGE_KEY = 'dismissedSoldPrompts.v1';
const MAX_ID_COUNT = 100;

/**
 * Remembers "Not yet" per meetup, so that a later meetup asks again. `isDismissed` is true until
 * the stored IDs are read. A storage failure only repeats the question.
 */
export function useSoldPromptDismissal(meetupMessageId: string) {
  const { storage } = useAccount();
  const [dismissedIds, setDismissedIds] = useState<string[]>();

  useEffect(() => {
    storage.read<string[]>(STORAGE_KEY).then(
      (storedIds = []) => setDismissedIds(storedIds),
      () => setDismissedIds([]),
    );
  }, [storage]);

  function dismissPrompt() {
    const ids = [meetupMessageId, ...(dismissedIds ?? [])].slice(0, MAX_ID_COUNT);
    setDismissedIds(ids);
    storage.write(STORAGE_KEY, ids).catch(() => undefined);
  }

  return { isDismissed: dismissedIds?.includes(meetupMessageId) ?? true, dismissPrompt };
}
