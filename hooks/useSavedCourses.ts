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

/** The mutation's variable is a normalized course code. */
export function useAddCourse() {
  return useSavedCoursesMutation((codes, code) => [...new Set([...codes, code])]);
}

export function useRemoveCourse() {
  return useSavedCoursesMutation((codes, code) => codes.filter((saved) => saved !== code));
}

function useSavedCoursesMutation(update: (codes: string[], code: string) => string[]) {
  const { api, queryClient } = useAccount();
  return useMutation({
    scope: { id: 'me' },
    async mutationFn(code: string) {
      // PATCH replaces the list, and the cached one may lack a course saved on another device.
      const { savedCourses } = await readBody(api.GET('/me'));
      return readBody(api.PATCH('/me', { body: { savedCourses: update(savedCourses, code) } }));
    },
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}
