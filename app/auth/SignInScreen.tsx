import { useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { AuthFormLayout } from '@/app/auth/AuthFormLayout';
import { EmailField } from '@/app/auth/EmailField';
import { ResendButton } from '@/app/auth/ResendButton';
import { SignInNotice } from '@/app/auth/SignInNotice';
import { useAuthForm } from '@/app/auth/useAuthForm';
import type { ScreenProps } from '@/app/navigation/routes';
import { FormTextField } from '@/components/ui/FormTextField';
import { InlineAction } from '@/components/ui/InlineAction';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useServices } from '@/context/ServicesContext';
import { useSignIn } from '@/hooks/useAuthRequests';
import { hasErrorCode } from '@/lib/api/ApiError';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { createSignInSchema } from '@/lib/validation/account';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const { universityDomain } = useServices().config;
  const signIn = useSignIn();
  const passwordRef = useRef<TextInput>(null);
  const { email: knownEmail, completedStep } = route.params ?? {};
  const form = useAuthForm({
    initialValues: { email: knownEmail ?? '', password: '' },
    schema: createSignInSchema(universityDomain),
    onSubmit: signIn.mutateAsync,
  });
  const { error, fieldErrors } = form;
  const { email } = form.formik.values;
  const isWrongPassword = hasErrorCode(error, 'invalid_credentials');
  const isUnactivated = hasErrorCode(error, 'account_not_activated');
  const isSuspended = hasErrorCode(error, 'account_suspended');

  return (
    <AuthFormLayout
      form={form}
      title={completedStep === 'activation' ? 'Welcome to Dogear' : 'Welcome back'}
      subtitle="Sign in with your university e-mail."
      submitLabel="Sign in"
      isErrorHandled={isWrongPassword || isUnactivated || isSuspended}
    >
      {isUnactivated ? (
        <>
          <Notice tone="error" icon="mail-unread" message={getErrorMessage(error)} />
          <ResendButton request={{ email, purpose: 'activation' }} />
        </>
      ) : (
        <SignInNotice completedStep={completedStep} isSuspended={isSuspended} />
      )}
      <EmailField error={fieldErrors.email} onSubmitEditing={() => passwordRef.current?.focus()} />
      <FormTextField
        ref={passwordRef}
        name="password"
        label="Password"
        icon="lock-closed-outline"
        isPassword
        error={isWrongPassword ? getErrorMessage(error) : fieldErrors.password}
        autoFocus={knownEmail !== undefined}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={form.submitForm}
      />
      <View style={styles.links}>
        <InlineAction
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email })}
        />
        {/* A shared link opens Sign in directly, also for a student without an account. */}
        {knownEmail === undefined && (
          <InlineAction label="Create an account" onPress={() => navigation.replace('SignUp')} />
        )}
      </View>
    </AuthFormLayout>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
    marginVertical: -spacing.md,
  },
});
