import { useField } from 'formik';

import { FormTextField } from '@/components/ui/FormTextField';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useServices } from '@/context/ServicesContext';
import { isUniversityEmailPrefix } from '@/lib/validation/account';

type EmailFieldProps = Pick<TextFieldProps, 'error' | 'returnKeyType' | 'onSubmitEditing'>;

/** The `email` value of the enclosing form. Another domain is an error as soon as it differs. */
export function EmailField(props: EmailFieldProps) {
  const { universityDomain } = useServices().config;
  const [{ value }] = useField<string>('email');

  return (
    <FormTextField
      name="email"
      label="University e-mail"
      icon="mail-outline"
      placeholder={`you@${universityDomain}`}
      showsErrorWhileTyping={!isUniversityEmailPrefix(value, universityDomain)}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      textContentType="username"
      returnKeyType="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
