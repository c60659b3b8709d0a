import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { useSessionStore } from '@/context/SessionContext';
import { getErrorMessage } from '@/lib/api/errorMessages';

interface QueryFallbackProps {
  query: Pick<UseQueryResult, 'error' | 'isPaused' | 'isFetching'> & { refetch(): unknown };
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data: offline, error or loading. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactNode {
  const { connection } = useSessionStore();

  if (query.isPaused) {
    return (
      <ErrorState
        title="You’re offline"
        message="This will load as soon as you’re back online."
        onRetry={() => connection.probeIfOffline()}
      />
    );
  }
  if (query.error !== null) {
    return (
      <ErrorState
        icon="alert-circle-outline"
        title="Couldn’t load this"
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
