import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { CELL_PADDING } from '@/app/browse/grid/gridLayout';
import { GridSkeleton } from '@/app/browse/grid/GridSkeleton';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/useIsOnline';

export function NextPageFooter({ query }: { query: UseInfiniteQueryResult }) {
  const isOnline = useIsOnline();

  const isCachedSubset = !isOnline && query.isPlaceholderData;
  if (!query.hasNextPage && !isCachedSubset) {
    return null;
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message="More books will load when you’re back online."
        style={styles.notice}
      />
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message="Couldn’t load more books."
        action={{ label: 'Retry', onPress: () => void query.fetchNextPage() }}
        style={styles.notice}
      />
    );
  }
  return <GridSkeleton label="Loading more books" rowCount={1} />;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: CELL_PADDING, marginBottom: spacing.screen },
});
