import { AuthFormLayout } from '@/app/auth/AuthFormLayout';
import { NewPasswordFields } from '@/app/auth/NewPasswordFields';
import { isTokenError, RefusedLink } from '@/app/auth/RefusedLink';
import { useAuthForm } from '@/app/auth/useAuthForm';
import { useOpenSignIn } from '@/app/auth/useOpenSignIn';
import type { ScreenProps } from '@/app/navigation/routes';
import { useToast } from '@/components/ui/useToast';
import { useSessionState } from '@/context/SessionContext';
import { useConfirmPasswordReset } from '@/hooks/useAuthRequests';
import { newPasswordSchema } from '@/lib/validation/account';

export function ResetPasswordScreen({ navigation, route }: ScreenProps<'ResetPassword'>) {
  const { token } = route.params;
  const { showToast } = useToast();
  const isSignedIn = useSessionState().status === 'signedIn';
  const openSignIn = useOpenSignIn();
  const confirmReset = useConfirmPasswordReset();

  function handleSuccess(email: string) {
    if (isSignedIn) {
      // The link was another account's: a reset of the signed-in one unmounts this screen.
      showToast(`Password changed for ${email}.`);
      navigation.goBack();
    } else {
      openSignIn({ email, completedStep: 'passwordReset' });
    }
  }

  const form = useAuthForm({
    initialValues: { password: '', confirmation: '' },
    schema: newPasswordSchema,
    onSubmit: ({ password }) =>
      confirmReset.mutateAsync({ token, password }, { onSuccess: handleSuccess }),
  });

  if (isTokenError(form.error)) {
    return <RefusedLink error={form.error} token={token} />;
  }
  return (
    <AuthFormLayout
      form={form}
      title="Choose a password"
      subtitle="Saving it signs you out on every phone. Then sign in with the new one."
      submitLabel="Save password"
      isSubmitDisabled={!form.isValid}
    >
      <NewPasswordFields
        label="New password"
        error={form.fieldErrors.password}
        onSubmit={form.submitForm}
      />
    </AuthFormLayout>
  );
}
