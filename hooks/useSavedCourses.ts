import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/context/AccountContext';
import { useMe } from '@/hooks/useMe';
import { readBody } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';

export const MAX_SAVED_COURSE_COUNT = 10;

export function useSavedCourses() {
  const savedCourses = useMe().data?.savedCourses ?? [];
  return { savedCourses, isAtLimit: savedCourses.length >= MAX_SAVED_COURSE_COUNT };
}

/** The mutation's variable is a list of normalized course codes. */
export function useAddCourses() {
  return useSavedCoursesMutation((codes, added: string[]) => [...new Set([...codes, ...added])]);
}

export function useRemoveCourse() {
  return useSavedCoursesMutation((codes, code: string) => codes.filter((saved) => saved !== code));
}

function useSavedCoursesMutation<Change>(update: (codes: string[], change: Change) => string[]) {
  const { api, queryClient } = useAccount();
  return useMutation({
    scope: { id: 'me' },
    async mutationFn(change: Change) {
      // PATCH replaces the list, and the cached one may lack a course saved on another device.
      const { savedCourses } = await readBody(api.GET('/me'));
      return readBody(api.PATCH('/me', { body: { savedCourses: update(savedCourses, change) } }));
    },
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}
