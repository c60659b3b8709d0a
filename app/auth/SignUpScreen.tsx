import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { AuthFormLayout } from '@/app/auth/AuthFormLayout';
import { EmailField } from '@/app/auth/EmailField';
import { LegalConsent } from '@/app/auth/LegalConsent';
import { NewPasswordFields } from '@/app/auth/NewPasswordFields';
import { useAuthForm } from '@/app/auth/useAuthForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { DisplayNameField } from '@/components/DisplayNameField';
import { useServices } from '@/context/ServicesContext';
import { useSignUp } from '@/hooks/useAuthRequests';
import { createSignUpSchema } from '@/lib/validation/account';

export function SignUpScreen({ navigation }: ScreenProps<'SignUp'>) {
  const { universityDomain } = useServices().config;
  const signUp = useSignUp();
  const nameRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const form = useAuthForm({
    initialValues: { email: '', displayName: '', password: '', confirmation: '' },
    schema: createSignUpSchema(universityDomain),
    async onSubmit({ email, displayName, password }) {
      await signUp.mutateAsync({ email, displayName, password });
      navigation.navigate('CheckInbox', { email: email.trim(), purpose: 'activation' });
    },
  });

  return (
    <AuthFormLayout
      form={form}
      title="Create your account"
      subtitle={`Only students with an @${universityDomain} address can join.`}
      submitLabel="Sign up"
      isSubmitDisabled={!form.isValid}
    >
      <EmailField error={form.fieldErrors.email} onSubmitEditing={() => nameRef.current?.focus()} />
      <DisplayNameField
        ref={nameRef}
        error={form.fieldErrors.displayName}
        returnKeyType="next"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <NewPasswordFields
        label="Password"
        passwordRef={passwordRef}
        error={form.fieldErrors.password}
        onSubmit={form.submitForm}
      />
      <LegalConsent />
    </AuthFormLayout>
  );
}
