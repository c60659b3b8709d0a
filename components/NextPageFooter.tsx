import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useIsOnline } from '@/hooks/useIsOnline';

interface NextPageFooterProps {
  query: UseInfiniteQueryResult;
  /** A plural noun, such as "books". */
  itemsLabel: string;
  skeleton: ReactNode;
  noticeStyle: StyleProp<ViewStyle>;
}

/** What follows the last loaded item of an incomplete list: offline, error or loading. */
export function NextPageFooter({ query, itemsLabel, skeleton, noticeStyle }: NextPageFooterProps) {
  const isOnline = useIsOnline();
  const isCachedSubset = !isOnline && query.isPlaceholderData;

  if (!query.hasNextPage && !isCachedSubset) {
    return null;
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={`More ${itemsLabel} will load when you’re back online.`}
        style={noticeStyle}
      />
    );
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <Notice
        tone="error"
        message={`Couldn’t load more ${itemsLabel}.`}
        action={{ label: 'Retry', onPress: () => void query.fetchNextPage() }}
        style={noticeStyle}
      />
    );
  }
  return skeleton;
}
