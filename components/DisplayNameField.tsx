import { useField } from 'formik';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { countCodePoints } from '@/lib/validation/text';

type DisplayNameFieldProps = Omit<TextFieldProps, 'label' | 'value'>;

/** The `displayName` value of the enclosing form. Its first character is not yet an error. */
export function DisplayNameField(props: DisplayNameFieldProps) {
  const [{ value }] = useField<string>('displayName');
  return (
    <FormTextField
      name="displayName"
      label="Display name"
      icon="person-outline"
      placeholder="What other students see"
      showsErrorWhileTyping={countCodePoints(value) > 2}
      autoCapitalize="words"
      autoCorrect={false}
      autoComplete="name"
      submitBehavior="submit"
      {...props}
    />
  );
}
