import { useFormikContext } from 'formik';
import { type Ref, useRef } from 'react';
import type { TextInput } from 'react-native';

import { PasswordRuleList } from '@/app/auth/PasswordRuleList';
import { FormTextField } from '@/components/ui/FormTextField';
import { TextField } from '@/components/ui/TextField';

interface NewPasswordValues {
  email?: string;
  password: string;
  confirmation: string;
}

interface NewPasswordFieldsProps {
  label: string;
  /** The server's refusal. Client-side failures appear in the rule list. */
  error?: string;
  passwordRef?: Ref<TextInput>;
  onSubmit(): void;
}

export function NewPasswordFields({ label, error, passwordRef, onSubmit }: NewPasswordFieldsProps) {
  const { values, handleChange } = useFormikContext<NewPasswordValues>();
  const confirmationRef = useRef<TextInput>(null);

  return (
    <>
      <TextField
        ref={passwordRef}
        label={label}
        icon="lock-closed-outline"
        isPassword
        value={values.password}
        error={error}
        hint={<PasswordRuleList password={values.password} email={values.email} />}
        autoComplete="new-password"
        passwordRules="minlength: 10; maxlength: 72; required: lower; required: digit;"
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={handleChange('password')}
        onSubmitEditing={() => confirmationRef.current?.focus()}
      />
      <FormTextField
        ref={confirmationRef}
        name="confirmation"
        label="Confirm password"
        icon="lock-closed-outline"
        isPassword
        showsErrorWhileTyping={!values.password.startsWith(values.confirmation)}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
