import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

const COURSE_PREFIX_PATTERN = /^([A-Z]{0,4}|[A-Z]{2,4}\d{1,3})$/;

const normalizePrefix = (text: string) => text.replace(/\s/g, '').toUpperCase();

/** Known course codes that start with `prefix`. Empty while loading, offline or after an error. */
export function useCourseSuggestions(prefix: string): string[] {
  const { api } = useAccount();
  const currentPrefix = normalizePrefix(prefix);
  const q = useDebouncedValue(currentPrefix);
  const { data } = useQuery({
    queryKey: queryKeys.courseSuggestions(q),
    queryFn: () => readBody(api.GET('/courses', { params: { query: { q } } })),
    enabled: COURSE_PREFIX_PATTERN.test(q),
    placeholderData: keepPreviousData,
  });
  return data?.items.filter((code) => normalizePrefix(code).startsWith(currentPrefix)) ?? [];
}

export function useCourseBooks(code: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.courseBooks(code),
    queryFn: () => readBody(api.GET('/courses/{code}/books', { params: { path: { code } } })),
  });
}
