import { useFormik } from 'formik';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { playHaptic } from '@/components/ui/haptics';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useToast } from '@/components/ui/useToast';
import { useCourseSuggestions } from '@/hooks/useCourses';
import { useNotificationPrompt } from '@/hooks/useNotificationPrompt';
import { MAX_SAVED_COURSE_COUNT, useAddCourse, useSavedCourses } from '@/hooks/useSavedCourses';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { COURSE_CODE_ERROR, parseCourseCode } from '@/lib/validation/courseCode';

export const COURSE_LIMIT_MESSAGE = `You can save up to ${MAX_SAVED_COURSE_COUNT} courses. Remove one in your profile to add another.`;

interface AddCourseSheetProps {
  isOpen: boolean;
  onClose(): void;
  onAdded?(courseCode: string): void;
}

export function AddCourseSheet({ isOpen, onClose, onAdded }: AddCourseSheetProps) {
  const { showToast } = useToast();
  const promptForNotifications = useNotificationPrompt();

  function handleAdded(courseCode: string) {
    onClose();
    playHaptic('success');
    showToast(`${courseCode} saved`);
    onAdded?.(courseCode);
    promptForNotifications('course');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add a course">
      <AddCourseForm onAdded={handleAdded} onClose={onClose} />
    </Sheet>
  );
}

function AddCourseForm({ onAdded, onClose }: Required<Omit<AddCourseSheetProps, 'isOpen'>>) {
  const { savedCourses, isAtLimit } = useSavedCourses();
  const addCourse = useAddCourse();
  const form = useFormik({
    initialValues: { code: '' },
    onSubmit: ({ code }) => saveCourse(code),
  });
  const suggestions = useCourseSuggestions(form.values.code).filter(
    (code) => !savedCourses.includes(code),
  );

  function saveCourse(input: string) {
    const code = parseCourseCode(input);
    if (code === null) {
      form.setFieldError('code', COURSE_CODE_ERROR);
    } else if (savedCourses.includes(code)) {
      form.setFieldError('code', `${code} is already saved`);
    } else {
      addCourse.mutate(code, {
        onSuccess: () => onAdded(code),
        onError: (error) => form.setFieldError('code', getErrorMessage(error)),
      });
    }
  }

  if (isAtLimit && addCourse.isIdle) {
    return (
      <>
        <Notice message={COURSE_LIMIT_MESSAGE} />
        <Button label="Got it" variant="outline" onPress={onClose} />
      </>
    );
  }

  return (
    <>
      <TextField
        label="Course code"
        placeholder="CHM 113"
        hint="We’ll tell you when someone lists a book for it."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={form.values.code}
        error={form.errors.code}
        onChangeText={form.handleChange('code')}
        onSubmitEditing={() => form.handleSubmit()}
      />
      {suggestions.length > 0 && (
        <ChipGroup label="Suggested courses">
          {suggestions.map((code) => (
            <Chip
              key={code}
              icon="add"
              label={code}
              aria-label={`Add ${code}`}
              isDisabled={addCourse.isPending}
              onPress={() => saveCourse(code)}
            />
          ))}
        </ChipGroup>
      )}
      <Button label="Save course" isLoading={addCourse.isPending} onPress={form.handleSubmit} />
    </>
  );
}
