import type { ComponentProps } from 'react';

import { COURSE_LIMIT_MESSAGE } from '@/components/AddCourseSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { playHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useMe, useUpdateMe } from '@/hooks/useMe';
import { useNotificationPrompt } from '@/hooks/useNotificationPrompt';
import { useAddCourses, useSavedCourses } from '@/hooks/useSavedCourses';

interface EmptyCourseStateProps {
  course: string;
  title: string;
  /** Shown when there is no alert left to set. */
  exitAction: { label: string; onPress(): void };
}

export function EmptyCourseState({ course, title, exitAction }: EmptyCourseStateProps) {
  const { savedCourses, isAtLimit } = useSavedCourses();
  const areAlertsOff = useMe().data?.notifyCourseAlerts === false;
  const addCourses = useAddCourses();
  const updateMe = useUpdateMe();
  const promptForNotifications = useNotificationPrompt();
  const { showToast } = useToast();
  const showError = useErrorToast();

  const createCallbacks = (successMessage: string) => ({
    onError: showError,
    onSuccess() {
      playHaptic('success');
      showToast(successMessage);
      promptForNotifications('course');
    },
  });

  function getContent(): Pick<ComponentProps<typeof EmptyState>, 'message' | 'action'> {
    if (savedCourses.includes(course)) {
      return areAlertsOff
        ? {
            message: `${course} is saved, but your course alerts are off.`,
            action: {
              label: 'Turn on course alerts',
              icon: 'notifications-outline',
              isLoading: updateMe.isPending,
              onPress: () =>
                updateMe.mutate(
                  { notifyCourseAlerts: true },
                  createCallbacks('Course alerts are on'),
                ),
            },
          }
        : {
            message: `Your alert is on for ${course}. We’ll tell you the moment someone lists a book.`,
            action: { ...exitAction, variant: 'outline' },
          };
    }
    if (isAtLimit) {
      return { message: COURSE_LIMIT_MESSAGE, action: { ...exitAction, variant: 'outline' } };
    }
    return {
      message: `Save ${course} and we’ll tell you the moment someone lists a book for it.`,
      action: {
        label: 'Save course and alert me',
        icon: 'notifications-outline',
        isLoading: addCourses.isPending,
        onPress: () => addCourses.mutate([course], createCallbacks(`${course} saved`)),
      },
    };
  }

  return <EmptyState icon="library-outline" title={title} {...getContent()} />;
}
