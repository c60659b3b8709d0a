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
import { MAX_SAVED_COURSE_COUNT, useAddCourses, useSavedCourses } from '@/hooks/useSavedCourses';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { COURSE_CODE_ERROR, parseCourseCode } from '@/lib/validation/courseCode';

export const COURSE_LIMIT_MESSAGE = `You can save up to ${MAX_SAVED_COURSE_COUNT} courses. Remove one in your profile to add another.`;

interface AddCourseSheetProps {
  isOpen: boolean;
  onClose(): void;
  onAdded?(courseCodes: string[]): void;
}

export function AddCourseSheet({ isOpen, onClose, onAdded }: AddCourseSheetProps) {
  const { showToast } = useToast();
  const promptForNotifications = useNotificationPrompt();

  function handleAdded(courseCodes: string[]) {
    onClose();
    playHaptic('success');
    showToast(`${courseCodes.join(', ')} saved`);
    onAdded?.(courseCodes);
    promptForNotifications('course');
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add a course">
      <AddCourseForm onAdded={handleAdded} onClose={onClose} />
    </Sheet>
  );
}

interface AddCourseFormProps {
  onAdded(courseCodes: string[]): void;
  onClose(): void;
}

function AddCourseForm({ onAdded, onClose }: AddCourseFormProps) {
  const { savedCourses, isAtLimit } = useSavedCourses();
  const addCourses = useAddCourses();
  const form = useFormik({
    initialValues: { text: '' },
    onSubmit: ({ text }) => saveCourses(text.split(',')),
  });
  const entries = form.values.text.split(',');
  const suggestions = useCourseSuggestions(entries.at(-1) ?? '').filter(
    (code) => !savedCourses.includes(code),
  );

  function saveCourses(inputs: string[]) {
    const showError = (message: string) => form.setFieldError('text', message);
    const codes = inputs.filter((input) => input.trim() !== '').map(parseCourseCode);
    if (codes.length === 0 || !codes.every((code) => code !== null)) {
      showError(COURSE_CODE_ERROR);
      return;
    }
    const newCodes = [...new Set(codes)].filter((code) => !savedCourses.includes(code));
    if (newCodes.length === 0) {
      showError(`You’ve already saved ${codes.join(', ')}`);
    } else if (savedCourses.length + newCodes.length > MAX_SAVED_COURSE_COUNT) {
      showError(COURSE_LIMIT_MESSAGE);
    } else {
      addCourses.mutate(newCodes, {
        onSuccess: () => onAdded(newCodes),
        onError: (error) => showError(getErrorMessage(error)),
      });
    }
  }

  if (isAtLimit && addCourses.isIdle) {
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
        placeholder="CHM 113, MAT 265"
        hint="Separate several with commas. We’ll tell you when someone lists a book for them."
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        value={form.values.text}
        error={form.errors.text}
        onChangeText={form.handleChange('text')}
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
              isDisabled={addCourses.isPending}
              onPress={() => saveCourses([...entries.slice(0, -1), code])}
            />
          ))}
        </ChipGroup>
      )}
      <Button label="Save course" isLoading={addCourses.isPending} onPress={form.handleSubmit} />
    </>
  );
}
