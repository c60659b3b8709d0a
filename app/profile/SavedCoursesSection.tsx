import { useState } from 'react';

import { AddCourseSheet } from '@/components/AddCourseSheet';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Field } from '@/components/ui/Field';
import { useToast } from '@/components/ui/useToast';
import { useErrorToast } from '@/hooks/useErrorToast';
import {
  MAX_SAVED_COURSE_COUNT,
  useAddCourses,
  useRemoveCourse,
  useSavedCourses,
} from '@/hooks/useSavedCourses';

function getHint(courseCount: number): string | undefined {
  if (courseCount === 0) {
    return 'Save your courses to find their books first.';
  }
  return courseCount >= MAX_SAVED_COURSE_COUNT
    ? `You have the maximum of ${MAX_SAVED_COURSE_COUNT}. Remove one to add another.`
    : undefined;
}

export function SavedCoursesSection() {
  const { showToast } = useToast();
  const showErrorToast = useErrorToast();
  const { savedCourses, isAtLimit } = useSavedCourses();
  const addCourses = useAddCourses();
  const removeCourse = useRemoveCourse();
  const [isAdding, setIsAdding] = useState(false);

  async function removeWithUndo(code: string) {
    await removeCourse.mutateAsync(code);
    showToast(`${code} removed`, {
      action: {
        label: 'Undo',
        onPress: () => addCourses.mutate([code], { onError: showErrorToast }),
      },
    });
  }

  return (
    <>
      <Field label="Saved courses" hint={getHint(savedCourses.length)}>
        <ChipGroup label="Saved courses">
          {savedCourses.map((code) => (
            <Chip
              key={code}
              label={code}
              isRemovable
              isDisabled={removeCourse.isPending && removeCourse.variables === code}
              onPress={() => removeWithUndo(code).catch(showErrorToast)}
            />
          ))}
          {!isAtLimit && (
            <Chip label="Add course" icon="add" isDashed onPress={() => setIsAdding(true)} />
          )}
        </ChipGroup>
      </Field>
      <AddCourseSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}
