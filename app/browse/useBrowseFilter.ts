import { useEffect, useMemo, useState } from 'react';

import type { TabParamList } from '@/app/navigation/routes';
import { DEBOUNCE_DELAY_MS } from '@/hooks/useDebouncedValue';
import type { ListingFilter } from '@/lib/api/queryKeys';
import type { CourseBook } from '@/lib/api/types';
import { toSearchQuery } from '@/lib/listingFilter';

/** What the sort and filter sheet sets. A default is undefined, so that equal filters share a key. */
export type Refinements = Pick<ListingFilter, 'sort' | 'condition' | 'maxPrice'>;

export interface BrowseFilter {
  q?: string;
  course?: string;
  /** A book of `course`'s book list. */
  book?: CourseBook;
  refinements: Refinements;
}

export type BrowseActions = ReturnType<typeof useBrowseFilter>['actions'];

/** `filter` follows `searchText` after a debounce; `actions` never changes. */
export function useBrowseFilter(params: TabParamList['Browse']) {
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<BrowseFilter>({ refinements: {} });
  const [appliedParams, setAppliedParams] = useState<typeof params>();

  const actions = useMemo(() => {
    const patchFilter = (patch: Partial<BrowseFilter>) =>
      setFilter((current) => ({ ...current, ...patch }));
    return {
      search(text: string) {
        setSearchText(text);
        patchFilter({ q: toSearchQuery(text) });
      },
      /** Replaces every filter with one search or one course. */
      reset({ q, course }: Pick<BrowseFilter, 'q' | 'course'>) {
        setSearchText(q ?? '');
        setFilter({ q, course, refinements: {} });
      },
      selectCourse: (course?: string) => patchFilter({ course, book: undefined }),
      selectBook: (book?: CourseBook) => patchFilter({ book }),
      refine: (refinements: Refinements) => patchFilter({ refinements }),
    };
  }, []);

  // Each navigation passes a new object, also when it repeats the previous course.
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params?.course !== undefined) {
      actions.reset({ course: params.course });
    }
  }

  useEffect(() => {
    const q = toSearchQuery(searchText);
    if (q === filter.q) {
      return;
    }
    const timer = setTimeout(() => setFilter((current) => ({ ...current, q })), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [searchText, filter.q]);

  return { searchText, setSearchText, filter, actions };
}

/** A book's copies are searched under every course, as its `copyCount` counts them. */
export function toListingFilter({ q, course, book, refinements }: BrowseFilter): ListingFilter {
  return { q, ...refinements, ...(book ? { isbn: book.isbn } : { course }) };
}

export function countActiveFilters({ condition, maxPrice }: Refinements): number {
  return [condition, maxPrice].filter((value) => value !== undefined).length;
}
