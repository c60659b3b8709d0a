import { StyleSheet } from 'react-native';

import { TimelineLabel } from '@/app/chat/TimelineLabel';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import type { useMessages } from '@/hooks/useMessages';

/** Says why the oldest item on screen is not the start of the conversation. */
export function HistoryStatus({ query }: { query: ReturnType<typeof useMessages> }) {
  const hasData = query.data !== undefined;
  if (hasData && !query.hasNextPage) {
    return null;
  }
  if (query.isPaused) {
    return <TimelineLabel text="Earlier messages load when you’re back online" />;
  }
  if (query.isError && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message="Couldn’t load earlier messages."
        action={{
          label: 'Retry',
          onPress: () => (hasData ? query.fetchNextPage() : query.refetch()),
        }}
        style={styles.notice}
      />
    );
  }
  return <TimelineLabel text="Loading earlier messages…" />;
}

const styles = StyleSheet.create({ notice: { marginVertical: spacing.sm } });
