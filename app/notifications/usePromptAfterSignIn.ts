import { useEffect } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useNotificationStore } from '@/context/NotificationContext';
import { type ApiClient, readBody } from '@/lib/api/client';

async function hasNotificationSources(api: ApiClient): Promise<boolean> {
  const [me, listings, conversations] = await Promise.all([
    readBody(api.GET('/me')),
    readBody(api.GET('/me/listings')),
    readBody(api.GET('/conversations')),
  ]);
  return [me.savedCourses, listings.items, conversations.items].some((items) => items.length > 0);
}

/** An account that was used on another phone may never repeat the action that would prompt. */
export function usePromptAfterSignIn(): void {
  const { api, isRestored } = useAccount();
  const store = useNotificationStore();

  useEffect(() => {
    async function requestPromptIfRelevant() {
      if ((await store.canShowPrompt()) && (await hasNotificationSources(api))) {
        store.requestPrompt('signIn');
      }
    }
    if (!isRestored) {
      // After a failed request, the next publish, message or saved course prompts instead.
      requestPromptIfRelevant().catch(() => undefined);
    }
  }, [api, isRestored, store]);
}
