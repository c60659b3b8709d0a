import { useFormikContext } from 'formik';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { MatchingCourseSuggestions, SavedCourseSuggestions } from '@/app/sell/CourseSuggestions';
import { useFieldError } from '@/app/sell/useFieldError';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { InputFrame } from '@/components/ui/InputFrame';
import { TextInput, type TextInputProps } from '@/components/ui/TextInput';
import { spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { ListingFormValues } from '@/lib/listingForm';
import { confirmCourseInput, MAX_COURSE_COUNT } from '@/lib/validation/listing';

// The third digit alone does not confirm a code, or "CHM 1130" would be read as CHM 113.
const CONFIRMING_SUFFIX = /(,|\d{3} )$/;

const PLACEHOLDERS_BY_COURSE_COUNT = ['Like CHM 113', 'Add up to 2 more', 'Add 1 more'];

export function CourseField({ inputRef }: { inputRef: TextInputProps['ref'] }) {
  const { values, setValues, setFieldValue, setFieldTouched, isSubmitting } =
    useFormikContext<ListingFormValues>();
  const { courseCodes, courseInput } = values;
  const [isFocused, setIsFocused] = useState(false);
  const isTextLarge = useIsTextLarge();
  const error = useFieldError('courseCodes');
  const freeSlotCount = MAX_COURSE_COUNT - courseCodes.length;

  function confirmText(text: string) {
    void setValues((current) => ({ ...current, ...confirmCourseInput(current.courseCodes, text) }));
  }

  function handleChangeText(text: string) {
    // A code is invalid until it is complete, so its error waits for the next blur.
    void setFieldTouched('courseCodes', false, false);
    if (CONFIRMING_SUFFIX.test(text)) {
      confirmText(text);
    } else {
      void setFieldValue('courseInput', text);
    }
  }

  function handleBlur() {
    setIsFocused(false);
    if (courseInput !== '' && !isSubmitting) {
      void setFieldTouched('courseCodes', true, false);
      confirmText(courseInput);
    }
  }

  function removeCourse(courseCode: string) {
    setIsFocused(isFocused && freeSlotCount > 0);
    void setFieldValue(
      'courseCodes',
      courseCodes.filter((code) => code !== courseCode),
    );
  }

  const hasInput = freeSlotCount > 0 || courseInput !== '';
  const hasText = courseInput.trim() !== '';
  return (
    <Field label="Courses" error={error}>
      <InputFrame
        isFocused={isFocused && hasInput}
        hasError={error !== undefined}
        style={[styles.frame, courseCodes.length > 0 && styles.frameWithChips]}
      >
        {courseCodes.map((code) => (
          <Chip key={code} label={code} isSelected isRemovable onPress={() => removeCourse(code)} />
        ))}
        {hasInput && (
          <TextInput
            ref={inputRef}
            aria-label="Courses"
            accessibilityHint={error}
            placeholder={PLACEHOLDERS_BY_COURSE_COUNT[courseCodes.length]}
            value={courseInput}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={handleChangeText}
            onSubmitEditing={() => confirmText(courseInput)}
            onFocus={() => setIsFocused(true)}
            onBlur={handleBlur}
            style={isTextLarge ? styles.fullWidthInput : styles.input}
          />
        )}
      </InputFrame>
      {!hasText && courseCodes.length === 0 && <SavedCourseSuggestions onSelect={confirmText} />}
      {hasText && freeSlotCount > 0 && (
        <MatchingCourseSuggestions
          prefix={courseInput}
          excludedCodes={courseCodes}
          onSelect={confirmText}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0, columnGap: 6, paddingVertical: 2 },
  frameWithChips: { paddingHorizontal: spacing.sm },
  input: { minWidth: 88 },
  fullWidthInput: { minWidth: '100%' },
});
