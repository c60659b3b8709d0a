import { useFormikContext } from 'formik';
import { useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { CourseField } from '@/app/sell/CourseField';
import { OptionalFields } from '@/app/sell/OptionalFields';
import { OptionalSection } from '@/app/sell/OptionalSection';
import { PhotoField } from '@/app/sell/PhotoField';
import { PriceField } from '@/app/sell/PriceField';
import { useBookLookup } from '@/app/sell/useBookLookup';
import { useFieldError } from '@/app/sell/useFieldError';
import type { FormPhotos } from '@/app/sell/useFormPhotos';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/constants/theme';
import type { ListingFormValues } from '@/lib/listingForm';
import { CONDITION_LABELS, CONDITIONS } from '@/lib/listingFormat';

const CONDITION_OPTIONS = CONDITIONS.map((value) => ({ value, label: CONDITION_LABELS[value] }));

interface ListingFieldsProps {
  formPhotos: FormPhotos;
  isDraft: boolean;
}

/** Locked during a submit, because a change made then would not be saved. */
export function ListingFields({ formPhotos, isDraft }: ListingFieldsProps) {
  const { values, isSubmitting, setFieldValue } = useFormikContext<ListingFormValues>();
  const { priceGuide, feedback } = useBookLookup();
  const [scannedIsbn, setScannedIsbn] = useState<string | null>(null);
  const courseInputRef = useRef<TextInput>(null);
  const conditionError = useFieldError('condition');
  const isScanned = scannedIsbn === values.isbn;
  useAnnouncement(feedback?.message);

  function handleIsbn(isbn: string) {
    setScannedIsbn(isbn);
    void setFieldValue('isbn', isbn);
  }

  return (
    <View style={[styles.fields, isSubmitting && styles.locked]}>
      <PhotoField formPhotos={formPhotos} isDraft={isDraft} onIsbn={handleIsbn} />
      {isScanned && feedback && <Notice {...feedback} />}
      <FormTextField
        name="title"
        label="Title"
        placeholder="As on the cover"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => courseInputRef.current?.focus()}
      />
      <CourseField inputRef={courseInputRef} />
      <Field label="Condition" error={conditionError}>
        <SegmentedControl
          label="Condition"
          options={CONDITION_OPTIONS}
          value={values.condition}
          hasError={conditionError !== undefined}
          onChange={(condition) => void setFieldValue('condition', condition)}
        />
      </Field>
      <PriceField priceGuide={priceGuide} />
      <OptionalSection>
        <OptionalFields lookupFeedback={isScanned ? null : feedback} />
      </OptionalSection>
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { pointerEvents: 'none' },
});
