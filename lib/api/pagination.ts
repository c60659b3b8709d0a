import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '@/lib/api/types';

export type Pages<Item> = InfiniteData<Page<Item>>;

/** Options shared by every `useInfiniteQuery` over a cursor list. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: Pages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function keepFirstPages<Data extends InfiniteData<unknown>>(
  data: Data,
  pageCount: number,
): Data {
  return {
    ...data,
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}

export function mapPageItems<Item>(
  data: Pages<Item> | undefined,
  transform: (items: Item[], pageIndex: number) => Item[],
): Pages<Item> | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page, index) => ({ ...page, items: transform(page.items, index) })),
    }
  );
}
