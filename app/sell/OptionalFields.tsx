import { useFormikContext } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { FieldHint } from '@/app/sell/FieldHint';
import type { LookupFeedback } from '@/app/sell/useBookLookup';
import { useFieldError } from '@/app/sell/useFieldError';
import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { ListingFormValues } from '@/lib/listingForm';
import { ACCESS_CODE_LABELS } from '@/lib/listingFormat';
import { MAX_NOTES_LENGTH } from '@/lib/validation/listing';
import { countCodePoints } from '@/lib/validation/text';

export const OPTIONAL_FIELD_NAMES = ['isbn', 'authors', 'edition', 'accessCode', 'notes'] as const;

const ACCESS_CODE_OPTIONS = [
  { value: 'unset', label: 'Not sure' },
  { value: 'unused', label: ACCESS_CODE_LABELS.unused },
  { value: 'used', label: ACCESS_CODE_LABELS.used },
  { value: 'none', label: ACCESS_CODE_LABELS.none },
] as const;

export function OptionalFields({ lookupFeedback }: { lookupFeedback: LookupFeedback | null }) {
  const { values, setFieldValue } = useFormikContext<ListingFormValues>();
  const authorsRef = useRef<TextInput>(null);
  const editionRef = useRef<TextInput>(null);
  const accessCodeError = useFieldError('accessCode');

  return (
    <>
      {/* Not a number pad: an ISBN-10 may end in X. */}
      <FormTextField
        name="isbn"
        label="ISBN"
        placeholder="10 or 13 digits, above the barcode"
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => authorsRef.current?.focus()}
        hint={lookupFeedback && <FieldHint {...lookupFeedback} />}
      />
      <FormTextField
        ref={authorsRef}
        name="authors"
        label="Authors"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        showsErrorWhileTyping
        onSubmitEditing={() => editionRef.current?.focus()}
      />
      <FormTextField
        ref={editionRef}
        name="edition"
        label="Edition"
        placeholder="Like 8th"
        returnKeyType="done"
        showsErrorWhileTyping
      />
      <Field
        label="Access code"
        hint="The one-time code for online homework, if the book came with one."
        error={accessCodeError}
      >
        <SegmentedControl
          label="Access code"
          options={ACCESS_CODE_OPTIONS}
          value={values.accessCode ?? 'unset'}
          onChange={(value) => void setFieldValue('accessCode', value === 'unset' ? null : value)}
        />
      </Field>
      <FormTextField
        name="notes"
        label="Notes"
        placeholder="Highlighting, wear, anything a buyer should know"
        multiline
        showsErrorWhileTyping
        hint={`${countCodePoints(values.notes.trim())} of ${MAX_NOTES_LENGTH} characters`}
      />
    </>
  );
}
